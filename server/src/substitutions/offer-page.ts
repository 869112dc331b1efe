import type { Language } from '@ripieno/contract/languages';
import { REFUSAL_STATUS } from '@ripieno/contract/refusals';
import { APP_BASE, screenPath } from '@ripieno/contract/screen-paths';
import type { ReceivedOffer } from '@ripieno/contract/substitutions/schemas';
import { markup } from '../platform/html.ts';
import { factList, linkButton, postButton, type Page } from '../platform/http/page.ts';
import type { Refusal } from '../platform/refusal.ts';
import { translator, type Translate } from '../platform/texts.ts';
import { formatFacts } from './format-facts.ts';
import { getOfferPagePath, type OfferClaims } from './offer-tokens.ts';

interface OfferPageInput {
  offer: ReceivedOffer;
  token: string;
  answer: OfferClaims['answer'];
  language: Language;
  /** Why the submitted answer was not saved. */
  refusal?: Refusal;
}

export function getAppButtonLabel({ state }: ReceivedOffer, t: Translate): string {
  return t(state === 'accepted' ? 'substitutions:page.openParts' : 'schedule:openInApp');
}

/**
 * Unlike an attendance page, it never posts itself. An acceptance closes every other candidate's
 * offer, so one made by a mail scanner could not be undone.
 */
export function renderOfferPage({ offer, token, answer, language, refusal }: OfferPageInput): Page {
  const t = translator(language);
  const values = { role: offer.roleName, ensemble: offer.ensembleName };
  const isOpen = offer.state === 'open';
  const text =
    isOpen && refusal
      ? t(`refusals.${refusal.code}`, refusal.values)
      : t(`substitutions:page.${offer.state}.text`, values);
  const confirmButton =
    isOpen &&
    postButton({
      label: t(`substitutions:page.confirm.${answer}`),
      action: `${getOfferPagePath(token)}?version=${offer.version}`,
      fill: answer,
    });
  return {
    language,
    status: refusal && REFUSAL_STATUS[refusal.code],
    ensembleName: offer.ensembleName,
    heading: t(`substitutions:page.${offer.state}.heading`, values),
    tone: offer.state === 'accepted' ? 'yes' : undefined,
    content: markup`<p>${text}</p>${factList(formatFacts(offer, language))}${confirmButton}
${linkButton(getAppButtonLabel(offer, t), APP_BASE + screenPath.substitutionOffer(offer.id))}`,
  };
}

export function renderRevokedPage(language: Language): Page {
  const t = translator(language);
  return {
    language,
    status: REFUSAL_STATUS.not_found,
    heading: t('substitutions:page.ended.heading'),
    content: markup`<p>${t('refusals.offer_closed')}</p>
${linkButton(t('common:openApp'), APP_BASE + screenPath.home())}`,
  };
}
