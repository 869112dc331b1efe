import type {
  Absence,
  AbsenceInput,
  AbsenceList,
  AbsencePreview,
} from '@ripieno/contract/attendance/absences';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { type Mutation, useScheduleMutation } from './mutations.ts';

export function useAbsences(): UseQueryResult<AbsenceList> {
  const api = useApi();
  return useQuery({
    queryKey: ['events', 'absences'],
    queryFn: () => api.get<AbsenceList>('/me/absences'),
  });
}

export function usePreviewAbsence(): Mutation<AbsenceInput, AbsencePreview> {
  const api = useApi();
  return useMutation({
    mutationFn: input => api.post<AbsencePreview>('/me/absences/preview', input),
  });
}

export function useCreateAbsence(): Mutation<AbsenceInput, Absence> {
  return useScheduleMutation((api, input) => api.post<Absence>('/me/absences', input));
}

export function useDeleteAbsence(absenceId: string): Mutation {
  return useScheduleMutation(api => api.delete(`/me/absences/${absenceId}`));
}
