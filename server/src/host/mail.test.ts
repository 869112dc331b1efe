import { DAY } from '@ripieno/contract/durations';
import { expect, test } from 'vitest';
import { ok } from '../../../test/server/client.ts';
import { testServer } from '../../../test/server/test-server.ts';
import { listFailedMail, retryFailedMail } from './mail.ts';

const MAX_ATTEMPTS = 14;
const server = testServer();

/** Returns the address of a reset mail that has used all of its attempts. */
async function createFailedMail() {
  const { email } = await server.person();
  await ok(server.anonymous.post('/auth/reset/request', { email }));
  await server.db.run(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), attempts => $1)',
    [MAX_ATTEMPTS - 1],
  );
  server.beforeMail = () => {
    throw Object.assign(new Error('Invalid login'), { code: 'EAUTH', responseCode: 535 });
  };
  await server.runJobs();
  await expect.poll(() => listFailedMail.run(server.db)).toContain('Failed emails: 1.');
  server.beforeMail = undefined;
  return email;
}

test('list-failed-mail shows the recipient, the type and the SMTP status', async () => {
  const email = await createFailedMail();
  expect(await listFailedMail.run(server.db)).toContain(
    `${email}  code  Mail not sent: EAUTH 535  attempts: 14  no attempt left`,
  );
});

test('retry-failed-mail sends a mail that had no attempt left', async () => {
  const email = await createFailedMail();
  expect(await retryFailedMail.run(server.db)).toBe('Emails queued again: 1.');
  expect(await server.takeMail(email)).toHaveLength(1);
});

test('a failed mail is deleted after 14 days', async () => {
  await createFailedMail();
  // A job's creation time comes from PostgreSQL's clock.
  server.now = new Date(Date.now() + 15 * DAY);
  await server.runJobs('sweep_addressees');
  expect(await listFailedMail.run(server.db)).toBe('Failed emails: 0.');
});

/** Returns the address of a reset mail that the mail server has answered with 550 to `command`. */
async function createRefusedMail(command: string) {
  const { email } = await server.person();
  await ok(server.anonymous.post('/auth/reset/request', { email }));
  server.beforeMail = () => {
    throw Object.assign(new Error('Refused'), { code: 'EENVELOPE', responseCode: 550, command });
  };
  await server.runJobs();
  await expect.poll(() => listFailedMail.run(server.db)).toContain(email);
  server.beforeMail = undefined;
  return email;
}

test('a mail whose recipient is refused with 550 is attempted once', async () => {
  const email = await createRefusedMail('RCPT TO');
  expect(await listFailedMail.run(server.db)).toContain(
    `${email}  code  Mail not sent: EENVELOPE 550  attempts: 1  no attempt left`,
  );
});

test('a mail whose sender is refused with 550 is retried', async () => {
  const email = await createRefusedMail('MAIL FROM');
  expect(await listFailedMail.run(server.db)).toContain(
    `${email}  code  Mail not sent: EENVELOPE 550  attempts: 1  next attempt`,
  );
});

test('retry-failed-mail sends a mail whose recipient was refused', async () => {
  const email = await createRefusedMail('RCPT TO');
  await retryFailedMail.run(server.db);
  expect(await server.takeMail(email)).toHaveLength(1);
});
