import { useNavigation } from '@react-navigation/native';
import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnsembleChoice } from '../../contexts/ensemble-choice.tsx';
import { useUser } from '../../contexts/session.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Screen } from '../../widgets/Screen.tsx';

interface CurrentEnsembleProps {
  title: string;
  children(ensemble: EnsembleSummary): ReactNode;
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
