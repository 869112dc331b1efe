import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerQueue } from '../../../contexts/answer-queue.tsx';
import { useEnsembleTimeZone } from '../../../contexts/ensemble-choice.tsx';
import { eventName } from '../../../formatters/event-name.ts';
import { useDates } from '../../../formatters/use-dates.ts';
import { toWallClock } from '../../../formatters/zones.ts';
import { useFirstRejectedAnswer } from '../../../model/answers.ts';
import type { QueuedAnswer } from '../../../services/answer-queue.ts';
import { Body, Detail } from '../../../theme/primitives.ts';
import { Banner } from '../../../widgets/Banner.tsx';

/** Shows the queued answers that the server did not apply, one at a time, until each is dismissed. */
export function RejectedAnswerBanner(): ReactNode {
  const entry = useFirstRejectedAnswer();
  return entry && <RejectedAnswer entry={entry} />;
}

function RejectedAnswer({ entry }: { entry: QueuedAnswer }): ReactNode {
  const { t } = useTranslation('offline');
  const { t: translateSchedule } = useTranslation('schedule');
  const dates = useDates();
  const queue = useAnswerQueue();
  const zone = useEnsembleTimeZone(entry.event.ensembleId);

  const { event, answer, refusalMessage } = entry;
  const dismissAction = { label: t('answer.dismiss'), onPress: () => queue.removeEntry(entry) };
  return (
    <Banner tone="danger" action={dismissAction}>
      <Body>
        {t('answer.rejected', {
          answer: translateSchedule(`answers.${answer}`),
          event: eventName(event, translateSchedule),
          day: dates.longDay(toWallClock(event.startsAt, zone).date),
        })}
      </Body>
      <Detail>{refusalMessage ?? t('answer.superseded')}</Detail>
    </Banner>
  );
}
