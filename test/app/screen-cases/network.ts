import { ownAnnouncementSchema } from '@ripieno/contract/places/announcements';
import { listingSchema } from '@ripieno/contract/places/listings';
import { listedAnnouncementsSchema, nearbyPageSchema } from '@ripieno/contract/places/map';
import { positionListSchema } from '@ripieno/contract/places/positions';
import { ownProfileSchema, profileSchema } from '@ripieno/contract/places/profiles';
import { randomUUID } from 'node:crypto';
import type { Fixture, ScreenCase } from '../support/screen-case.ts';

const LYON = { city: 'Lyon', lat: 45.75, lng: 4.85 };

async function createAnnouncement({ admin }: Fixture) {
  const input = { ...LYON, instrument: 'horn', kind: 'extra' };
  const announcement = await admin.api.create(ownAnnouncementSchema, '/announcements', input);
  return { announcementId: announcement.id };
}

export const networkCases: ScreenCase[] = [
  { path: '/network?tab=map', expectedText: 'Instrument/voice', setUp: createAnnouncement },
  { path: '/map', expectedText: 'Instrument/voice', setUp: createAnnouncement },
  { path: '/network?tab=profile', expectedText: /Horn/, setUp: createAnnouncement },
  { path: '/profile/edit', expectedText: 'Save' },
  {
    path: '/people/:userId',
    expectedText: 'Plays on Tuesdays',
    async setUp(fixture) {
      const { server, admin, player } = fixture;
      await createAnnouncement(fixture);
      const { results } = await player.api.ask(nearbyPageSchema, 'GET /map/nearby');
      const profile = await admin.api.ask(ownProfileSchema, 'PATCH /me/profile', {
        about: 'Plays on Tuesdays',
      });
      server.stubRoute('GET /users/:id/profile', profileSchema, profile);
      server.stubRoute('GET /users/:id/announcements', listedAnnouncementsSchema, {
        announcements: results,
      });
      return { as: player, userId: admin.user.id };
    },
  },
  { path: '/announcements/new', expectedText: 'Instrument/voice' },
  { path: '/announcements/:announcementId/edit', expectedText: 'Horn', setUp: createAnnouncement },
  {
    path: '/ensembles/:ensembleId/positions',
    expectedText: /From Easter/,
    async setUp({ server, ensemble }) {
      const [role] = ensemble.sections[0].roles;
      const position = {
        id: randomUUID(),
        ensembleId: ensemble.id,
        roleId: role.id,
        roleName: role.name,
        instrument: null,
        text: 'From Easter',
        open: true,
      };
      server.stubRoute('GET /ensembles/:id/positions', positionListSchema, {
        positions: [position],
      });
    },
  },
  {
    path: '/ensembles/:ensembleId/listing',
    expectedText: 'Save',
    async setUp({ server }) {
      server.stubRoute('GET /ensembles/:id/listing', listingSchema, { description: '', ...LYON });
    },
  },
];
