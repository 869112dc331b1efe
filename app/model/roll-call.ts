import type { AttendanceGrid } from '@ripieno/contract/attendance/grid';
import type { RollCall, RollCallInput } from '@ripieno/contract/attendance/roll-call';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { type Mutation, useScheduleMutation } from './mutations.ts';

export function useRollCall(eventId: string): UseQueryResult<RollCall> {
  const api = useApi();
  return useQuery({
    queryKey: ['events', 'roll-call', eventId],
    queryFn: () => api.get<RollCall>(`/events/${encodeURIComponent(eventId)}/roll-call`),
  });
}

export function useSaveRollCall(eventId: string): Mutation<RollCallInput, RollCall> {
  return useScheduleMutation((api, input) =>
    api.put<RollCall>(`/events/${eventId}/roll-call`, input),
  );
}

export function useAttendanceGrid(projectId: string): UseQueryResult<AttendanceGrid> {
  const api = useApi();
  return useQuery({
    queryKey: ['events', 'grid', projectId],
    queryFn: () => api.get<AttendanceGrid>(`/projects/${encodeURIComponent(projectId)}/attendance`),
  });
}
