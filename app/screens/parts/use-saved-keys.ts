import { useMemo } from 'react';
import { usePersistentFiles } from '../../model/persistent-files.ts';

/** The keys of the files that this device can open offline. */
export function useSavedKeys(): ReadonlySet<string> {
  const { data } = usePersistentFiles();
  return useMemo(() => new Set(data?.map(({ key }) => key)), [data]);
}
