import type { OwnProfile, Profile, ProfileInput } from '@ripieno/contract/places/profiles';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useSession, useUser } from '../contexts/session.tsx';
import { getOrNull } from './get-or-null.ts';
import { useNetworkChange } from './network-change.ts';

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

export function useSaveProfile(): UseMutationResult<void, Error, ProfileInput> {
  const { setUser } = useSession();
  const user = useUser();
  return useNetworkChange(async (api, input: ProfileInput) => {
    const { isPrivate } = await api.patch<OwnProfile>('/me/profile', input);
    setUser({ ...user, isPrivate });
  });
}
