import type { Sql } from '../platform/database.ts';

/** A deleted file and an unknown key count as revoked, so the result reveals no file's existence. */
export function listRevokedFileKeys(
  sql: Sql,
  userId: string,
  fileKeys: string[],
): Promise<string[]> {
  return sql.column(
    'SELECT key FROM unnest($2::uuid[]) AS key WHERE may_open_file($1, key) IS NOT TRUE',
    [userId, fileKeys],
  );
}
