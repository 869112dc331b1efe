import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession, useUser } from '../../contexts/session.tsx';
import {
  Body,
  Caption,
  Detail,
  Grow,
  Hairline,
  Inline,
  RowTitle,
  Stack,
} from '../../theme/primitives.ts';
import { THEME_CHOICES, useThemeChoice } from '../../theme/theme-choice.tsx';
import { Button } from '../../widgets/Button.tsx';
import { Icon } from '../../widgets/Icon.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { ConfirmBanner } from './ConfirmBanner.tsx';

function ThemeButtons(): ReactNode {
  const { t } = useTranslation('accounts');
  const { choice, choose } = useThemeChoice();
  return (
    <Stack>
      <Caption role="heading" aria-level={2}>
        {t('account.theme')}
      </Caption>
      <Inline role="radiogroup" aria-label={t('account.theme')}>
        {THEME_CHOICES.map(theme => (
          <Button
            grow
            key={theme}
            role="radio"
            label={t(`account.themes.${theme}`)}
            chosen={theme === choice}
            onPress={() => choose(theme)}
          />
        ))}
      </Inline>
    </Stack>
  );
}

export default function AccountScreen(): ReactNode {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { signOut } = useSession();
  const user = useUser();
  return (
    <Screen title={t('account.title')} header={<ConfirmBanner />} layout="form">
      <Inline $gap={12}>
        <Icon name="account-circle-outline" tone="accent" size={56} />
        <Grow>
          <RowTitle>{user.name}</RowTitle>
          <Body selectable $tone="muted">
            {user.email}
          </Body>
          <Detail>{t(`account.kinds.${user.kind}`)}</Detail>
        </Grow>
      </Inline>
      <Hairline />
      <ThemeButtons />
      <Hairline />
      {user.kind === 'musician' && (
        <>
          <Stack $gap={4}>
            <Button
              icon="calendar-sync-outline"
              label={t('account.calendar')}
              onPress={() => navigation.navigate('CalendarFeed')}
            />
            <Detail>{t('account.calendarDetail')}</Detail>
          </Stack>
          <Hairline />
        </>
      )}
      <Button icon="logout" tone="danger" label={t('signOut')} onPress={() => void signOut()} />
    </Screen>
  );
}
