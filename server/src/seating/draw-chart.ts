import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import fontkit from '@cantoo/fontkit';
import { grayscale, PageSizes, PDFDocument, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';
import type { AnswerState } from '@ripieno/contract/schedule/terms';
import { PODIUM_SIZE, type Floor, type Point } from '@ripieno/contract/seating/geometry';
import type { ChartPlayer } from '@ripieno/contract/seating/schemas';

export interface ChartSheet {
  title: string;
  subtitle: string;
  floor: Floor;
  conductor: string;
  /** One for each spot of the floor. */
  occupants: ((ChartPlayer & { role: string }) | null)[];
  /** Lines at the foot of the page. */
  notes: string[];
}

// Unlike the app's own font, it has Armenian and Georgian beside Latin, Greek and Cyrillic.
const FONT = 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf';
const SIGNS: Record<AnswerState, string> = { yes: '✓', late: '◷', no: '✕', pending: '?' };
const [INK, FAINT, PAPER] = [grayscale(0), grayscale(0.55), grayscale(1)];

// In points.
const MARGIN = 30;
const HEADER = 44;
const FOOTER = 26;
const LARGEST_SEAT = 80;

interface Lettering extends Point {
  size: number;
  /** Longer text is set smaller, and cut once it would be under 60% of its size. */
  room: number;
  fromLeft?: boolean;
  faint?: boolean;
}

function write(page: PDFPage, font: PDFFont, words: string, at: Lettering): void {
  const widthOf = (line: string): number => font.widthOfTextAtSize(line, 1);
  let text = words.normalize().replace(/\s+/g, ' ');
  if (!text) return;
  const fitting = at.room / (0.6 * at.size * widthOf(text));
  if (fitting < 1) text = `${[...text].slice(0, Math.floor(text.length * fitting) - 1).join('')}…`;
  const size = Math.min(at.size, at.room / widthOf(text));
  const x = at.fromLeft ? at.x : at.x - (size * widthOf(text)) / 2;
  page.drawText(text, { x, y: at.y, size, color: at.faint ? FAINT : INK });
}

/** One A4 page in black and white, turned to suit the plan, as base64. Runs in the PDF process. */
export async function drawChart(sheet: ChartSheet): Promise<string> {
  const { floor } = sheet;
  const document = await PDFDocument.create();
  document.registerFontkit(fontkit);
  document.setTitle(sheet.title);
  const fontFile = await readFile(createRequire(import.meta.url).resolve(FONT));
  const font = await document.embedFont(fontFile, { subset: true, features: { liga: false } });
  const [short, long] = PageSizes.A4;
  const [width, height] = floor.width > floor.height ? [long, short] : [short, long];
  const page = document.addPage([width, height]);
  page.setFont(font);

  const line = { x: MARGIN, room: width - 2 * MARGIN, fromLeft: true };
  write(page, font, sheet.title, { ...line, y: height - MARGIN - 14, size: 18 });
  write(page, font, sheet.subtitle, { ...line, y: height - MARGIN - 31, size: 11 });
  sheet.notes.forEach((note, at) =>
    write(page, font, note, { ...line, y: MARGIN + 12 * at, size: 9 }),
  );

  const tall = height - 2 * MARGIN - HEADER - FOOTER;
  const unit = Math.min(LARGEST_SEAT, line.room / floor.width, tall / floor.height);
  const onPage = ({ x, y }: Point): Point => ({
    x: width / 2 + (x - floor.centre.x) * unit,
    y: MARGIN + FOOTER + tall / 2 - (y - floor.centre.y) * unit,
  });

  function writeName(name: string, { x, y }: Point, faint = false): void {
    const [first = '', ...rest] = name.split(' ');
    const look = { x, size: 0.16 * unit, room: 0.86 * unit, faint };
    write(page, font, first, { ...look, y });
    write(page, font, rest.join(' '), { ...look, y: y - 0.17 * unit });
  }

  for (const [start, end] of floor.stands) {
    page.drawLine({
      start: onPage(start),
      end: onPage(end),
      thickness: 0.08 * unit,
      color: grayscale(0.82),
    });
  }

  floor.spots.map(onPage).forEach(({ x, y }, at) => {
    const occupant = sheet.occupants[at];
    const faint = !occupant || occupant.involved === false;
    page.drawCircle({
      x,
      y,
      size: 0.23 * unit,
      color: PAPER,
      borderColor: faint ? FAINT : INK,
      borderWidth: 0.012 * unit,
    });
    if (!occupant) return;
    const sign = occupant.answer ? SIGNS[occupant.answer] : '';
    const inDisc = { x, room: 0.37 * unit, faint };
    write(page, font, sign, { ...inDisc, y: y + 0.02 * unit, size: 0.2 * unit });
    write(page, font, occupant.role, {
      ...inDisc,
      y: y - (sign ? 0.12 : 0.045) * unit,
      size: 0.125 * unit,
    });
    writeName(occupant.name, { x, y: y - 0.39 * unit }, faint);
  });

  const podium = onPage(floor.podium);
  const box = { width: PODIUM_SIZE.width * unit, height: PODIUM_SIZE.height * unit };
  page.drawRectangle({
    ...box,
    x: podium.x - box.width / 2,
    y: podium.y - box.height / 2,
    borderColor: INK,
    borderWidth: 0.02 * unit,
  });
  writeName(sheet.conductor, { x: podium.x, y: podium.y + 0.03 * unit });
  return document.saveAsBase64();
}
