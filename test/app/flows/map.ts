import Geolocation from '@react-native-community/geolocation';
import { ownAnnouncementSchema } from '@ripieno/contract/places/announcements';
import { ownProfileSchema } from '@ripieno/contract/places/profiles';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signUpConfirmed } from '../../contract/support/scenes.ts';
import { mountApp } from '../support/mount-app.tsx';
import { serverForEachTest } from '../support/server-for-each-test.ts';

const server = serverForEachTest();
const LYON = { city: 'Lyon', lat: 45.75, lng: 4.85 };

async function neighbourOfAHornist() {
  const hornist = await signUpConfirmed(server, { name: 'Hanne Horn' });
  await hornist.api.create(ownAnnouncementSchema, '/announcements', {
    ...LYON,
    instrument: 'horn',
    kind: 'extra',
  });
  const reader = await signUpConfirmed(server);
  await reader.api.ask(ownProfileSchema, 'PATCH /me/profile', LYON);
  return reader;
}

async function drawnMap() {
  const layout = { width: 360, height: 500 };
  fireEvent(await screen.findByTestId('map-frame'), 'layout', { nativeEvent: { layout } });
  return waitFor(() => screen.UNSAFE_getByType('MapView'));
}

test('with location denied, the map opens on the profile’s city, and a pin lists what it holds', async () => {
  await mountApp(server, { as: await neighbourOfAHornist(), at: '/network?tab=map' });
  const map = await drawnMap();
  expect(map.props.initialRegion).toMatchObject({ latitude: 45.75, longitude: 4.85 });
  fireEvent(map, 'mapReady');
  fireEvent.press(await screen.findByLabelText('1 announcement · Horn'));
  await screen.findByText('Hanne Horn');
});

test('without a city, the map opens on the pin of the user’s own announcement', async () => {
  const hornist = await signUpConfirmed(server);
  await hornist.api.create(ownAnnouncementSchema, '/announcements', {
    ...LYON,
    instrument: 'horn',
    kind: 'extra',
  });
  await mountApp(server, { as: hornist, at: '/network?tab=map' });
  expect((await drawnMap()).props.initialRegion).toMatchObject({
    latitude: 45.75,
    longitude: 4.85,
  });
  expect(screen.queryByText('Set your city')).toBeNull();
});

test('with location allowed, the map opens on the rounded place of the device', async () => {
  const coords = { latitude: 48.8566, longitude: 2.3522 };
  jest.mocked(Geolocation.getCurrentPosition).mockImplementationOnce(found => found({ coords }));
  await mountApp(server, { as: await neighbourOfAHornist(), at: '/network?tab=map' });
  expect((await drawnMap()).props.initialRegion).toMatchObject({
    latitude: 48.85,
    longitude: 2.35,
  });
});

test.each([
  ['/network?tab=map', 'Hanne Horn'],
  ['/network?tab=profile', 'Announcements'],
  ['/profile/edit', 'The pin is placed.'],
  ['/announcements/new', 'The pin is placed.'],
])('an Android build without a map key draws %s with no map', async (at, text) => {
  await mountApp(server, { as: await neighbourOfAHornist(), at, lacksMapKey: true });
  await screen.findByText(text);
  expect(screen.queryByTestId('map-frame')).toBeNull();
});
