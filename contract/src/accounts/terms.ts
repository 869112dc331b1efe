export const ACCOUNT_KINDS = ['musician', 'audience'] as const;

/** A browser sends this header so that its refresh token travels in an HttpOnly cookie only. */
export const COOKIE_SESSION_HEADER = 'x-session-cookie';

export const DATA_EXPORT = {
  path: '/me/export',
  name: 'ripieno-data.json',
  mime: 'application/json',
};
