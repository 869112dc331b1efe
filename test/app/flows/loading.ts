import { screen, waitFor } from '@testing-library/react-native';
import { keychainVault } from '../../../phone/services/keychain-vault.ts';
import { foundBand } from '../../contract/support/scenes.ts';
import { mountApp } from '../support/mount-app.tsx';
import { press } from '../support/queries.ts';
import { serverForEachTest } from '../support/server-for-each-test.ts';

const server = serverForEachTest();

// The offline sync would otherwise supply the data that these screens are waiting for.
beforeEach(() => {
  server.faults.slow('POST /me/offline-snapshot');
});

async function playerWithRehearsal() {
  const { player, plan } = await foundBand(server);
  await plan({ title: 'Tutti' });
  return player;
}

test('a slow Home shimmers until its events arrive', async () => {
  const release = server.faults.slow('GET /home');
  await mountApp(server, { as: await playerWithRehearsal() });
  await waitFor(() => expect(server.statuses('GET /home')).toEqual([undefined]));
  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  release();
  await screen.findByText('Tutti');
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('an unreachable server gives an error with a retry, and signs nobody out', async () => {
  const player = await playerWithRehearsal();
  const reconnect = server.faults.unreachable();
  await mountApp(server, { as: player });
  await screen.findByText(/Ripieno cannot be reached/);
  expect(await keychainVault(server.url).read()).toMatchObject({
    refreshToken: player.refreshToken,
  });

  // With the socket's reconnect and the health probe pending, only the button can refetch.
  server.faults.slow('POST /auth/refresh');
  server.faults.slow('GET /health');
  reconnect();
  await press('Try again');
  expect(await screen.findByText('Tutti')).toBeOnTheScreen();
});

test('one retry refetches every failed query of a screen', async () => {
  const restoreRoutes = ['GET /ensembles', 'GET /parts'].map(route =>
    server.faults.refuse(route, 'too_many_requests', 'Wait a minute, please.'),
  );
  await mountApp(server, { as: await playerWithRehearsal(), at: '/parts' });
  await screen.findByText('Wait a minute, please.');

  restoreRoutes.forEach(restoreRoute => restoreRoute());
  await press('Try again');
  expect(await screen.findByText('No music yet')).toBeOnTheScreen();
});

test("a refused screen shows the server's message", async () => {
  server.faults.refuse('GET /home', 'too_many_requests', 'Wait a minute, please.');
  await mountApp(server, { as: await playerWithRehearsal() });
  expect(await screen.findByText('Wait a minute, please.')).toBeOnTheScreen();
});

test('a link to an event that is gone offers no retry', async () => {
  const at = '/events/00000000-0000-4000-8000-000000000000';
  await mountApp(server, { as: await playerWithRehearsal(), at });
  await screen.findByText('This could not be loaded');
  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
});
