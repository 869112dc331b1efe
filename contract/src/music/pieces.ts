import * as z from 'zod';
import { id } from '../values.ts';
import { pieceNameSchema } from './catalog.ts';
import { MUSIC_LIMITS, PIECE_STATES } from './terms.ts';

/** A catalog piece in one ensemble's library. Programs, parts and recordings refer to this id. */
export const pieceSchema = pieceNameSchema.extend({
  id,
  ensembleId: id,
  catalogPieceId: id,
  state: z.enum(PIECE_STATES),
  rejectionReason: z.string().nullable(),
});
export type Piece = z.infer<typeof pieceSchema>;

/** A library by title, or a program in its order. */
export const pieceListSchema = z.object({ pieces: z.array(pieceSchema) });
export type PieceList = z.infer<typeof pieceListSchema>;

export const libraryPieceInput = z.object({ catalogPieceId: id });
export type LibraryPieceInput = z.infer<typeof libraryPieceInput>;

export const programItemInput = z.object({ pieceId: id });
export type ProgramItemInput = z.infer<typeof programItemInput>;

/** The piece's new place, counted from 0. */
export const programMoveInput = z.object({
  order: z.int().min(0).max(MUSIC_LIMITS.piecesPerProgram),
});
export type ProgramMoveInput = z.infer<typeof programMoveInput>;
