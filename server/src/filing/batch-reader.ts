import { Injectable } from '@nestjs/common';
import { SECOND } from '@ripieno/contract/durations';
import { findCuts } from '@ripieno/contract/filing/cuts';
import type { PageSigns } from '@ripieno/contract/filing/page-signs';
import { needsStudy, proposeParts, type Band } from '@ripieno/contract/filing/proposals';
import { FILING_LIMITS, READ_FAILURES } from '@ripieno/contract/filing/terms';
import { readPartFileNames } from '@ripieno/contract/instruments/file-names';
import type { PartReading } from '@ripieno/contract/instruments/readings';
import { Pdfs } from '../pdf/pdfs.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Jobs, type Job } from '../platform/jobs.ts';
import { Clock, fromNow } from '../platform/ports.ts';
import { isRefusal, Refusal } from '../platform/refusal.ts';
import { insertParts } from './filing.queries.ts';
import * as queries from './reading.queries.ts';

/** Then a batch goes to the back of the queue, so that one long scan holds nobody else up. */
const TURN_LENGTH = 10 * SECOND;

interface Turn {
  band: Band;
  isOver(): boolean;
}

type NamedFile = queries.BatchFile & { named: PartReading; isAlone: boolean };

/** Reads a piece's new files in the background, and proposes their parts. */
@Injectable()
export class BatchReader {
  private readonly job: Job<{ pieceId: string }>;

  constructor(
    private readonly db: Database,
    private readonly pdfs: Pdfs,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    this.job = jobs.define('read_parts', ({ pieceId }) => this.takeTurn(pieceId), {
      lane: 'filing',
    });
  }

  enqueue(tx: Sql, pieceId: string): Promise<void> {
    return this.job.enqueue(tx, [{ pieceId }]);
  }

  private async takeTurn(pieceId: string): Promise<void> {
    const end = fromNow(this.clock, TURN_LENGTH);
    const files = await queries.listBatch(this.db, pieceId);
    if (files.length === 0) return;
    const band = await queries.readBand(this.db, pieceId);
    const turn = { band, isOver: () => this.clock.now() > end };
    const names = readPartFileNames(
      files.map(file => file.name),
      band.type,
      band,
    );

    for (const [at, named] of names.entries()) {
      const file = files[at];
      if (file?.state !== 'skimming' && file?.state !== 'studying') continue;
      if (!turn.isOver()) await this.read({ ...file, named, isAlone: files.length === 1 }, turn);
      if (turn.isOver()) return this.enqueue(this.db, pieceId);
    }
  }

  private async read(file: NamedFile, turn: Turn): Promise<void> {
    const noteFailure = async (error: unknown): Promise<void> => {
      const failure = error instanceof Refusal && READ_FAILURES.find(code => code === error.code);
      if (!failure) throw error;
      await queries.advance(this.db, file.id, 'failed', failure);
    };
    try {
      await this.propose(file, turn).catch(noteFailure);
    } catch (error) {
      // An organizer took the file out while it was being read.
      if (!isRefusal(error, 'not_found')) throw error;
    }
  }

  private async propose(file: NamedFile, turn: Turn): Promise<void> {
    const pages = file.pages || (await this.pdfs.countPages(file.fileKey));
    await queries.savePageCount(this.db, file.id, pages);
    if (pages > FILING_LIMITS.pages)
      return queries.advance(this.db, file.id, 'failed', 'pdf_too_long');

    const closely = file.state === 'studying' || file.named.kind === 'unsure';
    const read = await this.readPages({ ...file, pages }, closely, turn);
    if (read.length < pages) return;

    const cuts = findCuts(read);
    if (!closely && needsStudy({ ...file, pages }, cuts)) {
      await queries.advance(this.db, file.id, 'studying');
      return this.propose({ ...file, pages, state: 'studying' }, turn);
    }
    await this.db.transaction(async tx => {
      await queries.advance(tx, file.id, 'read');
      await insertParts(tx, file.id, proposeParts(file, cuts, turn.band, file.language));
    });
  }

  /** Goes on from the last page read, for as long as the turn lasts. */
  private async readPages(file: NamedFile, closely: boolean, turn: Turn): Promise<PageSigns[]> {
    const read = await queries.listPageSigns(this.db, file.id);
    for (let page = read.length + 1; page <= file.pages && !turn.isOver(); page++) {
      const signs = await this.pdfs.readPage(file.fileKey, { page, closely, type: turn.band.type });
      await queries.savePageSigns(this.db, file.id, page, signs);
      read.push(signs);
    }
    return read;
  }
}
