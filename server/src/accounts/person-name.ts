import type { Translate } from '../platform/texts.ts';

/** A name for mail and pages. Someone who has deleted their account has none. */
export function personName(name: string | null, t: Translate): string {
  return name || t('accounts:deletedUser');
}
