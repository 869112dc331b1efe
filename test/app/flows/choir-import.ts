import { useListSchema } from '@ripieno/contract/ensembles/line-up-edits';
import { ensembleSchema } from '@ripieno/contract/ensembles/schemas';
import { openedListSchema } from '@ripieno/contract/roster-import/schemas';
import { screen } from '@testing-library/react-native';
import { signUpConfirmed } from '../../contract/support/scenes.ts';
import { mountApp } from '../support/mount-app.tsx';
import { fillIn, press } from '../support/queries.ts';
import { serverForEachTest } from '../support/server-for-each-test.ts';

const ROWS = [
  ['Name', 'Email', 'Voice'],
  ['Ann', 'ann@example.org', 'Alto'],
  ['Tom', 'tom@example.org', 'Tenor'],
].map((cells, index) => ({ line: index + 1, cells }));

const server = serverForEachTest();

test('a voice is not merged if its second role has an open position', async () => {
  const admin = await signUpConfirmed(server);
  const choir = await admin.api.create(ensembleSchema, '/ensembles', {
    name: 'Abbey Singers',
    type: 'choir',
    timeZone: 'Europe/Paris',
  });
  for (const role of choir.sections.flatMap(section => section.roles)) {
    const uses = role.name === 'Tenor 2' ? [{ kind: 'positions', count: 1, mustMove: false }] : [];
    server.stubRoute(`GET /roles/${role.id}/uses`, useListSchema, { uses });
  }
  server.stubRoute('POST /ensembles/:id/member-list/text', openedListSchema, {
    sheets: [{ name: '', rows: ROWS }],
    known: [],
    invitationsLeft: 300,
  });
  await mountApp(server, { as: admin, at: `/ensembles/${choir.id}/import` });

  await fillIn('Or paste it here', 'A list');
  await press('Read pasted list');

  expect(await screen.findByText(/into 1 and 2: Alto\./)).toBeOnTheScreen();
});
