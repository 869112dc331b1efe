import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanupAsync } from '@testing-library/react-native';
import { SCENE_TIME } from '../../contract/support/scenes.ts';
import { startMemoryServer, type MemoryServer } from '../../memory-server/server.ts';

// Only the date is set: requests really travel, so timers must really run.
const ALL_BUT_DATE = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
] as const;

/** Gives each test of a file an empty server and a fresh phone, both on 24 February 2027. */
export function serverForEachTest(): MemoryServer {
  const server = {} as MemoryServer;

  beforeEach(async () => {
    jest.useFakeTimers({
      now: new Date(SCENE_TIME),
      advanceTimers: true,
      doNotFake: [...ALL_BUT_DATE],
    });
    Object.assign(server, await startMemoryServer());
    Object.assign(globalThis, { WebSocket: server.WebSocket });
    // Replies and timers update the app in their own time, which no act() can enclose.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    onlineManager.setOnline(true);
    await AsyncStorage.clear();
  });

  afterEach(async () => {
    await cleanupAsync();
    await server.close();
    jest.useRealTimers();
  });

  return server;
}
