import * as z from 'zod';
import { ensembleSchema } from '../ensembles/schemas.ts';
import { fileKey } from '../files/schemas.ts';
import { myPartsSchema } from '../music/parts.ts';
import { pieceListSchema } from '../music/pieces.ts';
import { eventSchema, projectEventListSchema } from '../schedule/events.ts';
import { homeSchema } from '../schedule/home.ts';
import { projectSchema } from '../schedule/projects.ts';
import { id } from '../values.ts';
import { MAX_CHECKED_FILES } from './terms.ts';

export const offlineSnapshotInput = z.object({
  /** The files that the device has stored. */
  fileKeys: z.array(fileKey).max(MAX_CHECKED_FILES),
});
export type OfflineSnapshotInput = z.infer<typeof offlineSnapshotInput>;

/** What a device stores for offline use. Each value equals the response of its own GET route. */
export const offlineSnapshotSchema = z.object({
  home: homeSchema,
  ensembles: z.array(ensembleSchema),
  projects: z.array(projectSchema),
  /** The projects that have not ended. */
  currentProjects: z.array(
    z.object({ id, schedule: projectEventListSchema, program: pieceListSchema }),
  ),
  /** The events that have not ended, soonest first. */
  events: z.array(eventSchema),
  parts: myPartsSchema,
  /** The subset of `fileKeys` that the caller may not open. */
  revokedFileKeys: z.array(fileKey),
});
export type OfflineSnapshot = z.infer<typeof offlineSnapshotSchema>;
