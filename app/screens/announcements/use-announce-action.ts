import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../widgets/Button.tsx';

export function useAnnounceAction(): Action {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  return {
    icon: 'bullhorn-outline',
    label: t('announcements.add'),
    onPress: () => navigation.navigate('NewAnnouncement'),
  };
}
