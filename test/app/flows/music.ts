import { fireEvent, screen } from '@testing-library/react-native';
import { bandWithPiece } from '../../contract/support/music.ts';
import { invite } from '../../contract/support/scenes.ts';
import { storeFile } from '../../memory-server/areas/files.ts';
import { mountApp } from '../support/mount-app.tsx';
import { serverForEachTest } from '../support/server-for-each-test.ts';

const server = serverForEachTest();

async function bandWithPart() {
  const band = await bandWithPiece(server);
  const { admin, piece, ensemble } = band;
  const { fileKey } = storeFile(server.world, admin.user.id, 'Part.pdf', Buffer.from('%PDF'));
  const roleIds = [ensemble.sections[0].roles[0].id];
  await admin.api.tell(`POST /pieces/${piece.id}/parts`, { fileKey, roleIds });
  return band;
}

test('a piece in My parts unfolds to its part on a phone', async () => {
  const { player } = await bandWithPart();
  await mountApp(server, { as: player, at: '/parts' });
  fireEvent.press(await screen.findByText('Finlandia'));
  expect(await screen.findByText('Piccolo · 1 page')).toBeTruthy();
  expect(screen.getByText('Share')).toBeTruthy();
});

test('My parts lists the pieces of every ensemble while none is chosen', async () => {
  const { player } = await bandWithPart();
  const otherBand = await bandWithPart();
  const invitation = await invite(otherBand.admin, otherBand.ensemble, {
    email: player.user.email,
  });
  await player.api.tell(`POST /invitations/${invitation.id}/accept`, {});

  await mountApp(server, { as: player, at: '/parts' });

  expect(await screen.findAllByText('Finlandia')).toHaveLength(2);
});
