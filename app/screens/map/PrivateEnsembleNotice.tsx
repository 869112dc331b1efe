import { useNavigation } from '@react-navigation/native';
import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../widgets/Notice.tsx';

/** Tells an admin why nobody outside can see what they are editing. */
export function PrivateEnsembleNotice({ ensemble }: { ensemble: EnsembleSummary }): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const openSettings = (): void => navigation.navigate('EditEnsemble', { ensembleId: ensemble.id });
  if (ensemble.isPublic) return null;
  return (
    <Notice
      tone="late"
      icon="lock-outline"
      action={{ label: t('listing.settings'), onPress: openSettings }}
    >
      {t('listing.private')}
    </Notice>
  );
}
