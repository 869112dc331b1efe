import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { requireStanding } from '../ensembles/access.ts';
import { Pdfs } from '../pdf/pdfs.ts';
import { Database } from '../platform/database.ts';
import { findFileKey } from './filing.queries.ts';

@Injectable()
export class PreviewsService {
  /** An ensemble's previews wait for each other, so that they take one place in the PDF queue. */
  private readonly lastInLine = new Map<string, Promise<unknown>>();

  constructor(
    private readonly db: Database,
    private readonly pdfs: Pdfs,
  ) {}

  /** Draws nothing if nobody is waiting for it any more by the time its turn comes. */
  async draw(
    me: User,
    fileId: string,
    page: number,
    isWanted: () => boolean,
  ): Promise<Buffer | undefined> {
    const { ensembleId } = await requireStanding(
      this.db,
      me.id,
      'filing_files',
      fileId,
      'organizer',
    );
    const draw = async (): Promise<Buffer | undefined> =>
      isWanted() ? this.pdfs.preview(await findFileKey(this.db, fileId, page), page) : undefined;

    const turn = this.lastInLine.get(ensembleId)?.then(draw, draw) ?? draw();
    this.lastInLine.set(ensembleId, turn);
    return turn.finally(() => {
      if (this.lastInLine.get(ensembleId) === turn) this.lastInLine.delete(ensembleId);
    });
  }
}
