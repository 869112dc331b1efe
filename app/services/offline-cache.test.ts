import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY } from '@ripieno/contract/durations';
import { focusManager } from '@tanstack/react-query';
import { Refusal } from './failures.ts';
import { MAX_CACHE_LENGTH, persistOfflineCache } from './offline-cache.ts';
import { createQueryClient } from './query-client.ts';

const HOME_KEY = ['home'];
const EVENT_KEY = ['events', 'one', 'tutti'];

const waitForWrite = () => jest.advanceTimersByTimeAsync(1000);

let stopPersisting = () => {};

/** Stops the previous client without a final write, as a killed process would. */
async function startClient(userId = 'oboist') {
  stopPersisting();
  const client = createQueryClient(() => {});
  stopPersisting = persistOfflineCache(client, userId);
  await jest.advanceTimersByTimeAsync(0);
  return client;
}

async function storeQuery(queryKey, data) {
  (await startClient()).setQueryData(queryKey, data);
  await waitForWrite();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

afterEach(() => {
  stopPersisting();
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

test('a query that no screen observes is still restored after a month', async () => {
  await storeQuery(EVENT_KEY, 'event');
  await jest.advanceTimersByTimeAsync(30 * DAY);
  expect((await startClient()).getQueryData(EVENT_KEY)).toBe('event');
});

test('messages are not stored', async () => {
  await storeQuery(['conversations', 'one', '1'], 'private text');
  expect(await AsyncStorage.getItem('offline-cache')).not.toContain('private text');
});

test("one user's cache is not restored for another user", async () => {
  await storeQuery(HOME_KEY, 'home');
  expect((await startClient('tubist')).getQueryData(HOME_KEY)).toBeUndefined();
});

test('over the size limit, the query with the lower priority is omitted', async () => {
  const largeData = 'x'.repeat(0.6 * MAX_CACHE_LENGTH);
  await storeQuery(EVENT_KEY, largeData);
  await storeQuery(HOME_KEY, largeData);
  const queries = (await startClient()).getQueryCache().getAll();
  expect(queries.map(({ queryKey }) => queryKey)).toEqual([HOME_KEY]);
});

test('moving to the background writes immediately', async () => {
  (await startClient()).setQueryData(HOME_KEY, 'home');
  focusManager.setFocused(false);
  expect((await startClient()).getQueryData(HOME_KEY)).toBe('home');
});

test('a pending write is cancelled when persistence stops', async () => {
  (await startClient()).setQueryData(HOME_KEY, 'home');
  stopPersisting();
  await waitForWrite();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('restored data is discarded when its refetch is refused with not_found', async () => {
  await storeQuery(EVENT_KEY, 'event');
  const client = await startClient();
  const refusal = new Refusal({ code: 'not_found', message: 'Not found' });
  await client.prefetchQuery({ queryKey: EVENT_KEY, queryFn: () => Promise.reject(refusal) });
  expect(client.getQueryData(EVENT_KEY)).toBeUndefined();
});
