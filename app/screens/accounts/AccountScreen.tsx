import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { Body, Detail, Grow, Inline, RowTitle } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { Avatar } from '../../widgets/files/Avatar.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { ConfirmBanner } from './ConfirmBanner.tsx';
import { AppSection } from './settings/AppSection.tsx';
import { DataSection } from './settings/DataSection.tsx';
import { ProfileSection } from './settings/ProfileSection.tsx';
import { SignInSection } from './settings/SignInSection.tsx';
import { useSignOut } from './use-sign-out.ts';

export default function AccountScreen(): ReactNode {
  const { t } = useTranslation('accounts');
  const signOut = useSignOut();
  const user = useUser();
  return (
    <Screen
      layout="form"
      title={t('account.title')}
      header={<ConfirmBanner />}
      actions={<Button icon="logout" label={t('signOut')} onPress={() => void signOut()} />}
    >
      <Inline $gap={12}>
        <Avatar name={user.name} size={64} />
        <Grow>
          <RowTitle>{user.name}</RowTitle>
          <Body selectable $tone="muted">
            {user.email}
          </Body>
          <Detail>{t(`account.kinds.${user.kind}`)}</Detail>
        </Grow>
      </Inline>
      <ProfileSection />
      <AppSection />
      <SignInSection />
      <DataSection />
    </Screen>
  );
}
