import { holdsAddress } from './cells.ts';
import type { LineUpReader } from './line-up-reader.ts';
import type { ListRow } from './schemas.ts';
import { isThirdPartyTitle, plain, readHeader, readStatus, type Header } from './words.ts';

/** `name` is the whole name, or the first name where there is a `surname`. `part` is a role's number. */
export const FIELDS = ['name', 'infix', 'surname', 'email', 'role', 'part', 'status'] as const;
export type Field = (typeof FIELDS)[number];

/** The column that holds each field. */
export type Mapping = Partial<Record<Field, number>>;

export interface Column {
  index: number;
  title: string;
  header: Header | undefined;
  /** From rows spread over the list; the same rows in every column. */
  samples: string[];
}

export interface Layout {
  /** The rows below the header, or all if there is none. */
  body: ListRow[];
  /** Those that hold anything. */
  columns: Column[];
  mapping: Mapping;
}

const SAMPLES = 100;
/** Rows that a title can take, when it gives the secretary's own address. */
const TITLE_ROWS = 5;
const NAME_LIKE = /^[^\d@:=/]{2,60}$/;
const PART_NUMBER = /^(\d\D{0,4}|I{1,3}|IV)$/i;

/** The row at the top with most column titles; -1 if none has any. */
export function findHeader(rows: readonly ListRow[]): number {
  const firstAddress = rows.findIndex(row => row.cells.some(holdsAddress));
  const titles = rows.slice(0, Math.max(firstAddress, TITLE_ROWS)).map(({ cells }, index) => {
    const headers = cells.some(holdsAddress) ? [] : cells.filter(Boolean).map(readHeader);
    return index < firstAddress || headers.includes('email') ? headers.filter(Boolean).length : 0;
  });
  return titles.indexOf(Math.max(1, ...titles));
}

function share({ samples }: Column, test: (cell: string) => unknown): number {
  const filled = samples.filter(Boolean);
  return filled.filter(test).length / Math.max(1, filled.length);
}

/** The first of those with the highest score. */
function top(columns: readonly Column[], score: (column: Column) => number): Column | undefined {
  const scores = columns.map(score);
  return columns[scores.indexOf(Math.max(...scores))];
}

function findEmail(columns: readonly Column[]): Column | undefined {
  const countAddresses = (column: Column): number => column.samples.filter(holdsAddress).length;
  // A column of parents' addresses is often the fullest, so the title takes precedence.
  const ownAddressColumns = columns.filter(
    column => countAddresses(column) > 0 && !isThirdPartyTitle(column.title),
  );
  const titledColumns = ownAddressColumns.filter(column => column.header === 'email');
  return (
    top(titledColumns, countAddresses) ??
    top(ownAddressColumns, countAddresses) ??
    top(columns, countAddresses)
  );
}

function findRole(columns: readonly Column[], lineUp: LineUpReader): Column | undefined {
  const fit = (column: Column): number =>
    share(column, lineUp.roleOf) + share(column, lineUp.mentionsInstrument);
  const titled = columns.filter(({ header }) => header === 'role' || header === 'part');
  if (titled.some(column => fit(column) > 0)) return top(titled, fit);
  return top([...titled, ...columns.filter(column => !column.header && fit(column) > 0.8)], fit);
}

type NameColumns = Partial<Record<'name' | 'infix' | 'surname', Column>>;

function guessNames(columns: readonly Column[], email: Column | undefined): NameColumns {
  const [first, second] = columns.filter(
    column => share(column, cell => NAME_LIKE.test(cell)) > 0.8,
  );
  if (!first || second?.index !== first.index + 1 || share(first, cell => cell.includes(' ')) > 0.5)
    return { name: first };
  // Addresses tend to begin with the first name.
  const leads = ({ samples }: Column): number =>
    samples.filter((cell, row) => cell && plain(email?.samples[row] ?? '')[0] === plain(cell)[0])
      .length;
  return leads(second) > leads(first)
    ? { name: second, surname: first }
    : { name: first, surname: second };
}

function findNames(columns: readonly Column[], email: Column | undefined): NameColumns {
  const titled = (wanted: Header): Column | undefined =>
    columns.find(({ header }) => header === wanted);
  const [name, infix, surname] = [titled('name'), titled('infix'), titled('surname')];
  if (titled('firstName')) return { name: titled('firstName'), infix, surname: surname ?? name };
  if (name || surname) return { name, infix, surname };
  const untitled = columns.filter(({ header }) => !header);
  return guessNames(untitled, email);
}

export function findLayout(rows: readonly ListRow[], lineUp: LineUpReader): Layout {
  const headerIndex = findHeader(rows);
  const body = rows.slice(headerIndex + 1);
  const people = body.filter(row => row.cells.some(holdsAddress));
  const sampled = people.filter((_, index) => index % Math.ceil(people.length / SAMPLES) === 0);
  const width = Math.max(0, ...body.map(row => row.cells.length));
  const columns = Array.from({ length: width }, (_, index): Column => {
    const title = rows[headerIndex]?.cells[index] ?? '';
    return {
      index,
      title,
      header: readHeader(title),
      samples: sampled.map(row => row.cells[index] ?? ''),
    };
  }).filter(({ index }) => body.some(row => row.cells[index]));

  const besides = (...taken: unknown[]): Column[] =>
    columns.filter(column => !taken.includes(column));
  const email = findEmail(columns);
  // An address that ends in .org would read as an organ.
  const role = findRole(
    columns.filter(column => share(column, holdsAddress) < 0.5),
    lineUp,
  );
  const part = besides(role).find(
    column => column.header === 'part' && share(column, cell => PART_NUMBER.test(cell)) > 0.5,
  );
  const status =
    columns.find(({ header }) => header === 'status') ??
    besides(role).find(column => !column.header && share(column, readStatus) > 0.8);
  const found = { ...findNames(besides(email, role, status), email), email, role, part, status };

  const mapping: Mapping = {};
  for (const field of FIELDS) mapping[field] = found[field]?.index;
  return { body, columns, mapping };
}
