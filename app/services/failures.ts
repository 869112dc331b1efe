import type { RefusalBody, RefusalCode } from '@ripieno/contract/refusals';

// The message of a `Refusal` or an `Unreachable` is in the user's language, fit to show as it is.

/** Refusals that concern one form field. The form shows them beside it, instead of a toast. */
export const FIELD_BY_REFUSAL: Partial<Record<RefusalCode, string>> = {
  wrong_code: 'code',
  wrong_credentials: 'password',
  wrong_password: 'currentPassword',
};

/** The server understood the request and said no. Asking again changes nothing. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly code: RefusalCode;
  readonly fields: Record<string, string>;
  readonly ticket?: string;

  constructor(body: RefusalBody) {
    super(body.message);
    this.code = body.code;
    const field = FIELD_BY_REFUSAL[body.code];
    this.fields = body.fields ?? (field ? { [field]: body.message } : {});
    this.ticket = body.ticket;
  }
}

/** No usable answer came: no connection, a time-out or a fault on the server's side. */
export class Unreachable extends Error {
  override readonly name = 'Unreachable';
}

/** The sign-in that a call belonged to ended, or passed to another account, while it ran. */
export class SignInChanged extends Error {
  override readonly name = 'SignInChanged';
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): boolean {
  return error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));
}
