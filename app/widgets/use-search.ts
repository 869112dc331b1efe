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
  const index = useMemo(
    () =>
      library &&
      new library.default(items, {
        keys: keyList.split(','),
        threshold: 0.3,
        ignoreLocation: true,
        ignoreDiacritics: true,
      }),
    [library, items, keyList],
  );

  return useMemo(
    () => (wanted && index ? index.search(wanted).map(hit => hit.item) : null),
    [index, wanted],
  );
}
