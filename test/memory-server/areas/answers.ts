import { attendanceSchema, rsvpInput, type Rsvp } from '@ripieno/contract/schedule/answers';
import { refuse } from '../refusal.ts';
import { route } from '../route.ts';
import { isoInstant, removeWhere } from '../world.ts';
import { announce } from './ensembles.ts';
import {
  countAnswers,
  involvedIn,
  involves,
  isScheduled,
  listMissingRoleIds,
  readersOf,
  requireEvent,
  rsvpOf,
  rsvps,
} from './schedule.ts';

export const answerRoutes = [
  route('POST /events/:id/rsvp', rsvpInput, call => {
    const { world, user, body } = call;
    const { event, member } = requireEvent(call);
    if (!involves(event, member)) refuse('not_involved');
    if (!isScheduled(event)) refuse('event_cancelled');
    if (Date.parse(event.startsAt) <= world.now()) refuse('event_started');

    const { id: eventId, ensembleId } = event;
    const earlier = rsvpOf(world, eventId, user.id);
    const answeredAt = isoInstant(body.answeredAt ?? world.now());
    if (earlier.answeredAt && earlier.answeredAt > answeredAt) return earlier;

    const rsvp: Rsvp = { ...earlier, ...body, answeredAt, via: 'app' };
    removeWhere(rsvps(world), other => other === earlier);
    rsvps(world).push(rsvp);
    announce(world, readersOf(world, event), {
      type: 'rsvp.changed',
      ensembleId,
      eventId,
      userId: rsvp.userId,
      answer: rsvp.answer,
    });
    return rsvp;
  }),

  route('GET /events/:id/attendance', null, call => {
    const { event } = requireEvent(call, 'organizer');
    return attendanceSchema.parse({
      counts: countAnswers(call.world, event),
      missingRoleIds: listMissingRoleIds(call.world, event),
      attendees: involvedIn(call.world, event).map(({ id, user, roleId }) => ({
        ...rsvpOf(call.world, event.id, user.id),
        membershipId: id,
        name: user.name,
        roleId,
        vacatedRoleId: null,
      })),
    });
  }),
];
