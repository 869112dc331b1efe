import type { EventSummary } from '@ripieno/contract/schedule/events';
import type { Home } from '@ripieno/contract/schedule/home';
import { useTranslation } from 'react-i18next';
import { eventName } from '../../formatters/event-name.ts';
import { useDates } from '../../formatters/use-dates.ts';
import { useExpectedEvents } from '../../model/answers.ts';
import { findOverlaps } from '../../model/overlaps.ts';

/** The returned function gives the warning for an event that overlaps another of `home`. */
export function useOverlapWarnings(
  home: Home | undefined,
): (event: EventSummary) => string | undefined {
  const { t } = useTranslation('schedule');
  const dates = useDates();
  const overlaps = findOverlaps(useExpectedEvents(home?.events ?? []));

  return event => {
    const other = overlaps.get(event.id);
    const ensemble = other && home?.ensembles.find(({ id }) => id === other.ensembleId);
    if (!other || !ensemble) return undefined;
    const name = eventName(other, t);
    return other.ensembleId === event.ensembleId
      ? t('home.overlaps', { event: name, time: dates.time(other.startsAt, ensemble.timeZone) })
      : t('home.overlapsElsewhere', { event: name, ensemble: ensemble.name });
  };
}
