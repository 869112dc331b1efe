import { screenPath } from '@ripieno/contract/screen-paths';
import type { ReceivedOffer } from '@ripieno/contract/substitutions/schemas';
import { listBriefings } from '../events/briefings.queries.ts';
import { EventWording } from '../events/event-wording.ts';
import { defineNotice, type Letter, type LetterContext } from '../platform/notices/notice.ts';
import { formatFacts } from './format-facts.ts';
import { getAppButtonLabel } from './offer-page.ts';
import { signOfferButtons } from './offer-tokens.ts';
import { findReceivedOffer, type OfferKey } from './offers.queries.ts';

/** For each text, the offer states in which it is still true. */
const VALID_STATES = {
  offer: ['open'],
  accepted: ['accepted'],
  filled: ['filled'],
  closed: ['withdrawn', 'ended'],
  released: ['withdrawn'],
} satisfies Record<string, ReceivedOffer['state'][]>;

const TONES: Partial<Record<keyof typeof VALID_STATES, Letter['tone']>> = {
  accepted: 'yes',
  released: 'no',
};

async function composeLetter(
  textKey: keyof typeof VALID_STATES,
  { offerId }: OfferKey,
  { sql, recipient, now, t, links }: LetterContext,
): Promise<Letter | null> {
  const offer = await findReceivedOffer(sql, recipient.userId, offerId, now);
  if (!offer || !VALID_STATES[textKey].some(state => state === offer.state)) return null;
  const values = { role: offer.roleName, ensemble: offer.ensembleName };
  const eventIds = offer.events.map(({ id }) => id);
  const visibleEvents =
    recipient.userId && offer.state === 'accepted'
      ? await listBriefings(sql, recipient.userId, eventIds)
      : [];
  const wording = new EventWording(recipient.language, offer.timeZone);
  const startTimes = offer.events.map(event => wording.start(event));
  const path = screenPath.substitutionOffer(offerId);
  return {
    subject: t(`substitutions:candidate.${textKey}.subject`, values),
    ensembleName: offer.ensembleName,
    heading: t(`substitutions:page.${offer.state}.heading`, values),
    tone: TONES[textKey],
    paragraphs: [t(`substitutions:candidate.${textKey}.text`, values)],
    summary: textKey === 'filled' || textKey === 'closed' ? undefined : startTimes.join('\n'),
    facts: formatFacts(offer, recipient.language, visibleEvents),
    buttons: [{ label: getAppButtonLabel(offer, t), url: links.screen(path) }],
    path,
  };
}

export const offerNotice = defineNotice<OfferKey>({
  name: 'substitution_offer',
  category: 'invitations',
  async compose(offer, context) {
    const letter = await composeLetter('offer', offer, context);
    if (!letter || context.channel === 'app') return letter;
    return {
      ...letter,
      buttons: await signOfferButtons(offer, context),
      footnote: context.t('substitutions:candidate.offer.footnote'),
    };
  },
});

export const offerAcceptedNotice = defineNotice<OfferKey>({
  name: 'substitution_offer_accepted',
  category: 'invitations',
  compose: (offer, context) => composeLetter('accepted', offer, context),
});

export const offerFilledNotice = defineNotice<OfferKey>({
  name: 'substitution_offer_filled',
  category: 'invitations',
  compose: (offer, context) => composeLetter('filled', offer, context),
});

export const offerClosedNotice = defineNotice<OfferKey>({
  name: 'substitution_offer_closed',
  category: 'invitations',
  compose: (offer, context) => composeLetter('closed', offer, context),
});

/** Ignores notification settings, as a cancellation does: the substitute would otherwise attend. */
export const substituteReleasedNotice = defineNotice<OfferKey>({
  name: 'substitute_released',
  category: 'attendance',
  always: true,
  compose: (offer, context) => composeLetter('released', offer, context),
});
