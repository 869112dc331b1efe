import type {
  AcceptInvitationInput,
  InvitationLink,
  ReceivedInvitation,
} from '@ripieno/contract/ensembles/schemas';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useSession } from '../contexts/session.tsx';
import { refetchTopics } from '../services/live-topics.ts';
import { getOrNull } from './get-or-null.ts';
import type { Mutation } from './mutations.ts';

export function useInvitationLink(token: string): UseQueryResult<InvitationLink | null> {
  const { openApi } = useSession();
  const path = `/invitation-links/${encodeURIComponent(token)}`;
  return useQuery({
    queryKey: ['invitation-link', token],
    queryFn: () => getOrNull<InvitationLink>(openApi, path, 'invitation_gone'),
    // Answering spends the link, so a refetch would report it gone to the one who just used it.
    staleTime: 'static',
    gcTime: 0,
  });
}

/** `onJoined` runs even though the invitation's row has left the screen by then. */
export function useAcceptInvitation(
  invitation: ReceivedInvitation,
  onJoined: () => void,
): Mutation<AcceptInvitationInput> {
  const { api, user, setUser } = useSession();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (input: AcceptInvitationInput) =>
      api.post(`/invitations/${invitation.id}/accept`, input),
    onSuccess(_reply, { becomeMusician }) {
      if (becomeMusician && user) setUser({ ...user, kind: 'musician' });
      onJoined();
    },
    onSettled: () => refetchTopics(client, ['ensembles', 'home', 'notifications']),
  });
}

export function useDeclineInvitation(invitation: ReceivedInvitation): Mutation {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api.post(`/invitations/${invitation.id}/decline`),
    onSettled: () => refetchTopics(client, ['home', 'notifications']),
  });
}
