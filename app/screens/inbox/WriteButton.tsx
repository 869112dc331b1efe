import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type Action } from '../../widgets/Button.tsx';
import { Menu } from '../../widgets/Menu.tsx';
import { useComposeActions } from './use-compose-actions.ts';

export function WriteButton(): ReactNode {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const composing = useComposeActions();
  const writePrivately: Action = {
    label: t('private.new'),
    icon: 'account-outline',
    onPress: () => navigation.navigate('NewConversation'),
  };
  const button = (onPress: () => void): ReactNode => (
    <Button icon="pencil-outline" label={t('write')} onPress={onPress} />
  );
  if (composing.length === 0) return button(writePrivately.onPress);
  return <Menu label={t('write')} items={[...composing, writePrivately]} trigger={button} />;
}
