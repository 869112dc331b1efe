import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type { PartInput } from '@ripieno/contract/music/parts';
import { requireStanding } from '../ensembles/access.ts';
import { Files } from '../files/files.ts';
import { readOpenableFile } from '../files/files.queries.ts';
import { Pdfs } from '../pdf/pdfs.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Refusal } from '../platform/refusal.ts';
import { changeMusic } from '../program/change-music.ts';
import { PartPublisher } from './part-publisher.ts';
import * as queries from './parts.queries.ts';
import { lockPiece } from './publishing.queries.ts';

@Injectable()
export class PartsService {
  constructor(
    private readonly db: Database,
    private readonly files: Files,
    private readonly pdfs: Pdfs,
    private readonly publisher: PartPublisher,
  ) {}

  async add(me: User, pieceId: string, input: PartInput): Promise<void> {
    const { ensembleId } = await requireStanding(
      this.db,
      me.id,
      'library_pieces',
      pieceId,
      'organizer',
    );
    const pages = await this.countPages(me, input.fileKey);
    await this.db.transaction(async tx => {
      await this.attach(tx, me, ensembleId, input.fileKey);
      await this.publisher.publish(tx, { ensembleId, pieceId, byUserId: me.id }, [
        { ...input, pages },
      ]);
    });
  }

  async revise(me: User, partId: string, input: PartInput): Promise<void> {
    const { ensembleId } = await requireStanding(this.db, me.id, 'parts', partId, 'organizer');
    const old = await queries.readPart(this.db, partId);
    const isNewFile = input.fileKey !== old.fileKey;
    const pages = isNewFile ? await this.countPages(me, input.fileKey) : old.pages;
    await this.db.transaction(async tx => {
      if (isNewFile) await this.attach(tx, me, ensembleId, input.fileKey);
      const target = { ensembleId, pieceId: old.pieceId, byUserId: me.id };
      await this.publisher.revise(tx, target, old.fileKey, { ...input, pages });
    });
  }

  lend(me: User, partId: string, roleId: string): Promise<void> {
    return changeMusic(this.db, me, 'parts', partId, async (tx, ensembleId) => {
      const { pieceId } = await queries.readPart(tx, partId);
      await this.publisher.lend(tx, { ensembleId, pieceId, byUserId: me.id }, partId, roleId);
    });
  }

  remove(me: User, partId: string): Promise<void> {
    return changeMusic(this.db, me, 'parts', partId, async tx => {
      const { pieceId } = await queries.readPart(tx, partId);
      await lockPiece(tx, pieceId);
      await queries.deletePart(tx, partId);
    });
  }

  private async countPages(me: User, fileKey: string): Promise<number> {
    const { kind, name } = await readOpenableFile(this.db, me.id, fileKey);
    if (kind !== 'pdf') throw new Refusal('wrong_file_kind', { name });
    return this.pdfs.countPages(fileKey);
  }

  private async attach(tx: Sql, me: User, ensembleId: string, fileKey: string): Promise<void> {
    await this.files.attach(tx, { userId: me.id, ensembleId, fileKeys: [fileKey] });
  }
}
