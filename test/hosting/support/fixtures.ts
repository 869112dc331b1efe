import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { hash } from '@node-rs/argon2';
import { DAY, HOUR } from '@ripieno/contract/durations';
import { expect } from 'vitest';
import { Client, ok } from '../../server/client.ts';
import { fileForm, silence } from '../../server/files.ts';
import type { Deployment } from './deployment.ts';

export const PASSWORD = randomUUID();
const passwordHash = hash(PASSWORD);

const getTimeIn = (milliseconds: number) => new Date(Date.now() + milliseconds).toISOString();
export const getDateIn = (dayCount: number) => getTimeIn(dayCount * DAY).slice(0, 10);

/** The same sign-in, calling another server. */
export const connectTo = (server, user: Client) => new Client(server.url, user.session);

export async function createUser(deployment: Deployment, server) {
  const email = `${randomUUID()}@example.org`;
  await deployment.queryRows(
    `INSERT INTO users (email, name, kind, password_hash, email_confirmed, created_at)
     VALUES ($1, 'Sam Player', 'musician', $2, true, now())`,
    [email, await passwordHash],
  );
  const login = new Client(server.url).post('/auth/login', { email, password: PASSWORD });
  return new Client(server.url, await ok(login));
}

/** An ensemble with one project. `users` is its admin, followed by its other members. */
export async function createBand(deployment: Deployment, server, userCount = 2) {
  const users: Client[] = [];
  while (users.length < userCount) users.push(await createUser(deployment, server));
  const [admin, ...members] = users;
  const ensemble = await ok(
    admin.post('/ensembles', { name: 'Riverside Winds', type: 'wind_band', timeZone: 'UTC' }),
  );
  await deployment.queryRows(
    `INSERT INTO memberships (ensemble_id, user_id, state, state_since)
     SELECT $1, unnest($2::uuid[]), 'active', now()`,
    [ensemble.id, members.map(member => member.id)],
  );
  const project = await ok(
    admin.post(`/ensembles/${ensemble.id}/projects`, {
      theme: 'Spring',
      startDate: getDateIn(-1),
      endDate: getDateIn(365),
    }),
  );

  /** By default one event, which is due for its reminder. */
  const postEvents = (fields = {}) =>
    admin.post(`/projects/${project.id}/events`, {
      type: 'rehearsal',
      venue: 'Band room',
      startsAt: getTimeIn(23 * HOUR),
      endsAt: getTimeIn(25 * HOUR),
      ...fields,
    });
  const createEvent = async () => (await ok(postEvents())).events[0];
  return { ...ensemble, project, users, admin, member: members[0], postEvents, createEvent };
}

/** Sends the first half of an upload, and waits until the server is writing it to disk. */
export async function startPartialUpload(deployment: Deployment, user: Client) {
  const form = new Response(fileForm('Take 1.wav', silence(1_000_000)));
  const body = Buffer.from(await form.arrayBuffer());
  const halfLength = Math.floor(body.length / 2);
  const upload = request(`${user.origin}/uploads`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${user.session.accessToken}`,
      'content-type': form.headers.get('content-type'),
      'content-length': body.length,
    },
  });
  const result = once(upload, 'response').then(
    ([response]) => response.resume().statusCode,
    () => 'connection lost',
  );
  upload.write(body.subarray(0, halfLength));
  await expect.poll(() => readdir(join(deployment.settings.FILES_DIR, 'staging'))).toHaveLength(1);
  return { result, sendRemainder: () => upload.end(body.subarray(halfLength)) };
}
