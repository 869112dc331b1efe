import { ok, type Client } from './client.ts';
import type { TestServer } from './test-server.ts';

export const LYON = { lat: 45.75, lng: 4.85 };
export const VIENNE = { lat: 45.5, lng: 4.85 };
export const PARIS = { lat: 48.85, lng: 2.35 };

export const announce = (person: Client, fields = {}) =>
  ok(
    person.post('/announcements', {
      instrument: 'horn',
      kind: 'fill_in',
      city: 'Lyon',
      ...LYON,
      ...fields,
    }),
  );

export const pinsFor = async (person: Client, query = {}) =>
  (await ok(person.get(`/map?${new URLSearchParams(query)}`))).pins;

export const nearbyFor = async (person: Client, query = {}) =>
  (await ok(person.get(`/map/nearby?${new URLSearchParams(query)}`))).results;

/** A public ensemble with a pin. `open('Horn 3')` opens a position. */
export async function bandOnMap(server: TestServer, { at = LYON, ...fields } = {}) {
  const band = await server.band(fields);
  await server.db.run('UPDATE ensembles SET is_public = true WHERE id = $1', [band.id]);
  await ok(band.admin.put(`/ensembles/${band.id}/listing`, { description: '', ...at }));
  const open = (role: string, more = {}) =>
    ok(band.admin.post(`/ensembles/${band.id}/positions`, { roleId: band.roleId(role), ...more }));
  return { ...band, open };
}

export const block = (server: TestServer, blocker: Client, blocked: Client) =>
  server.db.run('INSERT INTO blocks VALUES ($1, $2, $3)', [blocker.id, blocked.id, server.now]);

export const suspend = (server: TestServer, person: Client) =>
  server.db.run(`UPDATE users SET state = 'suspended' WHERE id = $1`, [person.id]);
