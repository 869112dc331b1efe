import { readFile, writeFile } from 'node:fs/promises';
import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFRawStream,
  type PDFPageLeaf,
} from '@cantoo/pdf-lib';

export interface PageRange {
  firstPage: number;
  lastPage: number;
}

// The empty password opens a publisher's file that only restricts editing.
const load = async (path: string): Promise<PDFDocument> =>
  PDFDocument.load(await readFile(path), { password: '', updateMetadata: false });

export async function countPages(path: string): Promise<number> {
  const pages = (await load(path)).getPageCount();
  if (pages === 0) throw new Error('The file has no pages.');
  return pages;
}

export async function join({ paths, into }: { paths: string[]; into: string }): Promise<void> {
  const joined = await PDFDocument.create();
  for (const path of paths) {
    const source = await load(path);
    for (const page of await joined.copyPages(source, source.getPageIndices()))
      joined.addPage(page);
  }
  await writeFile(into, await joined.save());
}

function namesUsedBy(page: PDFPageLeaf): Set<PDFName> {
  const contents = page.Contents();
  const drawing = (contents instanceof PDFArray ? contents.asArray() : [contents])
    .map(stream => page.context.lookup(stream))
    .filter(stream => stream instanceof PDFRawStream)
    .map(stream => Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1'))
    .join(' ');
  return new Set(
    drawing.match(/(?<=\/)[^\0\t\n\f\r /%()<>[\]{}]+/g)?.map(name => PDFName.of(name)),
  );
}

/**
 * A copy takes along all that its page refers to. Some scanners list every page's picture on each
 * page, and a link refers to another page, so each part would hold all the others unseen.
 */
function cutLoose(page: PDFPageLeaf): void {
  const { context } = page;
  const subtypeOf = (dict: unknown): unknown =>
    dict instanceof PDFDict && dict.lookup(PDFName.of('Subtype'));
  const marks = page.Annots()?.asArray() ?? [];
  page.set(
    PDFName.Annots,
    context.obj(marks.filter(mark => subtypeOf(context.lookup(mark)) !== PDFName.of('Link'))),
  );

  const resources = page.Resources()?.clone();
  const pictures = resources?.lookupMaybe(PDFName.XObject, PDFDict)?.clone();
  if (!resources || !pictures) return;
  const used = namesUsedBy(page);
  // A form without resources of its own draws from the page's.
  const isBorrowing = (name: PDFName): boolean => {
    const { dict } = pictures.lookup(name) as PDFRawStream;
    return subtypeOf(dict) === PDFName.of('Form') && !dict.has(PDFName.Resources);
  };
  if (pictures.keys().some(name => used.has(name) && isBorrowing(name))) return;
  for (const name of pictures.keys()) if (!used.has(name)) pictures.delete(name);
  resources.set(PDFName.XObject, pictures);
  page.set(PDFName.Resources, resources);
}

export async function split(job: {
  path: string;
  ranges: (PageRange & { into: string })[];
}): Promise<void> {
  const source = await load(job.path);
  for (const { firstPage, lastPage, into } of job.ranges) {
    const indices = source.getPageIndices().slice(firstPage - 1, lastPage);
    for (const index of indices) cutLoose(source.getPage(index).node);
    const part = await PDFDocument.create();
    for (const page of await part.copyPages(source, indices)) part.addPage(page);
    await writeFile(into, await part.save());
  }
}
