import * as z from 'zod';
import { fileInfoSchema, fileKey } from '../files/schemas.ts';
import { id, name, plainDate, shortText, text } from '../values.ts';
import { ENTRY_TYPES, LEVELS, PLACE_LIMITS } from './terms.ts';
import { instrument, pointFields, wholePoint } from './values.ts';

export const profileInstrumentSchema = z.object({
  instrument,
  years: z.int().min(0).max(100).nullish(),
  level: z.enum(LEVELS).nullish(),
});
export type ProfileInstrument = z.infer<typeof profileInstrumentSchema>;

const profileEntrySchema = z
  .object({ type: z.enum(ENTRY_TYPES), title: name, from: plainDate, to: plainDate.nullish() })
  .refine(({ from, to }) => !to || to >= from, { path: ['to'], error: 'endBeforeStart' });
export type ProfileEntry = z.infer<typeof profileEntrySchema>;

export const profileSchema = z.object({
  /** The user's id. */
  id,
  name: z.string(),
  isPrivate: z.boolean(),
  /** Known to the caller only by an announcement or a request: just name and instruments. */
  restricted: z.boolean(),
  photo: fileInfoSchema.nullable(),
  about: z.string(),
  city: z.string(),
  instruments: z.array(profileInstrumentSchema),
  entries: z.array(profileEntrySchema),
});
export type Profile = z.infer<typeof profileSchema>;

export const ownProfileSchema = profileSchema.extend({
  hideLocation: z.boolean(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type OwnProfile = z.infer<typeof ownProfileSchema>;

export const profileFields = z.object({
  photoKey: fileKey.nullable(),
  about: text,
  city: shortText,
  ...pointFields,
  isPrivate: z.boolean(),
  hideLocation: z.boolean(),
  instruments: z
    .array(profileInstrumentSchema)
    .max(PLACE_LIMITS.instruments)
    .superRefine((played, context) => {
      const seen = new Set<string>();
      played.forEach((one, index) => {
        if (seen.has(one.instrument))
          context.addIssue({ code: 'custom', path: [index, 'instrument'], message: 'listedTwice' });
        seen.add(one.instrument);
      });
    }),
  entries: z.array(profileEntrySchema).max(PLACE_LIMITS.entries),
});

/** What is left out stays as it is. */
export const profileInput = profileFields.partial().check(wholePoint);
export type ProfileInput = z.infer<typeof profileInput>;
