import { Logger } from '@nestjs/common';
import { mapPinsSchema, nearbyPageSchema } from '@ripieno/contract/places/map';
import { roundPoint } from '@ripieno/contract/places/points';
import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import {
  announce,
  bandOnMap,
  block,
  LYON,
  nearbyFor,
  PARIS,
  pinsFor,
  suspend,
  VIENNE,
} from '../../../test/server/places.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();
let reader;

beforeEach(async () => {
  await server.db.run('DELETE FROM announcements');
  await server.db.run('UPDATE ensembles SET is_public = false');
  reader = await server.person();
});

const namesFor = async (person, query = {}) =>
  (await nearbyFor(person, { ...LYON, ...query })).map(({ name }) => name);

it('pins an announcement at its rounded place, and keeps the exact one in no table, reply or log', async () => {
  const logs = ['log', 'warn', 'error'].map(level => vi.spyOn(Logger, level));
  const exact = { lat: 45.7640437, lng: 4.8356591 };
  const author = await server.person({ isPrivate: false });
  await ok(author.patch('/me/profile', { city: 'Lyon', ...exact }));
  const posted = await announce(author, exact);
  const seen = [
    posted,
    await ok(
      author.put(`/announcements/${posted.id}`, { instrument: 'horn', kind: 'extra', ...exact }),
    ),
    (await author.post('/announcements', { ...exact, kind: 'unknown' })).body,
    await ok(author.get('/me/profile')),
    await ok(reader.get(`/users/${author.id}/profile`)),
    await nearbyFor(reader, exact),
    logs.map(log => log.mock.calls),
  ];
  const tables = await server.db.column(
    `SELECT format('%I.%I', schemaname, tablename) FROM pg_tables WHERE schemaname IN ('public', 'graphile_worker')`,
  );
  for (const table of tables) seen.push(await server.db.column(`SELECT t::text FROM ${table} t`));

  expect(await pinsFor(reader)).toMatchObject([
    { lat: 45.75, lng: 4.85, announcements: 1, instrument: 'horn' },
  ]);
  expect(JSON.stringify(seen)).toContain(',45.75,4.85,');
  expect(JSON.stringify(seen)).not.toMatch(/(?<![\d:])(45\.76|4\.83)/);
});

it('lets the tables take every rounded place and no exact one', async () => {
  const points = fc
    .sample(fc.double({ min: -180, max: 180, noNaN: true }), 300)
    .map(lng => roundPoint({ lat: 0, lng }).lng);
  const steps = Array.from(
    { length: 7201 },
    (_, step) => roundPoint({ lat: 0, lng: step * 0.05 - 180 }).lng,
  );
  await server.db.run('SELECT unnest($1::float8[])::rounded_degrees', [[...points, ...steps]]);
  await announce(reader);
  await expect(server.db.run('UPDATE announcements SET lat = 45.764')).rejects.toThrow(
    'rounded_degrees',
  );
});

it('measures along the Earth, also across the date line and to the opposite point', async () => {
  const km = async (...ends: number[]) =>
    (await server.db.column('SELECT round(distance_km($1, $2, $3, $4))', ends))[0];
  expect(await km(48.85, 2.35, 51.5, -0.15)).toBe(344);
  expect(await km(0, 179.5, 0, -179.5)).toBe(111);
  expect(await km(12.35, 10, -12.35, -170)).toBe(20_015);
});

it('lists by distance, with what has no place after what is near', async () => {
  await bandOnMap(server, { name: 'Far', at: PARIS });
  await announce(await server.person({ name: 'Nowhere' }), { lat: null, lng: null });
  await announce(await server.person({ name: 'Near' }), VIENNE);
  await (await bandOnMap(server, { name: 'Here' })).open('Horn 3');
  const { results } = nearbyPageSchema.parse(
    await ok(reader.get('/map/nearby?lat=45.76&lng=4.84')),
  );
  expect(results.map(({ name, distanceKm }) => [name, distanceKm])).toEqual([
    ['Here', 0],
    ['Near', 28],
    ['Nowhere', null],
    ['Far', 393],
  ]);
});

it('gives someone who hides their location no pin, city or distance, but lists them by instrument', async () => {
  const author = await server.person();
  await announce(author);
  await ok(author.patch('/me/profile', { hideLocation: true }));
  const placeless = [{ city: '', approxLat: null, approxLng: null, distanceKm: null }];
  expect(await pinsFor(reader)).toEqual([]);
  expect(await nearbyFor(reader, { ...LYON, instrument: 'horn' })).toMatchObject(placeless);
  expect((await ok(reader.get(`/users/${author.id}/announcements`))).announcements).toMatchObject(
    placeless,
  );
  expect(await nearbyFor(reader, { south: 45, north: 46 })).toEqual([]);
});

it('gives no pin to an announcement created after the location was hidden', async () => {
  const author = await server.person();
  await ok(author.patch('/me/profile', { hideLocation: true }));
  await announce(author);
  expect(await pinsFor(reader)).toEqual([]);
});

it('gives no pin to announcements created while the location is being hidden', async () => {
  const author = await server.person();
  await Promise.all([
    announce(author),
    ok(author.patch('/me/profile', { hideLocation: true })),
    announce(author),
  ]);
  expect(await pinsFor(reader)).toEqual([]);
});

it('restores the pin when the location is no longer hidden', async () => {
  const author = await server.person();
  await announce(author);
  for (const hideLocation of [true, false]) await ok(author.patch('/me/profile', { hideLocation }));
  expect(await pinsFor(reader)).toMatchObject([LYON]);
});

it('gives no pin or list entry to a profile without an announcement', async () => {
  await ok((await server.person()).patch('/me/profile', LYON));
  expect(await pinsFor(reader)).toEqual([]);
  expect(await namesFor(reader)).toEqual([]);
});

it('leaves out private ensembles, suspended accounts, and blocks in either direction', async () => {
  const secret = await bandOnMap(server);
  await secret.open('Horn 3');
  await server.db.run('UPDATE ensembles SET is_public = false');
  await suspend(server, (await bandOnMap(server)).admin);
  const stillRun = await bandOnMap(server, { name: 'Still run' });
  await suspend(server, await stillRun.join({ permission: 'admin' }));
  const [away, blocked, blocking] = [
    await server.person(),
    await server.person(),
    await server.person(),
  ];
  for (const person of [away, blocked, blocking]) await announce(person);
  await suspend(server, away);
  await block(server, reader, blocked);
  await block(server, blocking, reader);
  expect(await namesFor(reader)).toEqual(['Still run']);
  expect(await pinsFor(reader)).toMatchObject([
    { name: 'Still run', announcements: 0, positions: 0 },
  ]);
});

it('filters pins and list alike, and gives audience accounts ensembles only', async () => {
  await (await bandOnMap(server, { name: 'Winds' })).open('Horn 3');
  await bandOnMap(server, { name: 'Choir', type: 'choir' });
  await announce(await server.person({ name: 'Hornist' }));
  await announce(await server.person({ name: 'Oboist' }), { instrument: 'oboe', kind: 'join' });
  const audience = await server.person({ kind: 'audience' });
  for (const [person, filter, names] of [
    [reader, { instrument: 'horn' }, ['Hornist', 'Winds']],
    [reader, { instrument: 'oboe' }, ['Oboist']],
    [reader, { type: 'positions' }, ['Winds']],
    [reader, { type: 'choir' }, ['Choir']],
    [reader, { type: 'announcements' }, ['Hornist', 'Oboist']],
    [reader, { type: 'join', instrument: 'horn' }, []],
    [audience, {}, ['Choir', 'Winds']],
    [audience, { type: 'announcements' }, []],
  ]) {
    expect((await namesFor(person, filter)).sort()).toEqual(names);
    const [pin] = await pinsFor(person, filter);
    expect(pin ? pin.ensembles + pin.announcements : 0).toBe(names.length);
  }
});

describe('with many pins', () => {
  const scatter = (count: number, steps: number) =>
    server.db.run(
      `INSERT INTO announcements (user_id, instrument, kind, radius_km, created_at, expires_at, lat, lng)
       SELECT $1, 'horn', 'extra', 30, $2, '2100-01-01', 45.75 + n % $4 / 20.0, 4.85 + n / 100 % $4 / 20.0
       FROM generate_series(1, $3) n`,
      [reader.id, server.now, count, steps],
    );

  async function allPages(query) {
    const results = [];
    for (let offset = 0; offset !== null;) {
      const page = await ok(reader.get(`/map/nearby?${new URLSearchParams({ ...query, offset })}`));
      results.push(...page.results);
      offset = page.nextOffset;
    }
    return results;
  }

  it('gathers 10,000 into a few clusters that count them all', async () => {
    await scatter(10_000, 100);
    const { pins } = mapPinsSchema.parse(await ok(reader.get('/map?zoom=6')));
    expect(pins.length).toBeLessThan(30);
    expect(pins.reduce((sum, pin) => sum + pin.announcements, 0)).toBe(10_000);
  });

  it('reaches all that share one point, page by page', async () => {
    await announce(reader, PARIS);
    await scatter(70, 1);
    const [{ south, west, north, east }] = await pinsFor(reader, { zoom: 12, north: 46 });
    const ids = (await allPages({ south, west, north, east })).map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([70, 70]);
  });

  it('keeps the order by distance from page to page', async () => {
    await scatter(400, 100);
    const results = await allPages({ lat: 46, lng: 3.9 });
    const distances = results.map(({ distanceKm }) => distanceKm);
    expect(new Set(results.map(({ id }) => id)).size).toBe(400);
    expect(distances).toEqual(distances.toSorted((a, b) => a - b));
  });
});

it('refuses a place that is half given or off the Earth', async () => {
  for (const query of ['lat=45', 'lat=91&lng=0', 'south=x', 'instrument=kazoo'])
    expect(await outcome(reader.get(`/map/nearby?${query}`))).toBe('400 invalid_input');
});

it('allows pictures from no other host unless a tile address is set', async () => {
  const { body, headers } = await reader.get('/map/settings');
  expect(body).toEqual({ tiles: null });
  expect(headers.get('content-security-policy')).not.toMatch(/img-src[^;]*http/);
});

describe('with a tile address', () => {
  const url = 'https://tiles.example.org/{z}/{x}/{y}.png';
  const tiled = testServer({ MAP_TILES_URL: url, MAP_TILES_CREDIT: 'Our tiles' });

  it('hands it to clients and allows its pictures', async () => {
    const { body, headers } = await (await tiled.person()).get('/map/settings');
    expect(body).toEqual({ tiles: { url, credit: 'Our tiles' } });
    expect(headers.get('content-security-policy')).toMatch(
      /img-src[^;]* https:\/\/tiles\.example\.org(;|$)/,
    );
  });
});
