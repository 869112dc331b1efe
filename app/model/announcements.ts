import type {
  AnnouncementInput,
  OwnAnnouncement,
  OwnAnnouncementList,
} from '@ripieno/contract/places/announcements';
import type { ListedAnnouncements } from '@ripieno/contract/places/map';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useSession, useUser } from '../contexts/session.tsx';
import { type Mutation, useNetworkMutation } from './mutations.ts';

export type AnnouncementState = 'live' | 'paused' | 'expired';
export type AnnouncementStep = 'pause' | 'resume' | 'renew';

export function stateOf({ active, expiresAt }: OwnAnnouncement, now: number): AnnouncementState {
  if (Date.parse(expiresAt) <= now) return 'expired';
  return active ? 'live' : 'paused';
}

export function useOwnAnnouncements({ enabled = true } = {}): UseQueryResult<OwnAnnouncementList> {
  const api = useApi();
  return useQuery({
    queryKey: ['network', 'own-announcements'],
    queryFn: () => api.get<OwnAnnouncementList>('/me/announcements'),
    enabled,
  });
}

export function useAnnouncementsBy(userId: string): UseQueryResult<ListedAnnouncements> {
  const api = useApi();
  return useQuery({
    queryKey: ['network', 'announcements', userId],
    queryFn: () => api.get<ListedAnnouncements>(`/users/${userId}/announcements`),
  });
}

/** Creates the announcement when there is no `id` yet. */
export function useSaveAnnouncement(id?: string): Mutation<AnnouncementInput> {
  const { setUser } = useSession();
  const user = useUser();
  return useNetworkMutation(async (api, input: AnnouncementInput) => {
    await (id ? api.put(`/announcements/${id}`, input) : api.post('/announcements', input));
    if (input.makeProfilePublic) setUser({ ...user, isPrivate: false });
  });
}

export function useAnnouncementStep(id: string): Mutation<AnnouncementStep> {
  return useNetworkMutation((api, step: AnnouncementStep) =>
    step === 'renew'
      ? api.post(`/announcements/${id}/renew`)
      : api.patch(`/announcements/${id}`, { active: step === 'resume' }),
  );
}

export function useDeleteAnnouncement(id: string): Mutation {
  return useNetworkMutation(api => api.delete(`/announcements/${id}`));
}
