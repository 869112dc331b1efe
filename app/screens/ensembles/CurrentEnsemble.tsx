import { useNavigation } from '@react-navigation/native';
import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { useEnsembleChoice } from '../../contexts/ensemble-choice.tsx';
import { useUser } from '../../contexts/session.tsx';
import { Padded } from '../../theme/primitives.ts';
import { useWide } from '../../theme/use-wide.ts';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { EnsembleSwitcher } from '../../widgets/EnsembleSwitcher.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Screen } from '../../widgets/Screen.tsx';

interface CurrentEnsembleProps {
  title: string;
  children(ensemble: EnsembleSummary): ReactNode;
}

const SwitcherRow = styled(Padded)`
  padding-top: 0px;
  padding-bottom: 6px;
`;

/** For a screen's header, where no sidebar offers the choice. */
export function PhoneSwitcher(): ReactNode {
  const wide = useWide();
  const { ensembles } = useEnsembleChoice();
  if (wide || ensembles.length < 2) return null;
  return (
    <SwitcherRow>
      <EnsembleSwitcher boxed />
    </SwitcherRow>
  );
}

/** A screen about the chosen ensemble, or the way to get one. */
export function CurrentEnsemble({ title, children }: CurrentEnsembleProps): ReactNode {
  const { t } = useTranslation('ensembles');
  const navigation = useNavigation();
  const { email, kind } = useUser();
  const { current, query } = useEnsembleChoice();
  if (current) return children(current);

  const create = {
    label: t('members.create'),
    onPress: () => navigation.navigate('CreateEnsemble'),
  };
  return (
    <Screen title={title}>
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
