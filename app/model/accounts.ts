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
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi, useSession } from '../contexts/session.tsx';

function useSessionStart<Input>(path: string): UseMutationResult<Session, Error, Input> {
  const { openApi, begin } = useSession();
  return useMutation({
    mutationFn: (input: Input) => openApi.post<Session>(path, input),
    onSuccess: begin,
    meta: { shownInPlace: ['account_suspended', 'account_banned'] },
    // The input holds a password, which the cache must not keep.
    gcTime: 0,
  });
}

export function useSignIn(): UseMutationResult<Session, Error, SignInInput> {
  return useSessionStart('/auth/login');
}

export function useSignUpPolicy(): UseQueryResult<SignUpPolicy> {
  const { openApi } = useSession();
  return useQuery({
    queryKey: ['signup-policy'],
    queryFn: () => openApi.get<SignUpPolicy>('/auth/signup-policy'),
  });
}

export function useSignUp(): UseMutationResult<Session, Error, SignUpInput> {
  return useSessionStart('/auth/signup');
}

export function useResetPassword(): UseMutationResult<Session, Error, ResetPasswordInput> {
  return useSessionStart('/auth/reset');
}

export function useSignInByCode(): UseMutationResult<Session, Error, AddressProof> {
  return useSessionStart('/auth/code');
}

export function useReactivate(): UseMutationResult<Session, Error, ReactivateInput> {
  return useSessionStart('/auth/reactivate');
}

export function useRequestCode(
  use: 'reset' | 'signIn',
): UseMutationResult<void, Error, AddressInput> {
  const path = use === 'reset' ? '/auth/reset/request' : '/auth/code/request';
  const { openApi } = useSession();
  return useMutation({
    mutationFn: (input: AddressInput) => openApi.post(path, input),
  });
}

export function useConfirmEmail(): UseMutationResult<User, Error, ConfirmEmailInput> {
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

export function useResendConfirmation(): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => api.post('/auth/confirm/resend') });
}
