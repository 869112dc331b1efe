import { screenPath } from '@ripieno/contract/screen-paths';
import type { Substitution } from '@ripieno/contract/substitutions/schemas';
import { isOutstanding, type SentOfferState } from '@ripieno/contract/substitutions/terms';
import { personName } from '../accounts/person-name.ts';
import { defineNotice } from '../platform/notices/notice.ts';
import { formatFacts } from './format-facts.ts';
import { findSubstitution } from './substitutions.queries.ts';

/** The offers of `userIds` have reached `state`. */
export interface OfferUpdate {
  substitutionId: string;
  state: Exclude<SentOfferState, 'pending' | 'superseded'>;
  userIds: string[];
}

function isCurrent({ state }: OfferUpdate, substitution: Substitution): boolean {
  if (state === 'accepted') return substitution.state === 'filled';
  if (state === 'declined' && substitution.offers.some(isOutstanding)) return false;
  return substitution.state === 'open';
}

export const offerUpdateNotice = defineNotice<OfferUpdate>({
  name: 'substitution_update',
  category: 'requests',
  async compose(update, { sql, recipient, now, t, links }) {
    const { substitutionId, state, userIds } = update;
    const substitution = await findSubstitution(sql, recipient.userId, substitutionId, now);
    if (!substitution || !isCurrent(update, substitution)) return null;
    const names = substitution.offers
      .filter(offer => offer.state === state && userIds.includes(offer.userId))
      .map(offer => offer.name);
    // Deleting an account deletes its offers, yet the organizers must learn of the vacancy.
    const isDeleted = !substitution.offers.some(offer => userIds.includes(offer.userId));
    if (state === 'backed_out' && isDeleted) names.push(personName(null, t));
    if (names.length === 0) return null;

    const values = {
      role: substitution.roleName,
      names: new Intl.ListFormat(recipient.language).format(names),
    };
    const { ensembleName } = substitution;
    const heading = t(`substitutions:organizer.${state}.heading`, values);
    const path = screenPath.substitution(substitutionId);
    return {
      subject: `${heading} · ${ensembleName}`,
      ensembleName,
      heading,
      paragraphs: [t(`substitutions:organizer.${state}.text`, values)],
      facts: formatFacts(substitution, recipient.language),
      buttons: [{ label: t('schedule:openInApp'), url: links.screen(path) }],
      path,
    };
  },
});
