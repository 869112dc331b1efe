import { ok, type Client } from '../server/client.ts';
import type { TestServer } from '../server/test-server.ts';

export const ADMINS = ['admin'];
export const ORGANIZERS = ['organizer', ...ADMINS];
export const MEMBERS = ['member', 'otherSection', ...ORGANIZERS];
export const STRANGERS = ['outsider', 'invited', 'requesting', 'rejected', 'removed'];
export const MUSICIANS = [...STRANGERS, ...MEMBERS];
export const SIGNED_IN = ['audience', ...MUSICIANS];
export const EVERYONE = ['anonymous', 'unproven', ...SIGNED_IN];

/** One ensemble and one person of each kind. `member` plays Horn 1, `otherSection` Flute 1. */
export async function buildWorld(server: TestServer) {
  const band = await server.band();
  const invited = await server.person();
  const invitation = await ok(
    band.admin.post(`/ensembles/${band.id}/invitations`, { email: invited.email }),
  );

  // Signed up with an invited address, without the link, and has not typed the code.
  const unproven = await band.join({ role: 'Horn 1', permission: 'organizer' });
  await server.db.run(
    'UPDATE users SET email_confirmed = false, must_confirm = true WHERE id = $1',
    [unproven.id],
  );

  return {
    server,
    band,
    invitation,
    anonymous: server.anonymous,
    unproven,
    audience: await server.person({ kind: 'audience' }),
    outsider: (await server.band({ name: 'Another band', type: 'custom' })).admin,
    invited,
    requesting: await band.join({ role: 'Horn 1', state: 'requested' }),
    rejected: await band.join({ role: 'Horn 1', state: 'rejected' }),
    removed: await band.join({ role: 'Horn 1', state: 'removed', permission: 'admin' }),
    otherSection: await band.join({ role: 'Flute 1' }),
    member: await band.join({ role: 'Horn 1' }),
    organizer: await band.join({ permission: 'organizer' }),
    admin: band.admin,
  };
}

export type World = Awaited<ReturnType<typeof buildWorld>>;

interface Call {
  /** Values for the path's placeholders. */
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

interface Expectation {
  /** Everyone else must be refused. */
  allowed: string[];
  /** Makes what the call needs. It runs in a fresh world for each caller who may change shared data. */
  call?: (world: World, caller: Client) => Call | Promise<Call>;
  /** What those allowed get, where that is not success, such as `400 wrong_code`. */
  gets?: string;
}

/** By route, as OpenAPI spells it: `GET /events/{id}`. */
export type Expectations = Record<string, Expectation>;

/** Makes a fixture once per world, however many callers try it. */
export function perWorld<Fixture>(make: (world: World) => Promise<Fixture>) {
  const made = new WeakMap<World, Promise<Fixture>>();
  return (world: World) => made.get(world) ?? made.set(world, make(world)).get(world);
}

export const onBand =
  (body?: unknown) =>
  ({ band }: World) => ({ params: { id: band.id }, body });

/** A call on the id of a fixture. */
export const on =
  (fixture: (world: World) => Promise<{ id: string }>, body?: unknown) => async (world: World) => ({
    params: { id: (await fixture(world)).id },
    body,
  });
