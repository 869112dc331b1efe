import {
  joinLinkSchema,
  joinOfferSchema,
  joinRequestListSchema,
  joinTargetSchema,
} from '@ripieno/contract/ensembles/requests';
import { randomUUID } from 'node:crypto';
import { invite, signUpConfirmed } from '../../contract/support/scenes.ts';
import type { Fixture, ScreenCase } from '../support/screen-case.ts';

async function stubJoinRequests({ server }: Fixture) {
  server.stubRoute('GET /ensembles/:id/requests', joinRequestListSchema, {
    requests: [
      {
        id: randomUUID(),
        userId: randomUUID(),
        name: 'Hanne Horn',
        instruments: [],
        note: 'New in town',
        roleId: null,
        requestedAt: new Date().toISOString(),
      },
    ],
  });
}

async function stubJoinOffer({ server, ensemble }: Fixture) {
  const offer = { ...ensemble, standing: 'free', againAt: null, invitation: null };
  server.stubRoute('GET /join-links/:token', joinTargetSchema, ensemble);
  server.stubRoute('GET /ensembles/:id/joining', joinOfferSchema, offer);
  return { as: await signUpConfirmed(server) };
}

export const ensembleCases: ScreenCase[] = [
  { path: '/ensembles/new', expectedText: 'Time zone' },
  { path: '/settings', expectedText: 'Delete ensemble' },
  { path: '/ensembles/:ensembleId/edit', expectedText: 'Public ensemble' },
  { path: '/ensembles/:ensembleId/line-up', expectedText: 'Flutes' },
  { path: '/members', expectedText: 'Ben Flute', setUp: stubJoinRequests },
  { path: '/ensembles/:ensembleId/invite', expectedText: 'Email address' },
  { path: '/ensembles/:ensembleId/import', expectedText: 'Choose a file' },
  { path: '/ensembles/:ensembleId/requests', expectedText: 'Hanne Horn', setUp: stubJoinRequests },
  {
    path: '/ensembles/:ensembleId/join-link',
    expectedText: /\/app\/join\/token/,
    async setUp({ server }) {
      server.stubRoute('GET /ensembles/:id/join-link', joinLinkSchema, {
        link: { url: `${server.url}/app/join/token`, qrCode: { size: 2, path: 'M0 0h1v1h-1z' } },
      });
    },
  },
  { path: '/join/token', expectedText: 'Ask to join', setUp: stubJoinOffer },
  { path: '/ensembles/:ensembleId/join', expectedText: 'Riverside Winds', setUp: stubJoinOffer },
  {
    path: '/invitation/:token',
    expectedText: /Riverside Winds/,
    async setUp({ server, admin, ensemble }) {
      const { email } = await invite(admin, ensemble);
      return { as: null, token: await server.mailedInviteToken(email) };
    },
  },
];
