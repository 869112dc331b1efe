import { projectSchema } from '@ripieno/contract/schedule/projects';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { foundBand, invite } from '../../contract/support/scenes.ts';
import { mountApp } from '../support/mount-app.tsx';
import { serverForEachTest } from '../support/server-for-each-test.ts';

const server = serverForEachTest();

test('a new message counts the open invitations that it will not reach', async () => {
  const { admin, ensemble } = await foundBand(server);
  await invite(admin, ensemble);

  await mountApp(server, { as: admin, at: `/ensembles/${ensemble.id}/new-message` });

  expect(await screen.findByText(/^Not included: 1 invited person/)).toBeOnTheScreen();
});

test('a public event in a private project offers to make the project public', async () => {
  const { admin, project } = await foundBand(server);
  await mountApp(server, { as: admin, at: `/projects/${project.id}/new-event` });

  fireEvent.press(await screen.findByText('Public event'));
  fireEvent.press(await screen.findByText('Make project public'));

  await waitFor(() =>
    expect(screen.queryByText(/while the project is private/)).not.toBeOnTheScreen(),
  );
  const savedProject = await admin.api.ask(projectSchema, `GET /projects/${project.id}`);
  expect(savedProject).toEqual({ ...project, isPublic: true });
});
