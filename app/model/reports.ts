import type { ReportInput, ReportQueue } from '@ripieno/contract/social/reports';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { useNetworkChange } from './network-change.ts';

export function useSendReport(): UseMutationResult<void, Error, ReportInput> {
  return useNetworkChange((api, input: ReportInput) => api.post('/reports', input), ['reports']);
}

export function useReportQueue(): UseQueryResult<ReportQueue> {
  const api = useApi();
  return useQuery({ queryKey: ['reports'], queryFn: () => api.get<ReportQueue>('/reports') });
}

export function useDismissReport(): UseMutationResult<void, Error, string> {
  return useNetworkChange(
    (api, reportId: string) => api.post(`/reports/${reportId}/dismiss`),
    ['reports'],
  );
}

export function useRemoveReportedContent(): UseMutationResult<void, Error, string> {
  return useNetworkChange(
    (api, reportId: string) => api.post(`/reports/${reportId}/remove-content`),
    ['reports', 'network', 'postComments'],
  );
}
