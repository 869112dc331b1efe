import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { foundBand, invite } from '../../contract/support/scenes.ts';
import { mountApp } from '../support/mount-app.tsx';
import { serverForEachTest } from '../support/server-for-each-test.ts';

const server = serverForEachTest();

/** One player in two bands, each with one project and one rehearsal at the same time. */
async function createFreelancer() {
  const [band, otherBand] = [await foundBand(server), await foundBand(server)];
  const { player } = band;
  const { id } = await invite(otherBand.admin, otherBand.ensemble, { email: player.user.email });
  await player.api.tell(`POST /invitations/${id}/accept`, {});
  const [event] = await band.plan();
  await otherBand.plan({ title: 'Sectional' });
  return { player, event };
}

test('Projects lists the projects of all ensembles', async () => {
  const { player } = await createFreelancer();
  await mountApp(server, { as: player, at: '/projects' });
  expect(await screen.findAllByText('Spring concert')).toHaveLength(2);
});

test('an event warns of an overlap with another ensemble', async () => {
  const { player, event } = await createFreelancer();
  await mountApp(server, { as: player, at: `/events/${event.id}` });
  await screen.findByText('Your answer');
  expect(await screen.findByText('Overlaps Sectional with Riverside Winds')).toBeOnTheScreen();
});

test('leaving one ensemble leads to Home with the other’s events', async () => {
  const { player } = await createFreelancer();
  await mountApp(server, { as: player, at: '/settings' });
  // `press` takes real time, so on a busy machine it would count as a hold.
  fireEvent.press(await screen.findByRole('button', { name: 'Leave ensemble' }));
  await screen.findByText(/^You lose access/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Leave ensemble' }).at(-1));

  await screen.findByText('You have left Riverside Winds.');
  expect(await screen.findByText('Sectional')).toBeOnTheScreen();
  expect(screen.queryByText('Your place')).toBeNull();
});

test('a filter that was set before joining another ensemble is forgotten', async () => {
  const { player, event } = await createFreelancer();
  const { ensembleId } = event;
  const storageKey = `ensemble-selection:${player.user.id}`;
  await AsyncStorage.setItem(
    storageKey,
    JSON.stringify({ ensembleId, filteredAmongIds: [ensembleId] }),
  );

  await mountApp(server, { as: player });

  await waitFor(async () =>
    expect(JSON.parse(await AsyncStorage.getItem(storageKey))).toEqual({ ensembleId }),
  );
});
