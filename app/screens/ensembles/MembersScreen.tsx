import { useNavigation } from '@react-navigation/native';
import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import { permits } from '@ripieno/contract/ensembles/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { useEnsembleChoice } from '../../contexts/ensemble-choice.tsx';
import { useUser } from '../../contexts/session.tsx';
import { joinFacts } from '../../formatters/facts.ts';
import { useEnsemble } from '../../model/ensembles.ts';
import { useSentInvitations } from '../../model/invitations.ts';
import { useMembers } from '../../model/members.ts';
import { Padded } from '../../theme/primitives.ts';
import { useWide } from '../../theme/use-wide.ts';
import { Banner } from '../../widgets/Banner.tsx';
import { Button } from '../../widgets/Button.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { EnsembleSwitcher } from '../../widgets/EnsembleSwitcher.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { Roster } from './Roster.tsx';

const SwitcherRow = styled(Padded)`
  padding-top: 0px;
  padding-bottom: 6px;
`;

function EnsembleMembers({ summary }: { summary: EnsembleSummary }): ReactNode {
  const { t } = useTranslation(['ensembles', 'common']);
  const navigation = useNavigation();
  const wide = useWide();
  const { ensembles } = useEnsembleChoice();
  const ensembleQuery = useEnsemble(summary.id);
  const membersQuery = useMembers(summary.id);
  const invitationsQuery = useSentInvitations(summary);
  const isAdmin = permits(summary.permission, 'admin');
  const invitations = invitationsQuery.data?.invitations;
  const memberCount = membersQuery.data?.members.length ?? 0;
  const invitedCount = invitations?.length ?? 0;

  const invite = (): void => navigation.navigate('Invite', { ensembleId: summary.id });
  const refresh = (): Promise<unknown> =>
    Promise.all([
      ensembleQuery.refetch(),
      membersQuery.refetch(),
      isAdmin && invitationsQuery.refetch(),
    ]);

  const invitationsFailure = invitationsQuery.isLoadingError && (
    <Banner action={{ label: t('common:retry'), onPress: () => void refresh() }}>
      {t('members.invitationsFailed')}
    </Banner>
  );
  const firstStep = memberCount === 1 && invitations?.length === 0 && (
    <EmptyState
      icon="account-group-outline"
      title={t('members.alone')}
      text={t('members.aloneText')}
      action={{ label: t('members.inviteFirst'), icon: 'account-plus-outline', onPress: invite }}
    />
  );

  return (
    <Screen
      title={t('members.title')}
      subtitle={joinFacts(
        wide && summary.name,
        memberCount > 0 && t('members.count', { count: memberCount }),
        invitedCount > 0 && t('members.invitedCount', { count: invitedCount }),
      )}
      actions={
        isAdmin && (
          <Button icon="account-plus-outline" label={t('members.invite')} onPress={invite} />
        )
      }
      header={
        !wide &&
        ensembles.length > 1 && (
          <SwitcherRow>
            <EnsembleSwitcher boxed />
          </SwitcherRow>
        )
      }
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
                header={invitationsFailure}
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
  const navigation = useNavigation();
  const { email, kind } = useUser();
  const { current, query } = useEnsembleChoice();
  if (current) return <EnsembleMembers key={current.id} summary={current} />;

  const create = {
    label: t('members.create'),
    onPress: () => navigation.navigate('CreateEnsemble'),
  };
  return (
    <Screen title={t('members.title')}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="account-group-outline"
            title={t('members.none')}
            text={t(kind === 'musician' ? 'members.noneText' : 'members.noneAudienceText', {
              email,
            })}
            action={kind === 'musician' ? create : undefined}
          />
        )}
      </QueryView>
    </Screen>
  );
}
