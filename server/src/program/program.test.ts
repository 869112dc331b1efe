import { expect, test } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { silence, upload } from '../../../test/server/files.ts';
import { bandWithMusic } from '../../../test/server/music.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

const titlesAt = async (client, path: string) =>
  (await ok(client.get(path))).pieces.map(({ title }) => title);

test('a program keeps its order through moves and drops, and the library keeps every piece', async () => {
  const { id, admin, project, program } = await bandWithMusic(server);
  const path = `/projects/${project.id}/program`;
  const [a, b, c] = [await program('A'), await program('B'), await program('C')];
  await ok(admin.put(`${path}/${c.id}`, { order: 0 }));
  await ok(admin.delete(`${path}/${a.id}`));
  expect(await titlesAt(admin, path)).toEqual(['C', 'B']);
  expect(await outcome(admin.put(`${path}/${a.id}`, { order: 0 }))).toBe('404 not_found');
  expect(await outcome(admin.post(path, { pieceId: b.id }))).toBe('409 already_in_program');
  await ok(admin.post(path, { pieceId: a.id }));
  expect(await titlesAt(admin, path)).toEqual(['C', 'B', 'A']);

  expect((await admin.delete(`/pieces/${a.id}`)).body.message).toMatch(/program of Spring concert/);
  await ok(admin.delete(`/projects/${project.id}`));
  expect(await titlesAt(admin, `/ensembles/${id}/pieces`)).toEqual(['A', 'B', 'C']);
});

test("another ensemble's piece cannot enter a program", async () => {
  const { admin, project } = await bandWithMusic(server);
  const foreign = await (await bandWithMusic(server, { admin })).program();
  const adding = admin.post(`/projects/${project.id}/program`, { pieceId: foreign.id });
  expect(await outcome(adding)).toBe('404 not_found');
});

test('every member can play a recording until it is removed, and nobody else can', async () => {
  const { admin, join, program } = await bandWithMusic(server);
  const [member, outsider, piece] = [await join(), await server.person(), await program()];
  const add = ({ fileKey }) =>
    admin.post(`/pieces/${piece.id}/recordings`, { fileKeys: [fileKey] });
  expect((await add(await upload(admin))).body.code).toBe('wrong_file_kind');
  const file = await upload(admin, 'Slowly.wav', silence());
  await ok(add(file));

  const { recordings } = await ok(member.get(`/pieces/${piece.id}`));
  expect(recordings).toMatchObject([{ file: { name: 'Slowly.wav', kind: 'audio' } }]);
  expect(await outcome(member.get(`/files/${file.fileKey}`))).toBe('200');
  expect(await outcome(outsider.get(`/files/${file.fileKey}`))).toBe('404 not_found');
  await ok(admin.delete(`/recordings/${recordings[0].id}`));
  expect(await outcome(member.get(`/files/${file.fileKey}`))).toBe('404 not_found');
});
