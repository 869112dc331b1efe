import type { Device } from '../app/services/device.ts';

export const watchNetwork: Device['watchNetwork'] = listener => {
  const controller = new AbortController();
  const reportState = (): void => listener(navigator.onLine);
  addEventListener('online', reportState, { signal: controller.signal });
  addEventListener('offline', reportState, { signal: controller.signal });
  reportState();
  return () => controller.abort();
};
