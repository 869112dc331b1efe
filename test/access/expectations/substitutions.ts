import { ok } from '../../server/client.ts';
import { REHEARSAL, SPRING } from '../../server/schedule.ts';
import { answerOffer, listOffers } from '../../server/substitutions.ts';
import { linksIn } from '../../server/test-server.ts';
import {
  ADMINS,
  EVERYONE,
  MUSICIANS,
  on,
  ORGANIZERS,
  perWorld,
  type Expectations,
} from '../world.ts';

/** Makes `member` a substitute, and returns a request body that asks them. */
const createInput = perWorld(async ({ server, admin, band, member }) => {
  await server.db.run(`UPDATE memberships SET status = 'substitute' WHERE user_id = $1`, [
    member.id,
  ]);
  const project = await ok(admin.post(`/ensembles/${band.id}/projects`, SPRING));
  const { events } = await ok(admin.post(`/projects/${project.id}/events`, REHEARSAL));
  return { roleId: band.roleId('Horn 3'), eventIds: [events[0].id], userIds: [member.id] };
});

const createSubstitution = perWorld(async world =>
  ok(world.admin.post('/substitutions', await createInput(world))),
);

const createOffer = perWorld(async world => {
  await createSubstitution(world);
  return (await listOffers(world.member))[0];
});

const createAcceptedOffer = perWorld(async world =>
  ok(answerOffer(world.member, await createOffer(world), 'accept')),
);

const createTokenCall = perWorld(async world => {
  await createSubstitution(world);
  const [mail] = await world.server.takeMail(world.member.email);
  return { params: { token: linksIn(mail)[0].split('/').at(-1) } };
});

const createCandidateCall = world => on(createSubstitution, { userIds: [world.member.id] })(world);

export default {
  'GET /roles/{id}/candidates': {
    allowed: ORGANIZERS,
    call: ({ band }) => ({ params: { id: band.roleId('Horn 3') } }),
  },
  'GET /me/substitutions': { allowed: MUSICIANS },
  'POST /substitutions': {
    allowed: ORGANIZERS,
    call: async world => ({ body: await createInput(world) }),
  },
  'GET /substitutions/{id}': { allowed: ORGANIZERS, call: on(createSubstitution) },
  'DELETE /substitutions/{id}': { allowed: ORGANIZERS, call: on(createSubstitution) },
  'POST /substitutions/{id}/offers': { allowed: ORGANIZERS, call: createCandidateCall },
  'POST /substitutions/{id}/approve': { allowed: ADMINS, call: createCandidateCall },
  'POST /substitutions/{id}/reject': { allowed: ADMINS, call: createCandidateCall },

  'GET /substitution-offers/{id}': { allowed: ['member'], call: on(createOffer) },
  'POST /substitution-offers/{id}/accept': { allowed: ['member'], call: on(createOffer) },
  'POST /substitution-offers/{id}/decline': { allowed: ['member'], call: on(createOffer) },
  'POST /substitution-offers/{id}/back-out': { allowed: ['member'], call: on(createAcceptedOffer) },

  'GET /substitute/{token}': { allowed: EVERYONE, call: createTokenCall },
  'POST /substitute/{token}': { allowed: EVERYONE, call: createTokenCall },
} satisfies Expectations;
