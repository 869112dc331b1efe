import type { EnsembleType } from '@ripieno/contract/ensembles/terms';
import { readRoles } from '@ripieno/contract/instruments/roles';
import type { Instrument } from '@ripieno/contract/instruments/terms';
import { pointOf } from '@ripieno/contract/places/points';
import { playedOn } from '@ripieno/contract/places/terms';
import type { CandidateList, MemberCandidate } from '@ripieno/contract/substitutions/schemas';
import type { Sql } from '../platform/database.ts';
import * as queries from './candidates.queries.ts';

interface CandidateQuery {
  viewerId: string;
  roleId: string;
  now: Date;
}

function getInstruments(roleName: string, ensembleType: EnsembleType): Instrument[] {
  return readRoles([{ name: roleName }], ensembleType).map(part => playedOn(part.instrument));
}

async function listMemberCandidates(
  sql: Sql,
  { viewerId, now }: CandidateQuery,
  role: queries.VacantRole,
): Promise<MemberCandidate[]> {
  const instruments = getInstruments(role.name, role.ensembleType);

  function canPlayRole({ roleId, roleName, profileInstruments }: queries.ReserveMember): boolean {
    if (roleId === role.id) return true;
    const playedInstruments = [
      ...getInstruments(roleName ?? '', role.ensembleType),
      ...profileInstruments,
    ];
    return playedInstruments.some(instrument => instruments.includes(instrument));
  }

  const members = await queries.listReserveMembers(sql, viewerId, role.ensembleId, now);
  return members
    .filter(canPlayRole)
    .map(({ roleId, profileInstruments, ...candidate }) => candidate);
}

/** `search` is undefined exactly when `missingInput` is set. */
function prepareNetworkSearch(
  { viewerId, now }: CandidateQuery,
  role: queries.VacantRole,
): Pick<CandidateList, 'missingInput'> & { search?: queries.NetworkSearch } {
  const instruments = getInstruments(role.name, role.ensembleType);
  const origin = pointOf(role);
  if (instruments.length === 0) return { missingInput: 'instrument' };
  if (!origin) return { missingInput: 'location' };
  return { missingInput: null, search: { viewerId, now, instruments, origin } };
}

export async function listCandidates(sql: Sql, query: CandidateQuery): Promise<CandidateList> {
  const role = await queries.readVacantRole(sql, query.roleId);
  const { search, missingInput } = prepareNetworkSearch(query, role);
  const [members, musicians] = await Promise.all([
    listMemberCandidates(sql, query, role),
    search ? queries.listNetworkCandidates(sql, search, role.ensembleId) : [],
  ]);
  return { members, musicians, missingInput };
}

/** Splits `userIds` into members and outsiders, and drops those who are not candidates now. */
export async function partitionCandidates(
  sql: Sql,
  query: CandidateQuery,
  userIds: string[],
): Promise<{ memberIds: string[]; outsiderIds: string[] }> {
  const role = await queries.readVacantRole(sql, query.roleId);
  const members = await listMemberCandidates(sql, query, role);
  const memberIds = userIds.filter(userId => members.some(member => member.userId === userId));
  const otherIds = userIds.filter(userId => !memberIds.includes(userId));
  const { search } = prepareNetworkSearch(query, role);
  if (!search || otherIds.length === 0) return { memberIds, outsiderIds: [] };
  return { memberIds, outsiderIds: await queries.filterNetworkCandidates(sql, search, otherIds) };
}
