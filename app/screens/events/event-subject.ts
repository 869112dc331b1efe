import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import { permits } from '@ripieno/contract/ensembles/terms';
import type { EventDetail } from '@ripieno/contract/schedule/events';
import type { TFunction } from 'i18next';

/** What every part of an event's screen is given. */
export interface EventSubject {
  event: EventDetail;
  ensemble: Ensemble;
}

export function involvedNames({ event, ensemble }: EventSubject, t: TFunction<'schedule'>): string {
  if (event.sectionIds.length === 0) return t('event.everyone');
  return ensemble.sections
    .filter(({ id }) => event.sectionIds.includes(id))
    .map(({ name }) => name)
    .join(', ');
}

export function mayChange({ event, ensemble }: EventSubject): boolean {
  return event.state === 'scheduled' && permits(ensemble.permission, 'organizer');
}
