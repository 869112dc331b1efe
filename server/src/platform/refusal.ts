import type { Problem } from '@ripieno/contract/problems';
import type { RefusalCode } from '@ripieno/contract/refusals';

/** Thrown anywhere, it becomes `{code, message}` in the caller's language. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly values: Record<string, string | number> = {},
  ) {
    super(code);
  }
}

export class InvalidInput extends Refusal {
  constructor(readonly problems: Record<string, Problem>) {
    super('invalid_input');
  }
}

export class Suspended extends Refusal {
  constructor(readonly ticket: string) {
    super('account_suspended');
  }
}

export function isRefusal(error: unknown, code: RefusalCode): boolean {
  return error instanceof Refusal && error.code === code;
}
