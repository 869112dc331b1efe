import * as z from 'zod';
import { id, instant, name, requiredText, shortText } from '../values.ts';
import { PIECE_STATES } from './terms.ts';

export const pieceNameSchema = z.object({
  title: z.string(),
  composer: z.string(),
  /** Empty for an original work. */
  arranger: z.string(),
});
export type PieceName = z.infer<typeof pieceNameSchema>;

export const pieceNameInput = z.object({
  title: name,
  composer: name,
  arranger: shortText.default(''),
});

export const catalogQuery = z.object({ q: shortText });
export type CatalogQuery = z.infer<typeof catalogQuery>;

const catalogPieceSchema = pieceNameSchema.extend({
  id,
  state: z.enum(PIECE_STATES),
  inLibrary: z.boolean(),
});
export type CatalogPiece = z.infer<typeof catalogPieceSchema>;

/** The best match comes first. */
export const catalogMatchesSchema = z.object({ pieces: z.array(catalogPieceSchema) });
export type CatalogMatches = z.infer<typeof catalogMatchesSchema>;

const submissionSchema = pieceNameSchema.extend({
  id,
  submittedAt: instant,
  ensembleNames: z.array(z.string()),
});
export type Submission = z.infer<typeof submissionSchema>;

export const submissionQueueSchema = z.object({
  /** The oldest ones. */
  submissions: z.array(submissionSchema),
  waiting: z.int(),
});
export type SubmissionQueue = z.infer<typeof submissionQueueSchema>;

export const rejectionInput = z.object({ reason: requiredText });
export type RejectionInput = z.infer<typeof rejectionInput>;
