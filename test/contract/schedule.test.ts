import {
  eventListSchema,
  eventSchema,
  projectEventListSchema,
} from '@ripieno/contract/schedule/events';
import { homeSchema } from '@ripieno/contract/schedule/home';
import { projectListSchema, projectSchema } from '@ripieno/contract/schedule/projects';
import { expect, test } from 'vitest';
import { foundBand, REHEARSAL } from './support/scenes.ts';
import { onBothServers } from './support/servers.ts';

const inParis = (instant: string) =>
  new Date(instant).toLocaleTimeString('en-GB', { timeZone: 'Europe/Paris', timeStyle: 'short' });

onBothServers(server => {
  test('a weekly series ends with its project and keeps its time over a clock change', async () => {
    const events = await (await foundBand(server)).plan({ repeatUntil: '2027-06-30' });
    const times = events.map(event => `${inParis(event.startsAt)}-${inParis(event.endsAt)}`);
    expect(times).toEqual(Array(9).fill('19:30-21:45'));
    expect([...new Set(events.map(event => event.seriesId))]).toEqual([expect.any(String)]);
    expect(events[0].followingCount).toBe(8);
  });

  test('a series leaves out its skipped dates', async () => {
    const { player, ensemble, plan } = await foundBand(server);
    const events = await plan({ repeatUntil: '2027-03-16', skipDates: ['2027-03-09'] });
    expect(events.map(event => event.startsAt.slice(0, 10))).toEqual(['2027-03-02', '2027-03-16']);
    const listed = await player.api.ask(
      projectListSchema,
      `GET /ensembles/${ensemble.id}/projects`,
    );
    expect(listed.projects).toMatchObject([{ eventCount: 2 }]);
  });

  test('only organizers plan, and only within the project', async () => {
    const { admin, player, project } = await foundBand(server);
    const request = `POST /projects/${project.id}/events`;
    const inMay = {
      ...REHEARSAL,
      startsAt: '2027-05-04T18:00:00Z',
      endsAt: '2027-05-04T20:00:00Z',
    };
    expect(await player.api.refusalCode(request, REHEARSAL)).toBe('organizers_only');
    expect(await admin.api.refusalCode(request, inMay)).toBe('outside_project');
  });

  test('a project can be renamed, but not shortened past its events', async () => {
    const { admin, project, plan } = await foundBand(server);
    await plan();
    const path = `/projects/${project.id}`;
    await admin.api.ask(projectSchema, `PUT ${path}`, { ...project, theme: 'Film music' });
    const shortened = { ...project, startDate: '2027-04-01' };
    expect(await admin.api.refusalCode(`PUT ${path}`, shortened)).toBe('project_has_events');
    const saved = await admin.api.ask(projectSchema, `GET ${path}`);
    expect(saved).toMatchObject({ theme: 'Film music', startDate: '2027-03-01' });
  });

  test("a member sees nothing of another section's event", async () => {
    const { player, ensemble, project, plan } = await foundBand(server);
    const [own] = await plan({ sectionIds: [ensemble.sections[0].id] });
    const [other] = await plan({ sectionIds: [ensemble.sections[1].id] });

    const home = await player.api.ask(homeSchema, 'GET /home');
    const listed = await player.api.ask(
      projectEventListSchema,
      `GET /projects/${project.id}/events`,
    );
    expect(home.events).toMatchObject([{ id: own.id, answer: 'pending' }]);
    expect(listed.events).toMatchObject([{ id: own.id, counts: null }]);
    expect(await player.api.refusalCode(`GET /events/${other.id}`)).toBe('not_found');
  });

  test('an organizer sees an event that does not involve them, but cannot answer it', async () => {
    const { admin, ensemble, plan } = await foundBand(server);
    const [{ id }] = await plan({ sectionIds: [ensemble.sections[1].id] });
    expect((await admin.api.ask(homeSchema, 'GET /home')).events).toMatchObject([
      { id, answer: null },
    ]);
    expect(await admin.api.refusalCode(`POST /events/${id}/rsvp`, { answer: 'yes' })).toBe(
      'not_involved',
    );
  });

  test("another ensemble's section is refused", async () => {
    const [{ admin, project }, other] = [await foundBand(server), await foundBand(server)];
    const input = { ...REHEARSAL, sectionIds: [other.ensemble.sections[0].id] };
    expect(await admin.api.refusalCode(`POST /projects/${project.id}/events`, input)).toBe(
      'not_found',
    );
  });

  test('cancelling the following events keeps them, with the reason', async () => {
    const { admin, player, plan } = await foundBand(server);
    const [, second, third] = await plan({ repeatUntil: '2027-03-16' });
    const input = { reason: 'The hall is flooded', scope: 'following' };
    const cancelled = await admin.api.ask(
      eventListSchema,
      `POST /events/${second.id}/cancel`,
      input,
    );
    expect(cancelled.events.map(event => event.id)).toEqual([second.id, third.id]);

    const home = await player.api.ask(homeSchema, 'GET /home');
    expect(home.events.map(event => event.state)).toEqual(['scheduled', 'cancelled', 'cancelled']);
    const last = await player.api.ask(eventSchema, `GET /events/${third.id}`);
    expect(last.cancelReason).toBe(input.reason);
  });
});
