import type { Display } from '../app/services/device-files.ts';

const STEPS: Record<string, 1 | -1> = {
  ArrowRight: 1,
  ArrowDown: 1,
  PageDown: 1,
  ArrowLeft: -1,
  ArrowUp: -1,
  PageUp: -1,
};

/** A browser may refuse, as when its battery is low. The page works all the same. */
const refused = (): undefined => undefined;

export const browserDisplay: Display = {
  keepAwake() {
    let lock: Promise<WakeLockSentinel | undefined> | undefined;
    // The lock ends whenever the tab is hidden.
    const request = (): void => {
      if (!document.hidden) lock = navigator.wakeLock?.request('screen').catch(refused);
    };
    request();
    document.addEventListener('visibilitychange', request);
    return () => {
      document.removeEventListener('visibilitychange', request);
      void lock?.then(held => held?.release());
    };
  },

  fillScreen(onLeave) {
    const onChange = (): void => {
      if (!document.fullscreenElement) onLeave();
    };
    // An iPhone's browser has no full screen.
    void document.documentElement.requestFullscreen?.().catch(refused);
    document.addEventListener('fullscreenchange', onChange);
    return () => {
      document.removeEventListener('fullscreenchange', onChange);
      if (document.fullscreenElement) void document.exitFullscreen();
    };
  },

  watchPageKeys(onTurn) {
    function onKey(event: KeyboardEvent): void {
      const step = STEPS[event.key];
      const isTaken = (event.target as Element).closest?.('input, textarea, select, [role=menu]');
      if (
        !step ||
        isTaken ||
        event.defaultPrevented ||
        event.altKey ||
        event.ctrlKey ||
        event.metaKey
      )
        return;
      event.preventDefault();
      // A foot that rests on the pedal must not run through the piece.
      if (!event.repeat) onTurn(step);
    }
    addEventListener('keydown', onKey);
    return () => removeEventListener('keydown', onKey);
  },
};
