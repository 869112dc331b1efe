import { attendanceRequestNotice } from '../../server/src/answers/attendance-request.notice.ts';
import { cancellationNotice } from '../../server/src/events/cancellation.notice.ts';
import { listBriefings } from '../../server/src/events/briefings.queries.ts';
import { changeNotice } from '../../server/src/events/change.notice.ts';
import { outline } from '../../server/src/events/event-wording.ts';
import type { Notice } from '../../server/src/platform/notices/notice.ts';
import { Notices } from '../../server/src/platform/notices/notices.ts';
import { PEOPLE } from './people.ts';
import { type Sample, sampleId } from './sample.ts';

const [NEXT_REHEARSAL, CANCELLED_REHEARSAL, CONCERT] = [5, 7, 18];

export async function seedNotifications({ tx, app }: Sample): Promise<void> {
  const eventIds = [NEXT_REHEARSAL, CANCELLED_REHEARSAL, CONCERT].map(n => sampleId('event', n));
  const [next, cancelled, concert] = await listBriefings(tx, PEOPLE.member, eventIds);
  if (!next || !cancelled || !concert) return;
  const readers = [PEOPLE.admin, PEOPLE.organizer, PEOPLE.member];
  const tell = <Payload>(notice: Notice<Payload>, payload: Payload): Promise<void> =>
    app.get(Notices).send(tx, notice, readers, payload, { only: 'app' });

  const { ensembleName, timeZone, cancelReason } = cancelled;
  await tell(cancellationNotice, {
    ensembleName,
    timeZone,
    reason: cancelReason ?? '',
    events: [outline(cancelled)],
  });
  await tell(changeNotice, { earlier: [{ ...outline(concert), venue: 'Band room' }] });
  await tell(attendanceRequestNotice, { eventId: next.id });
}
