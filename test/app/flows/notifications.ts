import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { foundBand } from '../../contract/support/scenes.ts';
import { mountApp } from '../support/mount-app.tsx';
import { press } from '../support/queries.ts';
import { serverForEachTest } from '../support/server-for-each-test.ts';

const server = serverForEachTest();

const getSettings = jest.mocked(notifee.getNotificationSettings);
const getDefaultSettings = getSettings.getMockImplementation();

afterEach(() => getSettings.mockImplementation(getDefaultSettings));

async function arrive(authorizationStatus: AuthorizationStatus, build?) {
  getSettings.mockResolvedValue({ authorizationStatus });
  const { player, plan } = await foundBand(server);
  const [event] = await plan({ title: 'Tutti', notes: 'Bring a pencil' });
  await mountApp(server, { as: player, build });
  await screen.findByText('Tutti');
  if (build === 'debug')
    await waitFor(() => expect(server.statuses('PUT /me/device-token')).toEqual([204]));
  server.notify(player.user.id, {
    id: randomUUID(),
    category: 'attendance',
    title: 'Are you coming?',
    body: '',
    path: `/events/${event.id}`,
  });
  await screen.findByRole('button', { name: 'Notifications, 1 new' });
}

test.each(['release', 'debug'])('a %s build shows what its socket delivers, once', async build => {
  await arrive(AuthorizationStatus.AUTHORIZED, build);
  await waitFor(() => expect(server.statuses('GET /me/notifications/:id/alert')).toEqual([200]));
  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalledTimes(1));
});

test('without permission there is a badge only, and the system is asked on a tap', async () => {
  await arrive(AuthorizationStatus.DENIED, 'debug');
  await press('Notifications, 1 new');
  expect(notifee.requestPermission).not.toHaveBeenCalled();
  await press('Allow notifications');
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  await press(/Are you coming/);
  await screen.findByText('Bring a pencil');
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('signing out removes the displayed notifications', async () => {
  await mountApp(server, { as: (await foundBand(server)).player, at: '/account' });
  await screen.findByText('Sign out');
  jest.mocked(notifee.cancelAllNotifications).mockClear();
  await press('Sign out');
  await waitFor(() => expect(notifee.cancelAllNotifications).toHaveBeenCalled());
});
