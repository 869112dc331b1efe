export const SUBSTITUTION_STATES = ['open', 'filled', 'withdrawn', 'ended'] as const;

/** An offer's state as organizers see it. */
export const SENT_OFFER_STATES = [
  'awaiting_approval',
  'not_sent',
  'pending',
  'declined',
  'accepted',
  'superseded',
  'backed_out',
] as const;
export type SentOfferState = (typeof SENT_OFFER_STATES)[number];

/** An offer's state as its recipient sees it. */
export const RECEIVED_OFFER_STATES = [
  ...SUBSTITUTION_STATES,
  'accepted',
  'declined',
  'backed_out',
] as const;

/** True while the offer can still lead to an acceptance. */
export function isOutstanding({ state }: { state: SentOfferState }): boolean {
  return state === 'pending' || state === 'awaiting_approval';
}

export const SUBSTITUTION_LIMITS = {
  eventCount: 60,
  offersPerRequest: 20,
  offersPerDay: 200,
  listedMusicians: 30,
  noteLength: 1000,
} as const;
