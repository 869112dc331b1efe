import { ok } from '../../server/client.ts';
import { fileForm } from '../../server/files.ts';
import { newAddress } from '../../server/test-server.ts';
import {
  ADMINS,
  EVERYONE,
  MUSICIANS,
  onBand,
  ORGANIZERS,
  perWorld,
  type Expectations,
} from '../world.ts';

const onMembershipOf = (actor: string, body?: unknown) => world => ({
  params: { id: world[actor].membershipId },
  body,
});
const onRole =
  (body?: unknown) =>
  ({ band }) => ({ params: { id: band.roleId('Tuba') }, body });
const onSection =
  (body?: unknown) =>
  ({ band }) => ({ params: { id: band.sectionIdOf('Tuba') }, body });

const joinToken = perWorld(async ({ admin, band }) =>
  (await ok(admin.post(`/ensembles/${band.id}/join-link`))).link.url.split('/').at(-1),
);
const withJoinLink = async world => ({
  params: { id: world.band.id },
  query: { joinToken: await joinToken(world) },
});
const secondAdmin = perWorld(({ band }) => band.join({ permission: 'admin' }));

export default {
  'PATCH /ensembles/{id}': { allowed: ADMINS, call: onBand({ name: 'Renamed' }) },
  'DELETE /ensembles/{id}': { allowed: ADMINS, call: onBand() },

  'POST /ensembles/{id}/sections': { allowed: ADMINS, call: onBand({ name: 'Harps' }) },
  'PATCH /sections/{id}': { allowed: ADMINS, call: onSection({ order: 0 }) },
  'GET /sections/{id}/uses': { allowed: ADMINS, call: onSection() },
  'DELETE /sections/{id}': { allowed: ADMINS, call: onSection() },
  'POST /ensembles/{id}/roles': {
    allowed: ADMINS,
    call: world => onBand({ name: 'Serpent', sectionId: world.band.sectionIdOf('Tuba') })(world),
  },
  'PATCH /roles/{id}': { allowed: ADMINS, call: onRole({ order: 0 }) },
  'GET /roles/{id}/uses': { allowed: ADMINS, call: onRole() },
  'DELETE /roles/{id}': { allowed: ADMINS, call: onRole() },

  'GET /ensembles/{id}/members.csv': { allowed: ORGANIZERS, call: onBand() },
  'PATCH /members/{id}': {
    allowed: ADMINS,
    call: onMembershipOf('member', { permission: 'admin' }),
  },
  'DELETE /members/{id}': { allowed: ADMINS, call: onMembershipOf('member') },
  'POST /ensembles/{id}/leave': {
    allowed: ['member', 'otherSection', ...ORGANIZERS],
    call: world => secondAdmin(world).then(() => onBand()(world)),
  },

  'GET /ensembles/{id}/candidates': {
    allowed: ADMINS,
    call: world => ({ ...onBand()(world), query: { q: 'sam' } }),
  },
  'POST /ensembles/{id}/invitations/user': {
    allowed: ADMINS,
    call: async world =>
      onBand({ userId: (await world.server.person({ isPrivate: false })).id })(world),
  },
  'POST /ensembles/{id}/member-list/text': {
    allowed: ADMINS,
    call: onBand({ text: newAddress() }),
  },
  'POST /ensembles/{id}/member-list/file': {
    allowed: ADMINS,
    call: onBand(fileForm('band.csv', newAddress())),
  },
  'POST /ensembles/{id}/invitations/list': {
    allowed: ADMINS,
    call: onBand({ people: [{ email: newAddress() }] }),
  },
  'POST /ensembles/{id}/invitations/resend': {
    allowed: ADMINS,
    call: world => onBand({ ids: [world.invitation.id] })(world),
  },
  'PATCH /invitations/{id}': {
    allowed: ADMINS,
    call: ({ invitation }) => ({ params: { id: invitation.id }, body: { status: 'extra' } }),
  },
  'DELETE /invitations/{id}': {
    allowed: ADMINS,
    call: ({ invitation }) => ({ params: { id: invitation.id } }),
  },

  'GET /ensembles/{id}/joining': { allowed: MUSICIANS, call: withJoinLink },
  // The band is private, so without its link nobody can ask.
  'POST /ensembles/{id}/requests': { allowed: [], call: onBand() },
  'GET /ensembles/{id}/requests': { allowed: ADMINS, call: onBand() },
  'POST /requests/{id}/approve': { allowed: ADMINS, call: onMembershipOf('requesting') },
  'POST /requests/{id}/reject': { allowed: ADMINS, call: onMembershipOf('requesting') },
  'DELETE /requests/{id}': { allowed: ['requesting'], call: onMembershipOf('requesting') },

  'GET /join-links/{token}': {
    allowed: EVERYONE,
    call: async world => ({ params: { token: await joinToken(world) } }),
  },
  'GET /ensembles/{id}/join-link': { allowed: ADMINS, call: onBand() },
  'GET /ensembles/{id}/join-link.png': { allowed: ADMINS, call: withJoinLink },
  'POST /ensembles/{id}/join-link': { allowed: ADMINS, call: onBand() },
  'DELETE /ensembles/{id}/join-link': { allowed: ADMINS, call: onBand() },
} satisfies Expectations;
