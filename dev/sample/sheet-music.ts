import { grayscale, PDFDocument, StandardFonts, type PDFPage } from '@cantoo/pdf-lib';

const INK = grayscale(0);
const [LEFT, RIGHT] = [48, 547];
const LINE_GAP = 7;
const NOTES_PER_STAFF = 16;

/** Quarter notes that wander by step. They are not the piece. */
function drawStaff(page: PDFPage, bottom: number, seed: number): void {
  const line = (x: number, y: number, toX: number, toY: number): void =>
    page.drawLine({ start: { x, y }, end: { x: toX, y: toY }, thickness: 0.7 });
  const beat = (RIGHT - LEFT) / NOTES_PER_STAFF;
  for (let y = bottom; y <= bottom + 4 * LINE_GAP; y += LINE_GAP) line(LEFT, y, RIGHT, y);
  for (let x = LEFT; x <= RIGHT; x += 4 * beat) line(x, bottom, x, bottom + 4 * LINE_GAP);
  for (let note = 0; note < NOTES_PER_STAFF; note++) {
    const step = Math.round(4 + 3 * Math.sin(seed + note * 0.6) + Math.sin(note * seed));
    const [x, y] = [LEFT + (note + 0.5) * beat, bottom + (step * LINE_GAP) / 2];
    const stem = step < 4 ? 1 : -1;
    page.drawEllipse({ x, y, xScale: 4.4, yScale: 3.3, color: INK });
    line(x + 4 * stem, y, x + 4 * stem, y + 24 * stem);
  }
}

interface Heading {
  title: string;
  composer: string;
  part: string;
}

/** Drawing notes is slow, so all the parts of a piece share them. */
export async function drawNotes(pages: number, seed: number): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (let number = 1; number <= pages; number++) {
    const page = pdf.addPage();
    for (let staff = 0; staff < 9; staff++)
      drawStaff(page, 680 - staff * 76, seed + number * 9 + staff);
  }
  return pdf.save({ useObjectStreams: false });
}

export async function withHeading(
  notes: Uint8Array,
  { title, composer, part }: Heading,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.load(notes);
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  for (const [index, page] of pdf.getPages().entries()) {
    const number = index + 1;
    const write = (words: string, size: number, y: number, across: number): void => {
      // The fonts that every PDF reader has lack flats and most accents.
      const text = words
        .replace('♭', 'b')
        .normalize('NFD')
        .replace(/[^ -~]/g, '');
      const x = LEFT + across * (RIGHT - LEFT - font.widthOfTextAtSize(text, size));
      page.drawText(text, { font, size, x, y });
    };
    write(part, 14, 800, 0);
    write(String(number), 12, 800, 1);
    write(title, number === 1 ? 26 : 12, 765, 0.5);
    if (number === 1) write(composer, 12, 740, 1);
  }
  return pdf.save({ useObjectStreams: false });
}
