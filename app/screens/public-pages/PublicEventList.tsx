import type { PublicEvent } from '@ripieno/contract/social/public-pages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { eventName } from '../../formatters/event-name.ts';
import { joinFacts } from '../../formatters/facts.ts';
import { useDates } from '../../formatters/use-dates.ts';
import { toWallClock } from '../../formatters/zones.ts';
import { Hairline } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { GroupHeading } from '../../widgets/GroupHeading.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { Row } from '../../widgets/Row.tsx';
import { DayMark } from '../events/DayMark.tsx';
import { useOpenAuthor } from '../network/use-open-author.ts';

const COLLAPSED_COUNT = 2;

interface PublicEventListProps {
  events: readonly PublicEvent[];
  /** Names each event's ensemble, and opens its public page on press. */
  linksToEnsemble?: boolean;
}

export function PublicEventList({ events, linksToEnsemble }: PublicEventListProps): ReactNode {
  const { t } = useTranslation(['schedule', 'social']);
  const dates = useDates();
  const openAuthor = useOpenAuthor();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_COUNT);
  const hiddenCount = events.length - visibleEvents.length;
  if (events.length === 0) return null;

  function renderEvent(event: PublicEvent): ReactNode {
    const { date } = toWallClock(event.startsAt, event.timeZone);
    const isCancelled = event.state === 'cancelled';
    return (
      <Row
        key={event.id}
        title={eventName(event, t)}
        detail={joinFacts(dates.shortDay(date), dates.timeRange(event, event.timeZone))}
        leading={<DayMark date={date} caption={dates.shortMonth(date)} isCancelled={isCancelled} />}
        struck={isCancelled}
        onPress={
          linksToEnsemble ? () => openAuthor({ type: 'ensemble', id: event.ensembleId }) : undefined
        }
      >
        {linksToEnsemble && <Remark icon="account-group-outline">{event.ensembleName}</Remark>}
        {!!event.venue && <Remark icon="map-marker-outline">{event.venue}</Remark>}
        {isCancelled && (
          <Remark icon="cancel" tone="no">
            {t('social:events.cancelled')}
          </Remark>
        )}
      </Row>
    );
  }

  return (
    <>
      <GroupHeading>{t('social:events.title')}</GroupHeading>
      {visibleEvents.map(renderEvent)}
      {hiddenCount > 0 && (
        <>
          <Button
            bare
            icon="chevron-down"
            label={t('social:events.showMore', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
          <Hairline />
        </>
      )}
    </>
  );
}
