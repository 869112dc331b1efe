import { afterAll, beforeAll, expect, it } from 'vitest';
import { Deployment, runProgram } from '../hosting/support/deployment.ts';
import { createUser } from '../hosting/support/fixtures.ts';
import { ok, outcome, type Client } from '../server/client.ts';
import { fileForm } from '../server/files.ts';
import { createWorkbook } from '../server/workbooks.ts';
import { createCompressedPng, createCompressedWorkbook } from './compressed-files.ts';

const HEAP_LIMIT_MB = 256;
const MEMORY_LIMIT_BYTES = 1024 ** 3;

const deployment = new Deployment();
let admin: Client;
let ensemble;

beforeAll(async () => {
  await deployment.create({ NODE_OPTIONS: `--max-old-space-size=${HEAP_LIMIT_MB}` });
  const server = await deployment.startServer();
  // The heap limit does not cover buffers or native libraries.
  if (process.platform === 'linux')
    await runProgram('prlimit', [`--pid=${server.pid}`, `--data=${MEMORY_LIMIT_BYTES}`]);
  admin = await createUser(deployment, server);
  ensemble = await ok(admin.post('/ensembles', { name: 'Winds', type: 'custom', timeZone: 'UTC' }));
});
afterAll(() => deployment.destroy());

const sendWorkbook = (bytes: Uint8Array) =>
  outcome(admin.post(`/ensembles/${ensemble.id}/member-list/file`, fileForm('band.xlsx', bytes)));

const sendImage = (bytes: Uint8Array) =>
  outcome(admin.post('/uploads', fileForm('Poster.png', bytes)));

/** 2,000 rows of 100 cells, which all refer to one shared string of `textLength` characters. */
function createSharedStringWorkbook(textLength: number) {
  const columns = [...'ABCD'].flatMap(first =>
    [...'ABCDEFGHIJKLMNOPQRSTUVWXY'].map(last => first + last),
  );
  const rows = Array.from({ length: 2000 }, (_, index) => {
    const cells = columns.map(column => `<c r="${column}${index + 1}" t="s"><v>0</v></c>`);
    return `<row r="${index + 1}">${cells.join('')}</row>`;
  });
  return createWorkbook({ Band: rows.join('') }, ['al@example.org'.padStart(textLength, 'a')]);
}

it('refuses a workbook that decompresses to 4 GB', async () => {
  expect(await sendWorkbook(createCompressedWorkbook(4096))).toBe('413 workbook_too_large');
});

it('refuses a workbook whose shared strings expand to 6 GB', async () => {
  expect(await sendWorkbook(createSharedStringWorkbook(32_000))).toBe('413 workbook_too_large');
});

it('reads a workbook of 2,000 rows and 100 columns', async () => {
  expect(await sendWorkbook(createSharedStringWorkbook(20))).toBe('200');
});

it('refuses an image that decompresses to 4 GB', async () => {
  expect(await sendImage(createCompressedPng(4096))).toBe('413 picture_too_large');
});

it('accepts an image just under 40 megapixels and refuses one just over', async () => {
  expect(await sendImage(createCompressedPng(114))).toBe('201');
  expect(await sendImage(createCompressedPng(115))).toBe('413 picture_too_large');
});
