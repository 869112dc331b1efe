import { useEffect, useRef, type FocusEvent, type ReactNode } from 'react';
import type { ScreenContainerProps } from '../../app/services/device.ts';

/** Hides an inactive screen, and moves the keyboard focus into the one that becomes active. */
export function ScreenContainer({ isActive, children }: ScreenContainerProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);

  useEffect(() => {
    const container = containerRef.current;
    if (!isActive || !container) return;
    // The last focused element may be gone by now; the container is the fallback.
    for (const element of [lastFocusedRef.current, container])
      if (!container.contains(document.activeElement)) element?.focus({ preventScroll: true });
  }, [isActive]);

  function recordFocus({ currentTarget, target }: FocusEvent<HTMLElement>): void {
    // React also bubbles events from dialogs, which are portals outside the container.
    if (currentTarget.contains(target)) lastFocusedRef.current = target;
  }

  return (
    <div
      ref={containerRef}
      className="screen"
      data-active={isActive}
      tabIndex={-1}
      onFocus={recordFocus}
    >
      {children}
    </div>
  );
}
