import { SECOND } from '@ripieno/contract/durations';
import { type LiveEvent, SOCKET_PROTOCOL } from '@ripieno/contract/realtime';
import type { SessionKeeper } from './session-keeper.ts';

const FIRST_WAIT = SECOND / 2;
const LONGEST_WAIT = 30 * SECOND;
/** A connection that lasted this long was healthy, so the backoff starts over. */
const HEALTHY_AFTER = 5 * SECOND;

interface LiveSocketOptions {
  serverUrl: string;
  session: Pick<SessionKeeper, 'accessToken' | 'refresh'>;
  onEvent(event: LiveEvent): void;
  /** The socket is open again after a time in which events may have been missed. */
  onGap(): void;
}

interface LiveSocket {
  /** Skips what is left of the wait before the next attempt. */
  wake(): void;
  close(): void;
}

export function openLiveSocket(options: LiveSocketOptions): LiveSocket {
  const url = `${options.serverUrl.replace(/^http/, 'ws')}/ws`;
  let socket: WebSocket | undefined;
  let waiting: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let closed = false;

  function listen(accessToken: string, afterGap: boolean): void {
    if (closed) return;
    let openedAt = Infinity;
    socket = new WebSocket(url, [SOCKET_PROTOCOL, accessToken]);
    socket.onopen = () => {
      openedAt = Date.now();
      if (afterGap) options.onGap();
    };
    socket.onmessage = frame => options.onEvent(JSON.parse(String(frame.data)) as LiveEvent);
    socket.onclose = () => {
      if (Date.now() - openedAt >= HEALTHY_AFTER) failures = 0;
      backOff();
    };
  }

  function backOff(): void {
    if (closed) return;
    const wait = Math.min(FIRST_WAIT * 2 ** failures, LONGEST_WAIT);
    failures += 1;
    // The random part keeps all clients from returning together after a server restart.
    waiting = setTimeout(reconnect, (wait * (1 + Math.random())) / 2);
  }

  function reconnect(): void {
    clearTimeout(waiting);
    waiting = undefined;
    // A refused handshake looks like any lost connection, so assume that the token has expired.
    options.session
      .refresh()
      .then(token => listen(token, true))
      .catch(backOff);
  }

  options.session
    .accessToken()
    .then(token => listen(token, false))
    .catch(backOff);

  return {
    wake() {
      if (waiting !== undefined && !closed) reconnect();
    },
    close() {
      closed = true;
      clearTimeout(waiting);
      socket?.close();
    },
  };
}
