import type { PartName, PartReading } from '../instruments/readings.ts';
import { SMALLEST_HEADING } from './page-names.ts';
import { isSameSpot, isSameTitle, repeatsWords, type PageSigns } from './page-signs.ts';

/** A part runs from its first page, counted from 1, to the page before the next one. */
export interface Cut {
  firstPage: number;
  reading: PartReading;
}

interface Run {
  firstPage: number;
  reading?: PartReading;
  /** Its first page of music. */
  opening?: PageSigns;
}

const agree = <Value>(a: Value | undefined, b: Value | undefined): boolean => !a || !b || a === b;

const mayBeSame = (a: PartName, b: PartName): boolean =>
  a.instrument === b.instrument &&
  (a.numbers.every(n => b.numbers.includes(n)) || b.numbers.every(n => a.numbers.includes(n))) &&
  agree(a.clef, b.clef);

/** Later pages shorten a name, and horns and clarinets change key between movements. */
export function mayBeSamePart(a: PartReading, b: PartReading): boolean {
  if (a.kind !== 'part' || b.kind !== 'part') return a.kind === b.kind;
  return a.parts.some(ours => b.parts.some(theirs => mayBeSame(ours, theirs)));
}

function followsOn({ number }: PageSigns, pageNumber: number, run: Run): boolean {
  // A cover and its back may or may not be counted.
  return !!number && number > 1 && Math.abs(number - (pageNumber - run.firstPage + 1)) <= 2;
}

/** Weighs the signs that a page of music opens a part. No single one is enough. */
function opensPart(pages: PageSigns[], at: number, run: Run, openings: PageSigns[]): boolean {
  const page = pages[at] as PageSigns;
  const { name, title, number } = page;
  const isOwnName = !!name && !!run.reading && mayBeSamePart(name.reading, run.reading);
  if (isOwnName && name.reading.kind !== 'part') return false;
  const newName = isOwnName ? undefined : name;
  const next = pages[at + 1];

  // A long name can run into the title, and the size of the two is then anyone's guess.
  const isRunOn =
    !name && page.hints.some(hint => run.reading && !mayBeSamePart(hint, run.reading));
  const repeats = isRunOn ? repeatsWords : isSameTitle;
  const repeatsTitle = openings.some(other => title && other.title && repeats(title, other.title));
  const isInNamesSpot = openings.some(
    other => newName?.phrase && other.name?.phrase && isSameSpot(newName.phrase, other.name.phrase),
  );
  const isEchoed = newName && next?.name && mayBeSamePart(newName.reading, next.name.reading);
  const countsAnew = number === 1 || (!number && next?.number === 2);
  const signs: [seen: unknown, weight: number][] = [
    [repeatsTitle, 2],
    [title, 1],
    [countsAnew, 2],
    [newName, 1],
    [newName && newName.place !== 'staff' && (title || run.reading), 1],
    [isInNamesSpot, 1],
    [isEchoed && run.reading, 1],
    [followsOn(page, at + 1, run), -2],
    [page.isLaterMovement && (isOwnName || !run.reading), -3],
  ];
  return signs.reduce((sum, [seen, weight]) => sum + (seen ? weight : 0), 0) >= 3;
}

/** A cover opens a part by naming it, or by looking like the first cover with music to follow. */
function isNewCover(pages: PageSigns[], at: number, run: Run): boolean {
  const { name, title } = pages[at] as PageSigns;
  if (!pages.slice(at + 1, at + 5).some(page => page.hasMusic)) return false;
  if (name && !(run.reading && mayBeSamePart(name.reading, run.reading))) return true;
  const [first] = pages;
  return !!title && !!first?.title && !first.hasMusic && isSameTitle(title, first.title);
}

const detailOf = (reading: PartReading): number => JSON.stringify(reading).length;

/** A part takes its name from its cover or first page, or failing those from a running header. */
function learnName(run: Run, { name }: PageSigns): void {
  if (!name || (name.place === 'staff' && (name.phrase?.size ?? 0) < SMALLEST_HEADING)) return;
  if (!run.opening) {
    const saysMore =
      !run.reading ||
      (mayBeSamePart(name.reading, run.reading) && detailOf(name.reading) > detailOf(run.reading));
    if (saysMore) run.reading = name.reading;
  } else if (name.place === 'header' || name.reading.kind !== 'part') run.reading ??= name.reading;
}

/** A hint names a part if no other part has it. One that they share comes from the title. */
function withHints(runs: Run[]): Cut[] {
  const hints = runs
    .flatMap(({ opening }) => opening?.hints ?? [])
    .map(hint => JSON.stringify(hint));
  const isOwn = (hint: PartReading): boolean =>
    runs.length > 1 &&
    hints.indexOf(JSON.stringify(hint)) === hints.lastIndexOf(JSON.stringify(hint));
  return runs.map(({ firstPage, reading, opening }) => ({
    firstPage,
    reading: reading ?? opening?.hints.find(isOwn) ?? { kind: 'unsure' },
  }));
}

/** Finds the parts in one PDF. Every page belongs to one, and blank pages to the part before. */
export function findCuts(pages: PageSigns[]): Cut[] {
  let run: Run = { firstPage: 1 };
  const runs = [run];

  pages.forEach((page, at) => {
    const { name } = page;
    const openings = runs.slice(-3).flatMap(({ opening }) => opening ?? []);
    const leavesCover =
      name && name.place !== 'staff' && run.reading && !mayBeSamePart(name.reading, run.reading);
    const opens = page.hasMusic ? opensPart : isNewCover;
    if (run.opening ? opens(pages, at, run, openings) : leavesCover) {
      run = { firstPage: at + 1 };
      runs.push(run);
    }
    learnName(run, page);
    if (page.hasMusic) run.opening ??= page;
  });
  return withHints(runs);
}
