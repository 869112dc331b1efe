import * as z from 'zod';
import { id, instant, shortText, text } from '../values.ts';
import { ANNOUNCEMENT_KINDS, PLACE_LIMITS, USUAL_RADIUS_KM } from './terms.ts';
import { instrument, pointFields, wholePoint } from './values.ts';

export const announcementSchema = z.object({
  id,
  userId: id,
  instrument,
  kind: z.enum(ANNOUNCEMENT_KINDS),
  text: z.string(),
  /** How far the musician will travel, in kilometres. */
  radius: z.int(),
  city: z.string(),
  approxLat: z.number().nullable(),
  approxLng: z.number().nullable(),
});

export const ownAnnouncementSchema = announcementSchema.extend({
  /** False while paused. */
  active: z.boolean(),
  expiresAt: instant,
});
export type OwnAnnouncement = z.infer<typeof ownAnnouncementSchema>;

export const ownAnnouncementListSchema = z.object({
  announcements: z.array(ownAnnouncementSchema),
});
export type OwnAnnouncementList = z.infer<typeof ownAnnouncementListSchema>;

/** Without `lat` and `lng`, it takes the place of the profile. Null gives it no place. */
export const announcementInput = z
  .object({
    instrument,
    kind: z.enum(ANNOUNCEMENT_KINDS),
    text: text.default(''),
    radius: z.int().min(1).max(PLACE_LIMITS.radiusKm).default(USUAL_RADIUS_KM),
    city: shortText.optional(),
    ...pointFields,
    makeProfilePublic: z.boolean().optional(),
  })
  .check(wholePoint);
export type AnnouncementInput = z.infer<typeof announcementInput>;

export const announcementStateInput = z.object({ active: z.boolean() });
export type AnnouncementStateInput = z.infer<typeof announcementStateInput>;
