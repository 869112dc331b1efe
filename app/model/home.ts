import type { Home } from '@ripieno/contract/schedule/home';
import { useQuery, type FetchQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import type { Api } from '../services/api.ts';
import { scheduleKeys } from './query-keys.ts';

function getHomeQueryOptions(api: Api): FetchQueryOptions<Home> {
  return { queryKey: scheduleKeys.home, queryFn: () => api.get<Home>('/home') };
}

export function useHome(): UseQueryResult<Home> {
  return useQuery(getHomeQueryOptions(useApi()));
}

/** Unlike `useHome`, it does not render its component again when the user answers an event. */
export function useHomeField<Key extends Exclude<keyof Home, 'events'>>(
  key: Key,
): Home[Key] | undefined {
  return useQuery({ ...getHomeQueryOptions(useApi()), select: home => home[key] }).data;
}
