import type { INestApplicationContext } from '@nestjs/common';
import type { Sql } from '../../server/src/platform/database.ts';

/** What each area's seeder is given. */
export interface Sample {
  tx: Sql;
  /** For the server's own services, such as its file store. */
  app: INestApplicationContext;
  /** This machine's zone, in which all sample ensembles rehearse. */
  timeZone: string;
}

const KINDS = {
  user: 1,
  ensemble: 2,
  project: 3,
  event: 4,
  series: 5,
  message: 11,
  conversation: 12,
  post: 13,
  postComment: 14,
  piece: 20,
};

/** A fixed id, by which one area refers to the rows of another, and a bookmark survives a reset. */
export function sampleId(kind: keyof typeof KINDS, number: number): string {
  return `${String(KINDS[kind]).padStart(8, '0')}-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

/** Inserts rows whose keys are column names. All rows have the keys of the first. */
export async function insertRows(tx: Sql, table: string, rows: object[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}).join(', ');
  await tx.run(
    `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)`,
    [JSON.stringify(rows)],
  );
}
