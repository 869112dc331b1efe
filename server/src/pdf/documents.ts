import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { createCanvas, type Canvas } from '@napi-rs/canvas';
import {
  getDocument,
  VerbosityLevel,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

export interface PageAddress {
  path: string;
  /** From 1. */
  page: number;
}

const ASSETS = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

/** One that is being read, and one whose pages someone is looking at. */
const KEPT_OPEN = 2;
const opened = new Map<string, PDFDocumentProxy>();

async function open(path: string): Promise<PDFDocumentProxy> {
  const document =
    opened.get(path) ??
    (await getDocument({
      data: new Uint8Array(await readFile(path)),
      cMapUrl: `${ASSETS}/cmaps/`,
      iccUrl: `${ASSETS}/iccs/`,
      standardFontDataUrl: `${ASSETS}/standard_fonts/`,
      wasmUrl: `${ASSETS}/wasm/`,
      isEvalSupported: false,
      verbosity: VerbosityLevel.ERRORS,
    }).promise);
  opened.delete(path);
  opened.set(path, document);
  for (const [oldPath, old] of [...opened].slice(0, -KEPT_OPEN)) {
    opened.delete(oldPath);
    await old.destroy();
  }
  return document;
}

export async function withPage<Result>(
  address: PageAddress,
  work: (page: PDFPageProxy) => Promise<Result>,
): Promise<Result> {
  const page = await (await open(address.path)).getPage(address.page);
  try {
    return await work(page);
  } finally {
    page.cleanup();
  }
}

/** The size is in pixels, whatever size the page claims to have. */
export async function draw(page: PDFPageProxy, longSide: number): Promise<Canvas> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: longSide / Math.max(width, height) });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas: canvas as never, viewport }).promise;
  return canvas;
}

/** Synchronous: the process crashes if `canvas` is garbage-collected while `encode` is running. */
export function encodeJpeg(canvas: Canvas, quality: number): Buffer {
  return canvas.encodeSync('jpeg', quality);
}
