import { createRequire } from 'node:module';
import { devNull } from 'node:os';
import { dirname, join } from 'node:path';
import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { toPhrases, type FirstStaff, type Phrase } from '@ripieno/contract/filing/page-text';
import Tesseract from 'tesseract.js';
import { encodeJpeg } from './documents.ts';
import type { Ink } from './staves.ts';

const LANGUAGE_DATA = dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng'));
/** Of the font's size. */
const CAPITAL_HEIGHT = 0.7;

let reader: Promise<Tesseract.Worker> | undefined;

async function startReader(): Promise<Tesseract.Worker> {
  const worker = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    langPath: join(LANGUAGE_DATA, '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.SPARSE_TEXT,
    user_defined_dpi: '200',
    debug_file: devNull,
  });
  return worker;
}

/** All above the first staff and to the left of it. Notes take long to read, and read as nonsense. */
function topStrip(page: Canvas, { top, left, height }: FirstStaff): Canvas {
  const strip = createCanvas(page.width, Math.ceil((top + 2.5 * height) * page.height));
  const context = strip.getContext('2d');
  context.drawImage(page, 0, 0);
  context.fillStyle = 'white';
  context.fillRect(left * page.width, (top - height / 4) * page.height, page.width, page.height);
  return strip;
}

/** OCR often drops or adds a stroke of a Roman numeral, so they are counted in the picture. */
function spelling({ text, bbox }: Tesseract.Word, baseline: number, { dots, width }: Ink): string {
  if (!/^(?=.*[Il|])[Il|1LH]{1,3}[.,]?$/.test(text)) return text;
  const [strokes = 0, ...others] = [0.3, 0.5, 0.65].map(share => {
    const start = Math.round(bbox.y0 + share * (baseline - bbox.y0)) * width;
    return dots
      .subarray(start + bbox.x0, start + bbox.x1)
      .join('')
      .match(/1+/g)?.length;
  });
  const isClear = strokes >= 1 && strokes <= 3 && others.every(count => count === strokes);
  return isClear ? 'I'.repeat(strokes) : text;
}

function wordsOf(line: Tesseract.Line, ink: Ink): Phrase[] {
  const baseline = (line.baseline.y0 + line.baseline.y1) / 2;
  const heights = line.words.map(({ bbox }) => baseline - bbox.y0).sort((a, b) => a - b);
  const size = (heights[heights.length >> 1] ?? 0) / CAPITAL_HEIGHT;
  return line.words.map(word => ({
    text: spelling(word, baseline, ink),
    left: word.bbox.x0,
    right: word.bbox.x1,
    baseline,
    size,
  }));
}

/** Reads a page of music by its top strip, and any other page whole. */
export async function recognize(
  page: Canvas,
  ink: Ink,
  staff: FirstStaff | null,
): Promise<Phrase[]> {
  const picture = encodeJpeg(staff ? topStrip(page, staff) : page, 92);
  const { data } = await (
    await (reader ??= startReader())
  ).recognize(picture, {}, { blocks: true, text: false });
  const lines = (data.blocks ?? []).flatMap(block => block.paragraphs).flatMap(part => part.lines);
  return toPhrases(
    lines.flatMap(line => wordsOf(line, ink)),
    page,
  );
}
