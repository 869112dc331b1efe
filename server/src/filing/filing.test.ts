import { PDFDocument } from '@cantoo/pdf-lib';
import { DAY } from '@ripieno/contract/durations';
import { expect, it, vi } from 'vitest';
import { ok } from '../../../test/server/client.ts';
import {
  asScan,
  BLANK,
  cover,
  engrave,
  firstPage,
  laterPage,
  TITLE,
} from '../../../test/server/engraving.ts';
import { upload } from '../../../test/server/files.ts';
import { bandWithMusic } from '../../../test/server/music.ts';
import { testServer } from '../../../test/server/test-server.ts';
import { Pdfs } from '../pdf/pdfs.ts';

const server = testServer();
async function library(fields = {}) {
  const band = await bandWithMusic(server, fields);
  const { admin } = band;
  const piece = await band.program(TITLE);
  const path = `/pieces/${piece.id}/filing`;
  const roles = band.sections.flatMap(section => section.roles);
  const files = async () => (await ok(admin.get(path))).files;
  async function add(pdfs: Record<string, unknown>) {
    const fileKeys = [];
    for (const [name, bytes] of Object.entries(pdfs))
      fileKeys.push((await upload(admin, name, bytes)).fileKey);
    return (await ok(admin.post(path, { fileKeys }))).files;
  }
  async function whenRead() {
    while ((await files()).some(file => file.state === 'reading')) await server.runJobs();
    return files();
  }
  return {
    ...band,
    piece,
    path,
    files,
    add,
    whenRead,
    drop: pdfs => add(pdfs).then(whenRead),
    confirm: async (seen = undefined) =>
      admin.post(`${path}/confirm`, { files: seen ?? (await files()) }),
    decide: (file, page, names: string[], fields = {}) =>
      admin.put(`/filing-files/${file.id}/parts/${page}`, {
        fate: 'roles',
        roleIds: names.map(band.roleId),
        label: '',
        ...fields,
      }),
    partsOf: async person => (await ok(person.get(`/pieces/${piece.id}`))).parts,
    summary: file =>
      file.parts.map(({ firstPage, lastPage, roleIds, doubt, fate }) => {
        const names = roles.filter(({ id }) => roleIds.includes(id)).map(({ name }) => name);
        return `${firstPage}-${lastPage} ${names.join(', ') || doubt || fate}`;
      }),
  };
}

const onePage = (name = '') => engrave([firstPage(name)]);

const download = async (person, path: string) => (await person.get(path)).bytes;

it('proposes roles from names, then from pages, and asks about the rest', async () => {
  const band = await library();
  const files = await band.drop({
    'Harbour Lights - Hoorn 1 & 2.pdf': onePage(),
    'Harbour Lights - Partituur.pdf': onePage(),
    'Harbour Lights - Trumpet.pdf': onePage('2nd Trumpet'),
    'scan0001.pdf': onePage('Bass Clarinet'),
    'Harbour Lights - Flute 1.pdf': onePage('Oboe 1'),
    'Harbour Lights - Violin 1.pdf': onePage(),
    'scan0002.pdf': engrave([BLANK]),
  });
  expect(files.flatMap(band.summary)).toEqual([
    '1-1 Horn 1, Horn 2',
    '1-1 score',
    '1-1 Trumpet 2',
    '1-1 Bass clarinet',
    '1-1 contradicted',
    '1-1 no_role',
    '1-1 unnamed',
  ]);
});

it('asks about "Bass" in a choir that also has a bass guitar', async () => {
  const choir = await library({ type: 'choir' });
  const role = { name: 'Bass guitar', sectionId: choir.sections[0].id };
  await ok(choir.admin.post(`/ensembles/${choir.id}/roles`, role));
  const files = await choir.drop({ 'Bass.pdf': onePage(), 'Bass 2.pdf': onePage() });
  expect(files.flatMap(choir.summary)).toEqual(['1-1 ambiguous_bass', '1-1 Bass 2']);
});

it('gives players nothing before the confirmation, and then only their own pages', async () => {
  const band = await library();
  const player = await band.join({ role: 'Trumpet 2' });
  const [file] = await band.drop({
    'Trumpets.pdf': engrave(
      [
        ...[cover('Trumpet 1'), firstPage('Trumpet 1'), laterPage(3, 'Trumpet 3'), BLANK],
        ...[cover('Trumpet 2'), firstPage('Trumpet 2'), laterPage(3)],
      ],
      { ownerPassword: 'publisher', userPassword: '' },
    ),
  });
  expect(band.summary(file)).toEqual(['1-4 Trumpet 1', '5-7 Trumpet 2']);
  expect(await band.partsOf(player)).toEqual([]);
  expect(await server.takeMail(player.email)).toEqual([]);

  await ok(band.confirm());
  const [part, ...others] = await band.partsOf(player);
  expect(others).toEqual([]);
  expect(part).toMatchObject({
    label: 'Trumpet 2',
    pages: 3,
    file: { name: 'Harbour Lights - Trumpet 2.pdf' },
  });
  const pdf = await download(player, `/files/${part.fileKey}`);
  expect((await player.get(`/files/${file.fileKey}`)).status).toBe(404);
  expect(await server.takeMail(player.email)).toHaveLength(1);
  expect((await band.drop({ 'again.pdf': pdf })).map(band.summary)).toEqual([['1-3 Trumpet 2']]);
});

it('reads a scan by OCR, and puts no picture of one part into another', async () => {
  const band = await library();
  const [typeset] = await band.drop({
    'set.pdf': engrave([firstPage('Oboe 2'), firstPage('Tuba')]),
  });
  const pictures = await Promise.all(
    [1, 2].map(page => download(band.admin, `/filing-files/${typeset.id}/pages/${page}`)),
  );
  await ok(band.admin.delete(band.path));

  const scan = await asScan(pictures);
  expect((await band.drop({ 'scan.pdf': scan })).map(band.summary)).toEqual([
    ['1-1 Oboe 2', '2-2 Tuba'],
  ]);
  await ok(band.confirm());
  const shares = (await band.partsOf(band.admin)).map(({ file }) => file.size / scan.length);
  expect(shares).toEqual([expect.closeTo(0.5, 1), expect.closeTo(0.5, 1)]);
});

it('publishes the cuts, roles and labels as corrected, and replaces the old part', async () => {
  const band = await library();
  const old = await band.handOut(band.piece, ['Flute 1']);
  const [file] = await band.drop({
    'set.pdf': engrave([
      firstPage('Flute 1'),
      firstPage('Flute 2'),
      laterPage(2),
      firstPage('Tuba'),
    ]),
  });
  await ok(band.admin.delete(`/filing-files/${file.id}/parts/2`));
  await ok(band.decide(file, 3, ['Horn 1'], { label: 'Offstage' }));
  const corrected = await ok(band.decide(file, 4, ['Tuba'], { fate: 'left_out' }));
  expect(band.summary(corrected)).toEqual(['1-2 Flute 1', '3-3 Horn 1', '4-4 left_out']);

  expect((await band.confirm([file])).body.code).toBe('filing_changed');
  const replies = await Promise.all([band.confirm([corrected]), band.confirm([corrected])]);
  expect(replies.map(reply => reply.status).sort()).toEqual([204, 409]);
  const parts = await band.partsOf(band.admin);
  expect(parts).toMatchObject([
    { id: old.id, pages: 2 },
    { label: 'Offstage', pages: 1 },
  ]);
  const flute = await PDFDocument.load(await download(band.admin, `/files/${parts[0].fileKey}`));
  expect(flute.getPageCount()).toBe(2);
});

it('refuses pages that are not there, other ensembles’ roles and other people’s uploads', async () => {
  const [band, other] = [await library(), await server.band()];
  const [file] = await band.drop({ 'Tuba.pdf': onePage() });
  const { fileKey } = await upload(other.admin);
  const replies = await Promise.all([
    ...[0, 2, 1e12, 'x'].map(page => band.decide(file, page, ['Tuba'])),
    band.decide(file, 1, [], { roleIds: [other.roleId('Tuba')] }),
    band.admin.delete(`/filing-files/${file.id}/parts/1`),
    band.admin.get(`/filing-files/${file.id}/pages/2`),
    band.admin.post(band.path, { fileKeys: [fileKey] }),
  ]);
  expect(new Set(replies.map(reply => reply.status))).toEqual(new Set([404]));
  expect(await band.files()).toEqual([file]);
});

it('publishes nothing while files are being read, or two would take one place', async () => {
  const band = await library();
  await band.add({ 'Tuba.pdf': onePage(), 'Tuba (1).pdf': onePage() });
  expect((await band.confirm()).body.code).toBe('still_reading');
  await band.whenRead();
  expect((await band.confirm()).body.code).toBe('parts_clash');
  expect(await band.partsOf(band.admin)).toEqual([]);
});

it('says which files cannot be read, and files the others', async () => {
  const band = await library();
  const files = await band.drop({
    'Oboe 1.pdf': (await onePage()).subarray(0, 300),
    'Oboe 2.pdf': engrave([BLANK], { ownerPassword: 'a', userPassword: 'b' }),
    'Everything.pdf': engrave(Array(1001).fill(BLANK)),
    'Tuba.pdf': onePage(),
  });
  expect(files.map(file => file.failure)).toEqual([
    'pdf_damaged',
    'pdf_locked',
    'pdf_too_long',
    null,
  ]);
  await ok(band.confirm());
  expect(await band.partsOf(band.admin)).toMatchObject([{ label: 'Tuba' }]);
});

it('lets a short batch go ahead of a long one, which reads no page twice', async () => {
  const [long, short] = [await library(), await library()];
  const pdfs = server.app.get(Pdfs);
  const spy = vi.spyOn(pdfs, 'readPage').mockImplementation((...request) => {
    server.now = new Date(server.now.getTime() + 6000);
    return Pdfs.prototype.readPage.apply(pdfs, request);
  });
  await long.add({ 'Tuba.pdf': engrave([firstPage('Tuba'), laterPage(2), laterPage(3)]) });
  await short.add({ 'Tuba.pdf': onePage() });
  expect((await long.whenRead()).map(long.summary)).toEqual([['1-3 Tuba']]);
  expect(spy.mock.calls.map(([, { page }]) => page)).toEqual([1, 2, 1, 3]);
  spy.mockRestore();
});

it('forgets a review that nobody has touched for 30 days', async () => {
  const band = await library();
  const [file] = await band.drop({ 'Tuba.pdf': onePage() });
  const isKeptAfter = async (days: number) => {
    await server.advance(days * DAY);
    await server.runJobs('sweep_filing');
    return (await server.db.run('SELECT FROM filing_files WHERE id = $1', [file.id])) > 0;
  };
  expect([await isKeptAfter(29), await isKeptAfter(2)]).toEqual([true, false]);
});
