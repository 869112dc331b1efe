import { defineNotice } from '../platform/notices/notice.ts';
import type { CodePurpose } from './codes.queries.ts';

export const CODE_MINUTES = 30;

export const codeNotice = defineNotice<{ purpose: CodePurpose; code: string }>({
  name: 'code',
  category: 'account',
  compose: ({ purpose, code }, { t }) => ({
    subject: t(`accounts:code.${purpose}.subject`, { code }),
    heading: t(`accounts:code.${purpose}.heading`),
    paragraphs: [t(`accounts:code.${purpose}.text`)],
    code,
    footnote: t('accounts:code.footnote', { minutes: CODE_MINUTES }),
  }),
});
