import * as z from 'zod';
import { fileKey } from '../files/schemas.ts';
import { FILE_LIMITS } from '../files/terms.ts';
import { MUSIC_LIMITS } from '../music/terms.ts';
import { id, shortText } from '../values.ts';
import { DOUBTS, FATES, READ_FAILURES } from './terms.ts';

export const decisionInput = z.object({
  fate: z.enum(FATES),
  /** Ignored unless the fate is `roles`. */
  roleIds: z.array(id).max(MUSIC_LIMITS.rolesPerPart),
  /** Empty stands for the name of each role. */
  label: shortText,
});
export type Decision = z.infer<typeof decisionInput>;

const draftPartSchema = decisionInput.extend({
  firstPage: z.int(),
  lastPage: z.int(),
  doubt: z.enum(DOUBTS).nullable(),
});
export type DraftPart = z.infer<typeof draftPartSchema>;

export const draftFileSchema = z.object({
  id,
  fileKey,
  name: z.string(),
  state: z.enum(['reading', 'read', 'failed']),
  failure: z.enum(READ_FAILURES).nullable(),
  /** 0 until its turn comes. */
  pages: z.int(),
  /** While it is being read. */
  pagesRead: z.int(),
  revision: z.int(),
  /** Once it is read, these cover every page in order. */
  parts: z.array(draftPartSchema),
});
export type DraftFile = z.infer<typeof draftFileSchema>;

/** The files of one piece that wait for review. */
export const filingSchema = z.object({ files: z.array(draftFileSchema) });
export type Filing = z.infer<typeof filingSchema>;

export const batchInput = z.object({ fileKeys: z.array(fileKey).min(1).max(FILE_LIMITS.batch) });
export type BatchInput = z.infer<typeof batchInput>;

export const confirmationInput = z.object({
  /** All the files, as the sender saw them. */
  files: z.array(z.object({ id, revision: z.int() })).max(FILE_LIMITS.batch),
});
export type Confirmation = z.infer<typeof confirmationInput>;
