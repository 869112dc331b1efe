import { defineNotice } from '../platform/notices/notice.ts';

/** Lets the owner notice a change that someone else made. */
export const accountChangeNotice = defineNotice<{ change: 'password' | 'email' }>({
  name: 'account_changed',
  category: 'account',
  compose: ({ change }, { t }) => ({
    subject: t(`accounts:changed.${change}.subject`),
    heading: t(`accounts:changed.${change}.subject`),
    paragraphs: [t(`accounts:changed.${change}.text`), t(`accounts:changed.${change}.notYou`)],
  }),
});
