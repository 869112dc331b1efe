import type {
  AddressInput,
  AddressProof,
  ConfirmEmailInput,
  ResetPasswordInput,
  Session,
  SignInInput,
  SignUpInput,
  SignUpPolicy,
  User,
} from '@ripieno/contract/accounts/schemas';
import type { ReactivateInput } from '@ripieno/contract/accounts/settings';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useSession } from '../contexts/session.tsx';
import type { Mutation } from './mutations.ts';

function useSessionStart<Input>(path: string): Mutation<Input, Session> {
  const { openApi, begin } = useSession();
  return useMutation({
    mutationFn: (input: Input) => openApi.post<Session>(path, input),
    onSuccess: begin,
    meta: { shownInPlace: ['account_suspended', 'account_banned'] },
    // The input holds a password, which the cache must not keep.
    gcTime: 0,
  });
}

export function useSignIn(): Mutation<SignInInput, Session> {
  return useSessionStart('/auth/login');
}

export function useSignUpPolicy(): UseQueryResult<SignUpPolicy> {
  const { openApi } = useSession();
  return useQuery({
    queryKey: ['signup-policy'],
    queryFn: () => openApi.get<SignUpPolicy>('/auth/signup-policy'),
  });
}

export function useSignUp(): Mutation<SignUpInput, Session> {
  return useSessionStart('/auth/signup');
}

export function useResetPassword(): Mutation<ResetPasswordInput, Session> {
  return useSessionStart('/auth/reset');
}

export function useSignInByCode(): Mutation<AddressProof, Session> {
  return useSessionStart('/auth/code');
}

export function useReactivate(): Mutation<ReactivateInput, Session> {
  return useSessionStart('/auth/reactivate');
}

export function useRequestCode(use: 'reset' | 'signIn'): Mutation<AddressInput> {
  const path = use === 'reset' ? '/auth/reset/request' : '/auth/code/request';
  const { openApi } = useSession();
  return useMutation({
    mutationFn: (input: AddressInput) => openApi.post(path, input),
  });
}

export function useConfirmEmail(): Mutation<ConfirmEmailInput, User> {
  const { api, setUser } = useSession();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (input: ConfirmEmailInput) => api.post<User>('/auth/confirm', input),
    onSuccess(user) {
      setUser(user);
      void client.invalidateQueries();
    },
  });
}

export function useResendConfirmation(): Mutation {
  const api = useApi();
  return useMutation({ mutationFn: () => api.post('/auth/confirm/resend') });
}
