import * as z from 'zod';
import { INSTRUMENTS } from '../instruments/terms.ts';
import { playedOn } from './terms.ts';

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const instrument = z.enum(INSTRUMENTS).overwrite(playedOn);

/** For an input that may be placed on the map. Check it with `wholePoint`. */
export const pointFields = { lat: latitude.nullish(), lng: longitude.nullish() };

/** Both coordinates, or neither. */
export const wholePoint = z.refine<{ lat?: number | null; lng?: number | null }>(
  ({ lat, lng }) => typeof lat === typeof lng,
  { path: ['lat'], error: 'halfPoint' },
);
