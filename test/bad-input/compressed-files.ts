import { constants, crc32, deflateRawSync } from 'node:zlib';
import { Zip } from 'fflate';

const MEGABYTE = 1024 * 1024;
const DEFLATE_METHOD = 8;

/** A deflate stream of zeros. It repeats one compressed megabyte, so building it is quick. */
function deflateZeros(megabytes: number) {
  const block = deflateRawSync(Buffer.alloc(MEGABYTE), { finishFlush: constants.Z_FULL_FLUSH });
  return Buffer.concat([...Array(megabytes).fill(block), deflateRawSync('')]);
}

/** An XLSX archive with one sheet that decompresses to `megabytes`. */
export function createCompressedWorkbook(megabytes: number) {
  const chunks = [];
  const archive = new Zip((_, chunk) => chunks.push(chunk));
  // The declared size is false, so the server has to count while it decompresses.
  const entry = {
    filename: 'xl/worksheets/sheet1.xml',
    compression: DEFLATE_METHOD,
    size: 100,
    crc: 0,
  };
  archive.add(entry);
  entry.ondata(null, deflateZeros(megabytes), true);
  archive.end();
  return Buffer.concat(chunks);
}

function encodeUint32(value: number) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function createPngChunk(type: string, ...content: Buffer[]) {
  const body = Buffer.concat([Buffer.from(type), ...content]);
  return Buffer.concat([encodeUint32(body.length - type.length), body, encodeUint32(crc32(body))]);
}

/** A valid black PNG, 21,845 pixels wide, that decompresses to `megabytes`. */
export function createCompressedPng(megabytes: number) {
  // A row is one filter byte and three bytes a pixel, so 16 rows of this width are one megabyte.
  const [width, height] = [21_845, 16 * megabytes];
  const rgb8Format = Buffer.from([8, 2, 0, 0, 0]);
  const zlibHeader = Buffer.from([0x78, 0x9c]);
  const adler32OfZeros = encodeUint32(((megabytes * MEGABYTE) % 65_521) * 0x10000 + 1);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    createPngChunk('IHDR', encodeUint32(width), encodeUint32(height), rgb8Format),
    createPngChunk('IDAT', zlibHeader, deflateZeros(megabytes), adler32OfZeros),
    createPngChunk('IEND'),
  ]);
}
