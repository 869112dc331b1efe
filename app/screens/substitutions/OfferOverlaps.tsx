import type { ReceivedOffer } from '@ripieno/contract/substitutions/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { eventName } from '../../formatters/event-name.ts';
import { joinFacts } from '../../formatters/facts.ts';
import { useDates } from '../../formatters/use-dates.ts';
import { toWallClock } from '../../formatters/zones.ts';
import { useExpectedEvents } from '../../model/answers.ts';
import { useHome } from '../../model/home.ts';
import { findOverlappingEvent } from '../../model/overlaps.ts';
import { Remark } from '../../widgets/Remark.tsx';

/** One warning for each offered event that overlaps an event in the user's own schedule. */
export function OfferOverlaps({ offer }: { offer: ReceivedOffer }): ReactNode {
  const { t } = useTranslation('schedule');
  const dates = useDates();
  const { events = [], ensembles = [] } = useHome().data ?? {};
  const expectedEvents = useExpectedEvents(events);

  return offer.events.map(offeredEvent => {
    const ownEvent = findOverlappingEvent(offeredEvent, expectedEvents);
    if (!ownEvent) return null;
    const day = dates.shortDay(toWallClock(offeredEvent.startsAt, offer.timeZone).date);
    const warning = t('home.overlapsElsewhere', {
      event: eventName(ownEvent, t),
      ensemble: ensembles.find(({ id }) => id === ownEvent.ensembleId)?.name ?? '',
    });
    return (
      <Remark key={offeredEvent.id} icon="alert-outline" tone="late">
        {joinFacts(day, warning)}
      </Remark>
    );
  });
}
