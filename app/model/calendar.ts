import type { CalendarLink } from '@ripieno/contract/schedule/events';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import type { Mutation } from './mutations.ts';

const CALENDAR_KEY = ['calendar'];

export function useCalendarLink(): UseQueryResult<CalendarLink> {
  const api = useApi();
  return useQuery({ queryKey: CALENDAR_KEY, queryFn: () => api.get<CalendarLink>('/me/calendar') });
}

export function useRegenerateCalendarLink(): Mutation<void, CalendarLink> {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api.post<CalendarLink>('/me/calendar/regenerate', {}),
    onSuccess: link => client.setQueryData(CALENDAR_KEY, link),
  });
}

/** Calendar apps subscribe to a webcal address, where they would import an https one just once. */
export function subscriptionUrl({ url }: CalendarLink): string {
  return url.replace(/^https?:/, 'webcal:');
}
