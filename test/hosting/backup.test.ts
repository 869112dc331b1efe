import { cp, mkdir, readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { ok } from '../server/client.ts';
import { tinyPdf, upload } from '../server/files.ts';
import { createDeployment, Deployment, runProgram } from './support/deployment.ts';
import { connectTo, createBand, createUser } from './support/fixtures.ts';

const source = new Deployment();
let server;

beforeAll(async () => {
  await source.create();
  server = await source.startServer();
});
afterAll(() => source.destroy());

/** Returns the piece, and the content of each of its parts by file key. */
async function createPieceWithParts({ id, admin, project, sections }) {
  const piece = await ok(
    admin.post(`/ensembles/${id}/submissions`, { title: `March ${id}`, composer: 'Anon' }),
  );
  await ok(admin.post(`/projects/${project.id}/program`, { pieceId: piece.id }));
  const contents = {};
  for (const role of sections.flatMap(section => section.roles).slice(0, 5)) {
    const pdf = await tinyPdf([role.name]);
    const { fileKey } = await upload(admin, 'Part.pdf', pdf);
    await ok(admin.post(`/pieces/${piece.id}/parts`, { fileKey, roleIds: [role.id], label: '' }));
    contents[fileKey] = pdf;
  }
  return { piece, contents };
}

test('every part opens after a restore into an empty database and directory', async () => {
  const band = await createBand(source, server);
  const { piece, contents } = await createPieceWithParts(band);
  const backupDirectory = join(source.directory, 'backup');
  await source.runHostCommand('create-backup', backupDirectory);

  // The steps of docs/hosting.md.
  const target = await createDeployment({ SECRET: source.settings.SECRET });
  await runProgram('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${target.settings.DATABASE_URL}`,
    join(backupDirectory, 'database.dump'),
  ]);
  await cp(join(backupDirectory, 'files'), target.settings.FILES_DIR, { recursive: true });
  const admin = connectTo(await target.startServer(), band.admin);

  const restoredContents = {};
  for (const { fileKey } of (await ok(admin.get(`/pieces/${piece.id}`))).parts)
    restoredContents[fileKey] = (await admin.get(`/files/${fileKey}`)).bytes;
  expect(restoredContents).toEqual(contents);
});

test('a second backup into the same directory adds new files and removes deleted ones', async () => {
  const user = await createUser(source, server);
  const backupDirectory = join(source.directory, 'updated-backup');
  const deletedFile = await upload(user);
  await source.runHostCommand('create-backup', backupDirectory);

  await ok(user.delete(`/uploads/${deletedFile.fileKey}`));
  const newFile = await upload(user);
  await source.runHostCommand('create-backup', backupDirectory);

  const listing = (await readdir(backupDirectory, { recursive: true })).join('\n');
  expect(listing).toContain(newFile.fileKey);
  expect(listing).not.toContain(deletedFile.fileKey);
});

test('a backup fails when the files directory is empty, as an unmounted volume is', async () => {
  await createPieceWithParts(await createBand(source, server));
  const { FILES_DIR } = source.settings;
  await rename(FILES_DIR, `${FILES_DIR}-unmounted`);
  await mkdir(FILES_DIR);
  onTestFinished(() => cp(`${FILES_DIR}-unmounted`, FILES_DIR, { recursive: true }));

  const backup = source.runHostCommand(
    'create-backup',
    join(source.directory, 'incomplete-backup'),
  );
  await expect(backup).rejects.toThrow('is incomplete');
});
