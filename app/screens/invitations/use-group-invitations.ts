import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../widgets/Button.tsx';

/** The ways to bring in many players at once. */
export function useGroupInvitations(ensembleId: string): Record<'importList' | 'joinLink', Action> {
  const { t } = useTranslation('ensembles');
  const navigation = useNavigation();
  return {
    importList: {
      icon: 'table-arrow-down',
      label: t('import.title'),
      onPress: () => navigation.navigate('ImportMembers', { ensembleId }),
    },
    joinLink: {
      icon: 'qrcode',
      label: t('joinLink.title'),
      onPress: () => navigation.navigate('JoinLink', { ensembleId }),
    },
  };
}
