import type { MemberStatus } from '../ensembles/terms.ts';
import { LIMITS } from '../limits.ts';
import { email as emailSchema } from '../values.ts';
import { holdsAddress, readMailbox, readName } from './cells.ts';
import type { Field, Mapping } from './columns.ts';
import type { LineUpReader } from './line-up-reader.ts';
import type { KnownAddress, ListRow } from './schemas.ts';
import { readActiveFlag, readHeader, readStatus, readStatusHeading } from './words.ts';

/** Why a row gets no invitation. */
export type Obstacle =
  | 'no_address'
  | 'bad_address'
  | 'repeated'
  | KnownAddress['standing']
  | 'inactive'
  | 'excluded'
  | 'heading';

export interface ListedPerson {
  line: number;
  name: string;
  email: string;
  /** As the list has it. */
  roleText: string;
  roleId: string | null;
  status: MemberStatus;
  /** The list's word for a status that is none of ours. */
  oddStatus?: string;
  obstacle?: Obstacle;
}

const HEADING = {
  email: '',
  roleText: '',
  roleId: null,
  status: 'permanent',
  obstacle: 'heading',
} as const;

function joinName(name: string, infix: string, surname: string): string {
  // One of the two columns may hold the whole name.
  if (surname.startsWith(`${name} `) || surname.endsWith(`, ${name}`)) return readName(surname);
  if (!(surname || infix) || name.endsWith(` ${surname}`) || name.startsWith(`${surname},`))
    return readName(name);
  return [name, infix, surname].filter(Boolean).join(' ');
}

function isHeading([text = '', ...more]: string[], lineUp: LineUpReader): boolean {
  if (more.length > 0 || holdsAddress(text)) return false;
  return lineUp.namesGroup(text) || !!readStatusHeading(text) || /:$|^[A-ZÀ-Þ]+$/.test(text);
}

/**
 * Whether the role column holds vertically merged cells, which a spreadsheet saves as one value
 * followed by empty cells: it precedes the names, repeats no value, and is at least a third empty.
 */
function hasMergedRoles(body: readonly ListRow[], { role, name = 0 }: Mapping): boolean {
  if (role === undefined || role > name) return false;
  const cells = body.filter(row => row.cells.some(holdsAddress)).map(row => row.cells[role]);
  const values = cells.filter(Boolean);
  const isEachValueUnique = new Set(values).size === values.length;
  return (
    !!cells[0] && values.length > 1 && isEachValueUnique && values.length <= (2 / 3) * cells.length
  );
}

/** One entry for every row. Those without a role take the heading above them, such as "Tubas". */
export function readPeople(
  body: readonly ListRow[],
  mapping: Mapping,
  lineUp: LineUpReader,
): ListedPerson[] {
  const isRoleMerged = hasMergedRoles(body, mapping);
  let group = '';
  let groupStatus: ReturnType<typeof readStatus> = 'permanent';
  return body.map(({ line, cells }): ListedPerson => {
    const cell = (field: Field): string => cells[mapping[field] ?? -1] ?? '';
    const filled = cells.filter(Boolean);
    const whole = filled.join(', ');
    // The header again, as above each page of a printed list.
    if (!holdsAddress(whole) && readHeader(cell('email')) === 'email')
      return { ...HEADING, line, name: whole };
    if (isHeading(filled, lineUp)) {
      group = lineUp.namesGroup(whole) ? whole : '';
      groupStatus = readStatusHeading(whole) ?? 'permanent';
      return { ...HEADING, line, name: whole };
    }
    if (isRoleMerged && cell('role')) group = cell('role');
    const mailbox = readMailbox(cell('email'));
    const name = joinName(cell('name'), cell('infix'), cell('surname')) || mailbox.name;
    const roleText = `${cell('role') || group} ${cell('part')}`.trim();
    const status = cell('status')
      ? (readStatus(cell('status')) ?? readActiveFlag(cell('status')))
      : groupStatus;
    return {
      line,
      name: name.length > LIMITS.nameLength ? '' : name,
      email: mailbox.email,
      roleText,
      roleId: lineUp.roleOf(roleText)?.id ?? null,
      status: !status || status === 'inactive' ? 'permanent' : status,
      oddStatus: status ? undefined : cell('status'),
      obstacle: status === 'inactive' ? status : undefined,
    };
  });
}

/** Marks those whose address stands in the way. It runs again after each correction. */
export function checkAddresses(
  people: readonly ListedPerson[],
  known: readonly KnownAddress[],
): ListedPerson[] {
  const taken = new Map<string, Obstacle>(known.map(({ email, standing }) => [email, standing]));
  function obstacleOf(email: string): Obstacle | undefined {
    if (!email) return 'no_address';
    if (!emailSchema.safeParse(email).success) return 'bad_address';
    const obstacle = taken.get(email);
    taken.set(email, 'repeated');
    return obstacle;
  }
  return people.map(person =>
    person.obstacle ? person : { ...person, obstacle: obstacleOf(person.email) },
  );
}
