import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnsembleChoice } from '../../contexts/ensemble-choice.tsx';
import { useSentInvitations } from '../../model/inviting.ts';
import { Remark } from '../../widgets/Remark.tsx';

function OpenInvitationCount({ ensemble }: { ensemble: EnsembleSummary }): ReactNode {
  const { t } = useTranslation('ensembles');
  const invitations = useSentInvitations(ensemble).data?.invitations ?? [];
  const count = invitations.filter(({ state }) => state === 'open').length;
  if (count === 0) return null;
  return (
    <Remark icon="account-clock-outline" tone="late">
      {t('invite.notIncluded', { count })}
    </Remark>
  );
}

/** Tells an admin that the adjacent member count excludes invitees who have not accepted. */
export function OpenInvitationsRemark({ ensembleId }: { ensembleId: string }): ReactNode {
  const ensemble = useEnsembleChoice().ensembles.find(({ id }) => id === ensembleId);
  return ensemble && <OpenInvitationCount ensemble={ensemble} />;
}
