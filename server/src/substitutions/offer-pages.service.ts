import { Injectable } from '@nestjs/common';
import type { Language } from '@ripieno/contract/languages';
import type { AcceptanceInput } from '@ripieno/contract/substitutions/schemas';
import { pageFor } from '../answers/button-pages.ts';
import { Database } from '../platform/database.ts';
import type { Page } from '../platform/http/page.ts';
import { findRecipient } from '../platform/notices/notices.queries.ts';
import { Clock } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { Signer } from '../platform/tokens.ts';
import { renderOfferPage, renderRevokedPage } from './offer-page.ts';
import { OFFER_TOKEN_PURPOSE, type OfferClaims } from './offer-tokens.ts';
import { findReceivedOffer } from './offers.queries.ts';
import { OffersService } from './offers.service.ts';

@Injectable()
export class OfferPagesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly signer: Signer,
    private readonly offers: OffersService,
  ) {}

  /** Records the token's answer only if there is a `submission`, which a GET never has. */
  async handleRequest(
    token: string,
    browserLanguage: Language,
    submission?: AcceptanceInput,
  ): Promise<Page> {
    const claims = await this.signer.verify<OfferClaims>(OFFER_TOKEN_PURPOSE, token);
    if (!claims) return pageFor({ state: 'unknown' }, browserLanguage);
    const { offerId, userId, answer } = claims;
    const language = (await findRecipient(this.db, userId))?.language;
    if (!language) return pageFor({ state: 'account_closed' }, browserLanguage);

    const refusal = submission && (await this.submitAnswer(claims, submission));
    const offer = await findReceivedOffer(this.db, userId, offerId, this.clock.now());
    if (!offer) return renderRevokedPage(language);
    return renderOfferPage({ offer, token, answer, language, refusal });
  }

  private async submitAnswer(
    { offerId, userId, answer }: OfferClaims,
    submission: AcceptanceInput,
  ): Promise<Refusal | undefined> {
    try {
      if (answer === 'yes') await this.offers.acceptOffer({ offerId, userId }, submission, 'email');
      else await this.offers.declineOffer({ offerId, userId });
      return undefined;
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  }
}
