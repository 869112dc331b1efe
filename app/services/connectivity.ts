import { SECOND } from '@ripieno/contract/durations';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Device } from './device.ts';
import type { Send } from './http.ts';

const PROBE_INTERVAL = 5 * SECOND;

/**
 * Updates `onlineManager` from the device's network state, and probes the server while offline.
 * `http` must report each request's outcome to `onlineManager`. Returns the cleanup function.
 */
export function monitorConnectivity(http: Send, watchNetwork: Device['watchNetwork']): () => void {
  function probeServer(): void {
    if (onlineManager.isOnline() || !focusManager.isFocused()) return;
    http({ method: 'get', path: '/health' }).catch(() => undefined);
  }

  const probeTimer = setInterval(probeServer, PROBE_INTERVAL);
  const unsubscribe = watchNetwork(isConnected => onlineManager.setOnline(isConnected));
  return () => {
    clearInterval(probeTimer);
    unsubscribe();
  };
}

/** Calls `listener` on reconnect and on return to the foreground. Returns the cleanup function. */
export function subscribeToResume(listener: () => void): () => void {
  const unsubscribers = [onlineManager, focusManager].map(manager =>
    manager.subscribe(hasResumed => {
      if (hasResumed) listener();
    }),
  );
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
