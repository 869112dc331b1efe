import { randomUUID } from 'node:crypto';
import { messageSchema } from '@ripieno/contract/messages/messages';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { foundBand } from '../../contract/support/scenes.ts';
import { mountApp } from '../support/mount-app.tsx';
import { serverForEachTest } from '../support/server-for-each-test.ts';

const server = serverForEachTest();

test('a player opens a message from Home, votes and comments', async () => {
  const { admin, player, ensemble } = await foundBand(server);
  await admin.api.create(messageSchema, '/messages', {
    ensembleId: ensemble.id,
    targetKind: 'all',
    body: 'Where? See example.org',
    poll: { kind: 'venue', options: ['Church', 'Park'] },
  });
  await mountApp(server, { as: player });
  fireEvent.press(await screen.findByText('1 unread'));
  fireEvent.press(await screen.findByText(/^Where/));
  fireEvent.press(await screen.findByLabelText('Park, 0 votes'));
  await waitFor(() => expect(server.statuses('POST /polls/:id/vote')).toEqual([200]));
  await waitFor(() => expect(screen.getByLabelText('Park, 1 vote')).toBeChecked());

  const box = await screen.findByLabelText('Write a comment');
  fireEvent.changeText(box, 'If it stays dry');
  fireEvent.press(screen.getByLabelText('Send'));
  expect(await screen.findByText('1 comment')).toBeOnTheScreen();
  await waitFor(() => expect(box).toHaveDisplayValue(''));
});

test('a link to a message that does not exist says that it is not available', async () => {
  const { player } = await foundBand(server);
  await mountApp(server, { as: player, at: `/messages/${randomUUID()}` });
  expect(await screen.findByText('This message is not available')).toBeOnTheScreen();
});

test('an organizer composes a message with a poll', async () => {
  const { admin, ensemble } = await foundBand(server);
  await mountApp(server, { as: admin, at: `/ensembles/${ensemble.id}/new-message` });
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Where?');
  fireEvent.press(screen.getByText('Add a poll'));
  fireEvent.press(await screen.findByLabelText('Venue'));
  fireEvent.changeText(await screen.findByLabelText('Venue 1'), 'Church');
  fireEvent.changeText(screen.getByLabelText('Venue 2'), 'Park');
  fireEvent.press(screen.getByLabelText('Send'));
  expect(await screen.findByText('Poll: not voted yet')).toBeOnTheScreen();
});
