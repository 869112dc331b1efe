import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { crc32 } from 'node:zlib';
import { FILE_LIMITS } from '@ripieno/contract/files/terms';
import { parse } from 'content-disposition';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { fileForm, silence, tinyPdf, tinyPng, upload } from '../../../test/server/files.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();
const staged = () => readdir(`${server.files.folder}/staging`);
const attempt = async (name, bytes) =>
  (await server.person()).post('/uploads', fileForm(name, bytes));
const padded = (start: string) => Buffer.concat([Buffer.from(start, 'latin1'), Buffer.alloc(600)]);

/** An upload that has sent its first bytes and not its last. */
async function beginUpload(headers = {}) {
  const me = await server.person();
  const sending = request(`${me.origin}/uploads`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${me.session.accessToken}`,
      'content-type': 'multipart/form-data; boundary=edge',
      ...headers,
    },
  }).on('error', () => {});
  sending.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.wav"\r\n\r\n');
  sending.write(silence());
  return sending;
}

describe('names', () => {
  it('uploads, lists and downloads a file under a name in any script', async () => {
    const me = await server.person();
    const bytes = await tinyPdf();
    const { fileKey } = await upload(me, 'Flûte 你好.pdf'.normalize('NFD'), bytes);
    expect(await ok(me.get(`/files/${fileKey}/info`))).toMatchObject({
      name: 'Flûte 你好.pdf',
      kind: 'pdf',
      size: bytes.length,
    });
    const reply = await me.get(`/files/${fileKey}`);
    expect(reply.bytes).toEqual(bytes);
    expect(reply.headers.get('cache-control')).toBe('no-store');
    expect(parse(reply.headers.get('content-disposition')).parameters.filename).toBe(
      'Flûte 你好.pdf',
    );
  });

  it('prefers the name field to a filename that the sender has escaped', async () => {
    const form = new FormData();
    form.append('name', 'Cor "Solo" 1/2 100%.pdf');
    form.append('file', new Blob([await tinyPdf()]), 'Cor%20%22Solo%22.pdf');
    const me = await server.person();
    const { name, fileKey } = await ok(me.post('/uploads', form));
    expect(name).toBe('Cor "Solo" 1-2 100%.pdf');
    expect(await outcome(me.get(`/files/${fileKey}`))).toBe('200');
  });
});

describe('types', () => {
  it.each([
    ['Take 1.WAV', silence(), 'audio', 'Take 1.WAV'],
    ['Horn.html', '%PDF-1.4\n<script>', 'pdf', 'Horn.html.pdf'],
    ['Scan.pdf', '\r\n\r\n%PDF-1.4\n', 'pdf', 'Scan.pdf'],
    ['Memo.m4a', padded('\0\0\0\x18ftypmp42'), 'audio', 'Memo.m4a'],
    ['Concert.mp4', padded('\0\0\0\x18ftypmp42'), 'video', 'Concert.mp4'],
    ['Photo.HEIC', padded('\0\0\0\x18ftypheic'), 'document', 'Photo.HEIC'],
    ['Minutes.doc', padded('\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1'), 'document', 'Minutes.doc'],
    ['Tune.mid', padded('MThd'), 'document', 'Tune.mid'],
    ['Bus.csv', 'Name;Stop\nZoë;Church', 'document', 'Bus.csv'],
    ['Cars.csv', 'BMW;4 seats\nFiat;3 seats', 'document', 'Cars.csv'],
    ['Notes.txt', Buffer.from('\ufeffBar 12', 'utf16le'), 'document', 'Notes.txt'],
  ])('judges %s by its content', async (given, bytes, kind, name) => {
    expect(await ok(attempt(given, bytes))).toMatchObject({ kind, name });
  });

  it.each([
    ['Part.pdf', '<!doctype html><script>alert(1)</script>', '415 file_type_refused'],
    [
      'Logo.svg',
      '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>',
      '415 file_type_refused',
    ],
    ['Logo.png', '<svg xmlns="http://www.w3.org/2000/svg"/>', '415 file_type_refused'],
    ['Setup.txt', padded('MZ'), '415 file_type_refused'],
    ['Photo.jpg', padded('\xff\xd8\xff\xe0'), '415 picture_unreadable'],
    ['Part.pdf', '', '400 file_empty'],
  ])('refuses a false or unwanted %s', async (name, bytes, refusal) => {
    expect(await outcome(attempt(name, bytes))).toBe(refusal);
    expect(await staged()).toEqual([]);
  });

  it('lets markup in a text file be saved, never shown', async () => {
    const me = await server.person();
    const { fileKey } = await upload(me, 'Page.txt', '<html><script>alert(1)</script>');
    const { headers } = await me.get(`/files/${fileKey}`);
    expect(headers.get('content-type')).toBe('text/plain');
    expect(headers.get('content-disposition')).toMatch(/^attachment/);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('content-security-policy')).toContain('sandbox');
  });

  it('says so when no file comes', async () => {
    const me = await server.person();
    expect(await outcome(me.post('/uploads', {}))).toBe('400 file_missing');
    const form = new FormData();
    form.append('name', 'Part.pdf');
    expect(await outcome(me.post('/uploads', form))).toBe('400 file_missing');
  });
});

describe('pictures', () => {
  it.each(['jpeg', 'png', 'webp', 'avif'])(
    'takes the location out of %s and turns it upright',
    async format => {
      const photo = await sharp(await tinyPng(900, 300))
        .withMetadata({ orientation: 6 })
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' } })
        .toFormat(format)
        .toBuffer();
      expect((await sharp(photo).metadata()).exif).toBeDefined();

      const me = await server.person();
      const file = await upload(me, `Band.${format}`, photo);
      expect(file).toMatchObject({ kind: 'image', width: 300, height: 900 });
      for (const [path, height] of [
        ['', 900],
        ['/thumbnail', 640],
      ]) {
        const { exif, xmp, ...facts } = await sharp(
          (await me.get(`/files/${file.fileKey}${path}`)).bytes,
        ).metadata();
        expect([exif, xmp, facts.height]).toEqual([undefined, undefined, height]);
      }
    },
  );

  it('keeps the frames of an animation', async () => {
    const frames = [
      await tinyPng(),
      await sharp(await tinyPng())
        .negate()
        .toBuffer(),
    ];
    const me = await server.person();
    const file = await upload(
      me,
      'Wave.gif',
      sharp(frames, { join: { animated: true } })
        .gif()
        .toBuffer(),
    );
    const { pages } = await sharp((await me.get(`/files/${file.fileKey}`)).bytes).metadata();
    expect([pages, file.height]).toEqual([2, 8]);
  });

  it('refuses a small file that would unpack to gigabytes', async () => {
    const png = await tinyPng();
    png.writeUInt32BE(50_000, 16);
    png.writeUInt32BE(50_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    const { body } = await attempt('Poster.png', png);
    expect(body.message).toBe('“Poster.png” is larger than the limit of 40 megapixels.');
  });

  it('has no thumbnail for other files', async () => {
    const me = await server.person();
    expect(await outcome(me.get(`/files/${(await upload(me)).fileKey}/thumbnail`))).toBe(
      '404 not_found',
    );
  });
});

describe('size', () => {
  it('accepts audio of exactly the limit, and refuses one byte more', async () => {
    expect((await ok(attempt('Long.wav', silence(FILE_LIMITS.bytes)))).size).toBe(104_857_600);
    expect(await attempt('Longer.wav', silence(FILE_LIMITS.bytes + 1))).toMatchObject({
      status: 413,
      body: { code: 'file_too_large', message: 'The file is larger than the limit of 100 MB.' },
    });
    expect(await staged()).toEqual([]);
  });

  it('refuses a file announced as too large before it has been sent', async () => {
    const sending = await beginUpload({ 'content-length': 2 * FILE_LIMITS.bytes });
    const response = await new Promise(resolve => sending.on('response', resolve));
    sending.destroy();
    expect(response.statusCode).toBe(413);
  });

  it('keeps nothing of a cancelled upload', async () => {
    const count = () => server.db.column('SELECT count(*) FROM files');
    const before = await count();
    const sending = await beginUpload();
    await expect.poll(staged, { timeout: 20_000 }).toHaveLength(1);
    sending.destroy();
    await expect.poll(staged, { timeout: 20_000 }).toEqual([]);
    expect(await count()).toEqual(before);
  });
});
