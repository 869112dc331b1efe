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
};

const TEXTS: Record<string, string> = {
  txt: 'text/plain',
  csv: 'text/csv',
  tsv: 'text/tab-separated-values',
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

/** Only UTF-16, which starts with a byte order mark, has zero bytes in text. */
const isText = (head: Buffer): boolean =>
  !head.includes(0) || ['fffe', 'feff'].includes(head.toString('hex', 0, 2));

/** Judges a file by its content. Nothing for a type that is not allowed, such as HTML or SVG. */
export async function judgeType(path: string, name: string): Promise<FileType | undefined> {
  const extension = extensionOf(name);
  const asDocument = (mime?: string): FileType | undefined =>
    mime ? { kind: 'document', mime, extensions: [extension] } : undefined;
  // First, since a list that starts with "BMW" has the signature of a bitmap.
  if (TEXTS[extension] && isText(await readHead(path))) return asDocument(TEXTS[extension]);

  const detected = await fileTypeFromFile(path).catch(() => undefined);
  if (detected)
    return typeOf(detected, name) ?? asDocument(BY_CONTAINER[detected.ext]?.[extension]);

  // Some scanners write a few bytes before the header, which every PDF reader skips.
  const isPdf = extension === 'pdf' && (await readHead(path)).includes('%PDF-');
  return isPdf ? { kind: 'pdf', mime: 'application/pdf', extensions: ['pdf'] } : undefined;
}

/** So that a saved file opens as what it is, and `photo.html` never opens as a page. */
export function nameForType(name: string, { extensions }: FileType): string {
  return extensions.includes(extensionOf(name)) ? name : `${name}.${extensions[0]}`;
}
