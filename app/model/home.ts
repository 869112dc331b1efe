import type { Home } from '@ripieno/contract/schedule/home';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { useUnsentAnswersInList } from './answers.ts';
import { scheduleKeys } from './schedule-cache.ts';

export function useHome(): UseQueryResult<Home> {
  const api = useApi();
  return useQuery({
    queryKey: scheduleKeys.home,
    queryFn: () => api.get<Home>('/home'),
    select: useUnsentAnswersInList<Home>(),
  });
}
