import { screenPath } from '@ripieno/contract/screen-paths';
import { listBriefings } from '../events/briefings.queries.ts';
import { EventWording } from '../events/event-wording.ts';
import { defineNotice } from '../platform/notices/notice.ts';
import { signButtons } from './button-tokens.ts';
import { whyClosed } from './record-answer.ts';

interface AttendanceRequest {
  eventId: string;
  /** The reader asked for new buttons: it goes by mail alone, and even if they have answered. */
  isResent?: boolean;
}

export const attendanceRequestNotice = defineNotice<AttendanceRequest>({
  name: 'attendance_request',
  category: 'attendance',
  async compose({ eventId, isResent }, { sql, t, now, recipient, links, signer, letterId }) {
    if (!recipient.userId) return null;
    const [event] = await listBriefings(sql, recipient.userId, [eventId]);
    if (!event || whyClosed(event, now)) return null;
    if (event.answer !== 'pending' && !isResent) return null;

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
      heading: values.event,
      paragraphs: [t('schedule:request.text', values)],
      facts: words.facts(event),
      buttons: buttons.map(({ answer, path }) => ({
        label: t(`schedule:answers.${answer}`),
        url: links.route(path),
        tone: answer,
      })),
      footnote: t('schedule:request.footnote'),
      path: isResent ? undefined : screenPath.event(eventId),
    };
  },
});
