import type { OwnProfile, Profile, ProfileInput } from '@ripieno/contract/places/profiles';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useSession, useUser } from '../contexts/session.tsx';
import { getOrNull } from './get-or-null.ts';
import { type Mutation, useNetworkMutation } from './mutations.ts';

export function useOwnProfile(): UseQueryResult<OwnProfile> {
  const api = useApi();
  return useQuery({
    queryKey: ['network', 'own-profile'],
    queryFn: () => api.get<OwnProfile>('/me/profile'),
  });
}

export function useProfile(userId: string): UseQueryResult<Profile | null> {
  const api = useApi();
  return useQuery({
    queryKey: ['network', 'profile', userId],
    queryFn: () => getOrNull<Profile>(api, `/users/${encodeURIComponent(userId)}/profile`),
  });
}

export function useSaveProfile(): Mutation<ProfileInput> {
  const { setUser } = useSession();
  const user = useUser();
  return useNetworkMutation(async (api, input: ProfileInput) => {
    const { isPrivate } = await api.patch<OwnProfile>('/me/profile', input);
    setUser({ ...user, isPrivate });
  });
}
