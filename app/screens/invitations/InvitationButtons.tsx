import type { ReceivedInvitation } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useUser } from '../../contexts/session.tsx';
import { useAcceptInvitation, useDeclineInvitation } from '../../model/invitations.ts';
import { useConfirm } from '../../widgets/confirm.tsx';
import { DecisionButtons } from '../../widgets/DecisionButtons.tsx';

interface InvitationButtonsProps {
  invitation: ReceivedInvitation;
  onAnswered?(): void;
}

export function InvitationButtons({ invitation, onAnswered }: InvitationButtonsProps): ReactNode {
  const { t } = useTranslation('ensembles');
  const confirm = useConfirm();
  const user = useUser();
  const ensemble = invitation.ensembleName;
  const declining = useDeclineInvitation(invitation);
  const accepting = useAcceptInvitation(invitation, () =>
    Toast.show({ type: 'success', text1: t('received.joined', { ensemble }) }),
  );

  async function accept(): Promise<void> {
    const becomeMusician = user.kind === 'audience';
    const offer = {
      title: t('received.musicianQuestion'),
      text: t('received.musicianText'),
      confirmLabel: t('received.musicianConfirm'),
    };
    if (becomeMusician && !(await confirm(offer))) return;
    accepting.mutate({ becomeMusician }, { onSuccess: onAnswered });
  }

  async function decline(): Promise<void> {
    const agreed = await confirm({
      title: t('received.declineQuestion'),
      text: t('received.declineText', { ensemble }),
      confirmLabel: t('received.decline'),
      danger: true,
    });
    if (agreed) declining.mutate(undefined, { onSuccess: onAnswered });
  }

  return (
    <DecisionButtons
      accept={{
        label: t('received.accept'),
        spokenLabel: t('received.acceptSpoken', { ensemble }),
        busy: accepting.isPending,
        onPress: () => void accept(),
      }}
      decline={{
        label: t('received.decline'),
        spokenLabel: t('received.declineSpoken', { ensemble }),
        busy: declining.isPending,
        onPress: () => void decline(),
      }}
    />
  );
}
