import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useUser } from '../../contexts/session.tsx';
import { joinFacts } from '../../formatters/facts.ts';
import { useDates } from '../../formatters/use-dates.ts';
import { toWallClock } from '../../formatters/zones.ts';
import { useInvite } from '../../model/invitations.ts';
import type { RosterEntry, RosterInvitation, RosterMember } from '../../model/roster.ts';
import { Detail, Inline, Stack } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { ExpandingRow } from '../../widgets/ExpandingRow.tsx';
import { Icon } from '../../widgets/Icon.tsx';

function Fact({ label, value }: { label: string; value: string | null }): ReactNode {
  if (!value) return null;
  return (
    <Detail selectable>
      {label} <Detail $tone="ink">{value}</Detail>
    </Detail>
  );
}

function Facts({ entry }: { entry: RosterEntry }): ReactNode {
  const { t } = useTranslation('ensembles');
  return (
    <Stack $gap={0}>
      <Fact label={t('members.email')} value={entry.email} />
      <Fact label={t('members.status')} value={t(`statuses.${entry.status}`)} />
      <Fact label={t('members.permission')} value={t(`permissions.${entry.permission}`)} />
    </Stack>
  );
}

function MemberRow({ member }: { member: RosterMember }): ReactNode {
  const { t } = useTranslation('ensembles');
  const user = useUser();
  const detail = joinFacts(
    member.roleName,
    member.isLeader && t('members.leader'),
    member.status !== 'permanent' && t(`statuses.${member.status}`),
    member.boardPosition,
    member.permission !== 'member' && t(`permissions.${member.permission}`),
  );
  const flag = (
    <Inline $gap={4}>
      <Icon name="alert-outline" tone="late" size={18} />
      <Detail $tone="late">{t('noRole')}</Detail>
    </Inline>
  );
  return (
    <ExpandingRow
      id={member.id}
      title={member.name}
      detail={detail}
      summary={!member.roleName && flag}
      trailing={member.userId === user.id && <Detail>{t('members.you')}</Detail>}
    >
      <Facts entry={member} />
      {!member.roleName && <Detail>{t('members.withoutRoleEffect')}</Detail>}
    </ExpandingRow>
  );
}

function SendAgainButton({
  invitation,
  ensembleId,
}: {
  invitation: RosterInvitation;
  ensembleId: string;
}): ReactNode {
  const { t } = useTranslation('ensembles');
  const invite = useInvite(ensembleId);
  const { email, name, roleId, status, permission } = invitation;

  function sendAgain(): void {
    if (!email) return;
    invite.mutate(
      { email, name, roleId, status, permission },
      { onSuccess: () => Toast.show({ type: 'success', text1: t('invite.sent', { email }) }) },
    );
  }

  return (
    <Inline>
      <Button
        icon="email-fast-outline"
        label={t('members.sendAgain')}
        busy={invite.isPending}
        onPress={sendAgain}
      />
    </Inline>
  );
}

function InvitedRow({
  invitation,
  ensemble,
}: {
  invitation: RosterInvitation;
  ensemble: EnsembleSummary;
}): ReactNode {
  const { t } = useTranslation('ensembles');
  const dates = useDates();
  const date = dates.date(toWallClock(invitation.expiresAt, ensemble.timeZone).date);
  return (
    <ExpandingRow
      id={invitation.id}
      title={invitation.name || (invitation.email ?? '')}
      detail={invitation.roleName ?? t('noRole')}
      summary={<Detail>{t('members.openUntil', { date })}</Detail>}
    >
      <Facts entry={invitation} />
      <SendAgainButton invitation={invitation} ensembleId={ensemble.id} />
    </ExpandingRow>
  );
}

export function RosterRow({
  entry,
  ensemble,
}: {
  entry: RosterEntry;
  ensemble: EnsembleSummary;
}): ReactNode {
  return entry.kind === 'member' ? (
    <MemberRow member={entry} />
  ) : (
    <InvitedRow invitation={entry} ensemble={ensemble} />
  );
}
