import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for all renders that calls the latest `handler`, so a thousand seats need no redraw. */
export function useSteady<Args extends unknown[]>(
  handler: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => void (latest.current = handler));
  return useCallback((...args) => latest.current(...args), []);
}
