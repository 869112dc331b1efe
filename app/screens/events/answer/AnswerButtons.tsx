import type { EventSummary } from '@ripieno/contract/schedule/events';
import { ANSWERS } from '@ripieno/contract/schedule/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../contexts/device.tsx';
import { eventName } from '../../../formatters/event-name.ts';
import { useDates } from '../../../formatters/use-dates.ts';
import { toWallClock } from '../../../formatters/zones.ts';
import { useIsAnswerWaiting, useSubmitAnswer } from '../../../model/answers.ts';
import { Inline } from '../../../theme/primitives.ts';
import { Button } from '../../../widgets/Button.tsx';
import { Remark } from '../../../widgets/Remark.tsx';
import { ANSWER_ICONS } from './answer-icons.ts';

interface AnswerButtonsProps {
  event: EventSummary;
  zone: string;
  onAnswer?(): void;
}

export function AnswerButtons({ event, zone, onAnswer }: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation('schedule');
  const device = useDevice();
  const day = useDates().longDay(toWallClock(event.startsAt, zone).date);
  const submitAnswer = useSubmitAnswer(event);
  return (
    <>
      <Inline role="group" aria-label={t('answer.group', { event: eventName(event, t), day })}>
        {ANSWERS.map(answer => {
          const chosen = answer === event.answer;
          const { icon, tone } = ANSWER_ICONS[answer];
          return (
            <Button
              key={answer}
              grow
              label={t(`answers.${answer}`)}
              icon={icon}
              tone={chosen ? tone : 'accent'}
              chosen={chosen}
              quiet={event.answer !== 'pending'}
              onPress={() => {
                device.haptic('selection');
                submitAnswer(answer);
                onAnswer?.();
              }}
            />
          );
        })}
      </Inline>
      <WaitingRemark eventId={event.id} />
    </>
  );
}

function WaitingRemark({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation('offline');
  const isWaiting = useIsAnswerWaiting(eventId);
  return (
    isWaiting && (
      <Remark icon="cloud-upload-outline" tone="late">
        {t('answer.waiting')}
      </Remark>
    )
  );
}
