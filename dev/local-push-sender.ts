import { type WebSocket, WebSocketServer } from 'ws';
import type { PushSender } from '../server/src/platform/ports.ts';
import { PUSH_ROUTE } from './push-route.ts';

/** The server's end of client/local-push.ts. A device that is not connected misses the push. */
export function localPushSender(host: string, port: number): PushSender {
  const paths = new WeakMap<WebSocket, string | undefined>();
  const relay = new WebSocketServer({ host, port });
  relay.on('connection', (socket, request) => {
    paths.set(socket, request.url);
    socket.on('error', () => socket.terminate());
  });

  return {
    async send(deviceToken, payload) {
      for (const socket of relay.clients) {
        if (paths.get(socket) === `${PUSH_ROUTE}/${deviceToken}`)
          socket.send(JSON.stringify(payload));
      }
    },
  };
}
