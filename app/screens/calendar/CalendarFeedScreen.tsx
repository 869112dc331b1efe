import type { CalendarLink } from '@ripieno/contract/schedule/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useDevice } from '../../contexts/device.tsx';
import {
  subscriptionUrl,
  useCalendarLink,
  useRegenerateCalendarLink,
} from '../../model/calendar.ts';
import {
  Body,
  Caption,
  Detail,
  Grow,
  Hairline,
  Inline,
  InputBox,
  Padded,
  Stack,
} from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { useConfirm } from '../../widgets/confirm.tsx';
import { Help } from '../../widgets/Help.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { useCopyText } from '../../widgets/use-copy-text.ts';

const HELP_TOPICS = ['apple', 'google', 'outlook', 'delay'] as const;

export default function CalendarFeedScreen(): ReactNode {
  const { t } = useTranslation('schedule');
  const link = useCalendarLink();
  return (
    <Screen title={t('calendar.title')} layout="form">
      <Body>{t('calendar.intro')}</Body>
      <QueryView query={link}>{data => <FeedAddress link={data} />}</QueryView>
      <Stack $gap={0}>
        {HELP_TOPICS.map(topic => (
          <Help key={topic} title={t(`calendar.help.${topic}.title`)}>
            {t(`calendar.help.${topic}.text`)}
          </Help>
        ))}
      </Stack>
      <Hairline />
      <Detail>{t('calendar.secret')}</Detail>
      <RegenerateButton />
    </Screen>
  );
}

function FeedAddress({ link }: { link: CalendarLink }): ReactNode {
  const { t } = useTranslation('schedule');
  const device = useDevice();
  const copyText = useCopyText(t('calendar.copied'));

  function subscribe(): void {
    device
      .openUrl(subscriptionUrl(link))
      .catch(() => Toast.show({ type: 'error', text1: t('calendar.subscribeFailed') }));
  }

  return (
    <Stack>
      <Caption>{t('calendar.address')}</Caption>
      <InputBox>
        <Grow>
          <Padded>
            <Body selectable>{link.url}</Body>
          </Padded>
        </Grow>
      </InputBox>
      <Inline>
        <Button
          grow
          filled
          icon="calendar-plus"
          label={t('calendar.subscribe')}
          onPress={subscribe}
        />
        <Button
          grow
          icon="content-copy"
          label={t('calendar.copy')}
          onPress={() => copyText(link.url)}
        />
      </Inline>
    </Stack>
  );
}

function RegenerateButton(): ReactNode {
  const { t } = useTranslation('schedule');
  const confirm = useConfirm();
  const regenerate = useRegenerateCalendarLink();

  async function askFirst(): Promise<void> {
    const agreed = await confirm({
      title: t('calendar.regenerateTitle'),
      text: t('calendar.regenerateText'),
      confirmLabel: t('calendar.regenerateConfirm'),
      danger: true,
    });
    if (!agreed) return;
    regenerate.mutate(undefined, {
      onSuccess: () => Toast.show({ type: 'success', text1: t('calendar.regenerated') }),
    });
  }

  return (
    <Button
      tone="danger"
      icon="refresh"
      label={t('calendar.regenerate')}
      busy={regenerate.isPending}
      onPress={() => void askFirst()}
    />
  );
}
