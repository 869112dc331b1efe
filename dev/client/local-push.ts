import type { PushPayload } from '@ripieno/contract/notifications';
import type { Device } from '../../app/services/device.ts';
import { PUSH_ROUTE } from '../push-route.ts';

const RECONNECT_MS = 2000;

/** A push gateway without a vendor: a made-up token, and a socket to the development server. */
export function localPush(serverUrl: string): NonNullable<Device['push']> {
  const madeUpToken = `local-${Math.random().toString(36).slice(2)}`;
  const handlers = new Set<(payload: PushPayload) => void>();
  let socket: WebSocket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function connect(token: string): void {
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}${PUSH_ROUTE}/${token}`);
    socket.onmessage = ({ data }) => handlers.forEach(handler => handler(JSON.parse(data)));
    socket.onclose = () => {
      retry = setTimeout(() => connect(token), RECONNECT_MS);
    };
  }

  function disconnect(): void {
    clearTimeout(retry);
    if (!socket) return;
    socket.onclose = null;
    socket.close();
  }

  return {
    deviceToken: async () => madeUpToken,
    gateway: {
      async register(token) {
        disconnect();
        connect(token);
      },
      unregister: async () => disconnect(),
      onReceive(handler) {
        handlers.add(handler);
        return () => handlers.delete(handler);
      },
    },
  };
}
