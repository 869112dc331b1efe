import type Fuse from 'fuse.js';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';

/** The items that match, best first, forgiving accents and typing slips. Null without a search. */
export function useSearch<Item>(
  items: readonly Item[],
  keys: readonly string[],
  text: string,
): Item[] | null {
  const wanted = useDeferredValue(text.trim());
  const [library, setLibrary] = useState<{ default: typeof Fuse }>();

  // Fetched when the list opens, so that it is there by the first letter.
  useEffect(() => void import('fuse.js').then(setLibrary), []);

  // Callers write their keys inline, so compare them by value.
  const keyList = keys.join();
  const search = useMemo(() => {
    if (!library) return undefined;
    const options = { keys: keyList.split(','), ignoreLocation: true, ignoreDiacritics: true };
    const exact = new library.default(items, { ...options, threshold: 0 });
    const forgiving = new library.default(items, { ...options, threshold: 0.3 }, exact.getIndex());
    return (pattern: string): Item[] => {
      // Slips count only when nothing matches without, or "horn" would find every saxophone.
      const hits = exact.search(pattern);
      return (hits.length > 0 ? hits : forgiving.search(pattern)).map(hit => hit.item);
    };
  }, [library, items, keyList]);

  return useMemo(() => (wanted && search ? search(wanted) : null), [search, wanted]);
}
