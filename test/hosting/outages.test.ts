import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { ok, outcome } from '../server/client.ts';
import { fileForm, tinyPdf, upload } from '../server/files.ts';
import { startDatabaseProxy } from './support/database-proxy.ts';
import { Deployment } from './support/deployment.ts';
import { createBand, createUser } from './support/fixtures.ts';

const deployment = new Deployment();
let proxy, server;

beforeAll(async () => {
  await deployment.create();
  proxy = await startDatabaseProxy(deployment.settings.DATABASE_URL);
  server = await deployment.startServer({ DATABASE_URL: proxy.url });
});
afterAll(async () => {
  await deployment.destroy();
  proxy.close();
});

let previousLogLength = 0;

/** What the server has logged during the current test. */
const getLog = () => server.getLog().slice(previousLogLength);

beforeEach(async () => {
  await deployment.clearEventsAndMail();
  previousLogLength = server.getLog().length;
});

test('mail queued while the mail server is down is sent once when it is back', async () => {
  const user = await createUser(deployment, server);

  await deployment.mailServer.stop();
  await ok(user.post('/auth/reset/request', { email: user.email }));
  await expect.poll(getLog).toContain('Mail not sent');
  await deployment.mailServer.start();
  await deployment.waitForEmptyQueue();

  expect(deployment.mailServer.getMailsTo(user)).toHaveLength(1);
});

test('a file store that refuses writes fails only the uploads of that time', async () => {
  const user = await createUser(deployment, server);
  const pdf = await tinyPdf();
  const earlierFile = await upload(user, 'Flute.pdf', pdf);

  // A file in place of the directory fails writes for root too, unlike a permission change.
  const stagingDirectory = join(deployment.settings.FILES_DIR, 'staging');
  await rm(stagingDirectory, { recursive: true });
  await writeFile(stagingDirectory, '');
  expect(await outcome(user.post('/uploads', fileForm('Oboe.pdf', pdf)))).toBe('503 unavailable');
  expect(await deployment.queryRows('SELECT name FROM files')).toEqual([{ name: 'Flute.pdf' }]);
  expect((await user.get(`/files/${earlierFile.fileKey}`)).bytes).toEqual(pdf);

  await rm(stagingDirectory);
  await mkdir(stagingDirectory);
  expect(await outcome(user.post('/uploads', fileForm('Oboe.pdf', pdf)))).toBe('201');
});

describe('when database connections are cut', () => {
  test('requests and the health check get 503, and acknowledged answers are kept', async () => {
    const band = await createBand(deployment, server, 6);
    const event = await band.createEvent();
    const postAnswer = answer => band.member.post(`/events/${event.id}/rsvp`, { answer });
    await ok(postAnswer('late'));

    proxy.startOutage();
    expect(await outcome(postAnswer('no'))).toBe('503 unavailable');
    expect(await outcome(band.member.get('/health'))).toBe('503 unavailable');
    proxy.endOutage();

    expect(await ok(band.member.get(`/events/${event.id}`))).toMatchObject({ answer: 'late' });
  });

  test('sockets are closed so that clients refetch, and live events resume', async () => {
    const band = await createBand(deployment, server, 6);
    const event = await band.createEvent();
    const oldSocket = await band.admin.listen();

    proxy.startOutage();
    // The second failure is a refused attempt to reconnect.
    await expect.poll(() => getLog().split('Listener failed').length).toBeGreaterThan(2);
    proxy.endOutage();
    await oldSocket.closed;
    const newSocket = await band.admin.listen();
    await ok(band.member.post(`/events/${event.id}/rsvp`, { answer: 'yes' }));

    await expect.poll(() => newSocket.events.map(({ type }) => type)).toContain('rsvp.changed');
  });

  test('a reminder run that could not record its results still reaches everyone', async () => {
    const band = await createBand(deployment, server, 6);
    const { mailServer } = deployment;
    const releaseResponses = mailServer.holdResponses();
    await band.createEvent();
    await deployment.enqueueReminderRun();
    await expect.poll(() => mailServer.mails).toHaveLength(4);

    proxy.startOutage();
    releaseResponses();
    await expect.poll(getLog).toContain('Worker pool failed');
    proxy.endOutage();
    await deployment.waitForEmptyQueue();

    const countMessageIds = user =>
      new Set(mailServer.getMailsTo(user).map(mail => mail.messageId)).size;
    expect(band.users.map(countMessageIds)).toEqual(Array(6).fill(1));
  });
});

test('every acknowledged write survives PostgreSQL terminating connections under load', async () => {
  const band = await createBand(deployment, server);
  const acknowledgedIds = [];
  let isWriting = true;
  async function writeEvents() {
    while (isWriting) {
      const { status, body } = await band.postEvents();
      expect([201, 503]).toContain(status);
      if (status === 201) acknowledgedIds.push(body.events[0].id);
    }
  }
  async function terminateConnections() {
    for (let round = 0; round < 5; round++) {
      const previousCount = acknowledgedIds.length;
      await expect.poll(() => acknowledgedIds.length).toBeGreaterThan(previousCount + 3);
      await deployment.queryRows(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`,
      );
    }
    isWriting = false;
  }

  await Promise.all([writeEvents(), writeEvents(), writeEvents(), terminateConnections()]);

  const storedIds = (await deployment.queryRows('SELECT id FROM events')).map(row => row.id);
  expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
});
