import type { EnsembleType } from '@ripieno/contract/ensembles/terms';
import { findPageName } from '@ripieno/contract/filing/page-names';
import { readSigns, type PageSigns } from '@ripieno/contract/filing/page-signs';
import type { PageText, Phrase } from '@ripieno/contract/filing/page-text';
import { draw, encodeJpeg, withPage, type PageAddress } from './documents.ts';
import { recognize } from './ocr.ts';
import { findFirstStaff, findInk } from './staves.ts';
import { readTextLayer } from './text-layer.ts';

export interface PageRequest extends PageAddress {
  type: EnsembleType;
  /** Also draws the page, to find its music and for OCR. That takes many times longer. */
  closely: boolean;
}

/** About 200 dots an inch on A4. */
const READING_SIDE = 2400;
const PREVIEW_SIDE = 1000;
const MOST_PHRASES = 150;
/** Music that starts lower than this leaves room for a title. */
const TITLE_ROOM = 0.13;

const worthKeeping = (phrases: Phrase[]): Phrase[] =>
  phrases
    .filter(({ text }) => text.length <= 200 && /[a-z]{2}|[\dI]/i.test(text))
    .slice(0, MOST_PHRASES);

/** A scan can carry some text, such as a stamp, and a typeset title can be drawn as outlines. */
function mayHideName({ phrases, staff }: PageText): boolean {
  return !staff || staff.top > TITLE_ROOM || phrases.length < 5;
}

export function readText({ type, closely, ...address }: PageRequest): Promise<PageText> {
  return withPage(address, async page => {
    const phrases = worthKeeping(await readTextLayer(page));
    if (!closely) return { phrases };

    const canvas = await draw(page, READING_SIDE);
    const ink = findInk(canvas.data(), canvas.width, canvas.height);
    const staff = findFirstStaff(ink);
    const typeset = { phrases, staff };
    if (!ink.dots.includes(1) || findPageName(typeset, type) || !mayHideName(typeset))
      return typeset;

    const scanned = { phrases: worthKeeping(await recognize(canvas, ink, staff)), staff };
    const tellsMore = findPageName(scanned, type) || scanned.phrases.length > 2 * phrases.length;
    return tellsMore ? scanned : typeset;
  });
}

export async function readPage(request: PageRequest): Promise<PageSigns> {
  return readSigns(await readText(request), request.type);
}

/** A JPEG, in base64. */
export function previewPage(address: PageAddress): Promise<string> {
  return withPage(address, async page =>
    encodeJpeg(await draw(page, PREVIEW_SIDE), 60).toString('base64'),
  );
}
