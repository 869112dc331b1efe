import type { EventSummary } from '@ripieno/contract/schedule/events';
import type { TFunction } from 'i18next';

export function eventName(
  event: Pick<EventSummary, 'title' | 'type'>,
  t: TFunction<'schedule'>,
): string {
  return event.title || t(`types.${event.type}`);
}
