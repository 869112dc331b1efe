import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { DAY } from '@ripieno/contract/durations';
import type { CatalogMatches, PieceName } from '@ripieno/contract/music/catalog';
import type { Piece } from '@ripieno/contract/music/pieces';
import { MUSIC_LIMITS } from '@ripieno/contract/music/terms';
import { requireStanding } from '../ensembles/access.ts';
import { Allowances, type Allowance } from '../platform/allowances.ts';
import { Database } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { publish } from '../platform/realtime/realtime.ts';
import { Refusal } from '../platform/refusal.ts';
import { addToLibrary } from '../program/library.queries.ts';
import * as queries from './catalog.queries.ts';
import { findNearMatches, searchCatalog } from './search.ts';

const SUBMISSIONS: Allowance = {
  limit: MUSIC_LIMITS.submissionsPerDay,
  per: DAY,
  refusal: 'too_many_submissions',
};

@Injectable()
export class CatalogService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly allowances: Allowances,
  ) {}

  async search(me: User, ensembleId: string, text: string): Promise<CatalogMatches> {
    await requireStanding(this.db, me.id, 'ensembles', ensembleId, 'organizer');
    return { pieces: await searchCatalog(this.db, ensembleId, text) };
  }

  async nearMatches(me: User, ensembleId: string, name: PieceName): Promise<CatalogMatches> {
    await requireStanding(this.db, me.id, 'ensembles', ensembleId, 'organizer');
    return { pieces: await findNearMatches(this.db, ensembleId, name) };
  }

  /** Taking a piece that the library holds already changes nothing. */
  take(me: User, ensembleId: string, catalogPieceId: string): Promise<Piece> {
    return this.db.transaction(async tx => {
      await requireStanding(tx, me.id, 'ensembles', ensembleId, 'organizer');
      await queries.requireVisible(tx, ensembleId, catalogPieceId);
      await publish(tx, { type: 'music.changed', ensembleId });
      return addToLibrary(tx, ensembleId, catalogPieceId);
    });
  }

  /** If another ensemble submitted the same piece, both wait on that one, unknown to each other. */
  submit(me: User, ensembleId: string, name: PieceName): Promise<Piece> {
    return this.db.transaction(async tx => {
      await requireStanding(tx, me.id, 'ensembles', ensembleId, 'organizer');
      await this.allowances.spend(tx, SUBMISSIONS, me.id);
      await queries.insertPieces(tx, [name], 'pending', this.clock.now());
      const listed = await queries.lockTwin(tx, ensembleId, name);
      if (!listed) throw new Refusal('conflict');
      if (listed.inLibrary || listed.state === 'approved')
        throw new Refusal('piece_exists', { title: listed.title, composer: listed.composer });
      await publish(tx, { type: 'music.changed', ensembleId });
      return addToLibrary(tx, ensembleId, listed.id, me.id);
    });
  }
}
