import type { OwnProfile, Profile, ProfileInput } from '@ripieno/contract/places/profiles';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useSession, useUser } from '../contexts/session.tsx';
import { Refusal } from '../services/failures.ts';
import { useNetworkChange } from './network-change.ts';

export function useOwnProfile(): UseQueryResult<OwnProfile> {
  const api = useApi();
  return useQuery({
    queryKey: ['network', 'own-profile'],
    queryFn: () => api.get<OwnProfile>('/me/profile'),
  });
}

/** Null for a profile that the user may not see, so that it replaces one they saw before. */
export function useProfile(userId: string): UseQueryResult<Profile | null> {
  const api = useApi();
  return useQuery({
    queryKey: ['network', 'profile', userId],
    queryFn: () =>
      api.get<Profile>(`/users/${encodeURIComponent(userId)}/profile`).catch((error: unknown) => {
        if (error instanceof Refusal && error.code === 'not_found') return null;
        throw error;
      }),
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
