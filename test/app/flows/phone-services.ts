import notifee, { EventType } from '@notifee/react-native';
import Clipboard from '@react-native-clipboard/clipboard';
import { calendarLinkSchema } from '@ripieno/contract/schedule/events';
import { screenPath } from '@ripieno/contract/screen-paths';
import { screen, waitFor } from '@testing-library/react-native';
import { existsSync, readFileSync } from 'node:fs';
import { StyleSheet } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { foundBand } from '../../contract/support/scenes.ts';
import { mountApp } from '../support/mount-app.tsx';
import { press } from '../support/queries.ts';
import { serverForEachTest } from '../support/server-for-each-test.ts';

const server = serverForEachTest();

// The entry file listens from the moment it is loaded.
const [onNotificationEvent] = jest.mocked(notifee.onForegroundEvent).mock.lastCall;

test('a push from the local gateway is shown, and a tap on it opens its event', async () => {
  const { player, plan } = await foundBand(server);
  const [event] = await plan({ notes: 'Bring a pencil' });
  await mountApp(server, { as: player, build: 'debug' });
  await waitFor(() => expect(server.statuses('PUT /me/device-token')).toEqual([204]));

  const words = { title: 'Rehearsal tomorrow', body: 'Are you coming?' };
  server.notify(player.user.id, {
    id: event.id,
    ...words,
    category: 'attendance',
    path: screenPath.event(event.id),
  });
  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalledTimes(1));
  const [shown] = jest.mocked(notifee.displayNotification).mock.lastCall;
  expect(shown).toMatchObject({ ...words, android: { channelId: 'attendance' } });

  const notification = { ...shown, id: 'shown' };
  await onNotificationEvent({ type: EventType.PRESS, detail: { notification } });
  expect(await screen.findByText('Bring a pencil')).toBeOnTheScreen();
});

test('a ripieno:// link starts a release build on its screen, with no push token', async () => {
  const { player, plan } = await foundBand(server);
  const [event] = await plan({ notes: 'Concert black' });
  await mountApp(server, { as: player, at: screenPath.event(event.id) });
  await screen.findByText('Concert black');
  expect(BootSplash.hide).toHaveBeenCalled();
  expect(server.statuses('PUT /me/device-token')).toEqual([]);
});

test('a link from mail starts the app on its screen', async () => {
  const { player, plan } = await foundBand(server);
  const [event] = await plan({ notes: 'Concert black' });
  await mountApp(server, { as: player, initialUrl: `${server.url}/app/events/${event.id}` });
  expect(await screen.findByText('Concert black')).toBeOnTheScreen();
});

test("the calendar feed's address goes to the clipboard", async () => {
  const { player } = await foundBand(server);
  const { url } = await player.api.ask(calendarLinkSchema, 'GET /me/calendar');
  await mountApp(server, { as: player, at: '/calendar' });
  await press(/^Copy/);
  await screen.findByText(/copied/i);
  expect(Clipboard.setString).toHaveBeenCalledWith(url);
});

test('text asks for fonts by the names that the native projects ship', async () => {
  await mountApp(server);
  await screen.findByText('Email address');
  const families = new Set(
    screen.getAllByText(/\w/).map(text => StyleSheet.flatten(text.props.style).fontFamily),
  );
  expect(families.size).toBe(2);
  for (const family of families) {
    expect(existsSync(`app/assets/fonts/${family}.ttf`)).toBe(true);
    expect(readFileSync('ios/Ripieno/Info.plist', 'utf8')).toContain(`${family}.ttf`);
  }
});
