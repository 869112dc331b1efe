import type { AddressProof, User } from '@ripieno/contract/accounts/schemas';
import type {
  AccountChanges,
  ChangeEmailInput,
  ChangePasswordInput,
  DepartureInput,
  HandoverList,
} from '@ripieno/contract/accounts/settings';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useSession } from '../contexts/session.tsx';
import type { Api } from '../services/api.ts';
import type { Mutation } from './mutations.ts';

function useUserChange<Input>(method: 'patch' | 'put', path: string): Mutation<Input, User> {
  const { api, setUser } = useSession();
  const client = useQueryClient();
  return useMutation({
    scope: { id: 'account' },
    mutationFn: (input: Input) => api[method]<User>(path, input),
    onSuccess(user) {
      setUser(user);
      // The user's name, address and language show in many lists.
      void client.invalidateQueries();
    },
    // The input may hold a password, which the cache must not keep.
    gcTime: 0,
  });
}

export function useChangeAccount(): Mutation<AccountChanges, User> {
  return useUserChange('patch', '/me');
}

export function useChangePassword(): Mutation<ChangePasswordInput, User> {
  return useUserChange('put', '/me/password');
}

export function useConfirmNewEmail(): Mutation<AddressProof, User> {
  return useUserChange('put', '/me/email');
}

export function useRequestNewEmail(): Mutation<ChangeEmailInput> {
  const api = useApi();
  return useMutation({
    mutationFn: (input: ChangeEmailInput) => api.post('/me/email/request', input),
    gcTime: 0,
  });
}

export function useSignOutEverywhere(): Mutation {
  const { api, signOut } = useSession();
  return useMutation({ mutationFn: () => api.delete('/me/sessions'), onSuccess: () => signOut() });
}

/** A suspended account has no sign-in, and shows its ticket instead. */
function useOwnerApi(): Api {
  const { user, api, openApi } = useSession();
  return user ? api : openApi;
}

export function useHandovers(): UseQueryResult<HandoverList> {
  const api = useOwnerApi();
  return useQuery({
    queryKey: ['members', 'handovers'],
    queryFn: () => api.get<HandoverList>('/me/handovers'),
    gcTime: 0,
  });
}

export function useSuspendAccount(): Mutation<DepartureInput> {
  const api = useApi();
  return useMutation({
    mutationFn: (input: DepartureInput) => api.post('/me/suspend', input),
    // The refusal of any call now brings up the notice, as it does on the user's other devices.
    onSuccess: () => api.get('/me').catch(() => undefined),
  });
}

export function useDeleteAccount(): Mutation<DepartureInput> {
  const api = useOwnerApi();
  const { closeAsDeleted } = useSession();
  return useMutation({
    mutationFn: (input: DepartureInput) => api.post('/me/delete', input),
    onSuccess: closeAsDeleted,
  });
}
