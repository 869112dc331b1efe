import { describe, expect, it } from 'vitest';
import { SETTINGS } from '../../server/src/platform/settings.ts';
import { ok, outcome } from '../server/client.ts';
import { fileForm, tinyPdf, upload } from '../server/files.ts';
import { bandWithMusic } from '../server/music.ts';
import { newAddress, PASSWORD, testServer } from '../server/test-server.ts';

// Tested beside their code: upload size, storage, seats, list rows, ensembles, codes, 1,001 pages.

const MEGABYTE = 1024 * 1024;

const server = testServer();

async function expectRefusal(pendingReply, code: string, limitText: string) {
  const { body } = await pendingReply;
  expect(body).toMatchObject({ code, message: expect.stringContaining(limitText) });
}

it('accepts a JSON body of 1 MB and refuses one byte more', async () => {
  const person = await server.person();
  function sendBytes(byteCount: number) {
    const padding = ' '.repeat(byteCount - JSON.stringify({ name: 'Al' }).length);
    return person.patch('/me', { name: `Al${padding}` });
  }
  expect(await outcome(sendBytes(MEGABYTE))).toBe('200');
  await expectRefusal(sendBytes(MEGABYTE + 1), 'body_too_large', '1 MB');
});

it('accepts a text of 10,000 characters and refuses one more', async () => {
  const { admin, id } = await server.band();
  const sendMessage = (length: number) =>
    admin.post('/messages', { ensembleId: id, targetKind: 'all', body: 'é'.repeat(length) });
  expect((await ok(sendMessage(10_000))).body).toHaveLength(10_000);
  await expectRefusal(sendMessage(10_001), 'invalid_input', '10,000');
});

it('accepts a member list of 5 MB and refuses one byte more', async () => {
  const { admin, id } = await server.band();
  function sendList(byteCount: number) {
    const csv = 'Name,Email,Notes\nAl,al@example.org,'.padEnd(byteCount, 'x');
    return admin.post(`/ensembles/${id}/member-list/file`, fileForm('band.csv', csv));
  }
  expect(await outcome(sendList(5 * MEGABYTE))).toBe('200');
  await expectRefusal(sendList(5 * MEGABYTE + 1), 'file_too_large', '5 MB');
});

it('accepts 300 invitations a day and refuses one more', async () => {
  const { admin, id } = await server.band();
  const path = `/ensembles/${id}/invitations`;
  const people = Array.from({ length: 300 }, () => ({ email: newAddress() }));
  expect(await ok(admin.post(`${path}/list`, { people }))).toEqual({ sent: 300 });
  await expectRefusal(admin.post(path, { email: newAddress() }), 'too_many_invitations', '300');
});

it('accepts 200 sign-ups an hour from one IP address and refuses one more', async () => {
  const signUp = () =>
    server.anonymous.post('/auth/signup', {
      email: newAddress(),
      password: PASSWORD,
      name: 'Al',
      kind: 'musician',
    });
  await Promise.all(Array.from({ length: 200 }, () => ok(signUp())));
  await expectRefusal(signUp(), 'too_many_sign_ups', '200');
});

it('limits storage to 20 GB per ensemble and 500 MB per account by default', () => {
  expect(server.app.get(SETTINGS)).toMatchObject({
    ENSEMBLE_FILES_MB: 20_480,
    ACCOUNT_FILES_MB: 500,
  });
});

describe('filing', () => {
  async function createFiling(title: string) {
    const { admin, program } = await bandWithMusic(server);
    return { admin, path: `/pieces/${(await program(title)).id}/filing` };
  }

  it('accepts a batch of 200 files and refuses one more', async () => {
    const { admin, path } = await createFiling('Long Suite');
    const pdf = await tinyPdf();
    const uploads = await Promise.all(
      Array.from({ length: 201 }, (_, index) => upload(admin, `Tuba ${index}.pdf`, pdf)),
    );
    const [extraKey, ...fileKeys] = uploads.map(({ fileKey }) => fileKey);
    expect((await ok(admin.post(path, { fileKeys }))).files).toHaveLength(200);
    await expectRefusal(admin.post(path, { fileKeys: [extraKey] }), 'filing_full', '200');
  });

  it('accepts a PDF of 1,000 pages', async () => {
    const { admin, path } = await createFiling('Long Symphony');
    const { fileKey } = await upload(admin, 'Tuba.pdf', tinyPdf(Array(1000).fill('Tuba')));
    await ok(admin.post(path, { fileKeys: [fileKey] }));
    const jobs = server.runJobs();
    await expect
      .poll(async () => (await ok(admin.get(path))).files[0], { timeout: 45_000 })
      .toMatchObject({ pages: 1000, failure: null });
    // Discarding the batch ends the job before it has read every page.
    await ok(admin.delete(path));
    await jobs;
  });
});
