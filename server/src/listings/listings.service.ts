import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type { Listing } from '@ripieno/contract/places/listings';
import { requireStanding } from '../ensembles/access.ts';
import { Database } from '../platform/database.ts';
import { readListing, updateListing } from './listings.queries.ts';

@Injectable()
export class ListingsService {
  constructor(private readonly db: Database) {}

  async read(me: User, ensembleId: string): Promise<Listing> {
    await requireStanding(this.db, me.id, 'ensembles', ensembleId, 'admin');
    return readListing(this.db, ensembleId);
  }

  async save(me: User, ensembleId: string, listing: Listing): Promise<Listing> {
    await requireStanding(this.db, me.id, 'ensembles', ensembleId, 'admin');
    return updateListing(this.db, ensembleId, listing);
  }
}
