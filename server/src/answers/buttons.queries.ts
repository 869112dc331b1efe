import type { Rsvp } from '@ripieno/contract/schedule/answers';
import type { Answer } from '@ripieno/contract/schedule/terms';
import type { Sql } from '../platform/database.ts';
import type { ButtonClaims } from './button-tokens.ts';

export interface ButtonSet {
  spent: Answer[];
  lastAutomatic: { saved: Rsvp; replaced: Rsvp } | null;
  /** A scanner was seen, so these buttons no longer post themselves. */
  needsTap: boolean;
}

const COLUMNS = 'spent, last_automatic, needs_tap';
const UNUSED: ButtonSet = { spent: [], lastAutomatic: null, needsTap: false };

export async function readButtonSet(sql: Sql, { setId }: ButtonClaims): Promise<ButtonSet> {
  return (
    (await sql.first<ButtonSet>(`SELECT ${COLUMNS} FROM button_sets WHERE id = $1`, [setId])) ??
    UNUSED
  );
}

/** Makes presses that arrive together take turns. */
export function lockButtonSet(
  tx: Sql,
  { setId, eventId, userId }: ButtonClaims,
): Promise<ButtonSet> {
  return tx.one(
    `INSERT INTO button_sets AS b (id, event_id, user_id) VALUES ($1, $2, $3)
     ON CONFLICT (id) DO UPDATE SET spent = b.spent RETURNING ${COLUMNS}`,
    [setId, eventId, userId],
  );
}

export async function saveButtonSet(
  tx: Sql,
  { setId }: ButtonClaims,
  set: ButtonSet,
): Promise<void> {
  await tx.run(`UPDATE button_sets SET (${COLUMNS}) = ($2, $3, $4) WHERE id = $1`, [
    setId,
    set.spent,
    set.lastAutomatic,
    set.needsTap,
  ]);
}
