import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';
import { useUser } from '../contexts/session.tsx';

interface DraftStore<Draft> {
  /** What was kept when the screen opened: null for nothing, undefined while it is being read. */
  restored: Draft | null | undefined;
  /** Null throws the draft away. */
  keep(draft: Draft | null): void;
}

/** It needs to differ only among one user's own sends. */
export const newClientKey = (): string =>
  Date.now().toString(36) + Math.random().toString(36).slice(2);

/** Unsent writing, kept on the device for the signed-in user alone. */
export function useDraftStore<Draft>(name: string): DraftStore<Draft> {
  const key = `draft:${useUser().id}:${name}`;
  const [read, setRead] = useState<{ key: string; draft: Draft | null }>();

  useEffect(() => {
    void AsyncStorage.getItem(key)
      .then(json => JSON.parse(json ?? 'null') as Draft | null)
      .catch(() => null)
      .then(draft => setRead({ key, draft }));
  }, [key]);

  const keep = useCallback(
    (draft: Draft | null) => {
      const writing = draft
        ? AsyncStorage.setItem(key, JSON.stringify(draft))
        : AsyncStorage.removeItem(key);
      writing.catch(console.warn);
    },
    [key],
  );

  return { restored: read?.key === key ? read.draft : undefined, keep };
}
