export const EVENT_TYPES = ['rehearsal', 'concert', 'performance', 'meeting'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const ANSWERS = ['yes', 'late', 'no'] as const;
export type Answer = (typeof ANSWERS)[number];

export const ANSWER_STATES = [...ANSWERS, 'pending'] as const;
export type AnswerState = (typeof ANSWER_STATES)[number];

/** `organizer`: recorded on the player's behalf. `away`: given by one of the player's absences. */
export const ANSWER_CHANNELS = ['app', 'email', 'organizer', 'away'] as const;

/** Which events of a series an edit or a cancellation reaches. */
export const SERIES_SCOPES = ['this', 'following'] as const;
export type SeriesScope = (typeof SERIES_SCOPES)[number];
