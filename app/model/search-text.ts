import { LIMITS } from '@ripieno/contract/limits';

/** Trims `text` and truncates it by code point, since a lone surrogate cannot be URL-encoded. */
export function normalizeSearchText(text: string): string {
  return [...text.trim()].slice(0, LIMITS.nameLength).join('');
}
