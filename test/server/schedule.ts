import { expect } from 'vitest';
import { ok, type Client } from './client.ts';
import { linksIn, type TestServer } from './test-server.ts';

export const SPRING = { theme: 'Spring concert', startDate: '2027-03-01', endDate: '2027-04-30' };

/** Tuesday 2 March 2027, 19:30 to 21:45 in Paris. */
export const REHEARSAL = {
  type: 'rehearsal',
  startsAt: '2027-03-02T18:30:00.000Z',
  endsAt: '2027-03-02T20:45:00.000Z',
  venue: 'School hall',
};

/** `server.band()` with a project for March and April. `plan()` gives the events that it adds. */
export async function bandWithProject(server: TestServer, { dates = {}, ...fields } = {}) {
  const band = await server.band(fields);
  const admin: Client = band.admin;
  const project = await ok(admin.post(`/ensembles/${band.id}/projects`, { ...SPRING, ...dates }));
  return {
    ...band,
    project,
    plan: async (event = {}) =>
      (await ok(admin.post(`/projects/${project.id}/events`, { ...REHEARSAL, ...event }))).events,
    /** Sends the whole event back, as the editor does. */
    edit: async (event, changes = {}) =>
      (await ok(admin.put(`/events/${event.id}`, { ...event, ...changes }))).events,
    cancel: async (event, input = {}) =>
      (await ok(admin.post(`/events/${event.id}/cancel`, { reason: 'Snow', ...input }))).events,
    /** Someone's row in the organizers' list. */
    answerOf: async (event, person: Client) =>
      (await ok(admin.get(`/events/${event.id}/attendance`))).attendees.find(
        ({ userId }) => userId === person.id,
      ),
  };
}

/** The paths behind the buttons of the one attendance email that waits for this person. */
export async function takeButtons(server: TestServer, person: Client) {
  const mails = await server.takeMail(person.email);
  expect(mails).toHaveLength(1);
  const [yes, late, no] = linksIn(mails[0]);
  return { yes, late, no };
}

/** `2027-03-02 19:30`, by Intl and so apart from the server's own date arithmetic. */
export const wallClock = (instant: string, timeZone = 'Europe/Paris') =>
  new Date(instant).toLocaleString('sv-SE', { timeZone }).slice(0, 16);

export const suspend = (server: TestServer, person: Client) =>
  server.db.run(`UPDATE users SET state = 'suspended' WHERE id = $1`, [person.id]);
