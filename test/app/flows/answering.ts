import { eventListSchema, eventSchema } from '@ripieno/contract/schedule/events';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { trigger } from 'react-native-haptic-feedback';
import { foundBand } from '../../contract/support/scenes.ts';
import { mountApp } from '../support/mount-app.tsx';
import { chosenAnswers, press } from '../support/queries.ts';
import { serverForEachTest } from '../support/server-for-each-test.ts';

const ANSWER = 'POST /events/:id/rsvp';
const server = serverForEachTest();

async function openHomeWithRehearsal() {
  const band = await foundBand(server);
  const [event] = await band.plan({ title: 'Tutti' });
  await mountApp(server, { as: band.player });
  await screen.findByText('Tutti');
  return { ...band, event };
}

test('one tap is felt and shown before the server replies, and is then saved', async () => {
  const { player, event } = await openHomeWithRehearsal();
  const release = server.faults.slow(ANSWER);

  await press('Late');
  await waitFor(() => expect(chosenAnswers()).toEqual(['Late']));
  expect(trigger).toHaveBeenCalledTimes(1);

  release();
  await waitFor(() => expect(server.statuses(ANSWER)).toEqual([200]));
  const saved = await player.api.ask(eventSchema, `GET /events/${event.id}`);
  expect(saved.answer).toBe('late');
  expect(chosenAnswers()).toEqual(['Late']);
});

test("a refused answer is taken back, with the server's message", async () => {
  await openHomeWithRehearsal();
  await press('Yes');
  await waitFor(() => expect(server.statuses(ANSWER)).toEqual([200]));

  const release = server.faults.slow(ANSWER);
  server.faults.refuse(ANSWER, 'event_started', 'This rehearsal has begun.');
  await press('No');
  await waitFor(() => expect(chosenAnswers()).toEqual(['No']));

  release();
  await screen.findByText('This rehearsal has begun.');
  await waitFor(() => expect(chosenAnswers()).toEqual(['Yes']));
});

test('a cancellation reaches an open Home and takes the buttons away', async () => {
  const { admin, player, event } = await openHomeWithRehearsal();
  await waitFor(() => expect(server.world.sockets.isListening(player.user.id)).toBe(true));

  await admin.api.ask(eventListSchema, `POST /events/${event.id}/cancel`, { reason: 'Snow' });
  await screen.findByText('Cancelled: Snow');
  expect(screen.queryByRole('button', { name: 'Yes' })).toBeNull();
});

test('the overlap warning follows an answer that has not been sent', async () => {
  const band = await foundBand(server);
  await band.plan({ title: 'Tutti' });
  await band.plan({ title: 'Sectional' });
  await mountApp(server, { as: band.player });
  expect(await screen.findAllByText(/^Overlaps/)).toHaveLength(2);

  server.faults.unreachable();
  fireEvent.press(screen.getAllByRole('button', { name: 'No' })[0]);
  await screen.findByText('Waiting to be sent');
  expect(screen.queryByText(/^Overlaps/)).toBeNull();
});
