import { useNavigation } from '@react-navigation/native';
import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import { permits } from '@ripieno/contract/ensembles/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../formatters/facts.ts';
import { useEnsemble } from '../../model/ensembles.ts';
import { useSentInvitations } from '../../model/inviting.ts';
import { useMembers } from '../../model/members.ts';
import { useWide } from '../../theme/use-wide.ts';
import { Button, type Action } from '../../widgets/Button.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { useSaveActions } from '../../widgets/files/SaveButton.tsx';
import { Menu } from '../../widgets/Menu.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { CurrentEnsemble } from '../ensembles/CurrentEnsemble.tsx';
import { useSwitcherHeading } from '../ensembles/use-switcher-heading.tsx';
import { useGroupInvitations } from '../invitations/use-group-invitations.ts';
import { Roster } from './Roster.tsx';
import { RosterNotices } from './RosterNotices.tsx';

function EnsembleMembers({ summary }: { summary: EnsembleSummary }): ReactNode {
  const { t } = useTranslation('ensembles');
  const navigation = useNavigation();
  const wide = useWide();
  const heading = useSwitcherHeading({ title: t('members.title') });
  const ensembleQuery = useEnsemble(summary.id);
  const membersQuery = useMembers(summary.id);
  const invitationsQuery = useSentInvitations(summary);
  const isAdmin = permits(summary.permission, 'admin');
  const invitations = invitationsQuery.data?.invitations;
  const memberCount = membersQuery.data?.members.length ?? 0;
  const invitedCount = invitations?.length ?? 0;
  const { importList, joinLink } = useGroupInvitations(summary.id);
  const [save] = useSaveActions({
    path: `/ensembles/${summary.id}/members.csv`,
    name: `${t('members.exportName', { name: summary.name })}.csv`,
    mime: 'text/csv',
  });
  const invite: Action = {
    icon: 'account-plus-outline',
    label: t('members.invite'),
    onPress: () => navigation.navigate('Invite', { ensembleId: summary.id }),
  };
  const more = [
    ...(isAdmin ? [importList, joinLink] : []),
    ...(permits(summary.permission, 'organizer') ? [{ ...save, label: t('members.export') }] : []),
  ];
  const refresh = (): Promise<unknown> =>
    Promise.all([
      ensembleQuery.refetch(),
      membersQuery.refetch(),
      isAdmin && invitationsQuery.refetch(),
    ]);

  const firstStep = memberCount === 1 && invitations?.length === 0 && (
    <EmptyState
      icon="account-group-outline"
      title={t('members.alone')}
      text={t('members.aloneText')}
      action={importList}
    >
      <Button {...invite} label={t('members.inviteFirst')} />
    </EmptyState>
  );

  return (
    <Screen
      title={t('members.title')}
      subtitle={joinFacts(
        (wide || !!heading) && summary.name,
        memberCount > 0 && t('members.count', { count: memberCount }),
        !heading && invitedCount > 0 && t('members.invitedCount', { count: invitedCount }),
      )}
      actions={
        <>
          {isAdmin && <Button {...invite} iconOnly={!wide} />}
          <Menu label={t('members.more')} items={more} />
        </>
      }
      heading={heading}
      layout="fill"
    >
      <QueryView query={ensembleQuery}>
        {ensemble => (
          <QueryView query={membersQuery}>
            {({ members }) => (
              <Roster
                ensemble={ensemble}
                members={members}
                invitations={invitations}
                header={isAdmin && <RosterNotices ensemble={summary} />}
                footer={firstStep}
                onRefresh={refresh}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

export default function MembersScreen(): ReactNode {
  const { t } = useTranslation('ensembles');
  return (
    <CurrentEnsemble title={t('members.title')}>
      {ensemble => <EnsembleMembers key={ensemble.id} summary={ensemble} />}
    </CurrentEnsemble>
  );
}
