import { existsSync, utimesSync } from 'node:fs';
import { DAY } from '@ripieno/contract/durations';
import { MEGABYTE } from '@ripieno/contract/files/terms';
import { beforeAll, describe, expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { fileForm, silence, tinyPng, upload } from '../../../test/server/files.ts';
import { testServer } from '../../../test/server/test-server.ts';
import { Files } from './files.ts';

const server = testServer({ ACCOUNT_FILES_MB: '2', ENSEMBLE_FILES_MB: '3' });
const files = () => server.app.get(Files);
const megabyte = () => fileForm('Take.wav', silence(MEGABYTE));

// A table that the files area has never heard of.
beforeAll(() =>
  server.db.run(
    'CREATE TABLE posters (ensemble_id uuid REFERENCES ensembles ON DELETE CASCADE, art uuid REFERENCES files)',
  ),
);

function attach(user, { fileKey }, { ensembleId = null, kinds = undefined } = {}) {
  return server.db.transaction(async tx => {
    await files().attach(tx, { userId: user.id, fileKeys: [fileKey], ensembleId, kinds });
    await tx.run('INSERT INTO posters VALUES ($1, $2)', [ensembleId, fileKey]);
  });
}

async function survivesSweep({ fileKey }) {
  await server.runJobs('sweep_files');
  const hasRow = (await server.db.run('SELECT FROM files WHERE key = $1', [fileKey])) > 0;
  expect(existsSync(files().pathOf(fileKey))).toBe(hasRow);
  return hasRow;
}

describe('attaching', () => {
  it('is for the uploader alone', async () => {
    const file = await upload(await server.person());
    await expect(attach(await server.person(), file)).rejects.toThrow('not_found');
  });

  it('takes only the kinds asked for, and no picture that could not be cleaned', async () => {
    const me = await server.person();
    const heic = await upload(me, 'Me.heic', '\0\0\0\x18ftypheic'.padEnd(100, '\0'));
    await expect(attach(me, heic, { kinds: ['image'] })).rejects.toThrow('picture_unreadable');
    await expect(attach(me, await upload(me), { kinds: ['image'] })).rejects.toThrow(
      'wrong_file_kind',
    );
  });

  it("does not carry an ensemble's file elsewhere", async () => {
    const { id, admin } = await server.band();
    const file = await upload(admin);
    await attach(admin, file, { ensembleId: id });
    await attach(admin, file, { ensembleId: id });
    await expect(attach(admin, file)).rejects.toThrow('not_found');
  });
});

describe('storage', () => {
  it("fills an account's exactly, even with uploads that arrive together", async () => {
    const me = await server.person();
    const replies = await Promise.all([1, 2, 3, 4].map(() => me.post('/uploads', megabyte())));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 413, 413]);
    expect(replies.find(({ status }) => status === 413).body.message).toContain('limit of 2 MB');

    await ok(me.delete(`/uploads/${replies.find(({ status }) => status === 201).body.fileKey}`));
    expect(await outcome(me.post('/uploads', megabyte()))).toBe('201');
  });

  it("moves a file from its uploader's to the ensemble's when it is attached", async () => {
    const { id: ensembleId, admin } = await server.band();
    const attachAnother = async () =>
      attach(admin, await ok(admin.post('/uploads', megabyte())), { ensembleId });
    for (let count = 0; count < 3; count++) await attachAnother();
    await expect(attachAnother()).rejects.toThrow('ensemble_storage_full');
  });

  it('counts an upload for an ensemble once, and from the start', async () => {
    const { id: ensembleId, admin } = await server.band();
    const path = `/uploads?ensembleId=${ensembleId}`;
    const file = await ok(admin.post(path, fileForm('All.wav', silence(3 * MEGABYTE))));
    expect(await outcome(admin.post(path, megabyte()))).toBe('413 ensemble_storage_full');
    await attach(admin, file, { ensembleId });
  });
});

describe('the sweep', () => {
  it('removes an upload that was never attached after three days, with its thumbnail', async () => {
    const file = await upload(await server.person(), 'Photo.png', tinyPng());
    await server.advance(2 * DAY);
    expect(await survivesSweep(file)).toBe(true);
    await server.advance(2 * DAY);
    expect(await survivesSweep(file)).toBe(false);
    expect(existsSync(files().thumbnailPathOf(file.fileKey))).toBe(false);
  });

  it("keeps an ensemble's file after its uploader has gone, until the ensemble goes", async () => {
    const band = await server.band();
    const librarian = await band.join({ permission: 'organizer' });
    const [used, unused] = [await upload(librarian), await upload(librarian)];
    await attach(librarian, used, { ensembleId: band.id });
    await server.db.run('DELETE FROM users WHERE id = $1', [librarian.id]);
    expect(await survivesSweep(unused)).toBe(false);
    await server.advance(100 * DAY);
    expect(await survivesSweep(used)).toBe(true);
    await server.db.run('DELETE FROM ensembles WHERE id = $1', [band.id]);
    expect(await survivesSweep(used)).toBe(false);
  });

  it('removes what a killed server left half received, but not what is arriving', async () => {
    const [old, fresh] = [await server.files.stage(silence()), await server.files.stage(silence())];
    utimesSync(old.path, 0, 0);
    utimesSync(fresh.path, server.now, server.now);
    await server.runJobs('sweep_files');
    expect([existsSync(old.path), existsSync(fresh.path)]).toEqual([false, true]);
  });
});
