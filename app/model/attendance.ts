import type { Asked, Attendance } from '@ripieno/contract/schedule/answers';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { scheduleKeys } from './schedule-cache.ts';

export function useAttendance(eventId: string): UseQueryResult<Attendance> {
  const api = useApi();
  return useQuery({
    queryKey: scheduleKeys.attendance(eventId),
    queryFn: () => api.get<Attendance>(`/events/${eventId}/attendance`),
  });
}

export function useAskNow(eventId: string): UseMutationResult<Asked, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => api.post<Asked>(`/events/${eventId}/ask`, {}) });
}
