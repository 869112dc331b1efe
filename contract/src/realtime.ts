import type { Rsvp } from './schedule/answers.ts';

/** A browser cannot set headers on a socket, so clients offer this and then their access token. */
export const SOCKET_PROTOCOL = 'ripieno';

/** The close code for a sign-in that has ended. */
export const SOCKET_SIGNED_OUT = 4401;

export type AnswerChange = Pick<Rsvp, 'eventId' | 'userId' | 'answer'>;

/** What /ws delivers. It holds no user text: the client refetches through routes that check access. */
export type LiveEvent =
  | { type: 'notification.new'; userId: string; notificationId: string }
  | { type: 'message.new'; ensembleId: string; messageId: string }
  | { type: 'comment.new'; messageId: string; commentId: string }
  | { type: 'message.changed' | 'poll.changed'; messageId: string }
  | { type: 'dm.new' | 'dm.changed'; conversationId: string }
  | { type: 'inbox.changed'; userId: string }
  | ({ type: 'rsvp.changed'; ensembleId: string } & AnswerChange)
  | { type: 'music.changed'; ensembleId: string }
  | { type: 'rollcall.changed'; ensembleId: string }
  | { type: 'seating.changed'; ensembleId: string }
  | { type: 'substitution.changed'; ensembleId: string; substitutionId: string }
  | { type: 'event.cancelled'; ensembleId: string; eventId: string }
  | { type: 'schedule.changed'; ensembleId: string; eventIds?: string[] }
  | { type: 'standing.changed'; ensembleId: string; userId: string }
  | { type: 'request.new'; ensembleId: string }
  | { type: 'members.changed'; ensembleId: string };
