import { ENSEMBLE_TYPES } from '../ensembles/terms.ts';
import type { Instrument } from '../instruments/terms.ts';

export const LEVELS = ['beginner', 'intermediate', 'advanced', 'professional'] as const;

export const ENTRY_TYPES = ['experience', 'education'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const ANNOUNCEMENT_KINDS = ['join', 'fill_in', 'extra'] as const;
export type AnnouncementKind = (typeof ANNOUNCEMENT_KINDS)[number];

/** What the map can be narrowed to. `positions` is the ensembles that have one open. */
export const MAP_TYPES = [
  'ensembles',
  'positions',
  ...ENSEMBLE_TYPES,
  'announcements',
  ...ANNOUNCEMENT_KINDS,
] as const;
export type MapType = (typeof MAP_TYPES)[number];

export const PLACE_LIMITS = {
  instruments: 20,
  entries: 60,
  announcements: 20,
  announcementDays: 90,
  radiusKm: 500,
  pins: 20_000,
  pageLength: 30,
} as const;

export const USUAL_RADIUS_KM = 30;

/** In the list by distance, what has no place follows what is within this distance. */
export const NEARBY_KM = 100;

/** A brass band's solo and repiano cornets are desks: the instrument is the cornet. */
export function playedOn(instrument: Instrument): Instrument {
  return instrument === 'solo_cornet' || instrument === 'repiano_cornet' ? 'cornet' : instrument;
}
