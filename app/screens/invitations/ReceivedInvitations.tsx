import type { ReceivedInvitation } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupHeading } from '../../widgets/GroupHeading.tsx';
import { Row } from '../../widgets/Row.tsx';
import { InvitationButtons } from './InvitationButtons.tsx';
import { useInvitationSentence } from './use-invitation-sentence.ts';

function InvitationRow({ invitation }: { invitation: ReceivedInvitation }): ReactNode {
  const sentence = useInvitationSentence(invitation);
  return (
    <Row
      icon="email-open-outline"
      title={invitation.ensembleName}
      detail={sentence}
      footer={<InvitationButtons invitation={invitation} />}
    />
  );
}

export function ReceivedInvitations({
  invitations,
}: {
  invitations: readonly ReceivedInvitation[];
}): ReactNode {
  const { t } = useTranslation('ensembles');
  if (invitations.length === 0) return null;
  return (
    <>
      <GroupHeading>{t('received.heading')}</GroupHeading>
      {invitations.map(invitation => (
        <InvitationRow key={invitation.id} invitation={invitation} />
      ))}
    </>
  );
}
