import * as z from 'zod';
import { fileInfoSchema, fileKey } from '../files/schemas.ts';
import { FILE_LIMITS } from '../files/terms.ts';
import { id, instant, shortText } from '../values.ts';
import { pieceSchema } from './pieces.ts';
import { MUSIC_LIMITS } from './terms.ts';

const partSchema = z.object({
  id,
  pieceId: id,
  /** Null for a full score. */
  roleId: id.nullable(),
  /** Tells a role's parts of one piece apart. Only a score's can be empty. */
  label: z.string(),
  pages: z.int(),
  fileKey,
  file: fileInfoSchema.pick({ fileKey: true, name: true, mime: true, size: true }),
  isBorrowed: z.boolean(),
  uploadedAt: instant,
});
export type Part = z.infer<typeof partSchema>;

const recordingSchema = z.object({ id, pieceId: id, file: fileInfoSchema });
export type Recording = z.infer<typeof recordingSchema>;

export const pieceDetailSchema = pieceSchema.extend({
  /** Those that the caller may see. */
  parts: z.array(partSchema),
  recordings: z.array(recordingSchema),
});
export type PieceDetail = z.infer<typeof pieceDetailSchema>;

/** One player's music for a program. Without a project, their newest parts outside these programs. */
const folderSchema = z.object({
  ensembleId: id,
  projectId: id.nullable(),
  theme: z.string().nullable(),
  pieces: z.array(pieceDetailSchema),
});
export type Folder = z.infer<typeof folderSchema>;

export const myPartsSchema = z.object({ folders: z.array(folderSchema) });
export type MyParts = z.infer<typeof myPartsSchema>;

export const partGridSchema = z.object({
  roles: z.array(z.object({ id, name: z.string(), players: z.int() })),
  pieces: z.array(
    pieceSchema.extend({
      /** What each of `roles` plays from. */
      cells: z.array(z.enum(['own', 'borrowed', 'none'])),
    }),
  ),
});
export type PartGrid = z.infer<typeof partGridSchema>;

export const partInput = z.object({
  fileKey,
  roleIds: z.union([z.array(id).min(1).max(MUSIC_LIMITS.rolesPerPart), z.literal('score')]),
  /** The role's name unless given. */
  label: shortText.default(''),
});
export type PartInput = z.infer<typeof partInput>;

export const lendInput = z.object({ roleId: id });
export type LendInput = z.infer<typeof lendInput>;

export const recordingsInput = z.object({
  fileKeys: z.array(fileKey).min(1).max(FILE_LIMITS.batch),
});
export type RecordingsInput = z.infer<typeof recordingsInput>;
