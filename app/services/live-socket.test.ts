import { openLiveSocket } from './live-socket.ts';

const RealWebSocket = globalThis.WebSocket;
let sockets;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = class {
    constructor(url, protocols) {
      sockets.push(Object.assign(this, { url, protocols }));
    }
    close() {
      this.onclose();
    }
  };
});

afterEach(() => {
  globalThis.WebSocket = RealWebSocket;
  jest.useRealTimers();
});

async function open(refresh = async () => 'renewed') {
  const onGap = jest.fn();
  const session = { accessToken: async () => 'first', refresh };
  const live = openLiveSocket({ serverUrl: 'https://example.org', session, onEvent() {}, onGap });
  await jest.advanceTimersByTimeAsync(0);
  sockets[0].onopen();
  return { live, onGap };
}

test('reconnects with a renewed token and reports the gap', async () => {
  const { onGap } = await open();
  expect(sockets[0]).toMatchObject({
    url: 'wss://example.org/ws',
    protocols: ['ripieno', 'first'],
  });
  expect(onGap).not.toHaveBeenCalled();
  sockets[0].close();
  await jest.advanceTimersByTimeAsync(500);
  sockets[1].onopen();
  expect(sockets[1].protocols).toEqual(['ripieno', 'renewed']);
  expect(onGap).toHaveBeenCalledTimes(1);
});

test('tries less and less often while the server is away, but at once when woken', async () => {
  const refresh = jest.fn(() => Promise.reject(new Error('offline')));
  const { live } = await open(refresh);
  sockets[0].close();
  await jest.advanceTimersByTimeAsync(60_000);
  const attempts = refresh.mock.calls.length;
  expect(attempts).toBeGreaterThanOrEqual(6);
  expect(attempts).toBeLessThanOrEqual(8);
  live.wake();
  expect(refresh).toHaveBeenCalledTimes(attempts + 1);
});

test('stays closed once closed', async () => {
  const { live } = await open();
  live.close();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sockets).toHaveLength(1);
});
