import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type { PieceList } from '@ripieno/contract/music/pieces';
import { withPieceAt } from '@ripieno/contract/music/program-order';
import { MUSIC_LIMITS } from '@ripieno/contract/music/terms';
import { requireStanding } from '../ensembles/access.ts';
import { Database } from '../platform/database.ts';
import { Refusal } from '../platform/refusal.ts';
import { lockProject } from '../projects/projects.queries.ts';
import { changeMusic } from './change-music.ts';
import * as queries from './program.queries.ts';

@Injectable()
export class ProgramService {
  constructor(private readonly db: Database) {}

  async read(me: User, projectId: string): Promise<PieceList> {
    await requireStanding(this.db, me.id, 'projects', projectId);
    return { pieces: await queries.listProgram(this.db, projectId) };
  }

  add(me: User, projectId: string, pieceId: string): Promise<void> {
    return changeMusic(this.db, me, 'projects', projectId, async tx => {
      const project = await lockProject(tx, projectId);
      const program = await queries.listProgram(tx, projectId);
      const limit = MUSIC_LIMITS.piecesPerProgram;
      if (program.some(({ id }) => id === pieceId)) throw new Refusal('already_in_program');
      if (program.length >= limit) throw new Refusal('program_full', { limit });
      await queries.appendPiece(tx, project, pieceId);
    });
  }

  /** Moves one piece and not the whole list, so that two organizers never undo each other. */
  move(me: User, projectId: string, pieceId: string, order: number): Promise<void> {
    return changeMusic(this.db, me, 'projects', projectId, async tx => {
      await lockProject(tx, projectId);
      const program = await queries.listProgram(tx, projectId);
      if (!program.some(({ id }) => id === pieceId)) throw new Refusal('not_found');
      await queries.saveOrder(tx, projectId, withPieceAt(program, pieceId, order));
    });
  }

  /** The piece and its parts stay in the library. */
  drop(me: User, projectId: string, pieceId: string): Promise<void> {
    return changeMusic(this.db, me, 'projects', projectId, async tx => {
      await requireStanding(tx, me.id, 'library_pieces', pieceId, 'organizer');
      await queries.dropPiece(tx, projectId, pieceId);
    });
  }
}
