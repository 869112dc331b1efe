// jest.config.js runs this file for iOS and for Android.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createInstance } from 'i18next';
import {
  AppState,
  DeviceEventEmitter,
  Modal,
  Platform,
  RefreshControl,
  StyleSheet,
} from 'react-native';
import { foundBand } from '../contract/support/scenes.ts';
import { mountApp } from './support/mount-app.tsx';
import { fillIn, press } from './support/queries.ts';
import { serverForEachTest } from './support/server-for-each-test.ts';

const server = serverForEachTest();

/** Opens Home, then adds an event that no socket message announces. */
async function mountOutdatedHome() {
  const { player, plan } = await foundBand(server);
  await plan({ title: 'Tutti' });
  await mountApp(server, { as: player });
  await screen.findByText('Tutti');
  jest.spyOn(server.world.sockets, 'send').mockImplementation(() => {});
  await plan({ title: 'Sectional' });
}

test('French takes the singular for zero, as the plural rules polyfill specifies', async () => {
  const translation = { page_one: '{{count}} page', page_other: '{{count}} pages' };
  const t = await createInstance().init({ lng: 'fr', resources: { fr: { translation } } });
  expect(t('page', { count: 0 })).toBe('0 page');
});

test('pull to refresh refetches Home', async () => {
  await mountOutdatedHome();
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  expect(await screen.findByText('Sectional')).toBeOnTheScreen();
});

test('a return to the foreground refetches stale data', async () => {
  await mountOutdatedHome();
  jest.setSystemTime(Date.now() + 60_000);
  for (const state of ['background', 'active'] as const)
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
  expect(await screen.findByText('Sectional')).toBeOnTheScreen();
});

test("the system's close request closes a dialog", async () => {
  await mountApp(server);
  await press('Change server');
  await screen.findByLabelText('Server address');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await waitFor(() => expect(screen.queryByLabelText('Server address')).not.toBeOnTheScreen());
});

test('a menu item opens its screen', async () => {
  const { admin } = await foundBand(server);
  await mountApp(server, { as: admin });
  await press('More');
  fireEvent.press(await screen.findByRole('menuitem', { name: 'Members' }));
  expect(await screen.findByText('Ben Flute')).toBeOnTheScreen();
});

test('toasts are positioned above the keyboard', async () => {
  await mountApp(server);
  await screen.findByText('Email address');
  act(() => void DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  const { bottom } = StyleSheet.flatten(screen.getByTestId('toast-anchor').props.style);
  expect(bottom).toBeGreaterThanOrEqual(300);
});

if (Platform.OS === 'android') {
  const pressBack = () => act(() => void DeviceEventEmitter.emit('hardwareBackPress'));

  async function mountProjectEditor() {
    const { admin, ensemble } = await foundBand(server);
    await mountApp(server, { as: admin, at: `/ensembles/${ensemble.id}/new-project` });
    await screen.findByText('First day');
  }

  test('Back leads from a linked screen to the screen under it', async () => {
    await mountProjectEditor();
    pressBack();
    expect(await screen.findByText('Spring concert')).toBeOnTheScreen();
  });

  test('Back asks before it discards edits', async () => {
    await mountProjectEditor();
    await fillIn('Theme', 'Summer tour');
    pressBack();
    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });
}
