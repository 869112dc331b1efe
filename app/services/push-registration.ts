import type { DeviceTokenInput } from '@ripieno/contract/accounts/schemas';
import { SECOND } from '@ripieno/contract/durations';
import type { Api } from './api.ts';
import type { Device, Notifier } from './device.ts';
import { Unreachable } from './failures.ts';

const RETRY_AFTER = 30 * SECOND;

/**
 * Has the signed-in user's pushes delivered and shown. Returns the function that ends it.
 * The server forgets the device token by itself when the sign-in ends.
 */
export function registerForPush(
  push: NonNullable<Device['push']>,
  notifier: Notifier,
  api: Api,
): () => void {
  let ended = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function tellServer(input: DeviceTokenInput): Promise<void> {
    try {
      await api.put('/me/device-token', input);
    } catch (error) {
      if (ended) return;
      if (error instanceof Unreachable)
        retry = setTimeout(() => void tellServer(input), RETRY_AFTER);
      else console.warn(error);
    }
  }

  async function register(): Promise<void> {
    const token = await push.deviceToken();
    if (ended) return;
    await push.gateway.register(token);
    if (ended) return;
    await Promise.all([tellServer({ token }), notifier.requestPermission()]);
  }

  const stopReceiving = push.gateway.onReceive(payload => {
    notifier.show(payload).catch(console.warn);
  });
  register().catch(console.warn);

  return () => {
    ended = true;
    clearTimeout(retry);
    stopReceiving();
    push.gateway.unregister().catch(console.warn);
  };
}
