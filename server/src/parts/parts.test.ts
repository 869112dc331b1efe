import { PDFDocument } from '@cantoo/pdf-lib';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, test } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { tinyPdf, upload } from '../../../test/server/files.ts';
import { bandWithMusic } from '../../../test/server/music.ts';
import { linksIn, testServer } from '../../../test/server/test-server.ts';
import { deleteEnsemble } from '../ensembles/stewardship.ts';
import { PartPublisher } from './part-publisher.ts';

const server = testServer();

const partsOf = async player =>
  (await ok(player.get('/parts'))).folders.flatMap(({ pieces }) =>
    pieces.flatMap(({ parts }) => parts),
  );
const labelsOf = async player => (await partsOf(player)).map(({ label }) => label);
const subjectsFor = async player =>
  (await server.takeMail(player.email)).map(({ subject }) => subject);
const opening = (player, { fileKey }) => outcome(player.get(`/files/${fileKey}`));

async function headingsIn({ bytes }) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const read = async (_, index: number) =>
    (await (await pdf.getPage(index + 1)).getTextContent()).items[0].str;
  return Promise.all(Array.from({ length: pdf.numPages }, read));
}

test('a second trumpet sees only the second trumpet part, and can fetch no other by its key', async () => {
  const { join, program, handOut } = await bandWithMusic(server);
  const [second, roleless] = [await join({ role: 'Trumpet 2' }), await join()];
  const conductor = await join({ permission: 'organizer' });
  const piece = await program();
  const firstPart = await handOut(piece, ['Trumpet 1']);
  const secondPart = await handOut(piece, ['Trumpet 2'], { pages: ['1', '2', '3'] });
  const score = await handOut(piece, 'score');

  expect(await partsOf(second)).toMatchObject([{ label: 'Trumpet 2', pages: 3 }]);
  expect((await ok(second.get(`/pieces/${piece.id}`))).parts).toEqual([secondPart]);
  expect(await opening(second, secondPart)).toBe('200');
  expect(await opening(second, firstPart)).toBe('404 not_found');
  expect(await opening(second, score)).toBe('404 not_found');
  expect(await partsOf(roleless)).toEqual([]);
  expect(await opening(roleless, score)).toBe('404 not_found');
  expect(await partsOf(conductor)).toEqual([score]);
  expect(await opening(conductor, firstPart)).toBe('200');
});

test('one PDF for the whole choir reaches every voice', async () => {
  const choir = await bandWithMusic(server, { type: 'choir' });
  const voices = choir.sections.flatMap(({ roles }) => roles.map(({ name }) => name));
  const part = await choir.handOut(await choir.program(), voices, { label: 'Vocal score' });
  for (const role of voices) {
    const singer = await choir.join({ role });
    expect(await labelsOf(singer)).toEqual(['Vocal score']);
    expect(await opening(singer, part)).toBe('200');
  }
});

test('a part of the same name replaces the old one, and only its players are told', async () => {
  const { join, program, handOut } = await bandWithMusic(server);
  const piece = await program('Finlandia');
  const old = await handOut(piece, ['Flute 2']);
  await handOut(piece, ['Flute 2'], { label: 'Alto flute' });
  await handOut(piece, ['Flute 1']);
  const [first, second] = [await join({ role: 'Flute 1' }), await join({ role: 'Flute 2' })];

  const fresh = await handOut(piece, ['Flute 2']);
  expect(await partsOf(second)).toMatchObject([
    { id: old.id, fileKey: fresh.fileKey },
    { label: 'Alto flute' },
  ]);
  expect(await opening(second, old)).toBe('404 not_found');
  const mails = await server.takeMail(second.email);
  expect(mails).toMatchObject([{ subject: 'Replaced part: Finlandia (Riverside Winds)' }]);
  expect(linksIn(mails[0])).toEqual([`/app/pieces/${piece.id}/parts/${old.id}`]);
  expect(await subjectsFor(first)).toEqual([]);
});

test('a batch sends a player one email, and is refused if two of its files take one place', async () => {
  const { id, admin, join, program, roleId } = await bandWithMusic(server);
  const [player, piece] = [await join({ role: 'Flute 2' }), await program('Finlandia')];
  async function publish(labels: string[]) {
    const files = await Promise.all(labels.map(() => upload(admin)));
    const parts = files.map(({ fileKey }, at) => ({
      fileKey,
      roleIds: [roleId('Flute 2')],
      label: labels[at],
      pages: 1,
    }));
    const target = { ensembleId: id, pieceId: piece.id, byUserId: admin.id };
    await server.db.transaction(tx => server.app.get(PartPublisher).publish(tx, target, parts));
  }
  await expect(publish(['', 'flute 2'])).rejects.toThrow('parts_clash');
  await publish(['', 'Piccolo']);
  expect(await subjectsFor(player)).toEqual(['New part: Finlandia (Riverside Winds)']);
});

test('a borrowed part follows its source, until the role gets its own', async () => {
  const { admin, project, join, program, handOut, roleId } = await bandWithMusic(server);
  const [third, piece] = [await join({ role: 'Horn 3' }), await program()];
  async function cell() {
    const { roles, pieces } = await ok(admin.get(`/projects/${project.id}/part-grid`));
    const at = roles.findIndex(({ name }) => name === 'Horn 3');
    return `${roles[at].players} ${pieces[0].cells[at]}`;
  }
  const source = await handOut(piece, ['Horn 1']);
  expect(await cell()).toBe('1 none');

  await ok(admin.post(`/parts/${source.id}/lend`, { roleId: roleId('Horn 3') }));
  expect(await cell()).toBe('1 borrowed');
  expect(await subjectsFor(third)).toEqual([expect.stringMatching(/^New part/)]);
  const { fileKey } = await handOut(piece, ['Horn 1']);
  expect(await partsOf(third)).toMatchObject([{ label: 'Horn 1', fileKey }]);
  expect(await subjectsFor(third)).toEqual([expect.stringMatching(/^Replaced part/)]);

  await handOut(piece, ['Horn 3']);
  expect(await cell()).toBe('1 own');
  expect(await labelsOf(third)).toEqual(['Horn 3']);
});

test('a part that is deleted while it is being lent leaves no borrowed copy', async () => {
  const { id, admin, join, program, handOut, roleId } = await bandWithMusic(server);
  const [third, piece] = [await join({ role: 'Horn 3' }), await program()];
  const source = await handOut(piece, ['Horn 1']);
  const target = { ensembleId: id, pieceId: piece.id, byUserId: admin.id };

  const { deletion } = await server.db.transaction(async tx => {
    await server.app.get(PartPublisher).lend(tx, target, source.id, roleId('Horn 3'));
    const started = ok(admin.delete(`/parts/${source.id}`));
    const waiting = 'SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))';
    await expect.poll(() => tx.rows(waiting), { timeout: 4000 }).not.toEqual([]);
    return { deletion: started };
  });
  await deletion;
  expect(await partsOf(third)).toEqual([]);
});

test('editing a file moves it between roles, and never overwrites another file', async () => {
  const { admin, join, program, handOut, roleId } = await bandWithMusic(server);
  const piece = await program();
  const part = await handOut(piece, ['Horn 1', 'Horn 2'], { label: 'Horns' });
  await handOut(piece, ['Horn 4']);
  const [first, second, third] = await Promise.all([1, 2, 3].map(n => join({ role: `Horn ${n}` })));
  const edit = (roles: string[], label: string, fileKey = part.fileKey) =>
    admin.put(`/parts/${part.id}`, { fileKey, roleIds: roles.map(roleId), label });

  expect(await outcome(edit(['Horn 1', 'Horn 4'], ''))).toBe('409 parts_clash');
  await ok(edit(['Horn 1', 'Horn 3'], 'High horns'));
  expect(await partsOf(first)).toEqual([{ ...part, label: 'High horns' }]);
  expect(await labelsOf(second)).toEqual([]);
  expect([await subjectsFor(first), await subjectsFor(third)]).toEqual([
    [],
    [expect.stringMatching(/^New/)],
  ]);

  const { fileKey } = await upload(admin, 'Horns.pdf', tinyPdf(['1', '2']));
  await ok(edit(['Horn 1', 'Horn 3'], 'High horns', fileKey));
  expect(await partsOf(third)).toMatchObject([{ fileKey, pages: 2 }]);
  expect(await subjectsFor(first)).toEqual([expect.stringMatching(/^Replaced/)]);
  await ok(admin.delete(`/parts/${part.id}`));
  expect((await ok(admin.get(`/pieces/${piece.id}`))).parts).toMatchObject([{ label: 'Horn 4' }]);
});

test("someone else's upload, another ensemble's role and a damaged PDF are refused", async () => {
  const { admin, program, roleId } = await bandWithMusic(server);
  const other = await server.band();
  const piece = await program();
  const add = ({ fileKey }, role = roleId('Horn 1')) =>
    admin.post(`/pieces/${piece.id}/parts`, { fileKey, roleIds: [role] });
  expect(await outcome(add(await upload(other.admin)))).toBe('404 not_found');
  expect(await outcome(add(await upload(admin), other.roleId('Horn 1')))).toBe('404 not_found');
  expect((await add(await upload(admin, 'Cut.pdf', '%PDF-1.7\n1 0 obj'))).body.message).toMatch(
    /damaged/,
  );
  expect((await ok(admin.get(`/pieces/${piece.id}`))).parts).toEqual([]);
});

test("a folder holds the player's parts in program order, and a dropped piece stays theirs", async () => {
  const { admin, project, join, program, handOut } = await bandWithMusic(server);
  const player = await join({ role: 'Horn 1' });
  const folderPath = `/projects/${project.id}/folder`;
  expect(await outcome(player.get(folderPath))).toBe('409 no_parts');
  const [a, b, c] = [await program('A'), await program('B'), await program('C')];
  await handOut(a, ['Horn 1'], { pages: ['A1', 'A2'] });
  await handOut(a, ['Horn 2'], { pages: ['Not mine'] });
  await handOut(b, ['Horn 1'], { pages: ['B1'] });
  await handOut(c, ['Horn 1'], { pages: ['C1'] });
  await ok(admin.put(`/projects/${project.id}/program/${c.id}`, { order: 0 }));
  await ok(admin.delete(`/projects/${project.id}/program/${b.id}`));

  expect(await headingsIn(await player.get(folderPath))).toEqual(['C1', 'A1', 'A2']);
  expect((await ok(player.get('/parts'))).folders).toMatchObject([
    { theme: 'Spring concert', pieces: [{ title: 'C' }, { title: 'A' }] },
    { projectId: null, pieces: [{ title: 'B', parts: [{ label: 'Horn 1' }] }] },
  ]);
});

test("a publisher's restricted PDF joins the folder intact, and a locked one is refused", async () => {
  const { admin, project, join, program, roleId } = await bandWithMusic(server);
  const [player, piece] = [await join({ role: 'Horn 1' }), await program()];
  async function add(passwords) {
    const pdf = await PDFDocument.load(await tinyPdf(['Solo']));
    pdf.encrypt(passwords);
    const { fileKey } = await upload(admin, 'Horn.pdf', pdf.save());
    return admin.post(`/pieces/${piece.id}/parts`, { fileKey, roleIds: [roleId('Horn 1')] });
  }
  expect((await add({ userPassword: 'a', ownerPassword: 'b' })).body.code).toBe('pdf_locked');
  await ok(add({ ownerPassword: 'b' }));
  expect(await headingsIn(await player.get(`/projects/${project.id}/folder`))).toEqual(['Solo']);
});

test('an ensemble can be deleted with its music', async () => {
  const { id, admin, program, handOut } = await bandWithMusic(server);
  const part = await handOut(await program(), ['Horn 1']);
  await server.db.transaction(tx => deleteEnsemble(tx, id));
  expect(await server.db.run('SELECT FROM parts WHERE ensemble_id = $1', [id])).toBe(0);
  expect(await opening(admin, part)).toBe('404 not_found');
});
