import type { NotificationPref } from '@ripieno/contract/accounts/notification-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangePref, useNotificationSettings } from '../../model/notification-settings.ts';
import { Detail, Hairline, RowTitle, Stack } from '../../theme/primitives.ts';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { Switch } from '../../widgets/Switch.tsx';
import { PermissionNotice } from './PermissionNotice.tsx';

function ChannelSwitch({
  pref,
  channel,
}: {
  pref: NotificationPref;
  channel: 'push' | 'email';
}): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const { mutate, isPending, variables } = useChangePref();
  const label = t(`settings.${channel}`);
  return (
    <Switch
      label={label}
      spokenLabel={t('common:field.value', {
        label: t(`common:notificationCategories.${pref.category}`),
        value: label,
      })}
      value={!!(isPending ? variables : pref)[channel]}
      onChange={on => mutate({ category: pref.category, [channel]: on })}
    />
  );
}

export default function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const query = useNotificationSettings();
  return (
    <Screen title={t('settings.title')} layout="form">
      <PermissionNotice />
      <QueryView query={query}>
        {({ prefs }) =>
          prefs.map(pref => (
            <Stack key={pref.category}>
              <Stack $gap={0}>
                <RowTitle role="heading" aria-level={2}>
                  {t(`common:notificationCategories.${pref.category}`)}
                </RowTitle>
                <Detail>{t(`settings.covers.${pref.category}`)}</Detail>
                <ChannelSwitch pref={pref} channel="push" />
                <ChannelSwitch pref={pref} channel="email" />
              </Stack>
              <Hairline />
            </Stack>
          ))
        }
      </QueryView>
      <Detail>{t('settings.always')}</Detail>
    </Screen>
  );
}
