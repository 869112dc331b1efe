import { startingLineUp } from '@ripieno/contract/ensembles/line-ups';
import {
  createEnsembleInput,
  ensembleSummarySchema,
  type Ensemble,
  type Member,
} from '@ripieno/contract/ensembles/schemas';
import { permits, type Permission } from '@ripieno/contract/ensembles/terms';
import type { LiveEvent } from '@ripieno/contract/realtime';
import { randomUUID } from 'node:crypto';
import { refuse } from '../refusal.ts';
import { Created, route, type Call } from '../route.ts';
import { table, type World } from '../world.ts';
import type { Account } from './accounts.ts';

export type EnsembleRow = Omit<
  Ensemble,
  'permission' | 'status' | 'roleId' | 'roleName' | 'ownRoleName'
>;
export type Place = Pick<Member, 'roleId' | 'status' | 'permission'>;

export interface Membership extends Omit<Member, 'userId' | 'name' | 'email'> {
  ensemble: EnsembleRow;
  user: Account;
}

const memberships = table<Membership>();

export const membersOf = (world: World, ensembleId: string) =>
  memberships(world).filter(member => member.ensemble.id === ensembleId);

export const membershipsOf = (world: World, user: Account) =>
  memberships(world).filter(member => member.user === user);

export const roleName = (ensemble: EnsembleRow, roleId: string | null) =>
  ensemble.sections.flatMap(section => section.roles).find(role => role.id === roleId)?.name ??
  null;

export function addMember(world: World, ensemble: EnsembleRow, user: Account, place: Place) {
  const member = {
    ...place,
    id: randomUUID(),
    ensemble,
    user,
    isLeader: false,
    boardPosition: null,
  };
  memberships(world).push(member);
  return member;
}

export function requireMember(call: Call, ensembleId: string, needed: Permission = 'member') {
  const member =
    membersOf(call.world, ensembleId).find(({ user }) => user === call.user) ?? refuse('not_found');
  if (permits(member.permission, needed)) return member;
  return refuse(needed === 'admin' ? 'admins_only' : 'organizers_only');
}

export function announce(world: World, members: Membership[], event: LiveEvent): void {
  members.forEach(member => world.sockets.send(member.user.id, event));
}

function describeEnsemble({ ensemble, permission, status, roleId }: Membership): Ensemble {
  const ownRoleName = roleName(ensemble, roleId);
  return { ...ensemble, permission, status, roleId, roleName: ownRoleName, ownRoleName };
}

export const summarizeEnsemble = (member: Membership) =>
  ensembleSummarySchema.parse(describeEnsemble(member));

function describeMember(member: Membership, reader: Membership): Member {
  const { id, user, roleId, status, isLeader, boardPosition, permission } = member;
  const email = permits(reader.permission, 'organizer') ? user.email : null;
  const person = { userId: user.id, name: user.name, email };
  return { id, ...person, roleId, status, isLeader, boardPosition, permission };
}

export const ensembleRoutes = [
  route('GET /ensembles', null, ({ world, user }) => ({
    ensembles: membershipsOf(world, user).map(summarizeEnsemble),
  })),

  route('POST /ensembles', createEnsembleInput, ({ world, user, body, language }) => {
    if (user.kind !== 'musician') refuse('musicians_only');
    const sections = startingLineUp(body.type, language).map((section, order) => ({
      id: randomUUID(),
      name: section.name,
      order,
      roles: section.roles.map(name => ({ id: randomUUID(), name })),
    }));
    const ensemble = { id: randomUUID(), isPublic: false, city: '', ...body, sections };
    const founder: Place = { roleId: null, status: 'permanent', permission: 'admin' };
    return new Created(describeEnsemble(addMember(world, ensemble, user, founder)));
  }),

  route('GET /ensembles/:id', null, call => describeEnsemble(requireMember(call, call.params.id))),

  route('POST /ensembles/:id/leave', null, call => {
    const rows = memberships(call.world);
    rows.splice(rows.indexOf(requireMember(call, call.params.id)), 1);
  }),

  route('GET /ensembles/:id/members', null, call => {
    const reader = requireMember(call, call.params.id);
    const members = membersOf(call.world, call.params.id);
    return { members: members.map(member => describeMember(member, reader)) };
  }),
];
