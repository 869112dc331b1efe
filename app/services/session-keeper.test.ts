import AsyncStorage from '@react-native-async-storage/async-storage';
import { Refusal, SignInChanged, Unreachable } from './failures.ts';
import { SessionKeeper } from './session-keeper.ts';

const oboist = { id: 'oboist', name: 'Oboist' };
const tubist = { id: 'tubist', name: 'Tubist' };
const home = { method: 'get', path: '/home' };

const refuse = code => Promise.reject(new Refusal({ code, message: code }));
const offline = () => Promise.reject(new Unreachable('offline'));

/** A fresh page load: nothing in memory, and `routes` standing in for the server. */
function openBrowser(routes) {
  const calls = [];
  const vault = {
    usesCookie: true,
    read: async () => null,
    write: async () => {},
    clear: async () => {},
  };
  const keeper = new SessionKeeper(async call => {
    calls.push(call);
    return routes[call.path](call);
  }, vault);
  return { keeper, callsTo: path => calls.filter(call => call.path === path) };
}

async function signedInBrowser(routes) {
  const browser = openBrowser(routes);
  await browser.keeper.begin({ accessToken: 'old', user: oboist });
  return browser;
}

const needsNewToken = call => (call.accessToken === 'new' ? 'ok' : refuse('not_signed_in'));

beforeEach(() => AsyncStorage.clear());

test('a 401 that arrives after the refresh has finished causes no second refresh', async () => {
  let releaseSlowCall;
  const held = new Promise(resolve => (releaseSlowCall = resolve));
  const { keeper, callsTo } = await signedInBrowser({
    '/home': needsNewToken,
    '/slow': call => held.then(() => needsNewToken(call)),
    '/auth/refresh': () => ({ accessToken: 'new', user: oboist }),
  });
  const slow = keeper.send({ method: 'get', path: '/slow' });
  expect(await Promise.all([keeper.send(home), keeper.send(home)])).toEqual(['ok', 'ok']);
  releaseSlowCall();
  expect(await slow).toBe('ok');
  expect(callsTo('/auth/refresh')).toHaveLength(1);
});

test.each([
  ['is refused', () => refuse('not_signed_in'), 'signedOut'],
  ['meets a suspension', () => refuse('account_suspended'), 'barred'],
  ['is rate-limited', () => refuse('too_many_requests'), 'signedIn'],
  ['gets no answer', offline, 'signedIn'],
])('when the refresh %s', async (_case, refresh, state) => {
  const { keeper } = await signedInBrowser({ '/home': needsNewToken, '/auth/refresh': refresh });
  await expect(keeper.send(home)).rejects.toThrow();
  expect(keeper.snapshot().state).toBe(state);
});

test('a start without a connection keeps the remembered user', async () => {
  await signedInBrowser({});
  const { keeper } = openBrowser({ '/auth/refresh': offline });
  await keeper.restore();
  expect(keeper.snapshot()).toEqual({ state: 'signedIn', user: oboist });
});

test('signing out offline holds after a reload, which then tells the server', async () => {
  const before = await signedInBrowser({ '/auth/logout': offline });
  await before.keeper.signOut();
  const { keeper, callsTo } = openBrowser({
    '/auth/logout': () => undefined,
    '/auth/refresh': () => ({ accessToken: 'new', user: oboist }),
  });
  await keeper.restore();
  expect(keeper.snapshot().state).toBe('signedOut');
  expect(callsTo('/auth/logout')).toHaveLength(1);
});

test('a refresh that answers after a sign-out does not sign back in', async () => {
  let answer;
  const { keeper } = await signedInBrowser({
    '/auth/refresh': () => new Promise(resolve => (answer = resolve)),
    '/auth/logout': () => undefined,
  });
  const refreshing = keeper.refresh();
  await keeper.signOut();
  answer({ accessToken: 'new', user: oboist });
  await expect(refreshing).rejects.toThrow(SignInChanged);
  expect(keeper.snapshot().state).toBe('signedOut');
});

test('a sign-in waits for the slow sign-out whose reply would clear its cookie', async () => {
  const order = [];
  const { keeper } = await signedInBrowser({
    '/auth/logout': () => new Promise(resolve => order.push(resolve)),
    '/auth/login': () => order.push('login'),
  });
  const settle = () => new Promise(resolve => setImmediate(resolve));
  void keeper.signOut();
  await settle();
  const finishLogout = order.pop();
  const signingIn = keeper.sendOpen({ method: 'post', path: '/auth/login' });
  await settle();
  expect(order).toEqual([]);
  finishLogout();
  await signingIn;
  expect(order).toEqual(['login']);
});

test('a call is not repeated in the name of someone who signed in from another tab', async () => {
  const { keeper, callsTo } = await signedInBrowser({
    '/home': needsNewToken,
    '/auth/refresh': () => ({ accessToken: 'new', user: tubist }),
  });
  await expect(keeper.send(home)).rejects.toThrow(SignInChanged);
  expect(callsTo('/home')).toHaveLength(1);
  expect(keeper.snapshot().user).toEqual(tubist);
});

test('a suspension in another tab does not sign this tab out before its own refusal', async () => {
  const routes = { '/auth/refresh': () => refuse('account_suspended') };
  const { keeper } = await signedInBrowser(routes);
  const otherTab = await signedInBrowser(routes);
  await expect(otherTab.keeper.refresh()).rejects.toThrow();

  await keeper.syncWithOtherTabs();
  await expect(keeper.refresh()).rejects.toThrow();
  expect(keeper.snapshot()).toMatchObject({ state: 'barred', reason: 'account_suspended' });
});
