import type { JoinTarget } from '@ripieno/contract/ensembles/requests';
import type { Sql } from '../platform/database.ts';
import { IS_ATTENDED } from './requests.queries.ts';

export function findByJoinToken(sql: Sql, token: string): Promise<JoinTarget | undefined> {
  return sql.first(
    `SELECT id, name, type, city FROM ensembles e WHERE join_token = $1 AND ${IS_ATTENDED}`,
    [token],
  );
}

export async function readJoinToken(sql: Sql, ensembleId: string): Promise<string | null> {
  const [token] = await sql.column<string | null>(
    'SELECT join_token FROM ensembles WHERE id = $1',
    [ensembleId],
  );
  return token ?? null;
}

export async function saveJoinToken(
  sql: Sql,
  ensembleId: string,
  token: string | null,
): Promise<void> {
  await sql.run('UPDATE ensembles SET join_token = $2 WHERE id = $1', [ensembleId, token]);
}
