import { readdir } from 'node:fs/promises';
import { SOCKET_SIGNED_OUT } from '@ripieno/contract/realtime';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { Client, ok, outcome } from '../server/client.ts';
import { tinyPdf, upload } from '../server/files.ts';
import { Deployment } from './support/deployment.ts';
import { connectTo, createBand, createUser, PASSWORD } from './support/fixtures.ts';

const LEASE_SECONDS = 3;
const SIGN_IN_LIMIT = 10;

const deployment = new Deployment();
const { mailServer } = deployment;
let firstServer, secondServer;

beforeAll(async () => {
  await deployment.create({ JOB_LEASE_SECONDS: String(LEASE_SECONDS) });
  [firstServer, secondServer] = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
  ]);
});
afterAll(() => deployment.destroy());

test('servers that start together on an empty database apply each migration once', async () => {
  const fileNames = await readdir('server/migrations');
  expect(await deployment.queryRows('SELECT FROM migrations')).toHaveLength(fileNames.length);
});

test("an answer on one server reaches an organizer's socket on the other", async () => {
  const band = await createBand(deployment, firstServer);
  const event = await band.createEvent();
  const socket = await connectTo(secondServer, band.admin).listen();

  await ok(band.member.post(`/events/${event.id}/rsvp`, { answer: 'late' }));

  await expect
    .poll(() => socket.events)
    .toContainEqual(
      expect.objectContaining({ type: 'rsvp.changed', eventId: event.id, userId: band.member.id }),
    );
});

test('a file uploaded to one server downloads from the other', async () => {
  const user = await createUser(deployment, firstServer);
  const pdf = await tinyPdf();
  const { fileKey } = await upload(user, 'Part.pdf', pdf);
  expect((await connectTo(secondServer, user).get(`/files/${fileKey}`)).bytes).toEqual(pdf);
});

test('a sign-out on one server ends the socket and the access token on the other', async () => {
  const user = await createUser(deployment, firstServer);
  const socket = await connectTo(secondServer, user).listen();

  await ok(user.post('/auth/logout', { refreshToken: user.session.refreshToken }));

  expect(await socket.closed).toBe(SOCKET_SIGNED_OUT);
  expect(await outcome(connectTo(secondServer, user).get('/me'))).toBe('401 not_signed_in');
});

test('failed sign-ins on one server count on the other', async () => {
  const { email } = await createUser(deployment, firstServer);
  for (let attempt = 0; attempt < SIGN_IN_LIMIT; attempt++)
    await new Client(firstServer.url).post('/auth/login', { email, password: 'wrong password' });

  const login = new Client(secondServer.url).post('/auth/login', { email, password: PASSWORD });
  expect(await outcome(login)).toBe('429 too_many_sign_ins');
});

test('concurrent reminder runs send each member one email', async () => {
  const band = await createBand(deployment, firstServer, 10);
  await band.createEvent();

  // More runs than one server has workers, so that both take some.
  await deployment.queryRows(
    `SELECT graphile_worker.add_job('send_reminders') FROM generate_series(1, 8)`,
  );
  await deployment.waitForEmptyQueue();

  expect(band.users.map(user => mailServer.getMailsTo(user).length)).toEqual(Array(10).fill(1));
});

test('a running server keeps a job that takes longer than its lease', async () => {
  const user = await createUser(deployment, firstServer);
  const releaseResponses = mailServer.holdResponses();
  onTestFinished(() => releaseResponses());
  await ok(user.post('/auth/reset/request', { email: user.email }));

  const listLongRunningJobs = () =>
    deployment.queryRows(
      'SELECT FROM graphile_worker.jobs WHERE locked_at < now() - make_interval(secs => $1)',
      [1.5 * LEASE_SECONDS],
    );
  await expect.poll(listLongRunningJobs).toHaveLength(1);
  releaseResponses();
  await deployment.waitForEmptyQueue();

  expect(mailServer.getMailsTo(user)).toHaveLength(1);
});
