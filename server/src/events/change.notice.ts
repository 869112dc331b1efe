import { isDeepStrictEqual } from 'node:util';
import { screenPath } from '@ripieno/contract/screen-paths';
import { defineNotice, type Letter } from '../platform/notices/notice.ts';
import type { Translate } from '../platform/texts.ts';
import { listBriefings, type Briefing } from './briefings.queries.ts';
import { EventWording, outline, type EventOutline, type Facts } from './event-wording.ts';

function listDifferences(
  before: EventOutline,
  after: EventOutline,
  words: EventWording,
  t: Translate,
): Facts {
  const differences: Facts = [];
  const none = t('schedule:change.none');

  function compareField(label: string, format: (event: EventOutline) => string): void {
    const [was, is] = [format(before) || none, format(after) || none];
    if (was !== is)
      differences.push({ label, value: t('schedule:change.difference', { was, is }) });
  }

  // Formatting an instant is slow, so equal ones are skipped.
  if (before.startsAt !== after.startsAt || before.endsAt !== after.endsAt) {
    const style = words.date(before) === words.date(after) ? 'hours' : 'when';
    compareField(t('schedule:facts.when'), event => words[style](event));
  }
  compareField(t('schedule:facts.call'), event => words.call(event));
  compareField(t('schedule:facts.venue'), event => event.venue);
  return differences;
}

interface EventChange {
  event: Briefing;
  words: EventWording;
  /** The day for which the event was planned before the change. */
  day: string;
  differences: Facts;
}

/** The changed facts come first. The others follow, so that the mail describes the whole event. */
function listEventFacts({ event, words, differences }: EventChange): Facts {
  const changedLabels = differences.map(({ label }) => label);
  const unchanged = words.facts(event).filter(({ label }) => !changedLabels.includes(label));
  return [...differences, ...unchanged, ...words.listGivenAnswer(event)];
}

/** Differences that all the events share are listed once, above the dates. */
function listSeriesFacts(changes: EventChange[], t: Translate): Facts {
  const firstDifferences = changes[0]?.differences ?? [];
  if (changes.every(({ differences }) => isDeepStrictEqual(differences, firstDifferences)))
    return [
      ...firstDifferences,
      ...changes.map(({ event, words }) => words.formatListEntry(event)),
    ];
  return changes.map(({ event, words, day, differences }) => ({
    label: `${day} · ${words.name(event)}`,
    value: differences.map(fact => t('schedule:facts.line', fact)).join('\n'),
  }));
}

function formatSummary(facts: Facts, t: Translate): string {
  return facts.map(fact => t('schedule:facts.line', fact).replaceAll('\n', ' ')).join('\n');
}

/** Compares the events as they were with what they are when the notice goes out. */
export const changeNotice = defineNotice<{ earlier: EventOutline[] }>({
  name: 'events_changed',
  category: 'attendance',
  async compose({ earlier }, { sql, t, recipient, links, channel }) {
    if (!recipient.userId) return null;
    const earlierById = new Map(earlier.map(event => [event.id, event]));
    const changes = (await listBriefings(sql, recipient.userId, [...earlierById.keys()]))
      .filter(event => event.state === 'scheduled')
      .map(event => {
        const words = new EventWording(recipient.language, event.timeZone);
        const before = earlierById.get(event.id) ?? event;
        const differences = listDifferences(before, outline(event), words, t);
        return { event, words, day: words.day(before), differences };
      })
      .filter(({ differences }) => differences.length > 0);

    const [first] = changes;
    if (!first) return null;
    const values = {
      ensemble: first.event.ensembleName,
      count: changes.length,
      event: first.words.name(first.event),
      day: first.day,
    };
    const path = screenPath.event(first.event.id);
    const isSeries = changes.length > 1;
    const changedFacts = isSeries ? listSeriesFacts(changes, t) : first.differences;
    const letter: Letter = {
      subject: t('schedule:change.subject', values),
      ensembleName: values.ensemble,
      heading: t('schedule:change.heading', values),
      paragraphs: [],
      path,
    };
    // The notification list composes ten of these for each request, and shows none of the mail's body.
    if (channel === 'app') return { ...letter, summary: formatSummary(changedFacts, t) };
    return {
      ...letter,
      paragraphs: [t('schedule:change.text', values)],
      facts: isSeries ? changedFacts : listEventFacts(first),
      buttons: [{ label: t('schedule:openInApp'), url: links.screen(path) }],
      footnote: t('schedule:change.footnote'),
    };
  },
});
