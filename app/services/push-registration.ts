import type { DeviceTokenInput } from '@ripieno/contract/accounts/schemas';
import { SECOND } from '@ripieno/contract/durations';
import type { Alerts } from './alerts.ts';
import type { Api } from './api.ts';
import type { Device } from './device.ts';
import { Unreachable } from './failures.ts';

const RETRY_AFTER = 30 * SECOND;

/**
 * Has the signed-in user's pushes delivered and shown. Returns the function that ends it.
 * The server forgets the device token by itself when the sign-in ends.
 */
export function registerForPush(
  push: NonNullable<Device['push']>,
  alerts: Alerts,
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
    await tellServer({ token });
  }

  const stopReceiving = push.gateway.onReceive(alerts.show);
  register().catch(console.warn);

  return () => {
    ended = true;
    clearTimeout(retry);
    stopReceiving();
    push.gateway.unregister().catch(console.warn);
  };
}
