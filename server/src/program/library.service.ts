import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type { PieceList } from '@ripieno/contract/music/pieces';
import { requireStanding } from '../ensembles/access.ts';
import { Files } from '../files/files.ts';
import { Database } from '../platform/database.ts';
import { Refusal } from '../platform/refusal.ts';
import { changeMusic } from './change-music.ts';
import * as queries from './library.queries.ts';
import { deleteRecording, insertRecordings } from './recordings.queries.ts';

@Injectable()
export class LibraryService {
  constructor(
    private readonly db: Database,
    private readonly files: Files,
  ) {}

  async list(me: User, ensembleId: string): Promise<PieceList> {
    await requireStanding(this.db, me.id, 'ensembles', ensembleId);
    return { pieces: await queries.listLibrary(this.db, me.id, ensembleId) };
  }

  remove(me: User, pieceId: string): Promise<void> {
    return changeMusic(this.db, me, 'library_pieces', pieceId, async tx => {
      const project = await queries.findProjectPlaying(tx, pieceId);
      if (project) throw new Refusal('piece_in_program', { project });
      await queries.deletePiece(tx, pieceId);
    });
  }

  addRecordings(me: User, pieceId: string, fileKeys: string[]): Promise<void> {
    return changeMusic(this.db, me, 'library_pieces', pieceId, async (tx, ensembleId) => {
      await this.files.attach(tx, {
        userId: me.id,
        fileKeys,
        ensembleId,
        kinds: ['audio', 'video'],
      });
      await insertRecordings(tx, { ensembleId, pieceId }, fileKeys);
    });
  }

  removeRecording(me: User, id: string): Promise<void> {
    return changeMusic(this.db, me, 'recordings', id, tx => deleteRecording(tx, id));
  }
}
