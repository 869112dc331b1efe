import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { Banner } from '../../widgets/Banner.tsx';

/** Shows until the user's address is confirmed. */
export function ConfirmBanner(): ReactNode {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { emailConfirmed, kind } = useUser();
  if (emailConfirmed) return null;
  return (
    <Banner
      icon="email-outline"
      action={{ label: t('confirm.enterCode'), onPress: () => navigation.navigate('EnterCode') }}
    >
      {t(kind === 'audience' ? 'confirm.audienceBanner' : 'confirm.banner')}
    </Banner>
  );
}
