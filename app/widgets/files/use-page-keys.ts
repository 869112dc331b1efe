import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useDevice } from '../../contexts/device.tsx';

/** Turns by arrow and page keys, on a device that has them. */
export function usePageKeys(onTurn: (step: 1 | -1) => void, enabled = true): void {
  const { watchPageKeys } = useDevice().display;
  const turn = useLatestCallback(onTurn);
  useEffect(() => {
    if (enabled) return watchPageKeys?.(turn);
  }, [enabled, turn, watchPageKeys]);
}
