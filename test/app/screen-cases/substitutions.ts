import { randomUUID } from 'node:crypto';
import {
  candidateListSchema,
  receivedOfferSchema,
  substitutionSchema,
} from '@ripieno/contract/substitutions/schemas';
import type { Fixture, ScreenCase } from '../support/screen-case.ts';

async function stubSubstitution({ server, ensemble, plan }: Fixture) {
  const [{ id: eventId, type, startsAt, endsAt, callAt }] = await plan();
  const [role] = ensemble.sections[0].roles;
  const summary = {
    id: randomUUID(),
    ensembleId: ensemble.id,
    ensembleName: ensemble.name,
    city: 'Lyon',
    timeZone: ensemble.timeZone,
    roleId: role.id,
    roleName: role.name,
    note: '',
    events: [{ id: eventId, type, startsAt, endsAt, callAt }],
  };
  server.stubRoute('GET /roles/:id/candidates', candidateListSchema, {
    members: [
      {
        userId: randomUUID(),
        name: 'Eli Extra',
        status: 'extra',
        roleName: role.name,
        unavailableEventIds: [eventId],
      },
    ],
    musicians: [
      {
        userId: randomUUID(),
        name: 'Olive Outsider',
        instrument: 'horn',
        kind: 'fill_in',
        text: '',
        city: '',
        distanceKm: null,
      },
    ],
    missingInput: null,
  });
  server.stubRoute('GET /substitutions/:id', substitutionSchema, {
    ...summary,
    state: 'open',
    offers: [{ userId: randomUUID(), name: 'Nina Nearby', state: 'awaiting_approval' }],
  });
  server.stubRoute('GET /substitution-offers/:id', receivedOfferSchema, {
    ...summary,
    state: 'accepted',
    isMember: false,
    version: '1',
  });
  return { eventId, roleId: role.id, substitutionId: summary.id, offerId: summary.id };
}

export const substitutionCases: ScreenCase[] = [
  {
    path: '/events/:eventId/find-player/:roleId',
    expectedText: 'Olive Outsider',
    setUp: stubSubstitution,
  },
  { path: '/substitutions/:substitutionId', expectedText: 'Approve', setUp: stubSubstitution },
  {
    path: '/substitutions/:substitutionId/ask',
    expectedText: 'Eli Extra',
    setUp: stubSubstitution,
  },
  {
    path: '/substitution-offers/:offerId',
    expectedText: 'The place is yours.',
    setUp: stubSubstitution,
  },
];
