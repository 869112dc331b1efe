import type {
  CancelEventInput,
  CreateEventsInput,
  EditEventInput,
  EventDetail,
  EventList,
  ProjectEventList,
} from '@ripieno/contract/schedule/events';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';
import { refetchTopics, SCHEDULE_TOPICS } from '../services/live-topics.ts';
import { useUnsentAnswerOverlay } from './answers.ts';
import { type Mutation, type SendRequest, useApiMutation } from './mutations.ts';
import { scheduleKeys } from './query-keys.ts';

export function useProjectEvents(projectId: string): UseQueryResult<ProjectEventList> {
  const api = useApi();
  return useQuery({
    queryKey: scheduleKeys.events(projectId),
    queryFn: () => api.get<ProjectEventList>(`/projects/${encodeURIComponent(projectId)}/events`),
  });
}

export function useEvent(eventId: string): UseQueryResult<EventDetail> {
  const api = useApi();
  return useQuery<EventDetail>({
    queryKey: scheduleKeys.event(eventId),
    queryFn: () => api.get<EventDetail>(`/events/${encodeURIComponent(eventId)}`),
    select: useUnsentAnswerOverlay(eventId),
  });
}

/** Also writes the returned events to the cache. */
function useEventsMutation<Input>(send: SendRequest<Input, EventList>): Mutation<Input, EventList> {
  const client = useQueryClient();
  return useApiMutation(send, {
    meta: { shownInPlace: ['event_changed'] },
    onSuccess({ events }) {
      void refetchTopics(client, SCHEDULE_TOPICS);
      for (const event of events) client.setQueryData(scheduleKeys.event(event.id), event);
    },
  });
}

export function useCreateEvents(projectId: string): Mutation<CreateEventsInput, EventList> {
  return useEventsMutation((api, input) =>
    api.post<EventList>(`/projects/${projectId}/events`, input),
  );
}

export function useEditEvent(eventId: string): Mutation<EditEventInput, EventList> {
  return useEventsMutation((api, input) => api.put<EventList>(`/events/${eventId}`, input));
}

export function useCancelEvent(eventId: string): Mutation<CancelEventInput, EventList> {
  return useEventsMutation((api, input) => api.post<EventList>(`/events/${eventId}/cancel`, input));
}
