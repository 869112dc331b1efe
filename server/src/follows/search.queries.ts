import type { SearchResults } from '@ripieno/contract/social/follows';
import type { Sql } from '../platform/database.ts';

const RESULT_LIMIT = 20;

export function searchEnsembles(sql: Sql, searchText: string): Promise<SearchResults['ensembles']> {
  return sql.rows(
    `SELECT id, name, type, city FROM public_ensembles
     WHERE name_words(name || ' ' || city) @@ (SELECT build_prefix_query($1))
     ORDER BY name, id LIMIT ${RESULT_LIMIT}`,
    [searchText],
  );
}

/** Empty for an audience account, which may see no other profile. */
export function searchMusicians(
  sql: Sql,
  viewerId: string,
  searchText: string,
): Promise<SearchResults['musicians']> {
  return sql.rows(
    `SELECT u.id, u.name, instruments_of(u.id) AS instruments
     FROM (
       SELECT id, name FROM users
       WHERE NOT is_private AND id <> $1 AND name_words(name) @@ (SELECT build_prefix_query($2))
       ORDER BY name, id) u, find_visible_author($1, u.id)
     ORDER BY u.name, u.id LIMIT ${RESULT_LIMIT}`,
    [viewerId, searchText],
  );
}
