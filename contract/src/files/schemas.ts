import * as z from 'zod';
import { id } from '../values.ts';
import { FILE_KINDS } from './terms.ts';

/** What a key names never changes: a replaced file has a new key. */
export const fileKey = id;

export const fileInfoSchema = z.object({
  fileKey,
  name: z.string(),
  mime: z.string(),
  size: z.int(),
  kind: z.enum(FILE_KINDS),
  /** In pixels, for an image. */
  width: z.int().nullable(),
  height: z.int().nullable(),
});
export type FileInfo = z.infer<typeof fileInfoSchema>;

export const uploadQuery = z.object({
  /** Counts the file against this ensemble's storage from the start. For its organizers. */
  ensembleId: id.optional(),
});
export type UploadQuery = z.infer<typeof uploadQuery>;

/** A path that opens the file without a header, for audio and video players. */
export const fileLinkSchema = z.object({ path: z.string(), expiresAt: z.string() });
export type FileLink = z.infer<typeof fileLinkSchema>;
