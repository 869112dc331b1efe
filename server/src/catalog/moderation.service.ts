import { Injectable } from '@nestjs/common';
import type { CatalogMatches, PieceName, SubmissionQueue } from '@ripieno/contract/music/catalog';
import { Database, type Sql } from '../platform/database.ts';
import { Notices } from '../platform/notices/notices.ts';
import { publish } from '../platform/realtime/realtime.ts';
import { Refusal } from '../platform/refusal.ts';
import { lockTwin } from './catalog.queries.ts';
import * as queries from './moderation.queries.ts';
import { findNearMatches } from './search.ts';
import { verdictNotice } from './verdict.notice.ts';

@Injectable()
export class ModerationService {
  constructor(
    private readonly db: Database,
    private readonly notices: Notices,
  ) {}

  async queue(): Promise<SubmissionQueue> {
    const rows = await queries.listSubmissions(this.db);
    return {
      submissions: rows.map(({ waiting: _waiting, ...submission }) => submission),
      waiting: rows[0]?.waiting ?? 0,
    };
  }

  async nearMatches(id: string): Promise<CatalogMatches> {
    return { pieces: await findNearMatches(this.db, null, await queries.readName(this.db, id)) };
  }

  /** Corrected to the name of another piece, the submission becomes that piece. */
  approve(id: string, name: PieceName): Promise<void> {
    return this.decide(id, async tx => {
      const twin = await lockTwin(tx, null, name);
      if (twin && twin.id !== id && !(await queries.mergeInto(tx, id, twin.id))) {
        const { title, composer } = twin;
        throw new Refusal('piece_exists', { title, composer, context: 'inLibraryToo' });
      }
      await queries.approve(tx, twin?.id ?? id, name);
    });
  }

  reject(id: string, reason: string): Promise<void> {
    return this.decide(id, tx => queries.reject(tx, id, reason));
  }

  private decide(id: string, record: (tx: Sql) => Promise<void>): Promise<void> {
    return this.db.transaction(async tx => {
      const { isPending } = await queries.lockSubmission(tx, id);
      if (!isPending) throw new Refusal('already_reviewed');
      const submitters = await queries.listSubmitters(tx, id);
      await record(tx);
      await this.notices.sendEach(
        tx,
        verdictNotice,
        submitters.flatMap(({ submittedBy: to, pieceId }) =>
          to ? [{ to, payload: { pieceId } }] : [],
        ),
      );
      await publish(
        tx,
        ...submitters.map(({ ensembleId }) => ({ type: 'music.changed' as const, ensembleId })),
      );
    });
  }
}
