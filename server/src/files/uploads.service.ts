import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { DAY } from '@ripieno/contract/durations';
import type { FileInfo, UploadQuery } from '@ripieno/contract/files/schemas';
import { requireStanding } from '../ensembles/access.ts';
import { Database } from '../platform/database.ts';
import { Jobs } from '../platform/jobs.ts';
import { Clock, FileStore, fromNow } from '../platform/ports.ts';
import { deleteUnused, deleteUpload } from './files.queries.ts';
import { Files } from './files.ts';
import type { IncomingFile } from './receive-file.ts';

/** How long an upload waits to be attached: a draft left over a weekend keeps its files. */
const UPLOAD_LIFE = 3 * DAY;

@Injectable()
export class UploadsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly files: Files,
    private readonly fileStore: FileStore,
    jobs: Jobs,
  ) {
    jobs.define('sweep_files', () => this.sweep(), { cron: '7,22,37,52 * * * *' });
  }

  async receive(me: User, { ensembleId }: UploadQuery, file: IncomingFile): Promise<FileInfo> {
    if (ensembleId) await requireStanding(this.db, me.id, 'ensembles', ensembleId, 'organizer');
    return this.files.store(this.db, { ...file, userId: me.id, ensembleId });
  }

  withdraw(me: User, fileKey: string): Promise<void> {
    return this.db.transaction(async tx =>
      this.files.removeContent(await deleteUpload(tx, me.id, fileKey)),
    );
  }

  private async sweep(): Promise<void> {
    const waitingSince = fromNow(this.clock, -UPLOAD_LIFE);
    let swept: number;
    do {
      // Content goes before the commit, so that a failure leaves rows for the next sweep to find.
      swept = await this.db.transaction(async tx => {
        const fileKeys = await deleteUnused(tx, waitingSince);
        for (const fileKey of fileKeys) await this.files.removeContent(fileKey);
        return fileKeys.length;
      });
    } while (swept > 0);
    await this.fileStore.discardStaged(waitingSince);
  }
}
