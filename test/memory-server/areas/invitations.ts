import { DAY } from '@ripieno/contract/durations';
import {
  acceptInvitationInput,
  inviteInput,
  sentInvitationSchema,
  type ReceivedInvitation,
  type SentInvitation,
} from '@ripieno/contract/ensembles/schemas';
import { LIMITS } from '@ripieno/contract/limits';
import { randomUUID } from 'node:crypto';
import { refuse } from '../refusal.ts';
import { Created, openRoute, route, type Call } from '../route.ts';
import { isoInstant, removeWhere, table, type World } from '../world.ts';
import { findAccount, type Account } from './accounts.ts';
import {
  addMember,
  announce,
  membersOf,
  requireMember,
  roleName,
  type EnsembleRow,
} from './ensembles.ts';

interface Invitation extends SentInvitation {
  email: string;
  ensemble: EnsembleRow;
  inviter: Account;
  token: string;
}

const invitations = table<Invitation>();

export const openInvitations = (world: World) =>
  invitations(world).filter(
    invitation => invitation.state === 'open' && Date.parse(invitation.expiresAt) > world.now(),
  );

export const invitationsTo = (world: World, email: string) =>
  openInvitations(world).filter(invitation => invitation.email === email);

export const requireInvitationLink = (world: World, token: string) =>
  openInvitations(world).find(invitation => invitation.token === token) ??
  refuse('invitation_gone');

function requireReceived({ world, user, params }: Call): Invitation {
  if (!user.emailConfirmed) refuse('email_unconfirmed');
  return invitationsTo(world, user.email).find(({ id }) => id === params.id) ?? refuse('not_found');
}

function withdraw(world: World, { ensemble, email }: Invitation): void {
  removeWhere(invitations(world), other => other.ensemble === ensemble && other.email === email);
}

export function acceptInvitation(world: World, invitation: Invitation, user: Account): void {
  const { ensemble, roleId, status, permission } = invitation;
  addMember(world, ensemble, user, { roleId, status, permission });
  withdraw(world, invitation);
  const ensembleId = ensemble.id;
  announce(world, membersOf(world, ensembleId), { type: 'members.changed', ensembleId });
}

export function describeReceived(invitation: Invitation): ReceivedInvitation {
  const { id, ensemble, roleId, status, inviter, expiresAt } = invitation;
  return {
    id,
    ensembleId: ensemble.id,
    ensembleName: ensemble.name,
    roleName: roleName(ensemble, roleId),
    status,
    inviterName: inviter.name,
    expiresAt,
  };
}

export const invitationRoutes = [
  route('GET /ensembles/:id/invitations', null, call => {
    const { ensemble } = requireMember(call, call.params.id, 'admin');
    const sent = invitations(call.world).filter(invitation => invitation.ensemble === ensemble);
    return { invitations: sent.map(invitation => sentInvitationSchema.parse(invitation)) };
  }),

  route('POST /ensembles/:id/invitations', inviteInput, call => {
    const { world, user, body } = call;
    const { ensemble } = requireMember(call, call.params.id, 'admin');
    if (!user.emailConfirmed) refuse('email_unconfirmed');
    if (body.roleId && !roleName(ensemble, body.roleId)) refuse('not_found');
    const members = membersOf(world, ensemble.id);
    if (members.some(member => member.user.email === body.email)) refuse('already_member');

    const invitation: Invitation = {
      id: randomUUID(),
      name: '',
      state: 'open',
      roleId: null,
      status: 'permanent',
      permission: 'member',
      ...body,
      ensemble,
      inviter: user,
      token: randomUUID(),
      expiresAt: isoInstant(world.now() + LIMITS.invitationDays * DAY),
    };
    withdraw(world, invitation);
    invitations(world).push(invitation);
    world.mailed.set(invitation.email, invitation.token);
    return new Created(sentInvitationSchema.parse(invitation));
  }),

  openRoute('GET /invitation-links/:token', null, ({ world, params }) => {
    const invitation = requireInvitationLink(world, params.token);
    const { email, name } = invitation;
    const hasAccount = findAccount(world, email)?.emailConfirmed ?? false;
    return { ...describeReceived(invitation), email, name, hasAccount };
  }),

  route('POST /invitations/:id/accept', acceptInvitationInput, call => {
    const invitation = requireReceived(call);
    if (call.body.becomeMusician) call.user.kind = 'musician';
    if (call.user.kind !== 'musician') refuse('musicians_only');
    acceptInvitation(call.world, invitation, call.user);
  }),

  route('POST /invitations/:id/decline', null, call => {
    requireReceived(call).state = 'declined';
  }),
];
