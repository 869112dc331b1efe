import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { DAY } from '@ripieno/contract/durations';
import { FILE_LIMITS } from '@ripieno/contract/files/terms';
import type { Decision, DraftFile, Filing } from '@ripieno/contract/filing/schemas';
import { FILING_LIMITS } from '@ripieno/contract/filing/terms';
import type { Language } from '@ripieno/contract/languages';
import { requireStanding } from '../ensembles/access.ts';
import { Files } from '../files/files.ts';
import { lockPiece } from '../parts/publishing.queries.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Jobs } from '../platform/jobs.ts';
import { Clock, fromNow } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { BatchReader } from './batch-reader.ts';
import * as queries from './filing.queries.ts';

/** The draft that a piece's organizers share until one of them confirms it. */
@Injectable()
export class FilingService {
  constructor(
    private readonly db: Database,
    private readonly files: Files,
    private readonly reader: BatchReader,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    const sweep = async (): Promise<void> => {
      await queries.deleteUntouched(db, fromNow(clock, -FILING_LIMITS.daysKept * DAY));
    };
    jobs.define('sweep_filing', sweep, { cron: '20 3 * * *' });
  }

  async read(me: User, pieceId: string): Promise<Filing> {
    await requireStanding(this.db, me.id, 'library_pieces', pieceId, 'organizer');
    return { files: await queries.listFiles(this.db, pieceId) };
  }

  add(me: User, pieceId: string, fileKeys: string[], language: Language): Promise<Filing> {
    return this.db.transaction(async tx => {
      const { ensembleId } = await requireStanding(
        tx,
        me.id,
        'library_pieces',
        pieceId,
        'organizer',
      );
      await lockPiece(tx, pieceId);
      await this.files.attach(tx, { userId: me.id, ensembleId, fileKeys, kinds: ['pdf'] });
      await queries.insertFiles(tx, { ensembleId, pieceId, fileKeys, language }, this.clock.now());
      const files = await queries.listFiles(tx, pieceId);
      if (files.length > FILE_LIMITS.batch)
        throw new Refusal('filing_full', { limit: FILE_LIMITS.batch });
      await this.reader.enqueue(tx, pieceId);
      return { files };
    });
  }

  async discard(me: User, pieceId: string): Promise<void> {
    await requireStanding(this.db, me.id, 'library_pieces', pieceId, 'organizer');
    await queries.deleteFiles(this.db, pieceId);
  }

  async removeFile(me: User, fileId: string): Promise<void> {
    await requireStanding(this.db, me.id, 'filing_files', fileId, 'organizer');
    await queries.deleteFile(this.db, fileId);
  }

  /** If no part starts on the page yet, this cuts the file there. */
  decide(me: User, fileId: string, firstPage: number, decision: Decision): Promise<DraftFile> {
    return this.revise(me, fileId, firstPage, async tx => {
      await queries.deletePart(tx, fileId, firstPage);
      await queries.insertParts(tx, fileId, [{ ...decision, firstPage, doubt: null }]);
    });
  }

  joinToPrevious(me: User, fileId: string, firstPage: number): Promise<DraftFile> {
    return this.revise(me, fileId, firstPage, async tx => {
      if (firstPage === 1) throw new Refusal('not_found');
      await queries.deletePart(tx, fileId, firstPage);
    });
  }

  private revise(
    me: User,
    fileId: string,
    page: number,
    change: (tx: Sql) => Promise<void>,
  ): Promise<DraftFile> {
    return this.db.transaction(async tx => {
      await requireStanding(tx, me.id, 'filing_files', fileId, 'organizer');
      await queries.reviseFile(tx, fileId, page, this.clock.now());
      await change(tx);
      return queries.readFile(tx, fileId);
    });
  }
}
