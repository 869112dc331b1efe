import type {
  Absence,
  AbsenceInput,
  AbsenceList,
  AbsencePreview,
} from '@ripieno/contract/attendance/absences';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { useRefreshSchedule } from './schedule-cache.ts';

export function useAbsences(): UseQueryResult<AbsenceList> {
  const api = useApi();
  return useQuery({
    queryKey: ['events', 'absences'],
    queryFn: () => api.get<AbsenceList>('/me/absences'),
  });
}

export function usePreviewAbsence(): UseMutationResult<AbsencePreview, Error, AbsenceInput> {
  const api = useApi();
  return useMutation({
    mutationFn: input => api.post<AbsencePreview>('/me/absences/preview', input),
  });
}

export function useCreateAbsence(): UseMutationResult<Absence, Error, AbsenceInput> {
  const api = useApi();
  return useMutation({
    mutationFn: input => api.post<Absence>('/me/absences', input),
    onSuccess: useRefreshSchedule(),
  });
}

export function useDeleteAbsence(absenceId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.delete(`/me/absences/${absenceId}`),
    onSuccess: useRefreshSchedule(),
  });
}
