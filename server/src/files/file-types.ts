import { open } from 'node:fs/promises';
import { extensionOf } from '@ripieno/contract/files/names';
import type { FileKind } from '@ripieno/contract/files/terms';
import { fileTypeFromFile, type FileTypeResult } from 'file-type';

export interface FileType {
  kind: FileKind;
  mime: string;
  /** The usual one first. */
  extensions: string[];
}

const HEAD_BYTES = 1024;
const CLEANABLE = ['jpg', 'png', 'apng', 'gif', 'webp', 'avif'];
const OFFICE = ['docx', 'xlsx', 'pptx', 'ppsx', 'odt', 'ods', 'odp', 'odg', 'rtf'];
/** Allowed, though neither browsers nor phones can all show or play them. */
const SAVED_ONLY = [...OFFICE, 'heic', 'tif', 'bmp', 'mid', 'ics'];

const MP4 = ['mp4', 'm4a', 'm4v', 'm4b', 'mov', '3gp'];
const SAME_FORMAT = [
  ['jpg', 'jpeg', 'jfif'],
  ['png', 'apng'],
  ['tif', 'tiff'],
  ['heic', 'heif'],
  ['mid', 'midi'],
  ['aif', 'aiff'],
  ['mpg', 'mpeg'],
  ['asf', 'wma', 'wmv'],
  ['ogg', 'oga', 'ogv', 'opus'],
  MP4,
];

/** Where the content shows only the container, the extension says which format it holds. */
const BY_CONTAINER: Record<string, Record<string, string>> = {
  cfb: {
    doc: 'application/msword',
    xls: 'application/vnd.ms-excel',
    ppt: 'application/vnd.ms-powerpoint',
  },
  zip: {
    mscz: 'application/x-musescore',
    mxl: 'application/vnd.recordare.musicxml',
    pages: 'application/vnd.apple.pages',
    numbers: 'application/vnd.apple.numbers',
    key: 'application/vnd.apple.keynote',
  },
  xml: { musicxml: 'application/octet-stream' },
  text: { txt: 'text/plain', csv: 'text/csv', tsv: 'text/tab-separated-values' },
};

function typeOf({ ext, mime }: FileTypeResult, name: string): FileType | undefined {
  const extensions = [ext, ...(SAME_FORMAT.find(family => family.includes(ext)) ?? [])];
  if (ext === 'pdf') return { kind: 'pdf', mime, extensions };
  if (CLEANABLE.includes(ext)) return { kind: 'image', mime, extensions };
  if (SAVED_ONLY.includes(ext)) return { kind: 'document', mime, extensions };
  // Voice recorders write sound into a plain MP4 container.
  if (MP4.includes(ext) && (ext === 'm4a' || extensionOf(name) === 'm4a'))
    return { kind: 'audio', mime: 'audio/mp4', extensions };
  if (mime.startsWith('audio/')) return { kind: 'audio', mime, extensions };
  if (mime.startsWith('video/')) return { kind: 'video', mime, extensions };
  return undefined;
}

async function readHead(path: string): Promise<Buffer> {
  const handle = await open(path);
  const { buffer, bytesRead } = await handle
    .read(Buffer.alloc(HEAD_BYTES))
    .finally(() => handle.close());
  return buffer.subarray(0, bytesRead);
}

/** Judges a file by its content. Nothing for a type that is not allowed, such as HTML or SVG. */
export async function judgeType(path: string, name: string): Promise<FileType | undefined> {
  const detected = await fileTypeFromFile(path).catch(() => undefined);
  const known = detected && typeOf(detected, name);
  if (known) return known;

  const extension = extensionOf(name);
  const head = await readHead(path);
  // Some scanners write a few bytes before the header, which every PDF reader skips.
  if (!detected && extension === 'pdf' && head.includes('%PDF-'))
    return { kind: 'pdf', mime: 'application/pdf', extensions: ['pdf'] };

  const isText = !head.includes(0) || ['fffe', 'feff'].includes(head.toString('hex', 0, 2));
  const mime = BY_CONTAINER[detected?.ext ?? (isText ? 'text' : '')]?.[extension];
  return mime ? { kind: 'document', mime, extensions: [extension] } : undefined;
}

/** So that a saved file opens as what it is, and `photo.html` never opens as a page. */
export function nameForType(name: string, { extensions }: FileType): string {
  return extensions.includes(extensionOf(name)) ? name : `${name}.${extensions[0]}`;
}
