import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import '../../app/locales/i18n.ts';
import { listenForNotificationTaps, notifier } from './notifier.ts';

const PAYLOAD = {
  category: 'attendance',
  title: 'Brass <b> & Co',
  body: 'Coming?',
  path: '/home',
} as const;

const shownTitles = () =>
  jest.mocked(notifee.displayNotification).mock.calls.map(([shown]) => shown.title);

test.each([
  ['ios', 'Brass <b> & Co'],
  ['android', 'Brass &lt;b&gt; &amp; Co'],
])("a user's text stays text on %s", async (system, title) => {
  const replaced = jest.replaceProperty(Platform, 'OS', system);
  await notifier.show(PAYLOAD);
  replaced.restore();
  expect(shownTitles()).toEqual([title]);
});

test("a notification has the system's sound on both platforms", async () => {
  await notifier.show(PAYLOAD);
  expect(jest.mocked(notifee.createChannel).mock.lastCall[0].sound).toBe('default');
  expect(jest.mocked(notifee.displayNotification).mock.lastCall[0].ios.sound).toBe('default');
});

test('nothing is shown without permission', async () => {
  const denied = { authorizationStatus: AuthorizationStatus.DENIED };
  jest.mocked(notifee.getNotificationSettings).mockResolvedValueOnce(denied);
  await notifier.show(PAYLOAD);
  expect(shownTitles()).toEqual([]);
});

test('the tap that starts the app opens its screen once', async () => {
  const notification = { id: 'first', data: { path: '/events/1' } };
  listenForNotificationTaps();
  const [onBackgroundEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall;
  await onBackgroundEvent({ type: EventType.PRESS, detail: { notification } });
  jest.mocked(notifee.getInitialNotification).mockResolvedValueOnce({ notification });

  const open = jest.fn();
  const stop = notifier.onOpen(open);
  await new Promise(setImmediate);
  stop();
  expect(open.mock.calls).toEqual([['/events/1']]);
});

test('the initial notification does not open again after a later tap', async () => {
  const initial = { notification: { id: 'initial', data: { path: '/events/2' } } };
  const later = { notification: { id: 'later', data: { path: '/events/3' } } };
  listenForNotificationTaps();
  const [onForegroundEvent] = jest.mocked(notifee.onForegroundEvent).mock.lastCall;
  const handler = jest.fn();
  const unsubscribe = notifier.onOpen(handler);
  await onForegroundEvent({ type: EventType.PRESS, detail: initial });
  await onForegroundEvent({ type: EventType.PRESS, detail: later });
  unsubscribe();

  jest.mocked(notifee.getInitialNotification).mockResolvedValueOnce(initial);
  const unsubscribeAgain = notifier.onOpen(handler);
  await new Promise(setImmediate);
  unsubscribeAgain();
  expect(handler.mock.calls).toEqual([['/events/2'], ['/events/3']]);
});
