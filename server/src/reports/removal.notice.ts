import type { ReportSubjectType } from '@ripieno/contract/social/terms';
import { defineNotice } from '../platform/notices/notice.ts';

export const removalNotice = defineNotice<{ subjectType: ReportSubjectType }>({
  name: 'content_removal',
  category: 'account',
  compose({ subjectType }, { t }) {
    const subject = t(`social:removal.subjects.${subjectType}`);
    return { subject, heading: subject, paragraphs: [t('social:removal.text')] };
  },
});
