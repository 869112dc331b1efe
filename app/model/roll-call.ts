import type { AttendanceGrid } from '@ripieno/contract/attendance/grid';
import type { RollCall, RollCallInput } from '@ripieno/contract/attendance/roll-call';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { useRefreshSchedule } from './schedule-cache.ts';

export function useRollCall(eventId: string): UseQueryResult<RollCall> {
  const api = useApi();
  return useQuery({
    queryKey: ['events', 'roll-call', eventId],
    queryFn: () => api.get<RollCall>(`/events/${encodeURIComponent(eventId)}/roll-call`),
  });
}

export function useSaveRollCall(
  eventId: string,
): UseMutationResult<RollCall, Error, RollCallInput> {
  const api = useApi();
  return useMutation({
    mutationFn: input => api.put<RollCall>(`/events/${eventId}/roll-call`, input),
    onSuccess: useRefreshSchedule(),
  });
}

export function useAttendanceGrid(projectId: string): UseQueryResult<AttendanceGrid> {
  const api = useApi();
  return useQuery({
    queryKey: ['events', 'grid', projectId],
    queryFn: () => api.get<AttendanceGrid>(`/projects/${encodeURIComponent(projectId)}/attendance`),
  });
}
