import type { SentCount, SentInvitation } from '@ripieno/contract/ensembles/schemas';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useResend } from '../../model/inviting.ts';
import type { Action } from '../../widgets/Button.tsx';

export function useResendAction(
  ensembleId: string,
  invitations: readonly SentInvitation[],
): Action {
  const { t } = useTranslation('ensembles');
  const resend = useResend(ensembleId);
  const report = ({ sent }: SentCount): void =>
    Toast.show({ type: 'success', text1: t('invite.sentCount', { count: sent }) });
  const ids = invitations.map(({ id }) => id);
  return {
    icon: 'email-fast-outline',
    label: t('members.sendAgain'),
    busy: resend.isPending,
    onPress: () => resend.mutate(ids, { onSuccess: report }),
  };
}
