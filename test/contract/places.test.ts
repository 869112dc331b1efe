import {
  ownAnnouncementListSchema,
  ownAnnouncementSchema,
} from '@ripieno/contract/places/announcements';
import { mapPinsSchema, mapSettingsSchema, nearbyPageSchema } from '@ripieno/contract/places/map';
import { ownProfileSchema } from '@ripieno/contract/places/profiles';
import { expect, test } from 'vitest';
import { signUp, signUpConfirmed } from './support/scenes.ts';
import { onBothServers } from './support/servers.ts';

const EXACT = { lat: 45.764, lng: 4.8357 };
const OFFER = { instrument: 'horn', kind: 'fill_in', text: 'Evenings', radius: 25, ...EXACT };

onBothServers(server => {
  test('musicians see an announcement at its rounded place, and audience accounts do not', async () => {
    const author = await signUpConfirmed(server, { name: 'Hanne Horn' });
    const posted = await author.api.create(ownAnnouncementSchema, '/announcements', OFFER);
    expect(await author.api.ask(ownAnnouncementListSchema, 'GET /me/announcements')).toEqual({
      announcements: [posted],
    });

    const { api } = await signUp(server);
    expect((await api.ask(mapPinsSchema, 'GET /map')).pins).toMatchObject([
      { lat: 45.75, lng: 4.85 },
    ]);
    expect((await api.ask(nearbyPageSchema, 'GET /map/nearby')).results).toMatchObject([
      { name: 'Hanne Horn', radius: 25 },
    ]);
    expect(await api.refusalCode('POST /announcements', OFFER)).toBe('email_unconfirmed');

    const audience = await signUp(server, { kind: 'audience' });
    expect(await audience.api.ask(mapPinsSchema, 'GET /map')).toEqual({ pins: [] });
    expect(await audience.api.refusalCode('POST /announcements', OFFER)).toBe('musicians_only');
  });

  test('a profile keeps its place rounded, for the map to open at', async () => {
    const { api } = await signUp(server);
    await api.ask(ownProfileSchema, 'PATCH /me/profile', { city: 'Lyon', ...EXACT });
    expect(await api.ask(ownProfileSchema, 'GET /me/profile')).toMatchObject({
      city: 'Lyon',
      lat: 45.75,
      lng: 4.85,
    });
    expect(await api.ask(mapSettingsSchema, 'GET /map/settings')).toEqual({ tiles: null });
  });
});
