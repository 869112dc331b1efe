import { useNavigation } from '@react-navigation/native';
import { permits } from '@ripieno/contract/ensembles/terms';
import { useTranslation } from 'react-i18next';
import { useEnsembleChoice } from '../../contexts/ensemble-choice.tsx';
import type { Action } from '../../widgets/Button.tsx';

/** One for each ensemble to which the user may write. */
export function useComposeActions(): Action[] {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  return useEnsembleChoice()
    .ensembles.filter(({ permission }) => permits(permission, 'organizer'))
    .map(({ id, name }) => ({
      label: t('writeTo', { name }),
      icon: 'account-group-outline',
      onPress: () => navigation.navigate('Compose', { ensembleId: id }),
    }));
}
