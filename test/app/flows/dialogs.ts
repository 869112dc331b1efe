import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { foundBand } from '../../contract/support/scenes.ts';
import { mountApp } from '../support/mount-app.tsx';
import { fillIn, press } from '../support/queries.ts';
import { serverForEachTest } from '../support/server-for-each-test.ts';

const server = serverForEachTest();

async function closeEditedDialog() {
  const { player } = await foundBand(server);
  await mountApp(server, { as: player, at: '/account' });
  await userEvent.press(await screen.findByText(/^Change (my )?name/));
  await fillIn('Your name', 'Ben Piccolo');
  await press('Close');
}

test('"Keep editing" keeps the text of a dialog', async () => {
  await closeEditedDialog();
  await press('Keep editing');
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ben Piccolo');
});

test('"Discard" closes a dialog with edits', async () => {
  await closeEditedDialog();
  await press('Discard');
  await waitFor(() => expect(screen.queryByLabelText('Your name')).not.toBeOnTheScreen());
});
