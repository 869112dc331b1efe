import { useMemo } from 'react';
import { useKeptFiles } from '../../model/kept-files.ts';

/** The keys of the files that this device can open offline. */
export function useSavedKeys(): ReadonlySet<string> {
  const { data } = useKeptFiles();
  return useMemo(() => new Set(data?.map(({ key }) => key)), [data]);
}
