import type { EnsembleType } from '@ripieno/contract/ensembles/terms';
import { readRoles } from '@ripieno/contract/instruments/roles';
import type { Instrument } from '@ripieno/contract/instruments/terms';
import { pointOf } from '@ripieno/contract/places/points';
import { playedOn } from '@ripieno/contract/places/terms';
import type { CandidateList } from '@ripieno/contract/substitutions/schemas';
import type { Sql } from '../platform/database.ts';
import * as queries from './candidates.queries.ts';

export interface CandidateQuery {
  viewerId: string;
  roleId: string;
  now: Date;
}

interface PreparedSearch extends Omit<CandidateList, 'musicians'> {
  ensembleId: string;
  /** Undefined when `missingInput` is set. */
  network?: queries.NetworkSearch;
}

function getInstruments(roleName: string, ensembleType: EnsembleType): Instrument[] {
  return readRoles([{ name: roleName }], ensembleType).map(part => playedOn(part.instrument));
}

async function prepareSearch(sql: Sql, query: CandidateQuery): Promise<PreparedSearch> {
  const { viewerId, now } = query;
  const role = await queries.readVacantRole(sql, query.roleId);
  const { ensembleId, ensembleType } = role;
  const instruments = getInstruments(role.name, ensembleType);

  function canPlayRole({ roleId, roleName, profileInstruments }: queries.ReserveMember): boolean {
    const played = [...getInstruments(roleName ?? '', ensembleType), ...profileInstruments];
    return roleId === role.id || played.some(instrument => instruments.includes(instrument));
  }

  const members = (await queries.listReserveMembers(sql, viewerId, ensembleId, now))
    .filter(canPlayRole)
    .map(({ roleId, profileInstruments, ...candidate }) => candidate);
  const origin = pointOf(role);
  if (instruments.length === 0) return { ensembleId, members, missingInput: 'instrument' };
  if (!origin) return { ensembleId, members, missingInput: 'location' };
  return {
    ensembleId,
    members,
    missingInput: null,
    network: { viewerId, now, instruments, origin },
  };
}

export async function listCandidates(sql: Sql, query: CandidateQuery): Promise<CandidateList> {
  const { ensembleId, members, missingInput, network } = await prepareSearch(sql, query);
  const musicians = network ? await queries.listNetworkCandidates(sql, network, ensembleId) : [];
  return { members, musicians, missingInput };
}

/** Splits `userIds` into members and outsiders, and drops those who are not candidates now. */
export async function partitionCandidates(
  sql: Sql,
  query: CandidateQuery,
  userIds: string[],
): Promise<{ memberIds: string[]; outsiderIds: string[] }> {
  const { members, network } = await prepareSearch(sql, query);
  const memberIds = userIds.filter(userId => members.some(member => member.userId === userId));
  const otherIds = userIds.filter(userId => !memberIds.includes(userId));
  const outsiderIds = network ? await queries.filterNetworkCandidates(sql, network, otherIds) : [];
  return { memberIds, outsiderIds };
}
