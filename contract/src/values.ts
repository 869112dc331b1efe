import * as z from 'zod';
import { LIMITS } from './limits.ts';

// A message given to a check is a key of locales/<language>.json; see problems.ts.

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /\0|[\ud800-\udfff]/u;

export const storableString = z.string().refine(value => !UNSTORABLE.test(value), 'badCharacter');

/** Lower-cased, as PostgreSQL returns it, so that ids can be compared as strings. */
export const id = z.uuid().toLowerCase();
export const text = storableString.trim().max(LIMITS.textLength);
export const requiredText = text.min(1);
export const shortText = storableString.trim().max(LIMITS.nameLength);
export const name = shortText.min(1);
export const token = storableString.min(1).max(4096);

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .regex(z.regexes.html5Email, 'email')
  .regex(/@.+\.[^.]{2,}$/, 'email');

export const password = storableString.min(LIMITS.passwordMinLength).max(LIMITS.passwordMaxLength);

const hasPlausibleYear = (iso: string): boolean => iso >= '1900' && iso < '2200';

export const plainDate = z.iso.date('date').refine(hasPlausibleYear, 'date');
export const instant = z.iso
  .datetime({ offset: true, error: 'instant' })
  .refine(hasPlausibleYear, 'instant');

function isNamedTimeZone(zone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: zone });
    return zone === 'UTC' || zone.includes('/');
  } catch {
    return false;
  }
}

export const timeZone = z.string().max(64).refine(isNamedTimeZone, 'timeZone');
