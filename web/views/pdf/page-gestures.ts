const SWIPE_PIXELS = 50;
const SCROLLING_KEYS: Record<string, number> = {
  ArrowDown: 1,
  PageDown: 1,
  ArrowUp: -1,
  PageUp: -1,
};

export type PageGesture =
  | { type: 'tap'; across: number }
  | { type: 'swipe'; step: 1 | -1 }
  | { type: 'zoom'; factor: number };

function spread({ touches }: TouchEvent): number {
  const [a, b] = Array.from(touches);
  return a && b ? Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY) : 0;
}

/** Reports taps, swipes and pinches on a scrolling frame, until the result is called. */
export function watchGestures(
  frame: HTMLElement,
  report: (gesture: PageGesture) => void,
): () => void {
  const watching = new AbortController();
  const options = { signal: watching.signal, passive: false };
  let start: PointerEvent | undefined;
  let lastSpread = 0;

  function onPointerDown(event: PointerEvent): void {
    const onScrollBar =
      event.target === frame &&
      (event.offsetX > frame.clientWidth || event.offsetY > frame.clientHeight);
    // A second finger makes it a pinch.
    start = event.isPrimary && event.button === 0 && !onScrollBar ? event : undefined;
  }

  // A touch that scrolls a zoomed page is cancelled by the browser, and never gets here.
  function onPointerUp({ clientX, clientY }: PointerEvent): void {
    if (!start) return;
    const [x, y] = [clientX - start.clientX, clientY - start.clientY];
    start = undefined;
    const { left, width } = frame.getBoundingClientRect();
    if (Math.hypot(x, y) < SWIPE_PIXELS / 2)
      report({ type: 'tap', across: (clientX - left) / width });
    else if (Math.abs(x) > Math.max(SWIPE_PIXELS, Math.abs(y)))
      report({ type: 'swipe', step: x < 0 ? 1 : -1 });
  }

  function onTouchMove(event: TouchEvent): void {
    const now = spread(event);
    if (now && event.cancelable) event.preventDefault();
    if (now && lastSpread) report({ type: 'zoom', factor: now / lastSpread });
    lastSpread = now;
  }

  // A pinch on a trackpad arrives as the wheel with Control held.
  function onWheel(event: WheelEvent): void {
    if (!event.ctrlKey) return;
    event.preventDefault();
    report({ type: 'zoom', factor: Math.exp(-event.deltaY / 300) });
  }

  /** On a zoomed page, the pedal shows the rest of it before it turns. */
  function onKey(event: KeyboardEvent): void {
    const step = SCROLLING_KEYS[event.key];
    if (!step || !frame.checkVisibility?.({ visibilityProperty: true })) return;
    const before = frame.scrollTop;
    frame.scrollBy(0, step * 0.8 * frame.clientHeight);
    if (Math.abs(frame.scrollTop - before) > 1) event.preventDefault();
  }

  addEventListener('keydown', onKey, { ...options, capture: true });
  frame.addEventListener('pointerdown', onPointerDown, options);
  frame.addEventListener('pointerup', onPointerUp, options);
  frame.addEventListener('touchstart', event => (lastSpread = spread(event)), options);
  frame.addEventListener('touchmove', onTouchMove, options);
  // Or a tap that changes the layout would go on to click what appears under the finger.
  frame.addEventListener('touchend', event => event.cancelable && event.preventDefault(), options);
  frame.addEventListener('wheel', onWheel, options);
  return () => watching.abort();
}
