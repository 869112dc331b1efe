import { toPhrases, type Phrase } from '@ripieno/contract/filing/page-text';
import { Util, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Counted from the top of the page, where the names are. */
const MOST_WORDS = 2000;

/** Music fonts keep their signs among the private characters. Only the flat belongs in a name. */
const withoutNotes = (text: string): string =>
  text
    .replace(/[\ue260\ued60\uf062]/g, '♭')
    .replace(/\p{C}/gu, '')
    .trim();

/** The level text that a page holds as text, as it stands once the page is turned upright. */
export async function readTextLayer(page: PDFPageProxy): Promise<Phrase[]> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const words = items.flatMap(item => {
    if (!('str' in item)) return [];
    const text = withoutNotes(item.str);
    const placed: number[] = Util.transform(viewport.transform, item.transform);
    const [across = 0, slope = 0, , down = 0, left = 0, baseline = 0] = placed;
    const isShown = baseline > 0 && baseline <= viewport.height && left < viewport.width;
    if (!text || !isShown || Math.abs(slope) > across / 10) return [];
    return { text, left, right: left + item.width * page.userUnit, baseline, size: Math.abs(down) };
  });
  return toPhrases(words.sort((a, b) => a.baseline - b.baseline).slice(0, MOST_WORDS), viewport);
}
