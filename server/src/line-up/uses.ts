import type { UseKind } from '@ripieno/contract/ensembles/terms';

/** How one table's rows depend on a section or role, and what becomes of them when it is deleted. */
export interface Use {
  table: string;
  /** What the admin is told. Rows that are not worth telling have none. */
  told?: {
    kind: UseKind;
    /** Gives one number. $1 is the ensemble, and $2 an array of section or role ids. */
    count: string;
  };
  /**
   * Statements run in order, with the ensemble as $1, the deleted id as $2 and its successor as $3.
   * Without them, the foreign key's own ON DELETE rule applies.
   */
  move?: string[];
}

type Column = 'role_id' | 'substitute_role_id' | 'section_id';

const rowsOf = (table: string, column: Column): string =>
  `FROM ${table} WHERE ensemble_id = $1 AND ${column} = ANY($2::uuid[])`;

const repoint = (table: string, column: Column): string =>
  `UPDATE ${table} SET ${column} = $3 WHERE ensemble_id = $1 AND ${column} = $2`;

/** Each row passes to the successor. Only those that meet `counted` make one necessary. */
function moved(table: string, column: Column, kind: UseKind, counted = 'true'): Use {
  const count = `SELECT count(*) ${rowsOf(table, column)} AND ${counted}`;
  return { table, told: { kind, count }, move: [repoint(table, column)] };
}

/** For a join table, in which the `owner` may be linked to the successor already. */
function merged(table: string, column: Column, kind: UseKind, owner: string): Use {
  const count = `SELECT count(DISTINCT ${owner}) ${rowsOf(table, column)}`;
  const dropTwins = `
    DELETE FROM ${table} link WHERE ensemble_id = $1 AND ${column} = $2
      AND EXISTS (SELECT FROM ${table} WHERE ${owner} = link.${owner} AND ${column} = $3)`;
  return { table, told: { kind, count }, move: [dropTwins, repoint(table, column)] };
}

/** The rows are never pointed elsewhere: their foreign key cascades or sets null. */
function leftBehind(table: string, column: Column, kind?: UseKind): Use {
  return { table, told: kind && { kind, count: `SELECT count(*) ${rowsOf(table, column)}` } };
}

/** The successor ends up with every file of both roles, once. */
const PARTS: Use = {
  table: 'parts',
  told: {
    kind: 'parts',
    // One index lookup for each role. With `= ANY`, PostgreSQL scans all the ensemble's parts.
    count: `SELECT coalesce(sum((SELECT count(*) FROM parts WHERE ensemble_id = $1 AND role_id = role.id)), 0)::bigint
            FROM unnest($2::uuid[]) AS role (id)`,
  },
  move: [
    `DELETE FROM parts p USING parts twin
     WHERE p.ensemble_id = $1 AND p.role_id IN ($2, $3) AND twin.role_id IN ($2, $3)
       AND twin.role_id <> p.role_id AND twin.piece_id = p.piece_id AND twin.file_key = p.file_key
       AND (p.is_borrowed, p.role_id = $2) > (twin.is_borrowed, twin.role_id = $2)`,
    `UPDATE parts p SET label = CASE p.label WHEN '' THEN r.name ELSE p.label || ' (' || r.name || ')' END
     FROM roles r WHERE r.id = $2 AND p.ensemble_id = $1 AND p.role_id = $2
       AND EXISTS (SELECT FROM parts WHERE piece_id = p.piece_id AND role_id = $3 AND lower(label) = lower(p.label))`,
    repoint('parts', 'role_id'),
  ],
};

const SUBSTITUTION_USES: Use[] = [
  { table: 'substitutions', move: [repoint('substitutions', 'role_id')] },
  {
    table: 'event_substitutes',
    told: {
      kind: 'members',
      count: `SELECT count(DISTINCT user_id) ${rowsOf('event_substitutes', 'role_id')}`,
    },
    move: [repoint('event_substitutes', 'role_id')],
  },
  { table: 'memberships', move: [repoint('memberships', 'substitute_role_id')] },
];

// A test fails when a foreign key to sections or roles is missing from these lists.

export const ROLE_USES: Use[] = [
  moved('memberships', 'role_id', 'members', `state = 'active'`),
  moved('invitations', 'role_id', 'invitations', 'accepted_at IS NULL AND NOT declined'),
  PARTS,
  ...SUBSTITUTION_USES,
  leftBehind('filing_roles', 'role_id'),
  leftBehind('seats', 'role_id'),
  leftBehind('open_positions', 'role_id', 'positions'),
  leftBehind('message_targets', 'role_id', 'messages'),
];

export const SECTION_USES: Use[] = [
  // Past events pass on too: the players who move keep their history, and no list is left empty.
  merged('event_sections', 'section_id', 'events', 'event_id'),
  leftBehind('message_targets', 'section_id', 'messages'),
  moved('seats', 'section_id', 'seats'),
  {
    table: 'roles',
    move: [
      `UPDATE roles SET section_id = $3,
         position = position + (SELECT coalesce(max(position) + 1, 0) FROM roles WHERE section_id = $3)
       WHERE ensemble_id = $1 AND section_id = $2`,
    ],
  },
];
