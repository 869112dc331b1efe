import { ACCOUNT_REFUSALS } from './accounts/refusals.ts';
import { ENSEMBLE_REFUSALS } from './ensembles/refusals.ts';
import { FILE_REFUSALS } from './files/refusals.ts';
import { MESSAGE_REFUSALS } from './messages/refusals.ts';
import { FILING_REFUSALS } from './filing/refusals.ts';
import { MUSIC_REFUSALS } from './music/refusals.ts';
import { PLACE_REFUSALS } from './places/refusals.ts';
import { SCHEDULE_REFUSALS } from './schedule/refusals.ts';
import { SEATING_REFUSALS } from './seating/refusals.ts';
import { SUBSTITUTION_REFUSALS } from './substitutions/refusals.ts';
import { SOCIAL_REFUSALS } from './social/refusals.ts';

/** Every reason the server can give, with its HTTP status. */
export const REFUSAL_STATUS = {
  invalid_input: 400,
  unreadable_request: 400,
  not_signed_in: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  body_too_large: 413,
  too_many_requests: 429,
  server_error: 500,
  unavailable: 503,
  ...ACCOUNT_REFUSALS,
  ...ENSEMBLE_REFUSALS,
  ...FILE_REFUSALS,
  ...MESSAGE_REFUSALS,
  ...FILING_REFUSALS,
  ...MUSIC_REFUSALS,
  ...PLACE_REFUSALS,
  ...SCHEDULE_REFUSALS,
  ...SEATING_REFUSALS,
  ...SUBSTITUTION_REFUSALS,
  ...SOCIAL_REFUSALS,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export interface RefusalBody {
  code: RefusalCode;
  /** In the language of the request's Accept-Language, fit to show as it is. */
  message: string;
  /** For `invalid_input`: a message for each field, by dotted path. */
  fields?: Record<string, string>;
  /** For `account_suspended`, at sign-in or refresh: lets the owner reactivate or delete. */
  ticket?: string;
}
