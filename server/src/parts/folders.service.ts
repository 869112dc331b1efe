import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { MEGABYTE } from '@ripieno/contract/files/terms';
import { readRole } from '@ripieno/contract/instruments/roles';
import type { Folder, MyParts, PartGrid, PieceDetail } from '@ripieno/contract/music/parts';
import { MUSIC_LIMITS } from '@ripieno/contract/music/terms';
import { requireStanding } from '../ensembles/access.ts';
import { Pdfs, type JoinedPdf } from '../pdf/pdfs.ts';
import { Database } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { readPiece } from '../program/library.queries.ts';
import { listProgram } from '../program/program.queries.ts';
import { listRecordings } from '../program/recordings.queries.ts';
import { readProject } from '../projects/projects.queries.ts';
import * as queries from './parts.queries.ts';

const idsOf = (pieces: { id: string }[]): string[] => pieces.map(({ id }) => id);

const readsScore = ({ name, allOrganize }: queries.StaffedRole): boolean =>
  allOrganize && readRole(name, 'custom')?.instrument === 'conductor';

/** The ways of looking at parts: by piece, by player, and as a grid of both. */
@Injectable()
export class FoldersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly pdfs: Pdfs,
  ) {}

  async piece(me: User, pieceId: string): Promise<PieceDetail> {
    await requireStanding(this.db, me.id, 'library_pieces', pieceId);
    return {
      ...(await readPiece(this.db, pieceId)),
      parts: await queries.listParts(this.db, me.id, [pieceId], 'visible'),
      recordings: await listRecordings(this.db, [pieceId]),
    };
  }

  async mine(me: User): Promise<MyParts> {
    const pieces = await queries.listFolderPieces(this.db, me.id, this.clock.now());
    const [parts, recordings] = await Promise.all([
      queries.listParts(this.db, me.id, idsOf(pieces), 'own'),
      listRecordings(this.db, idsOf(pieces)),
    ]);

    const folders = new Map<string, Folder>();
    for (const { projectId, theme, ...piece } of pieces) {
      const { ensembleId } = piece;
      const key = projectId ?? ensembleId;
      const folder = folders.get(key) ?? { ensembleId, projectId, theme, pieces: [] };
      folder.pieces.push({
        ...piece,
        parts: parts.filter(({ pieceId }) => pieceId === piece.id),
        recordings: recordings.filter(({ pieceId }) => pieceId === piece.id),
      });
      folders.set(key, folder);
    }
    return { folders: [...folders.values()] };
  }

  /** The user's own parts for a project, in program order. */
  async asPdf(me: User, projectId: string): Promise<JoinedPdf & { theme: string }> {
    await requireStanding(this.db, me.id, 'projects', projectId);
    const program = await listProgram(this.db, projectId);
    const parts = await queries.listParts(this.db, me.id, idsOf(program), 'own');
    if (parts.length === 0) throw new Refusal('no_parts');
    const limit = MUSIC_LIMITS.folderMegabytes;
    if (parts.reduce((bytes, { file }) => bytes + file.size, 0) > limit * MEGABYTE)
      throw new Refusal('folder_too_large', { limit });
    const { theme } = await readProject(this.db, me.id, projectId);
    const inOrder = program.flatMap(({ id }) => parts.filter(({ pieceId }) => pieceId === id));
    return { theme, ...(await this.pdfs.join(inOrder.map(({ fileKey }) => fileKey))) };
  }

  async grid(me: User, projectId: string): Promise<PartGrid> {
    const { ensembleId } = await requireStanding(
      this.db,
      me.id,
      'projects',
      projectId,
      'organizer',
    );
    const roles = await queries.listRoles(this.db, ensembleId);
    const holders = roles.map(role => (readsScore(role) ? [role.id, null] : [role.id]));
    const program = await listProgram(this.db, projectId);
    const coverage = await queries.listCoverage(this.db, idsOf(program));
    const pieces = program.map((piece): PartGrid['pieces'][number] => {
      const covered = coverage.find(({ pieceId }) => pieceId === piece.id);
      const cells = holders.map(ids => {
        if (ids.some(id => covered?.own?.includes(id))) return 'own';
        return ids.some(id => covered?.borrowed?.includes(id)) ? 'borrowed' : 'none';
      });
      return { ...piece, cells };
    });
    return { roles: roles.map(({ id, name, players }) => ({ id, name, players })), pieces };
  }
}
