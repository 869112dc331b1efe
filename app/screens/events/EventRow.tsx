import type { EventSummary } from '@ripieno/contract/schedule/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { eventName } from '../../formatters/event-name.ts';
import { joinFacts } from '../../formatters/facts.ts';
import { useDates } from '../../formatters/use-dates.ts';
import { toWallClock } from '../../formatters/zones.ts';
import { Body } from '../../theme/primitives.ts';
import { useWide } from '../../theme/use-wide.ts';
import { Remark } from '../../widgets/Remark.tsx';
import { Row, type RowProps } from '../../widgets/Row.tsx';
import { DayMark } from './DayMark.tsx';

interface EventRowProps extends Pick<RowProps, 'selected' | 'onPress' | 'children' | 'footer'> {
  event: EventSummary;
  zone: string;
}

export function EventRow({ event, zone, children, ...row }: EventRowProps): ReactNode {
  const { t } = useTranslation('schedule');
  const dates = useDates();
  const wide = useWide();
  const { date } = toWallClock(event.startsAt, zone);
  const cancelled = event.state === 'cancelled';
  return (
    <Row
      {...row}
      title={eventName(event, t)}
      struck={cancelled}
      trailing={wide ? null : undefined}
      leading={<DayMark date={date} caption={dates.weekday(date)} isCancelled={cancelled} />}
    >
      <Body $tone="muted" numberOfLines={2}>
        {joinFacts(dates.timeRange(event, zone), event.venue)}
      </Body>
      {children}
      {cancelled && (
        <Remark icon="cancel" tone="no" lines={3}>
          {t('event.cancelled', { reason: event.cancelReason ?? '' })}
        </Remark>
      )}
    </Row>
  );
}
