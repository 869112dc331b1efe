import { DAY } from '@ripieno/contract/durations';
import type { LetterButton, LetterContext } from '../platform/notices/notice.ts';
import type { OfferKey } from './offers.queries.ts';

export const OFFER_TOKEN_PURPOSE = 'substitution_offer';

/** Long, because events can be postponed. The offer's state decides whether a token still works. */
const TOKEN_LIFETIME = 365 * DAY;

const ANSWERS = ['yes', 'no'] as const;

export interface OfferClaims extends OfferKey {
  answer: (typeof ANSWERS)[number];
}

export const getOfferPagePath = (token: string): string => `/substitute/${token}`;

export function signOfferButtons(
  offer: OfferKey,
  { signer, links, now, t }: LetterContext,
): Promise<LetterButton[]> {
  const expiresAt = new Date(now.getTime() + TOKEN_LIFETIME);
  return Promise.all(
    ANSWERS.map(async answer => {
      const claims: OfferClaims = { ...offer, answer };
      const token = await signer.sign(OFFER_TOKEN_PURPOSE, claims, expiresAt);
      return {
        label: t(`substitutions:answers.${answer}`),
        url: links.route(getOfferPagePath(token)),
        tone: answer,
      };
    }),
  );
}
