import type { ReportInput, ReportQueue } from '@ripieno/contract/social/reports';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { type Mutation, useNetworkMutation } from './mutations.ts';

export function useSendReport(): Mutation<ReportInput> {
  return useNetworkMutation((api, input: ReportInput) => api.post('/reports', input), ['reports']);
}

export function useReportQueue(): UseQueryResult<ReportQueue> {
  const api = useApi();
  return useQuery({ queryKey: ['reports'], queryFn: () => api.get<ReportQueue>('/reports') });
}

export function useDismissReport(): Mutation<string> {
  return useNetworkMutation(
    (api, reportId: string) => api.post(`/reports/${reportId}/dismiss`),
    ['reports'],
  );
}

export function useRemoveReportedContent(): Mutation<string> {
  return useNetworkMutation(
    (api, reportId: string) => api.post(`/reports/${reportId}/remove-content`),
    ['reports', 'network', 'postComments'],
  );
}
