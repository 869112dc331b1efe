// Its ensembles are never public, so its map holds announcements alone, in no order of distance.
import { DAY } from '@ripieno/contract/durations';
import {
  announcementInput,
  announcementSchema,
  type OwnAnnouncement,
} from '@ripieno/contract/places/announcements';
import { mapQuery, type MapQuery, type Pin } from '@ripieno/contract/places/map';
import { mapScope } from '@ripieno/contract/places/map-scope';
import { roundedPointOf } from '@ripieno/contract/places/points';
import { profileInput, type OwnProfile } from '@ripieno/contract/places/profiles';
import { PLACE_LIMITS } from '@ripieno/contract/places/terms';
import { randomUUID } from 'node:crypto';
import { mergeTouching } from '../../../app/model/map-geometry.ts';
import { refuse, validate } from '../refusal.ts';
import { Created, route, type Call } from '../route.ts';
import { table } from '../world.ts';
import type { Account } from './accounts.ts';

const announcements = table<{ author: Account; posted: OwnAnnouncement }>();
const saved = new WeakMap<Account, Partial<OwnProfile>>();

function profileOf(user: Account): OwnProfile {
  const { id, name, isPrivate } = user;
  const unplaced = { city: '', lat: null, lng: null, hideLocation: false };
  const blank = { restricted: false, photo: null, about: '', instruments: [], entries: [] };
  return { id, name, isPrivate, ...unplaced, ...blank, ...saved.get(user) };
}

function found({ world, user, query }: Call) {
  const filter = validate(mapQuery, Object.fromEntries(query)) as MapQuery;
  const { announcementKinds } = mapScope(user.kind, filter);
  return announcements(world).filter(
    ({ posted: { kind, instrument } }) =>
      announcementKinds.includes(kind) && instrument === (filter.instrument ?? instrument),
  );
}

function pinOf({ approxLat: lat, approxLng: lng, instrument }: OwnAnnouncement): Pin[] {
  if (lat === null || lng === null) return [];
  const bounds = { south: lat, north: lat, west: lng, east: lng };
  return [
    { lat, lng, ...bounds, ensembles: 0, positions: 0, announcements: 1, name: null, instrument },
  ];
}

export const placeRoutes = [
  route('GET /me/profile', null, ({ user }) => profileOf(user)),

  route('PATCH /me/profile', profileInput, ({ user, body: { photoKey: _photoKey, ...body } }) => {
    saved.set(user, { ...saved.get(user), ...body, ...roundedPointOf(body) });
    return profileOf(user);
  }),

  route('GET /me/announcements', null, ({ world, user }) => ({
    announcements: announcements(world).flatMap(({ author, posted }) =>
      author === user ? [posted] : [],
    ),
  })),

  route('POST /announcements', announcementInput, ({ world, user, body }) => {
    if (user.kind !== 'musician') refuse('musicians_only');
    if (!user.emailConfirmed) refuse('email_unconfirmed');
    const { instrument, kind, text, radius, city = '' } = body;
    const point = roundedPointOf(body);
    const posted = {
      id: randomUUID(),
      userId: user.id,
      instrument,
      kind,
      text,
      radius,
      city,
      approxLat: point?.lat ?? null,
      approxLng: point?.lng ?? null,
      active: true,
      expiresAt: new Date(world.now() + PLACE_LIMITS.announcementDays * DAY).toISOString(),
    };
    announcements(world).push({ author: user, posted });
    return new Created(posted);
  }),

  route('GET /map', null, call => ({
    pins: mergeTouching(
      found(call).flatMap(({ posted }) => pinOf(posted)),
      Number(call.query.get('zoom') ?? 22),
    ),
  })),

  route('GET /map/nearby', null, call => ({
    results: found(call).map(({ author, posted }) => ({
      ...announcementSchema.parse(posted),
      is: 'announcement',
      name: author.name,
      instruments: profileOf(author).instruments,
      distanceKm: null,
    })),
    nextOffset: null,
  })),

  route('GET /map/settings', null, () => ({ tiles: null })),
];
