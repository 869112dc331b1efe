import { beforeAll, expect, it } from 'vitest';
import { buildWorld, MEMBERS, type Expectations, type World } from '../access/world.ts';
import { ok } from '../server/client.ts';
import { upload } from '../server/files.ts';
import { SPRING } from '../server/schedule.ts';
import { testServer } from '../server/test-server.ts';
import { buildUrl, listFields, type Request } from './fields.ts';
import {
  isIdField,
  listExtremeMutations,
  listForeignMutations,
  listInvalidMutations,
  type Mutation,
} from './mutations.ts';

/** Fields that may name something outside the caller's ensemble. */
const CROSS_ENSEMBLE_FIELDS = ['POST /ensembles/{id}/invitations/user body.userId'];

const STALE_FIXTURE_STATUSES = [401, 403, 404, 409, 429];

const server = testServer();

const expectations: Expectations = Object.assign(
  {},
  ...Object.values(
    import.meta.glob('../access/expectations/*.ts', { eager: true, import: 'default' }),
  ),
);

let openApi;
let foreignWorld: World;
let foreignIds: string[];

beforeAll(async () => {
  openApi = await ok(server.anonymous.get('/openapi.json'));
  foreignWorld = await buildWorld(server);
  const { admin, band, member } = foreignWorld;
  foreignIds = [
    band.id,
    band.roleId('Tuba'),
    band.sectionIdOf('Tuba'),
    member.membershipId,
    (await ok(admin.post(`/ensembles/${band.id}/projects`, SPRING))).id,
    (await upload(admin)).fileKey,
  ];
});

/** A valid request to `route` in `world`, with functions that send it as a permitted caller. */
async function prepareCall(route: string, world: World) {
  const { allowed, call } = expectations[route];
  const [method, pattern] = route.split(' ');
  const caller = world[allowed.at(-1) ?? 'outsider'];
  const request = (await call?.(world, caller)) ?? {};
  const fields = listFields(openApi.paths[pattern][method.toLowerCase()], request);
  const send = ({ body = method === 'GET' ? undefined : {}, ...url }: Request) =>
    caller.request(method, buildUrl(pattern, url), body);
  return {
    request,
    fields,
    sendValid: () => send(request),
    sendMutated: ({ path, value }: Mutation) =>
      send(fields.find(field => field.path === path).replace(value)),
  };
}

/** Links in emails open in a browser, so their refusals are HTML pages. */
function isRefusal({ status, headers, body }) {
  const isPage = headers.get('content-type')?.startsWith('text/html');
  const isComplete = typeof body.code === 'string' && typeof body.message === 'string';
  return status >= 400 && status < 500 && (isPage || isComplete);
}

function formatFailure({ path, value }: Mutation, { status, body }) {
  return `${path} = ${JSON.stringify(value)?.slice(0, 60)}: ${status} ${body.code ?? ''}`;
}

async function listForeignIdMutations(route: string, fields) {
  const isForMembers = expectations[route].allowed.every(actor => MEMBERS.includes(actor));
  const idFields = fields
    .filter(isIdField)
    .filter(({ path }) => !CROSS_ENSEMBLE_FIELDS.includes(`${route} ${path}`));
  if (!isForMembers || idFields.length === 0) return [];
  const { request } = await prepareCall(route, foreignWorld);
  return idFields.flatMap(field => listForeignMutations(field, request, foreignIds));
}

/** Sends input that must be refused, and returns a line for each reply that is no refusal. */
async function checkInvalidInput(route: string, call) {
  const failures = [];
  const foreignMutations = await listForeignIdMutations(route, call.fields);
  for (const mutation of [...call.fields.flatMap(listInvalidMutations), ...foreignMutations]) {
    const reply = await call.sendMutated(mutation);
    if (!isRefusal(reply)) failures.push(formatFailure(mutation, reply));
  }
  return failures;
}

/** Sends input that may be accepted or refused, and returns a line for each other reply. */
async function checkExtremeInput(route: string, usedCall) {
  const failures = [];
  const isWrite = !route.startsWith('GET');
  let call = usedCall;
  let hasWritten = isWrite;
  for (const mutation of call.fields.flatMap(listExtremeMutations)) {
    let reply = await call.sendMutated(mutation);
    // An earlier write may have consumed the fixture, which would stop this request early.
    if (hasWritten && STALE_FIXTURE_STATUSES.includes(reply.status)) {
      call = await prepareCall(route, await buildWorld(server));
      hasWritten = false;
      reply = await call.sendMutated(mutation);
    }
    if (reply.status < 400) hasWritten = isWrite;
    else if (!isRefusal(reply)) failures.push(formatFailure(mutation, reply));
  }
  return failures;
}

it.each(Object.keys(expectations))('%s refuses bad input with a 4xx', async route => {
  const { allowed, gets = 'success' } = expectations[route];
  const call = await prepareCall(route, await buildWorld(server));
  expect(await checkInvalidInput(route, call)).toEqual([]);

  // Shows that each refusal above was caused by its mutation.
  const { status, body } = await call.sendValid();
  if (allowed.length > 0) expect(status < 400 ? 'success' : `${status} ${body.code}`).toBe(gets);

  expect(await checkExtremeInput(route, call)).toEqual([]);
});
