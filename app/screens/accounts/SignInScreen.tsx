import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Body, Hairline, Inline, Stack, Title } from '../../theme/primitives.ts';
import { useWide } from '../../theme/use-wide.ts';
import { Button } from '../../widgets/Button.tsx';
import { Logo } from '../../widgets/Logo.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { BarredNotice } from './BarredNotice.tsx';
import { ServerSetting } from './ServerSetting.tsx';
import { SignInForm } from './SignInForm.tsx';

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const navigation = useNavigation();
  const hasBrandPanel = useWide();
  const wordmark = (
    <Inline $gap={12}>
      <Logo width={52} />
      <Title $tone="accent">{t('common:appName')}</Title>
    </Inline>
  );
  return (
    <Screen
      title={t('signIn.title')}
      heading={hasBrandPanel ? undefined : wordmark}
      back={false}
      layout="form"
    >
      {!hasBrandPanel && (
        <Stack $gap={4}>
          <Title role="heading">{t('signIn.title')}</Title>
          <Body $tone="muted">{t('tagline')}</Body>
        </Stack>
      )}
      <BarredNotice />
      <SignInForm />
      <Hairline />
      <Stack>
        <Body $center $tone="muted">
          {t('signIn.newHere')}
        </Body>
        <Button label={t('signIn.create')} onPress={() => navigation.navigate('SignUp')} />
      </Stack>
      <ServerSetting />
    </Screen>
  );
}
