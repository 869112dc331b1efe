import type { Database } from '../platform/database.ts';

export interface HostCommand {
  /** The names of its arguments, for the usage text. */
  takes: string[];
  summary: string;
  /** Gives the text to print. */
  run(db: Database, ...values: string[]): Promise<string>;
}

/** A mistake that the host can mend, printed without a stack. */
export class CommandError extends Error {}

/** An EMAIL argument in the form that `users.email` stores. */
export const normalizeEmail = (email: string): string => email.trim().toLowerCase();
