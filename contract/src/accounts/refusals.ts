export const ACCOUNT_REFUSALS = {
  wrong_credentials: 401,
  wrong_code: 400,
  email_taken: 409,
  email_unconfirmed: 403,
  account_suspended: 403,
  account_deleted: 403,
  musicians_only: 403,
  too_many_codes: 429,
  too_many_sign_ups: 429,
  too_many_sign_ins: 429,
} as const;
