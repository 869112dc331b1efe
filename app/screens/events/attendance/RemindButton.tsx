import type { EventSummary } from '@ripieno/contract/schedule/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { takesAnswers } from '../../../model/answers.ts';
import { useAskNow, useAttendance } from '../../../model/attendance.ts';
import { useNow } from '../../../model/use-now.ts';
import { Button } from '../../../widgets/Button.tsx';
import { useConfirm } from '../../../widgets/confirm.tsx';

/** Sends the attendance request now, to those who have not answered. */
export function RemindButton({ event }: { event: EventSummary }): ReactNode {
  const { t } = useTranslation('schedule');
  const confirm = useConfirm();
  const askNow = useAskNow(event.id);
  const pending = useAttendance(event.id).data?.counts.pending ?? 0;
  const open = takesAnswers(event, useNow());
  if (!open || pending === 0) return null;

  async function askFirst(): Promise<void> {
    const agreed = await confirm({
      title: t('attendance.askTitle', { count: pending }),
      text: t('attendance.askText'),
      confirmLabel: t('attendance.askNow'),
    });
    if (!agreed) return;
    askNow.mutate(undefined, {
      onSuccess: ({ asked }) =>
        Toast.show({ type: 'success', text1: t('attendance.asked', { count: asked }) }),
    });
  }

  return (
    <Button
      icon="bell-ring-outline"
      label={t('attendance.remind', { pending })}
      busy={askNow.isPending}
      onPress={() => void askFirst()}
    />
  );
}
