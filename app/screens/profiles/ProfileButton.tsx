import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../widgets/Button.tsx';

export function ProfileButton({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  return (
    <Button
      icon="account-outline"
      label={t('profile.title')}
      onPress={() => navigation.navigate('Profile', { userId })}
    />
  );
}
