import * as z from 'zod';
import { id, name, plainDate } from '../values.ts';

export const projectSchema = z.object({
  id,
  ensembleId: id,
  theme: z.string(),
  startDate: plainDate,
  endDate: plainDate,
  isPublic: z.boolean(),
  /** Scheduled events that the caller may see. */
  eventCount: z.int(),
});
export type Project = z.infer<typeof projectSchema>;

export const projectListSchema = z.object({ projects: z.array(projectSchema) });
export type ProjectList = z.infer<typeof projectListSchema>;

export const projectInput = z
  .object({
    theme: name,
    startDate: plainDate,
    endDate: plainDate,
    isPublic: z.boolean().optional(),
  })
  .refine(project => project.endDate >= project.startDate, {
    path: ['endDate'],
    error: 'endBeforeStart',
  });
export type ProjectInput = z.infer<typeof projectInput>;
