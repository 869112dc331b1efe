import type { Listing } from '@ripieno/contract/places/listings';
import type { Sql } from '../platform/database.ts';

export function readListing(sql: Sql, ensembleId: string): Promise<Listing> {
  return sql.one('SELECT description, lat, lng FROM ensembles WHERE id = $1', [ensembleId]);
}

export function updateListing(sql: Sql, ensembleId: string, listing: Listing): Promise<Listing> {
  return sql.one(
    'UPDATE ensembles SET description = $2, lat = $3, lng = $4 WHERE id = $1 RETURNING description, lat, lng',
    [ensembleId, listing.description, listing.lat, listing.lng],
  );
}
