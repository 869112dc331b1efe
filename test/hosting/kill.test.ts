import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { ok } from '../server/client.ts';
import { tinyPdf, upload } from '../server/files.ts';
import { Deployment } from './support/deployment.ts';
import {
  connectTo,
  createBand,
  createUser,
  getDateIn,
  startPartialUpload,
} from './support/fixtures.ts';

const deployment = new Deployment();
/** Each test kills it, and starts the one that the next test uses. */
let server;

beforeAll(async () => {
  await deployment.create({ JOB_CONCURRENCY: '3' });
  server = await deployment.startServer();
});
beforeEach(() => deployment.clearEventsAndMail());
afterAll(() => deployment.destroy());

test('after a kill while sending reminders, only mail in flight repeats, with the same Message-ID', async () => {
  const { mailServer } = deployment;
  const band = await createBand(deployment, server, 8);
  // Two mails are acknowledged, the three workers block on the next three, and three stay queued.
  mailServer.beforeResponse = async () => {
    if (mailServer.mails.length === 2) mailServer.holdResponses();
  };
  await band.createEvent();
  await deployment.enqueueReminderRun();
  await expect.poll(() => mailServer.mails).toHaveLength(5);
  const listMailJobs = () =>
    deployment.queryRows(`SELECT FROM graphile_worker.jobs WHERE task_identifier = 'send_mail'`);
  await expect.poll(listMailJobs).toHaveLength(6);
  const inFlightAddresses = mailServer.mails.slice(2).map(mail => mail.to);

  await server.stop();
  mailServer.beforeResponse = undefined;
  server = await deployment.startServer();
  await deployment.waitForEmptyQueue();

  for (const user of band.users) {
    const messageIds = mailServer.getMailsTo(user).map(mail => mail.messageId);
    expect(messageIds).toHaveLength(inFlightAddresses.includes(user.email) ? 2 : 1);
    expect([...new Set(messageIds)]).toEqual([expect.stringContaining('@band.example.org')]);
  }
});

test('a reminder run that is killed before its commit runs again', async () => {
  const band = await createBand(deployment, server);
  await band.createEvent();
  const pause = await deployment.pauseEventWrites();
  await deployment.enqueueReminderRun();
  await pause.waitUntilBlocked();

  await server.stop();
  await pause.resume();
  server = await deployment.startServer();
  await deployment.waitForEmptyQueue();

  expect(band.users.map(user => deployment.mailServer.getMailsTo(user).length)).toEqual([1, 1]);
});

test('a kill during an upload keeps the acknowledged file and stores no partial one', async () => {
  const user = await createUser(deployment, server);
  const pdf = await tinyPdf();
  const { fileKey } = await upload(user, 'Part.pdf', pdf);
  const partialUpload = await startPartialUpload(deployment, user);

  await server.stop();
  server = await deployment.startServer();
  const reconnectedUser = connectTo(server, user);

  expect(await partialUpload.result).toBe('connection lost');
  expect(await deployment.queryRows('SELECT key FROM files')).toEqual([{ key: fileKey }]);
  expect((await reconnectedUser.get(`/files/${fileKey}`)).bytes).toEqual(pdf);
});

test('a kill during series creation keeps the acknowledged series and stores no partial one', async () => {
  const band = await createBand(deployment, server);
  const series = { repeatUntil: getDateIn(70) };
  const acknowledged = await ok(band.postEvents(series));
  const pause = await deployment.pauseEventWrites();
  const interrupted = band
    .postEvents({ ...series, venue: 'School hall' })
    .catch(() => 'connection lost');
  await pause.waitUntilBlocked();

  await server.stop();
  await pause.resume();
  server = await deployment.startServer();
  const admin = connectTo(server, band.admin);

  expect(await interrupted).toBe('connection lost');
  const { events } = await ok(admin.get(`/projects/${band.project.id}/events`));
  expect(events.map(event => event.id)).toEqual(acknowledged.events.map(event => event.id));
});
