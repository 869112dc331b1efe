import {
  filledPlanSchema,
  planSchema,
  projectSeatingSchema,
} from '@ripieno/contract/seating/schemas';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { foundBand } from '../../contract/support/scenes.ts';
import { mountApp } from '../support/mount-app.tsx';
import { serverForEachTest } from '../support/server-for-each-test.ts';

const server = serverForEachTest();

const press = async (label: string | RegExp) =>
  fireEvent.press(await screen.findByLabelText(label));

async function openEditor() {
  const { admin, project } = await foundBand(server);
  const path = `/projects/${project.id}/seating`;
  const { id } = await admin.api.create(planSchema, path, {});
  await admin.api.ask(filledPlanSchema, `POST /seating/${id}/autofill`);
  await mountApp(server, { as: admin, at: path });
  const layout = { x: 0, y: 0, width: 360, height: 400 };
  fireEvent(await screen.findByLabelText('Seating chart'), 'layout', { nativeEvent: { layout } });
  const saved = async () => (await admin.api.ask(projectSeatingSchema, `GET ${path}`)).plan;
  return { admin, saved };
}

test('two taps swap two players, and undo stops at a change by someone else', async () => {
  const { admin, saved } = await openEditor();
  await press(/Ben Flute.*Row 1/);
  await press(/Ada Reed.*Row 2/);
  await screen.findByLabelText(/Ben Flute.*Row 2/);
  await screen.findByText('2 seats · Saved');
  expect(screen.getByLabelText('Undo')).toBeEnabled();

  const plan = await saved();
  expect(plan.version).toBe(3);
  await admin.api.ask(planSchema, `PUT /seating/${plan.id}`, { ...plan, layout: 'lines' });
  await waitFor(() => expect(screen.getByLabelText('Undo')).toBeDisabled());
});

test('shrinking names who would lose a seat, and does not overwrite what changed meanwhile', async () => {
  const { admin, saved } = await openEditor();
  fireEvent.press(screen.getByText('Shape'));
  await press('Remove the back row');
  await screen.findByText('1 member would lose their seat');
  expect(screen.getByText('Ada Reed')).toBeOnTheScreen();

  const plan = await saved();
  const seats = [...plan.seats, { row: 2, index: 0 }];
  await admin.api.ask(planSchema, `PUT /seating/${plan.id}`, { ...plan, seats });
  await screen.findByText('3 seats · Saved');
  await press('Shrink the plan');
  await waitFor(() => expect(server.statuses('PUT /seating/:id')).toEqual([200, 409]));
  await screen.findByText('3 seats · Saved');
  expect((await saved()).seats).toHaveLength(3);
});
