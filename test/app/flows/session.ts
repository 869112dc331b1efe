import { userSchema } from '@ripieno/contract/accounts/schemas';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { keychainVault } from '../../../phone/services/keychain-vault.ts';
import { Client } from '../../contract/support/client.ts';
import { foundBand } from '../../contract/support/scenes.ts';
import { mountApp } from '../support/mount-app.tsx';
import { chosenAnswers, fillIn, press } from '../support/queries.ts';
import { serverForEachTest } from '../support/server-for-each-test.ts';

const ANSWER = 'POST /events/:id/rsvp';
const REFRESH = 'POST /auth/refresh';
const server = serverForEachTest();

const tokensInKeychain = () => keychainVault(server.url).read();

async function openHome(eventDetails = {}) {
  const { player, plan } = await foundBand(server);
  await plan({ title: 'Tutti', ...eventDetails });
  await mountApp(server, { as: player });
  await screen.findAllByText('Tutti');
  return player;
}

test('signing in puts the tokens in the keychain alone, where a restart finds them', async () => {
  const { player, plan } = await foundBand(server);
  await plan({ title: 'Tutti' });
  await mountApp(server);
  await fillIn('Email address', player.user.email);
  await fillIn('Password', player.password);
  await press('Sign in');
  await screen.findByText('Tutti');
  await screen.unmountAsync();

  const { accessToken, refreshToken } = await tokensInKeychain();
  expect(await new Client(server.url, accessToken).ask(userSchema, 'GET /me')).toEqual(player.user);
  const plainStorage = JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
  for (const secret of [accessToken, refreshToken, player.password]) {
    expect(plainStorage).not.toContain(secret);
  }

  await mountApp(server);
  expect(await screen.findByText('Tutti')).toBeOnTheScreen();
});

test('signing out empties the keychain and tells the server', async () => {
  await mountApp(server, { as: (await foundBand(server)).player, at: '/account' });
  await press('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(() => expect(server.statuses('POST /auth/logout')).toEqual([204]));
  expect(await tokensInKeychain()).toBeNull();
});

test('five requests that get 401 together cause one refresh, and all succeed', async () => {
  const player = await openHome({ repeatUntil: '2027-03-30' });
  const release = server.faults.slow(ANSWER);
  for (const yes of screen.getAllByRole('button', { name: 'Yes' })) await userEvent.press(yes);
  await waitFor(() => expect(server.statuses(ANSWER)).toHaveLength(5));

  server.expireAccessTokens();
  release();
  await waitFor(() =>
    expect(server.statuses(ANSWER)).toEqual([...Array(5).fill(401), ...Array(5).fill(200)]),
  );
  expect(server.statuses(REFRESH)).toEqual([200]);
  expect(chosenAnswers()).toEqual(Array(5).fill('Yes'));
  expect((await tokensInKeychain()).refreshToken).not.toBe(player.refreshToken);
});

test('a refused refresh leads to Sign in', async () => {
  const { api, refreshToken } = await openHome();
  await api.tell('POST /auth/logout', { refreshToken });
  await press('Yes');
  await screen.findByRole('button', { name: 'Sign in' });
  expect(server.statuses(REFRESH)).toEqual([401]);
  expect(await tokensInKeychain()).toBeNull();
});

test('a refresh that meets a failing server signs nobody out', async () => {
  await openHome();
  server.expireAccessTokens();
  const recover = server.faults.refuse(REFRESH, 'unavailable', 'Back in a moment.');
  await press('Yes');
  await screen.findByText('Waiting to be sent');

  recover();
  await press('Yes');
  await waitFor(() => expect(server.statuses(ANSWER).at(-1)).toBe(200));
});

test('a wrong password is shown once, at its field', async () => {
  const { player } = await foundBand(server);
  await mountApp(server);
  await fillIn('Email address', player.user.email);
  await fillIn('Password', 'not the password');
  await press('Sign in');
  await waitFor(() => expect(screen.getByLabelText('Password')).toHaveProp('aria-invalid', true));
  expect(screen.getAllByText(/wrong_credentials/)).toHaveLength(1);
});
