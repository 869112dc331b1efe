import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { toPhrases, type FirstStaff, type Phrase } from '@ripieno/contract/filing/page-text';
import Tesseract from 'tesseract.js';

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
    debug_file: '/dev/null',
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

/** Reads a page of music by its top strip, and any other page whole. */
export async function recognize(page: Canvas, staff: FirstStaff | null): Promise<Phrase[]> {
  const picture = await (staff ? topStrip(page, staff) : page).encode('jpeg', 92);
  const { data } = await (
    await (reader ??= startReader())
  ).recognize(picture, {}, { blocks: true, text: false });
  const lines = (data.blocks ?? []).flatMap(block => block.paragraphs).flatMap(part => part.lines);
  const words = lines.flatMap(line => {
    const baseline = (line.baseline.y0 + line.baseline.y1) / 2;
    const heights = line.words.map(({ bbox }) => baseline - bbox.y0).sort((a, b) => a - b);
    const size = (heights[heights.length >> 1] ?? 0) / CAPITAL_HEIGHT;
    return line.words.map(({ text, bbox }) => ({
      text,
      left: bbox.x0,
      right: bbox.x1,
      baseline,
      size,
    }));
  });
  return toPhrases(words, page);
}
