import { LANGUAGES } from '@ripieno/contract/languages';
import { findLayout } from '@ripieno/contract/roster-import/columns';
import { createLineUpReader } from '@ripieno/contract/roster-import/line-up-reader';
import { readPeople } from '@ripieno/contract/roster-import/people';
import { expect, test } from 'vitest';
import { openFile } from '../../server/src/roster-import/open-list.ts';
import { ok } from '../server/client.ts';
import { bandWithProject, takeButtons } from '../server/schedule.ts';
import { newAddress, testServer } from '../server/test-server.ts';

const server = testServer();

test('a refusal is in the first supported language of Accept-Language', async () => {
  const headers = { 'accept-language': 'it,nl-BE;q=0.9,en;q=0.8' };
  const { body } = await server.anonymous.send('GET', '/me', undefined, headers);
  expect(body.message).toBe('Log eerst in.');
});

test('an invitee without an account gets mail in the inviter’s language', async () => {
  const band = await server.band({ admin: await server.person({ language: 'es' }) });
  const email = newAddress();
  await ok(
    band.admin.post(`/ensembles/${band.id}/invitations`, {
      email,
      roleId: null,
      permission: 'member',
      status: 'permanent',
    }),
  );
  const [mail] = await server.takeMail(email);
  expect(mail.subject).toBe('Te invitan a unirte a Riverside Winds');
});

test('an answer page is in the player’s language', async () => {
  const band = await bandWithProject(server);
  const player = await band.join({ language: 'de' });
  const [event] = await band.plan();
  await ok(band.admin.post(`/events/${event.id}/ask`));
  const buttons = await takeButtons(server, player);
  const { body } = await server.anonymous.post(buttons.late, new URLSearchParams());
  expect(body).toContain('<html lang="de">');
  expect(body).toContain('Gespeichert: Später');
});

test.each(LANGUAGES)('a member list exported in %s imports with its roles', async language => {
  const band = await server.band({ admin: await server.person({ language }) });
  const role = band.sections[0].roles.at(-1);
  const player = await band.join({ role: role.name });
  const csv = await ok(band.admin.get(`/ensembles/${band.id}/members.csv`));

  const lineUp = createLineUpReader(band.sections, band.type);
  const [sheet] = await openFile(Buffer.from(csv));
  const { body, mapping } = findLayout(sheet.rows, lineUp);
  expect(readPeople(body, mapping, lineUp)[0]).toMatchObject({
    email: player.email,
    roleId: role.id,
  });
});
