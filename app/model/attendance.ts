import type { Asked, Attendance, ProxyAnswerInput, Rsvp } from '@ripieno/contract/schedule/answers';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { type Mutation, useScheduleMutation } from './mutations.ts';
import { scheduleKeys } from './query-keys.ts';

export function useAttendance(eventId: string): UseQueryResult<Attendance> {
  const api = useApi();
  return useQuery({
    queryKey: scheduleKeys.attendance(eventId),
    queryFn: () => api.get<Attendance>(`/events/${eventId}/attendance`),
  });
}

export function useAskNow(eventId: string): Mutation<void, Asked> {
  const api = useApi();
  return useMutation({ mutationFn: () => api.post<Asked>(`/events/${eventId}/ask`, {}) });
}

export function useRecordProxyAnswer(
  eventId: string,
  userId: string,
): Mutation<ProxyAnswerInput, Rsvp> {
  return useScheduleMutation((api, input) =>
    api.put<Rsvp>(`/events/${eventId}/rsvps/${userId}`, input),
  );
}
