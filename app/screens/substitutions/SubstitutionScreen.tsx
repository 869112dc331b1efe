import { permits } from '@ripieno/contract/ensembles/terms';
import type { Substitution } from '@ripieno/contract/substitutions/schemas';
import type { SentOfferState } from '@ripieno/contract/substitutions/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEnsemble } from '../../model/ensembles.ts';
import { useSubstitution, useWithdrawSubstitution } from '../../model/substitutions.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import type { Tone } from '../../theme/palettes.ts';
import { Body, Detail, Stack } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { useConfirm } from '../../widgets/confirm.tsx';
import { Notice } from '../../widgets/Notice.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { EventFact } from '../events/EventFact.tsx';
import { ApprovalPanel } from './ApprovalPanel.tsx';
import { SummaryFacts } from './SummaryFacts.tsx';
import { useSubstitutionStatus } from './use-substitution-status.ts';

const OFFER_TONES: Partial<Record<SentOfferState, Tone>> = {
  accepted: 'yes',
  awaiting_approval: 'late',
  declined: 'no',
  backed_out: 'no',
};

interface SubstitutionProps {
  substitution: Substitution;
}

function StatusNotice({ substitution }: SubstitutionProps): ReactNode {
  const { icon, tone, text } = useSubstitutionStatus(substitution);
  return (
    <Notice icon={icon} tone={tone}>
      {text}
    </Notice>
  );
}

function SentOffers({ substitution }: SubstitutionProps): ReactNode {
  const { t } = useTranslation('substitutions');
  if (substitution.offers.length === 0) return null;
  return (
    <EventFact icon="account-group-outline" label={t('facts.players')}>
      <Stack $gap={4}>
        {substitution.offers.map(({ userId, name, state }) => (
          <View key={userId}>
            <Body>{name}</Body>
            <Detail $tone={OFFER_TONES[state]}>{t(`offerStates.${state}`)}</Detail>
          </View>
        ))}
      </Stack>
    </EventFact>
  );
}

function WithdrawButton({ substitution: { id, state } }: SubstitutionProps): ReactNode {
  const { t } = useTranslation('substitutions');
  const confirm = useConfirm();
  const withdraw = useWithdrawSubstitution(id);
  if (state !== 'open' && state !== 'filled') return null;

  const label = t(`withdraw.${state}.action`);
  const question = {
    title: t(`withdraw.${state}.question`),
    text: t(`withdraw.${state}.text`),
    confirmLabel: label,
    danger: true,
  };

  async function confirmWithdrawal(): Promise<void> {
    if (await confirm(question)) withdraw.mutate();
  }

  return (
    <Button
      tone="danger"
      icon="close"
      label={label}
      busy={withdraw.isPending}
      onPress={() => void confirmWithdrawal()}
    />
  );
}

export default function SubstitutionScreen({
  route,
  navigation,
}: ScreenProps<'Substitution'>): ReactNode {
  const { substitutionId } = route.params;
  const { t } = useTranslation('substitutions');
  const query = useSubstitution(substitutionId);
  const substitution = query.data;
  const isAdmin = permits(useEnsemble(substitution?.ensembleId).data?.permission, 'admin');
  if (!substitution) return <WaitingScreen title={t('title')} queries={[query]} />;

  const isOpen = substitution.state === 'open';
  return (
    <Screen
      layout="form"
      title={substitution.roleName}
      subtitle={substitution.ensembleName}
      onRefresh={query.refetch}
    >
      <StatusNotice substitution={substitution} />
      {isOpen && isAdmin && <ApprovalPanel substitution={substitution} />}
      <SentOffers substitution={substitution} />
      <SummaryFacts summary={substitution} />
      {isOpen && (
        <Button
          icon="account-plus-outline"
          label={t('search.askMore')}
          onPress={() => navigation.navigate('AskMorePlayers', { substitutionId })}
        />
      )}
      <WithdrawButton substitution={substitution} />
    </Screen>
  );
}
