import { ownProfileSchema } from '@ripieno/contract/places/profiles';
import { expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { tinyPng, upload } from '../../../test/server/files.ts';
import { announce, block, LYON, suspend } from '../../../test/server/places.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

const FILLED = {
  about: 'Low horn.',
  city: 'Lyon',
  instruments: [
    { instrument: 'horn', years: 12, level: 'advanced' },
    { instrument: 'alto', years: null, level: null },
  ],
  entries: [
    { type: 'experience', title: 'Town band', from: '2019-01-01', to: null },
    { type: 'education', title: 'Conservatoire', from: '2010-09-01', to: '2015-06-30' },
  ],
};

async function musician(fields = {}) {
  const person = await server.person();
  await ok(person.patch('/me/profile', { ...FILLED, ...LYON, ...fields }));
  return person;
}

const visit = (visitor, owner) => visitor.get(`/users/${owner.id}/profile`);

async function follower(owner, approved: boolean) {
  const person = await server.person();
  await server.db.run(
    'INSERT INTO follows (follower_id, user_id, approved, created_at) VALUES ($1, $2, $3, $4)',
    [person.id, owner.id, approved, server.now],
  );
  return person;
}

it('starts private and empty, and changes only what a save names', async () => {
  const fresh = await server.person();
  expect(ownProfileSchema.parse(await ok(fresh.get('/me/profile')))).toMatchObject({
    isPrivate: true,
    hideLocation: false,
    lat: null,
    instruments: [],
  });
  const person = await musician();
  expect(await ok(person.patch('/me/profile', { hideLocation: true }))).toMatchObject({
    ...FILLED,
    ...LYON,
    isPrivate: true,
    hideLocation: true,
  });
  expect(
    await ok(person.patch('/me/profile', { lat: null, lng: null, entries: [] })),
  ).toMatchObject({ lat: null, entries: [], hideLocation: true });
});

it('names the field that is wrong, and saves nothing', async () => {
  const person = await musician();
  for (const [change, field] of [
    [{ lng: 4 }, 'lat'],
    [{ lng: null }, 'lat'],
    [
      { instruments: [{ instrument: 'cornet' }, { instrument: 'solo_cornet' }] },
      'instruments.1.instrument',
    ],
    [{ entries: [{ ...FILLED.entries[0], to: '2001-01-01' }] }, 'entries.0.to'],
  ]) {
    const { body } = await person.patch('/me/profile', { city: 'Metz', ...change });
    expect(Object.keys(body.fields)).toEqual([field]);
  }
  expect(await ok(person.get('/me/profile'))).toMatchObject(FILLED);
});

it('shows a private profile and its photo to co-members and approved followers alone', async () => {
  const owner = await musician();
  const { fileKey } = await upload(owner, 'me.png', await tinyPng());
  await ok(owner.patch('/me/profile', { photoKey: fileKey }));
  await ok(owner.patch('/me/profile', { photoKey: fileKey }));
  const band = await server.band({ admin: owner });
  for (const visitor of [await band.join(), await follower(owner, true)]) {
    expect(await ok(visit(visitor, owner))).toMatchObject({ ...FILLED, photo: { fileKey } });
    expect(await outcome(visitor.get(`/files/${fileKey}`))).toBe('200');
  }
  for (const visitor of [await band.join({ state: 'removed' }), await follower(owner, false)]) {
    expect(await outcome(visit(visitor, owner))).toBe('404 not_found');
    expect(await outcome(visitor.get(`/files/${fileKey}`))).toBe('404 not_found');
    expect(await outcome(visitor.patch('/me/profile', { photoKey: fileKey }))).toBe(
      '404 not_found',
    );
  }
});

it('shows only name and instruments through an announcement or a request to join', async () => {
  const [announcer, applicant, band] = [await musician(), await musician(), await server.band()];
  await announce(announcer);
  await band.join({ person: applicant, state: 'requested' });
  const card = {
    restricted: true,
    instruments: FILLED.instruments,
    about: '',
    city: '',
    entries: [],
  };
  expect(await ok(visit(applicant, announcer))).toMatchObject(card);
  expect(await ok(visit(band.admin, applicant))).toMatchObject(card);
  expect(await outcome(visit(await band.join(), applicant))).toBe('404 not_found');
});

it('gives visitors no coordinates, and no city once the location is hidden', async () => {
  const seen = await ok(
    visit(await server.person(), await musician({ isPrivate: false, hideLocation: true })),
  );
  expect(seen).toMatchObject({ about: FILLED.about, city: '' });
  expect(seen).not.toHaveProperty('lat');
});

it('hides a public profile that is blocked, suspended or unconfirmed', async () => {
  const visitor = await server.person();
  const unconfirm = owner =>
    server.db.run('UPDATE users SET email_confirmed = false WHERE id = $1', [owner.id]);
  for (const hide of [
    owner => block(server, owner, visitor),
    owner => suspend(server, owner),
    unconfirm,
  ]) {
    const owner = await musician({ isPrivate: false });
    expect(await outcome(visit(visitor, owner))).toBe('200');
    await hide(owner);
    expect(await outcome(visit(visitor, owner))).toBe('404 not_found');
  }
});
