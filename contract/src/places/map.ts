import * as z from 'zod';
import { ENSEMBLE_TYPES } from '../ensembles/terms.ts';
import { id } from '../values.ts';
import { announcementSchema } from './announcements.ts';
import { listedPositionSchema } from './positions.ts';
import { profileInstrumentSchema } from './profiles.ts';
import { MAP_TYPES, PLACE_LIMITS } from './terms.ts';
import { instrument, latitude, longitude, wholePoint } from './values.ts';

const inUrl = (schema: z.ZodNumber): z.ZodOptional<z.ZodType<number>> =>
  z.coerce.number().pipe(schema).optional();

const mapFilter = z.object({
  /** Announcements for it, and ensembles with an open position for it. */
  instrument: instrument.optional(),
  type: z.enum(MAP_TYPES).optional(),
  south: inUrl(latitude),
  west: inUrl(longitude),
  north: inUrl(latitude),
  east: inUrl(longitude),
});
export type MapFilter = z.infer<typeof mapFilter>;

/** Without a zoom, only what shares one point is gathered. */
export const mapQuery = mapFilter.extend({ zoom: inUrl(z.int().min(0).max(22)) });
export type MapQuery = z.infer<typeof mapQuery>;

/** One ensemble or announcement, or several with the bounds that hold them. */
const pinSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  south: z.number(),
  west: z.number(),
  north: z.number(),
  east: z.number(),
  ensembles: z.int(),
  positions: z.int(),
  announcements: z.int(),
  /** Of an ensemble that is alone in its pin. */
  name: z.string().nullable(),
  /** Of an announcement that is alone in its pin. */
  instrument: instrument.nullable(),
});
export type Pin = z.infer<typeof pinSchema>;

export const mapPinsSchema = z.object({ pins: z.array(pinSchema) });
export type MapPins = z.infer<typeof mapPinsSchema>;

/** Distances are from `lat` and `lng`. Round them first, since proxies log URLs. */
export const nearbyQuery = mapFilter
  .extend({
    lat: inUrl(latitude),
    lng: inUrl(longitude),
    offset: inUrl(z.int().min(0).max(PLACE_LIMITS.pins)),
  })
  .check(wholePoint);
export type NearbyQuery = z.infer<typeof nearbyQuery>;

const distanceKm = z.int().nullable();

const nearbyEnsembleSchema = z.object({
  is: z.literal('ensemble'),
  id,
  name: z.string(),
  type: z.enum(ENSEMBLE_TYPES),
  city: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  distanceKm,
  positions: z.array(listedPositionSchema),
  /** The caller's own tie to it. */
  membership: z.enum(['active', 'requested']).nullable(),
});
export type NearbyEnsemble = z.infer<typeof nearbyEnsembleSchema>;

export const listedAnnouncementSchema = announcementSchema.extend({
  is: z.literal('announcement'),
  name: z.string(),
  instruments: z.array(profileInstrumentSchema),
  distanceKm,
});
export type ListedAnnouncement = z.infer<typeof listedAnnouncementSchema>;

export const listedAnnouncementsSchema = z.object({
  announcements: z.array(listedAnnouncementSchema),
});
export type ListedAnnouncements = z.infer<typeof listedAnnouncementsSchema>;

export type NearbyResult = NearbyEnsemble | ListedAnnouncement;

export const nearbyPageSchema = z.object({
  results: z.array(z.discriminatedUnion('is', [nearbyEnsembleSchema, listedAnnouncementSchema])),
  nextOffset: z.int().nullable(),
});
export type NearbyPage = z.infer<typeof nearbyPageSchema>;

export const mapSettingsSchema = z.object({
  /** The host's own tile server, which the web map then draws in place of its basemap. */
  tiles: z.object({ url: z.string(), credit: z.string() }).nullable(),
});
export type MapSettings = z.infer<typeof mapSettingsSchema>;
