import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../formatters/use-dates.ts';
import { toWallClock } from '../../formatters/zones.ts';
import { useRevoke } from '../../model/inviting.ts';
import { getDisplayName, type RosterInvitation } from '../../model/roster.ts';
import { Button } from '../../widgets/Button.tsx';
import { ButtonRow } from '../../widgets/ButtonRow.tsx';
import { ExpandingRow, type Expansion } from '../../widgets/ExpandingRow.tsx';
import { HoldButton } from '../../widgets/HoldButton.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { Facts } from './Facts.tsx';
import { useResendAction } from './use-resend-action.ts';

interface InvitationProps {
  invitation: RosterInvitation;
  ensemble: EnsembleSummary;
  onEdit(invitation: RosterInvitation): void;
}

interface InvitedRowProps extends InvitationProps {
  expansion?: Expansion;
}

const LOOKS = {
  open: { icon: 'email-outline', tone: 'muted' },
  undelivered: { icon: 'email-alert-outline', tone: 'danger' },
  expired: { icon: 'clock-alert-outline', tone: 'late' },
  declined: { icon: 'close', tone: 'muted' },
} as const;

export function InvitationDetails({ invitation, ensemble, onEdit }: InvitationProps): ReactNode {
  const { t } = useTranslation('ensembles');
  const resend = useResendAction(ensemble.id, [invitation]);
  const revoke = useRevoke();
  return (
    <>
      <Facts entry={invitation} />
      <ButtonRow>
        <Button
          icon="pencil-outline"
          label={t('members.edit')}
          onPress={() => onEdit(invitation)}
        />
        <Button {...resend} />
        <HoldButton
          icon="email-remove-outline"
          label={t('members.revoke')}
          warning={t('members.revokeWarning')}
          busy={revoke.isPending}
          onConfirm={() => revoke.mutate(invitation.id)}
        />
      </ButtonRow>
    </>
  );
}

export function InvitedRow({
  invitation,
  ensemble,
  expansion,
  onEdit,
}: InvitedRowProps): ReactNode {
  const { t } = useTranslation('ensembles');
  const date = useDates().date(toWallClock(invitation.expiresAt, ensemble.timeZone).date);
  const { state } = invitation;
  return (
    <ExpandingRow
      fill
      id={invitation.id}
      expansion={expansion}
      title={getDisplayName(invitation)}
      detail={invitation.roleName ?? t('noRole')}
      summary={
        <Remark {...LOOKS[state]}>{t(`members.invitationStates.${state}`, { date })}</Remark>
      }
    >
      <InvitationDetails invitation={invitation} ensemble={ensemble} onEdit={onEdit} />
    </ExpandingRow>
  );
}
