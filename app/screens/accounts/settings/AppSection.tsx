import { useNavigation } from '@react-navigation/native';
import { type Language, LANGUAGES } from '@ripieno/contract/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../contexts/session.tsx';
import { useChangeAccount } from '../../../model/account-settings.ts';
import { Detail, Inline, Stack } from '../../../theme/primitives.ts';
import { THEME_CHOICES, useThemeChoice } from '../../../theme/theme-choice.tsx';
import { Button } from '../../../widgets/Button.tsx';
import { Row } from '../../../widgets/Row.tsx';
import { DialogRow, Section, type SettingFormProps } from './Section.tsx';

/** Each in itself, so that anyone finds their own. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  nl: 'Nederlands',
  es: 'Español',
};

function LanguageChoice({ onDone }: SettingFormProps): ReactNode {
  const { t } = useTranslation('accounts');
  const user = useUser();
  const { mutate, isPending, variables } = useChangeAccount();
  return (
    <>
      <Detail>{t('account.languageHint')}</Detail>
      <Stack role="radiogroup" aria-label={t('account.language')}>
        {LANGUAGES.map(language => (
          <Button
            key={language}
            role="radio"
            label={LANGUAGE_NAMES[language]}
            chosen={language === user.language}
            busy={isPending && language === variables.language}
            onPress={() => mutate({ language }, { onSuccess: onDone })}
          />
        ))}
      </Stack>
    </>
  );
}

function ThemeButtons(): ReactNode {
  const { t } = useTranslation('accounts');
  const { choice, choose } = useThemeChoice();
  return (
    <Inline role="radiogroup" aria-label={t('account.theme')}>
      {THEME_CHOICES.map(theme => (
        <Button
          grow
          quiet
          key={theme}
          role="radio"
          label={t(`account.themes.${theme}`)}
          chosen={theme === choice}
          onPress={() => choose(theme)}
        />
      ))}
    </Inline>
  );
}

export function AppSection(): ReactNode {
  const { t } = useTranslation(['accounts', 'notifications']);
  const navigation = useNavigation();
  const { kind, language } = useUser();
  return (
    <Section title={t('account.app')}>
      <Row
        icon="bell-outline"
        title={t('notifications:settings.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      {kind === 'musician' && (
        <Row
          icon="calendar-sync-outline"
          title={t('account.calendar')}
          onPress={() => navigation.navigate('CalendarFeed')}
        />
      )}
      <DialogRow
        icon="translate"
        title={t('account.language')}
        detail={LANGUAGE_NAMES[language]}
        content={LanguageChoice}
      />
      <Row icon="theme-light-dark" title={t('account.theme')} footer={<ThemeButtons />} />
    </Section>
  );
}
