import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';

/** In points on A4, from the top left. */
type Words = [text: string, size: number, x: number, baseline: number];

interface Layout {
  words: Words[];
  /** Without it, the page has no music. */
  firstStaff?: number;
}

export const TITLE = 'Harbour Lights';
export const BLANK: Layout = { words: [] };

export const cover = (name: string): Layout => ({
  words: [
    [TITLE, 30, 200, 320],
    [name, 20, 250, 460],
  ],
});

export const firstPage = (name: string): Layout => ({
  words: [
    [name, 13, 40, 50],
    [TITLE, 24, 220, 80],
    ['Allegro', 12, 70, 140],
  ],
  firstStaff: 150,
});

export const laterPage = (number: number, cue = ''): Layout => ({
  words: [
    [String(number), 10, 545, 35],
    [cue, 9, 120, 72],
  ],
  firstStaff: 80,
});

const staffLines = ({ firstStaff }: Layout) =>
  firstStaff
    ? Array.from({ length: 40 }, (_, n) => firstStaff + Math.floor(n / 5) * 80 + (n % 5) * 5)
    : [];

export async function engrave(layouts: Layout[], passwords = undefined) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  for (const layout of layouts) {
    const page = pdf.addPage([595, 842]);
    for (const [text, size, x, y] of layout.words)
      page.drawText(text, { font, size, x, y: 842 - y });
    for (const y of staffLines(layout))
      page.drawLine({ start: { x: 40, y: 842 - y }, end: { x: 555, y: 842 - y }, thickness: 0.5 });
  }
  if (passwords) pdf.encrypt(passwords);
  return Buffer.from(await pdf.save());
}

/** A PDF of nothing but these JPEGs. As with some scanners, each page lists all of them. */
export async function asScan(pictures: Uint8Array[]) {
  const pdf = await PDFDocument.create();
  const resources = pdf.context.register(pdf.context.obj({}));
  for (const picture of pictures) {
    const page = pdf.addPage([595, 842]);
    page.node.set(pdf.context.obj('Resources'), resources);
    page.drawImage(await pdf.embedJpg(new Uint8Array(picture)), page.getSize());
  }
  return Buffer.from(await pdf.save());
}
