import { expect, it } from 'vitest';
import { ok } from '../server/client.ts';
import { testServer } from '../server/test-server.ts';
import { buildWorld, EVERYONE, MEMBERS, type Expectations } from './world.ts';

const server = testServer();

const expectations: Expectations = Object.assign(
  {},
  ...Object.values(import.meta.glob('./expectations/*.ts', { eager: true, import: 'default' })),
);

it('states who may call every route of the server', async () => {
  const { paths } = await ok(server.anonymous.get('/openapi.json'));
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(expectations).sort()).toEqual(routes.sort());
});

/** Only someone inside the ensemble may learn that a thing exists but is not theirs to touch. */
function refusalFor(actor: string) {
  if (actor === 'anonymous') return /^(401 not_signed_in|404 not_found)$/;
  if (actor === 'unproven') return /^(403 email_unconfirmed|404 not_found)$/;
  return MEMBERS.includes(actor) ? /^40[34] / : /^(404 not_found|403 (musicians|moderators)_only)$/;
}

it.each(Object.keys(expectations))('%s', async route => {
  const { allowed, call, gets = 'success' } = expectations[route];
  const [method, pattern] = route.split(' ');

  async function attempt(world, actor: string) {
    const { params, query, body } = (await call?.(world, world[actor])) ?? {};
    const path = pattern.replace(/\{(\w+)\}/g, (_, name) => params[name]);
    const url = query ? `${path}?${new URLSearchParams(query)}` : path;
    const reply = await world[actor].request(
      method,
      url,
      body ?? (method === 'GET' ? undefined : {}),
    );
    return reply.status < 400 ? 'success' : `${reply.status} ${reply.body.code}`;
  }

  const affectsOnlyCaller = method === 'GET' || /^\/(auth|me)\//.test(pattern);
  const shared = await buildWorld(server);
  for (const actor of EVERYONE.filter(name => !allowed.includes(name))) {
    expect(await attempt(shared, actor), actor).toMatch(refusalFor(actor));
  }
  for (const [index, actor] of allowed.entries()) {
    const world = affectsOnlyCaller || index === 0 ? shared : await buildWorld(server);
    expect(await attempt(world, actor), actor).toBe(gets);
  }
});
