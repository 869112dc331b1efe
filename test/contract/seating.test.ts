import {
  eventChartSchema,
  filledPlanSchema,
  planSchema,
  projectSeatingSchema,
} from '@ripieno/contract/seating/schemas';
import { expect, test } from 'vitest';
import { foundBand } from './support/scenes.ts';
import { onBothServers } from './support/servers.ts';

onBothServers(server => {
  test('a plan is made, shrunk and filled, and shows on its events', async () => {
    const { admin, player, project, plan: planEvents } = await foundBand(server);
    const [event] = await planEvents();
    const made = await admin.api.create(planSchema, `/projects/${project.id}/seating`, {});
    await admin.api.ask(planSchema, `PUT /seating/${made.id}`, {
      ...made,
      seats: made.seats.slice(0, 1),
    });
    expect(await admin.api.refusalCode(`PUT /seating/${made.id}`, made)).toBe('plan_changed');

    const autoFill = `POST /seating/${made.id}/autofill`;
    expect(await player.api.refusalCode(autoFill)).toBe('organizers_only');
    const { unplaced, ...plan } = await admin.api.ask(filledPlanSchema, autoFill);
    expect(unplaced).toMatchObject([{ name: admin.user.name }]);
    expect(
      await player.api.ask(projectSeatingSchema, `GET /projects/${project.id}/seating`),
    ).toMatchObject({ plan });

    const chart = await player.api.ask(eventChartSchema, `GET /events/${event.id}/seating`);
    expect(chart.plan.seats).toMatchObject([{ membershipId: chart.ownId }]);
    expect(chart.players.filter(({ answer }) => answer)).toMatchObject([{ id: chart.ownId }]);
  });
});
