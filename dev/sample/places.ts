import { DAY } from '@ripieno/contract/durations';
import { startingLineUp } from '@ripieno/contract/ensembles/line-ups';
import type { EnsembleType } from '@ripieno/contract/ensembles/terms';
import { readRole } from '@ripieno/contract/instruments/roles';
import type { Instrument } from '@ripieno/contract/instruments/terms';
import { LEVELS, type AnnouncementKind } from '@ripieno/contract/places/terms';
import { insertLineUp } from '../../server/src/ensembles/ensembles.queries.ts';
import type { Sql } from '../../server/src/platform/database.ts';
import { WIND_BAND } from './ensembles.ts';
import { PEOPLE } from './people.ts';
import { insertRows, type Sample, sampleId } from './sample.ts';

// Exampleton is invented, and stands among real towns so that the map has something around it.
const TOWNS = {
  Exampleton: { lat: 50.7, lng: 3.3 },
  Lille: { lat: 50.65, lng: 3.05 },
  Tournai: { lat: 50.6, lng: 3.4 },
  Kortrijk: { lat: 50.85, lng: 3.25 },
  Douai: { lat: 50.35, lng: 3.1 },
  Valenciennes: { lat: 50.35, lng: 3.5 },
  Oudenaarde: { lat: 50.85, lng: 3.6 },
  Gent: { lat: 51.05, lng: 3.7 },
  Maastricht: { lat: 50.85, lng: 5.7 },
};
type Town = keyof typeof TOWNS;

const STRANGERS: [string, Town, Instrument, AnnouncementKind, string][] = [
  [
    'Hanne Hornpipe',
    'Kortrijk',
    'horn',
    'fill_in',
    'High or low horn. I sight-read and have a car.',
  ],
  ['Théo Tarantella', 'Lille', 'horn', 'extra', 'Conservatoire student, free most weekends.'],
  ['Gaia Gavotte', 'Lille', 'oboe', 'join', 'New in town and missing my old wind band.'],
  ['Milo Minuet', 'Lille', 'percussion', 'fill_in', 'Timpani and mallets too.'],
  ['Sara Sarabande', 'Tournai', 'cello', 'join', 'Looking for an orchestra on weekday evenings.'],
  ['Pavel Polka', 'Douai', 'tuba', 'extra', ''],
  ['Bea Bolero', 'Valenciennes', 'alto', 'join', 'Twenty years of choirs, from Tallis to gospel.'],
  ['Rafa Ragtime', 'Gent', 'trumpet', 'fill_in', 'Lead or jazz chair, at short notice.'],
  ['Maud Mazurka', 'Maastricht', 'bassoon', 'fill_in', 'I bring my own contrabassoon.'],
  ['Wim Waltz', 'Oudenaarde', 'trombone', 'extra', 'Tenor and bass trombone.'],
];

/** Musicians in none of the sample logins' ensembles. The last hides their location. */
export const NETWORK_MUSICIANS = STRANGERS.map((_, index) => sampleId('user', 900 + index));
export const SINFONIETTA = sampleId('ensemble', 900);

const NEIGHBOURS: [string, Town, EnsembleType, openRoles: string[]][] = [
  ['Sample Sinfonietta', 'Tournai', 'orchestra', ['Viola', 'Horn 2']],
  ['Placeholder Brass', 'Oudenaarde', 'brass_band', ['Euphonium']],
  ['Chœur du Spécimen', 'Douai', 'choir', []],
  ['Mock-Up Big Band', 'Gent', 'big_band', ['Trumpet 3']],
];

async function openPosition(
  tx: Sql,
  ensembleId: string,
  type: EnsembleType,
  role: string,
): Promise<void> {
  await tx.one(
    `INSERT INTO open_positions (ensemble_id, role_id, instrument, text, created_at)
     SELECT $1, id, $3, 'We rehearse one evening a week. Come and try us out.', now()
     FROM roles WHERE ensemble_id = $1 AND name = $2 RETURNING id`,
    [ensembleId, role, readRole(role, type)?.instrument],
  );
}

async function seedStrangers(tx: Sql): Promise<void> {
  const created_at = new Date();
  for (const [index, [name, city, instrument, kind, text]] of STRANGERS.entries()) {
    const user_id = NETWORK_MUSICIANS[index];
    const email = `${name.split(' ')[1]?.toLowerCase()}@example.org`;
    const placed = { user_id, city, ...TOWNS[city] };
    await insertRows(tx, 'users', [
      {
        id: user_id,
        name,
        email,
        kind: 'musician',
        email_confirmed: true,
        is_private: index % 3 === 2,
        created_at,
      },
    ]);
    await insertRows(tx, 'profiles', [
      { ...placed, hide_location: index === STRANGERS.length - 1 },
    ]);
    await insertRows(tx, 'profile_instruments', [
      { user_id, instrument, years: 8 + 2 * index, level: LEVELS[1 + (index % 3)] },
    ]);
    await insertRows(tx, 'announcements', [
      {
        ...placed,
        instrument,
        kind,
        text,
        radius_km: 40,
        created_at,
        expires_at: new Date(Date.now() + 80 * DAY),
      },
    ]);
  }
}

async function seedMemberProfile(tx: Sql): Promise<void> {
  const user_id = PEOPLE.member;
  const home = { city: 'Exampleton', ...TOWNS.Exampleton };
  await insertRows(
    tx,
    'profiles',
    Object.values(PEOPLE).map(id => ({
      user_id: id,
      ...home,
      about: id === user_id ? 'Wind band on Tuesdays, big band whenever I can.' : '',
    })),
  );
  await insertRows(tx, 'profile_instruments', [
    { user_id, instrument: 'trumpet', years: 14, level: 'advanced', position: 1 },
    { user_id, instrument: 'flugelhorn', years: 3, level: 'intermediate', position: 2 },
    { user_id: PEOPLE.admin, instrument: 'clarinet', years: 31, level: 'advanced', position: 1 },
  ]);
  await insertRows(tx, 'profile_entries', [
    {
      user_id,
      type: 'experience',
      title: 'Exampleton Wind Band, second trumpet',
      from_date: '2019-01-01',
      to_date: null,
    },
    {
      user_id,
      type: 'education',
      title: 'Exampleton School of Music',
      from_date: '2010-01-01',
      to_date: '2018-12-31',
    },
  ]);
  await insertRows(tx, 'announcements', [
    {
      user_id,
      ...home,
      instrument: 'trumpet',
      kind: 'extra',
      text: 'Glad to help out at weekend concerts.',
      radius_km: 30,
      created_at: new Date(),
      expires_at: new Date(Date.now() + 12 * DAY),
    },
  ]);
}

export async function seedPlaces({ tx, timeZone }: Sample): Promise<void> {
  await seedStrangers(tx);
  await seedMemberProfile(tx);

  await tx.run(
    'UPDATE ensembles SET is_public = true, lat = 50.712, lng = 3.287, description = $2 WHERE id = $1',
    [WIND_BAND, 'Seventy amateurs of all ages, with three concerts a year and the odd parade.'],
  );
  await openPosition(tx, WIND_BAND, 'wind_band', 'Bassoon 2');

  for (const [index, [name, city, type, openRoles]] of NEIGHBOURS.entries()) {
    const id = sampleId('ensemble', 900 + index);
    const pin = { lat: TOWNS[city].lat + 0.012, lng: TOWNS[city].lng - 0.017 };
    await insertRows(tx, 'ensembles', [
      {
        id,
        name,
        type,
        city,
        ...pin,
        time_zone: timeZone,
        is_public: true,
        created_at: new Date(),
      },
    ]);
    await insertLineUp(tx, id, startingLineUp(type, 'en'));
    await insertRows(tx, 'memberships', [
      {
        ensemble_id: id,
        user_id: NETWORK_MUSICIANS[4 + index],
        permission: 'admin',
        state: 'active',
        state_since: new Date(),
      },
    ]);
    for (const role of openRoles) await openPosition(tx, id, type, role);
  }
}
