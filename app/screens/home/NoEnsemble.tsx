import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { Button } from '../../widgets/Button.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';

export function NoEnsemble(): ReactNode {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { kind, email } = useUser();
  if (kind === 'audience')
    return (
      <EmptyState icon="music" title={t('home.audience.title')} text={t('home.audience.text')} />
    );
  return (
    <EmptyState
      icon="account-group-outline"
      title={t('home.noEnsemble.title')}
      text={t('home.noEnsemble.text', { email })}
      action={{
        label: t('home.noEnsemble.action'),
        icon: 'plus',
        onPress: () => navigation.navigate('CreateEnsemble'),
      }}
    >
      <Button
        icon="map-outline"
        label={t('home.noEnsemble.find')}
        onPress={() => navigation.navigate('Network', { tab: 'map' })}
      />
    </EmptyState>
  );
}
