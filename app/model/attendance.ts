import type { Asked, Attendance, ProxyAnswerInput, Rsvp } from '@ripieno/contract/schedule/answers';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { scheduleKeys, useRefreshSchedule } from './schedule-cache.ts';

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

export function useRecordProxyAnswer(
  eventId: string,
  userId: string,
): UseMutationResult<Rsvp, Error, ProxyAnswerInput> {
  const api = useApi();
  return useMutation({
    mutationFn: input => api.put<Rsvp>(`/events/${eventId}/rsvps/${userId}`, input),
    onSuccess: useRefreshSchedule(),
  });
}
