import type { RoleChanges, UseList } from '@ripieno/contract/ensembles/line-up-edits';
import type { UndividedVoice } from '@ripieno/contract/roster-import/undivided-voices';
import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import type { Api } from '../services/api.ts';
import { appendQuery } from '../services/query-string.ts';
import { type Mutation, useMembershipMutation } from './mutations.ts';

export type Level = 'sections' | 'roles';

export function useAddToLineUp(ensembleId: string, level: Level): Mutation<RoleChanges> {
  return useMembershipMutation((api, input) =>
    api.post(`/ensembles/${ensembleId}/${level}`, input),
  );
}

export function useChangeLineUp(level: Level): Mutation<RoleChanges & { id: string }> {
  return useMembershipMutation((api, { id, ...changes }) => api.patch(`/${level}/${id}`, changes));
}

/** Takes the section or role that takes over, if any. */
export function useRemoveFromLineUp(level: Level, id: string): Mutation<string | null> {
  return useMembershipMutation((api, moveTo) =>
    api.delete(appendQuery(`/${level}/${id}`, { moveTo })),
  );
}

export function useMergeVoices(): Mutation<readonly UndividedVoice[]> {
  return useMembershipMutation(async (api, voices) => {
    for (const { name, keptRoleId, removedRoleIds } of voices) {
      for (const roleId of removedRoleIds)
        await api.delete(appendQuery(`/roles/${roleId}`, { moveTo: keptRoleId }));
      await api.patch(`/roles/${keptRoleId}`, { name });
    }
  });
}

/** Read anew for each question, and not after the deletion that follows it. */
function createUsesQuery(api: Api, level: Level, id: string): UseQueryOptions<UseList> {
  return {
    queryKey: ['uses', id],
    queryFn: () => api.get<UseList>(`/${level}/${id}/uses`),
    gcTime: 0,
  };
}

export function useUses(level: Level, id: string): UseQueryResult<UseList> {
  return useQuery(createUsesQuery(useApi(), level, id));
}

/** Those of `roleIds` for which the server has reported no use. */
export function useUnusedRoleIds(roleIds: readonly string[]): string[] {
  const api = useApi();
  return useQueries({
    queries: roleIds.map(roleId => createUsesQuery(api, 'roles', roleId)),
    combine: results => roleIds.filter((_, index) => results[index]?.data?.uses.length === 0),
  });
}
