import type { ReportSubjectType } from '@ripieno/contract/social/terms';
import { defineNotice } from '../platform/notices/notice.ts';
import { findRemoval } from './removals.queries.ts';

export const removalNotice = defineNotice<{ subjectType: ReportSubjectType; removalId: string }>({
  name: 'content_removal',
  category: 'account',
  async compose({ subjectType, removalId }, { sql, t }) {
    const removal = await findRemoval(sql, removalId);
    if (!removal) return null;
    const subject = t(`social:removal.subjects.${subjectType}`);
    return {
      subject,
      heading: subject,
      paragraphs: [t('social:removal.text')],
      facts: [
        { label: t('social:removal.reason'), value: t(`social:removal.reasons.${removal.reason}`) },
        { label: t('social:removal.excerpt'), value: removal.excerpt },
        { label: t('social:removal.picture'), value: removal.pictureName },
      ].filter(({ value }) => value),
    };
  },
});
