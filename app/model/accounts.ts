import type {
  AddressInput,
  ConfirmEmailInput,
  ResetPasswordInput,
  Session,
  SignInInput,
  SignUpInput,
  User,
} from '@ripieno/contract/accounts/schemas';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useApi, useSession } from '../contexts/session.tsx';

function useSessionStart<Input>(path: string): UseMutationResult<Session, Error, Input> {
  const { openApi, begin } = useSession();
  return useMutation({
    mutationFn: (input: Input) => openApi.post<Session>(path, input),
    onSuccess: begin,
    // The input holds a password, which the cache must not keep.
    gcTime: 0,
  });
}

export function useSignIn(): UseMutationResult<Session, Error, SignInInput> {
  return useSessionStart('/auth/login');
}

export function useSignUp(): UseMutationResult<Session, Error, SignUpInput> {
  return useSessionStart('/auth/signup');
}

export function useResetPassword(): UseMutationResult<Session, Error, ResetPasswordInput> {
  return useSessionStart('/auth/reset');
}

export function useRequestResetCode(): UseMutationResult<void, Error, AddressInput> {
  const { openApi } = useSession();
  return useMutation({
    mutationFn: (input: AddressInput) => openApi.post('/auth/reset/request', input),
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
