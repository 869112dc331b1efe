import type { User } from '@ripieno/contract/accounts/schemas';
import { requireStanding } from '../ensembles/access.ts';
import type { Database, Sql } from '../platform/database.ts';
import { publish } from '../platform/realtime/realtime.ts';

/** An organizer's change to the music of the ensemble that owns a row. Open screens follow it. */
export function changeMusic<Result>(
  db: Database,
  me: User,
  table: 'projects' | 'library_pieces' | 'parts' | 'recordings',
  rowId: string,
  change: (tx: Sql, ensembleId: string) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async tx => {
    const { ensembleId } = await requireStanding(tx, me.id, table, rowId, 'organizer');
    await publish(tx, { type: 'music.changed', ensembleId });
    return change(tx, ensembleId);
  });
}
