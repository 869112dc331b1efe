import { screenPath } from '@ripieno/contract/screen-paths';
import { listBriefings, type Briefing } from '../events/briefings.queries.ts';
import { EventWording } from '../events/event-wording.ts';
import { defineNotice, type Letter, type LetterContext } from '../platform/notices/notice.ts';
import { signButtons } from './button-tokens.ts';
import { whyClosed } from './record-answer.ts';

async function composeRequest(
  eventId: string,
  { sql, t, now, recipient, links, signer, letterId }: LetterContext,
  isNeeded: (event: Briefing) => boolean = () => true,
): Promise<Letter | null> {
  if (!recipient.userId) return null;
  const [event] = await listBriefings(sql, recipient.userId, [eventId]);
  if (!event || whyClosed(event, now) || !isNeeded(event)) return null;

  const words = new EventWording(recipient.language, event.timeZone);
  const values = {
    ensemble: event.ensembleName,
    event: words.name(event),
    day: words.day(event),
    start: words.start(event),
  };
  const buttons = await signButtons(signer, letterId, recipient.userId, event);
  return {
    subject: t('schedule:request.subject', values),
    ensembleName: event.ensembleName,
    heading: values.event,
    paragraphs: [t('schedule:request.text', values)],
    summary: words.formatHoursAndVenue(event),
    facts: [...words.facts(event), ...words.listGivenAnswer(event)],
    buttons: buttons.map(({ answer, path }) => ({
      label: t(`schedule:answers.${answer}`),
      url: links.route(path),
      tone: answer,
    })),
    postscript: words.listNotes(event),
    footnote: t('schedule:request.footnote'),
    path: screenPath.event(eventId),
  };
}

export const attendanceRequestNotice = defineNotice<{ eventId: string }>({
  name: 'attendance_request',
  category: 'attendance',
  compose: ({ eventId }, context) =>
    composeRequest(eventId, context, event => event.answer === 'pending'),
});

/** The recipient asked for it, so neither their answer nor their notification settings stop it. */
export const newButtonsNotice = defineNotice<{ eventId: string }>({
  name: 'new_answer_buttons',
  category: 'attendance',
  always: true,
  compose: ({ eventId }, context) => composeRequest(eventId, context),
});
