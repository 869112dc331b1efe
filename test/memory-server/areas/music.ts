import { pieceNameInput } from '@ripieno/contract/music/catalog';
import { partInput, type MyParts, type PieceDetail } from '@ripieno/contract/music/parts';
import { pieceSchema, programItemInput } from '@ripieno/contract/music/pieces';
import { randomUUID } from 'node:crypto';
import { refuse } from '../refusal.ts';
import { Created, route, type Call } from '../route.ts';
import { isoInstant, table, type World } from '../world.ts';
import { membershipsOf, membersOf, requireMember, roleName, type Membership } from './ensembles.ts';
import { files } from './files.ts';
import { projects, requireProject } from './schedule.ts';

const pieces = table<PieceDetail>();
const programItems = table<{ projectId: string; piece: PieceDetail }>();

const programOf = (world: World, projectId: string) =>
  programItems(world).flatMap(item => (item.projectId === projectId ? item.piece : []));

const findPiece = ({ world }: Call, pieceId: string) =>
  pieces(world).find(({ id }) => id === pieceId) ?? refuse('not_found');

const listed = (found: PieceDetail[]) => ({ pieces: found.map(piece => pieceSchema.parse(piece)) });

const withOwnParts = (piece: PieceDetail, member: Membership): PieceDetail => ({
  ...piece,
  parts: piece.parts.filter(({ roleId }) => roleId && roleId === member.roleId),
});

export const musicRoutes = [
  route('POST /ensembles/:id/submissions', pieceNameInput, call => {
    requireMember(call, call.params.id, 'organizer');
    const ids = { id: randomUUID(), catalogPieceId: randomUUID(), ensembleId: call.params.id };
    const piece = { ...ids, ...call.body, state: 'pending' as const, rejectionReason: null };
    pieces(call.world).push({ ...piece, parts: [], recordings: [] });
    return new Created(piece);
  }),

  route('GET /ensembles/:id/pieces', null, call => {
    requireMember(call, call.params.id);
    return listed(pieces(call.world).filter(({ ensembleId }) => ensembleId === call.params.id));
  }),

  route('GET /pieces/:id', null, call => {
    const piece = findPiece(call, call.params.id);
    const member = requireMember(call, piece.ensembleId);
    return member.permission === 'member' ? withOwnParts(piece, member) : piece;
  }),

  route('GET /projects/:id/program', null, call =>
    listed(programOf(call.world, requireProject(call).project.id)),
  ),

  route('POST /projects/:id/program', programItemInput, call => {
    const { project } = requireProject(call, 'organizer');
    const piece = findPiece(call, call.body.pieceId);
    if (programOf(call.world, project.id).includes(piece)) refuse('already_in_program');
    programItems(call.world).push({ projectId: project.id, piece });
  }),

  route('POST /pieces/:id/parts', partInput, call => {
    const {
      world,
      user,
      body: { fileKey, ...input },
    } = call;
    const piece = findPiece(call, call.params.id);
    const { ensemble } = requireMember(call, piece.ensembleId, 'organizer');
    const file =
      files(world).find(({ info, mayOpen }) => info.fileKey === fileKey && mayOpen(user.id)) ??
      refuse('not_found');
    const roleIds = input.roleIds === 'score' ? [null] : input.roleIds;
    const sees = ({ permission, roleId }: Membership) =>
      permission !== 'member' || (roleId && roleIds.includes(roleId));
    file.mayOpen = userId =>
      membersOf(world, ensemble.id).some(member => member.user.id === userId && sees(member));
    for (const roleId of roleIds) {
      const label = input.label || (roleName(ensemble, roleId) ?? '');
      piece.parts = piece.parts.filter(part => part.roleId !== roleId || part.label !== label);
      piece.parts.push({
        id: randomUUID(),
        pieceId: piece.id,
        roleId,
        label,
        // It opens no PDF.
        pages: 1,
        fileKey,
        file: { fileKey, name: file.info.name, mime: file.info.mime, size: file.info.size },
        isBorrowed: false,
        uploadedAt: isoInstant(world.now()),
      });
    }
  }),

  route('GET /parts', null, ({ world, user }): MyParts => {
    const folders = membershipsOf(world, user).flatMap(member =>
      projects(world)
        .filter(({ ensembleId }) => ensembleId === member.ensemble.id)
        .map(({ id, ensembleId, theme }) => ({
          ensembleId,
          projectId: id,
          theme,
          pieces: programOf(world, id).map(piece => withOwnParts(piece, member)),
        })),
    );
    return { folders: folders.filter(folder => folder.pieces.length > 0) };
  }),
];
