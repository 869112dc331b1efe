import { expect, test } from 'vitest';
import { ok } from '../server/client.ts';
import { createDeployment } from './support/deployment.ts';
import { createUser, startPartialUpload } from './support/fixtures.ts';

async function startServerWithUser() {
  const deployment = await createDeployment();
  const server = await deployment.startServer();
  return { deployment, server, user: await createUser(deployment, server) };
}

test('SIGTERM finishes the mail and the upload in progress, then exits with code 0', async () => {
  const { deployment, server, user } = await startServerWithUser();
  const releaseResponses = deployment.mailServer.holdResponses();
  await ok(user.post('/auth/reset/request', { email: user.email }));
  await expect.poll(() => deployment.mailServer.mails).toHaveLength(1);
  const partialUpload = await startPartialUpload(deployment, user);
  const socket = await user.listen();

  const exitCode = server.shutDown();
  await socket.closed;
  releaseResponses();
  const isListening = () =>
    user.get('/health').then(
      () => true,
      () => false,
    );
  await expect.poll(isListening).toBe(false);
  partialUpload.sendRemainder();

  expect(await partialUpload.result).toBe(201);
  expect(await exitCode).toBe(0);
  expect(
    await deployment.queryRows(
      `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'send_mail'`,
    ),
  ).toEqual([]);
});

test("a rejected mail is logged with its SMTP status, and without the server's response text", async () => {
  const { deployment, server, user } = await startServerWithUser();
  deployment.mailServer.beforeResponse = async mail => {
    throw Object.assign(new Error(`<${mail.to}>: user unknown`), { responseCode: 550 });
  };

  await ok(user.post('/auth/reset/request', { email: user.email }));

  await expect.poll(server.getLog).toContain('Mail not sent: EMESSAGE 550');
  expect(server.getLog()).not.toContain(user.email);
});

test('a failed request is logged with its route pattern, and without the token in its URL', async () => {
  const { deployment, server, user } = await startServerWithUser();
  const { pathname } = new URL((await ok(user.get('/me/calendar'))).url);
  await deployment.queryRows('ALTER TABLE users RENAME TO missing_users');

  expect((await user.get(pathname)).status).toBe(500);

  await expect.poll(server.getLog).toMatch(/GET \/calendar\/:\S+ DatabaseError 42P01/);
  expect(server.getLog()).not.toContain(pathname);
});

test('send-test-mail delivers one email', async () => {
  const deployment = await createDeployment();
  await deployment.runHostCommand('send-test-mail', 'host@example.org');
  expect(deployment.mailServer.mails).toMatchObject([
    { to: 'host@example.org', subject: 'Ripieno test email' },
  ]);
});

test("send-test-mail fails with the mail server's response", async () => {
  const deployment = await createDeployment();
  deployment.mailServer.beforeResponse = () => Promise.reject(new Error('Sender not allowed'));
  await expect(deployment.runHostCommand('send-test-mail', 'host@example.org')).rejects.toThrow(
    /The email was not sent: .*Sender not allowed/,
  );
});
