import type { Language } from '@ripieno/contract/languages';
import type { SubstitutionSummary } from '@ripieno/contract/substitutions/schemas';
import { EventWording, type EventOutline, type Facts } from '../events/event-wording.ts';
import { translator } from '../platform/texts.ts';

/** The role, town, dates and note, for a mail or a page. A date in `visibleEvents` gets its venue. */
export function formatFacts(
  summary: SubstitutionSummary,
  language: Language,
  visibleEvents: EventOutline[] = [],
): Facts {
  const t = translator(language);
  const wording = new EventWording(language, summary.timeZone);
  const [firstVenue = '', ...otherVenues] = new Set(visibleEvents.map(({ venue }) => venue));
  const sharedVenue = otherVenues.length === 0 ? firstVenue : '';
  const dates = summary.events.map(event => {
    const outline = { ...event, title: '', venue: '' };
    const when = wording.when(outline);
    const call = wording.call(outline);
    const time = call ? t('substitutions:facts.withCall', { when, call }) : when;
    const venue = !sharedVenue && visibleEvents.find(({ id }) => id === event.id)?.venue;
    return { label: wording.name(outline), value: venue ? `${time}\n${venue}` : time };
  });
  return [
    { label: t('substitutions:facts.role'), value: summary.roleName },
    { label: t('substitutions:facts.town'), value: summary.city },
    { label: t('schedule:facts.venue'), value: sharedVenue },
    ...dates,
    { label: t('substitutions:facts.note'), value: summary.note },
  ].filter(({ value }) => value);
}
