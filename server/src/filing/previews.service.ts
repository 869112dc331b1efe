import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import pLimit, { type LimitFunction } from 'p-limit';
import { requireStanding } from '../ensembles/access.ts';
import { Pdfs } from '../pdf/pdfs.ts';
import { Database } from '../platform/database.ts';
import { readFileKey } from './filing.queries.ts';

@Injectable()
export class PreviewsService {
  /** One queue per ensemble, so that its previews occupy one slot of the shared PDF queue. */
  private readonly queuesByEnsembleId = new Map<string, LimitFunction>();

  constructor(
    private readonly db: Database,
    private readonly pdfs: Pdfs,
  ) {}

  /** Resolves to undefined if `isClientConnected` is false when the request leaves the queue. */
  async renderPreview(
    me: User,
    fileId: string,
    page: number,
    isClientConnected: () => boolean,
  ): Promise<Buffer | undefined> {
    const { ensembleId } = await requireStanding(
      this.db,
      me.id,
      'filing_files',
      fileId,
      'organizer',
    );
    const queue = this.queuesByEnsembleId.get(ensembleId) ?? pLimit(1);
    this.queuesByEnsembleId.set(ensembleId, queue);

    return queue(async () => {
      try {
        if (!isClientConnected()) return undefined;
        return await this.pdfs.preview(await readFileKey(this.db, fileId, page), page);
      } finally {
        if (queue.pendingCount === 0) this.queuesByEnsembleId.delete(ensembleId);
      }
    });
  }
}
