import type {
  CancelEventInput,
  CreateEventsInput,
  EditEventInput,
  EventDetail,
  EventList,
  ProjectEventList,
} from '@ripieno/contract/schedule/events';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { useUnsentAnswers, useUnsentAnswersInList } from './answers.ts';
import { scheduleKeys, useRefreshSchedule } from './schedule-cache.ts';

export function useProjectEvents(projectId: string): UseQueryResult<ProjectEventList> {
  const api = useApi();
  return useQuery({
    queryKey: scheduleKeys.events(projectId),
    queryFn: () => api.get<ProjectEventList>(`/projects/${encodeURIComponent(projectId)}/events`),
    select: useUnsentAnswersInList<ProjectEventList>(),
  });
}

export function useEvent(eventId: string): UseQueryResult<EventDetail> {
  const api = useApi();
  return useQuery<EventDetail>({
    queryKey: scheduleKeys.event(eventId),
    queryFn: () => api.get<EventDetail>(`/events/${encodeURIComponent(eventId)}`),
    select: useUnsentAnswers(),
  });
}

type EventsChange<Input> = UseMutationResult<EventList, Error, Input>;

function useEventsChange<Input>(send: (input: Input) => Promise<EventList>): EventsChange<Input> {
  const client = useQueryClient();
  const refresh = useRefreshSchedule();
  return useMutation({
    mutationFn: send,
    meta: { shownInPlace: ['event_changed'] },
    onSuccess({ events }) {
      refresh();
      for (const event of events) client.setQueryData(scheduleKeys.event(event.id), event);
    },
  });
}

export function useCreateEvents(projectId: string): EventsChange<CreateEventsInput> {
  const api = useApi();
  return useEventsChange(input => api.post<EventList>(`/projects/${projectId}/events`, input));
}

export function useEditEvent(eventId: string): EventsChange<EditEventInput> {
  const api = useApi();
  return useEventsChange(input => api.put<EventList>(`/events/${eventId}`, input));
}

export function useCancelEvent(eventId: string): EventsChange<CancelEventInput> {
  const api = useApi();
  return useEventsChange(input => api.post<EventList>(`/events/${eventId}/cancel`, input));
}
