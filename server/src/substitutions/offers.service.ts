import { Injectable } from '@nestjs/common';
import type { AcceptanceInput, ReceivedOffer } from '@ripieno/contract/substitutions/schemas';
import { Database, type Sql } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { assignSubstitute, type AnswerChannel } from './assignments.ts';
import { offerAcceptedNotice, offerFilledNotice } from './candidate.notice.ts';
import {
  findReceivedOffer,
  listOffersInState,
  readSubstitutionId,
  transitionOffers,
  type OfferKey,
} from './offers.queries.ts';
import { SubstitutionNotifier } from './substitution-notifier.ts';
import { lockSubstitution, type SubstitutionKey } from './substitutions.queries.ts';
import { TerminationsService } from './terminations.service.ts';

/** The candidate's side: accepting, declining and backing out. */
@Injectable()
export class OffersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notifier: SubstitutionNotifier,
    private readonly terminations: TerminationsService,
  ) {}

  async readOffer({ offerId, userId }: OfferKey, sql: Sql = this.db): Promise<ReceivedOffer> {
    const offer = await findReceivedOffer(sql, userId, offerId, this.clock.now());
    if (!offer) throw new Refusal('not_found');
    return offer;
  }

  acceptOffer(
    offerKey: OfferKey,
    { version }: AcceptanceInput,
    via: AnswerChannel,
  ): Promise<ReceivedOffer> {
    return this.updateOffer(offerKey, 'open', 'accepted', async (tx, key, offer) => {
      if (version && version !== offer.version) throw new Refusal('offer_changed');
      const { substitutionId } = key;
      const { userId } = offerKey;
      const accepted = await transitionOffers(tx, substitutionId, {
        from: 'pending',
        to: 'accepted',
        userIds: [userId],
      });
      const eventIds = offer.events.map(event => event.id);
      await assignSubstitute(tx, { ...key, userId }, { eventIds, via }, this.clock.now());

      const superseded = await transitionOffers(tx, substitutionId, {
        from: 'pending',
        to: 'superseded',
      });
      await transitionOffers(tx, substitutionId, { from: 'awaiting_approval', to: 'not_sent' });
      await this.notifier.notifyCandidates(tx, offerAcceptedNotice, accepted);
      await this.notifier.notifyCandidates(tx, offerFilledNotice, superseded);
      await this.notifier.notifyOrganizers(tx, key, 'accepted', accepted, userId);
    });
  }

  declineOffer(offerKey: OfferKey): Promise<ReceivedOffer> {
    return this.updateOffer(offerKey, 'open', 'declined', async (tx, key) => {
      const { substitutionId } = key;
      const declined = await transitionOffers(tx, substitutionId, {
        from: 'pending',
        to: 'declined',
        userIds: [offerKey.userId],
      });
      const outstanding = await listOffersInState(tx, substitutionId, [
        'pending',
        'awaiting_approval',
      ]);
      if (outstanding.length === 0)
        await this.notifier.notifyOrganizers(tx, key, 'declined', declined);
    });
  }

  retractAcceptance(offerKey: OfferKey): Promise<ReceivedOffer> {
    return this.updateOffer(offerKey, 'accepted', 'backed_out', (tx, key) =>
      this.terminations.reopenSubstitution(tx, { ...key, userId: offerKey.userId }),
    );
  }

  /** Idempotent: an offer that is already in `targetState` is returned unchanged. */
  private updateOffer(
    offerKey: OfferKey,
    expectedState: ReceivedOffer['state'],
    targetState: ReceivedOffer['state'],
    update: (tx: Sql, key: SubstitutionKey, offer: ReceivedOffer) => Promise<void>,
  ): Promise<ReceivedOffer> {
    return this.db.transaction(async tx => {
      const { substitutionId } = await readSubstitutionId(tx, offerKey);
      const key = await lockSubstitution(tx, substitutionId);
      const offer = await this.readOffer(offerKey, tx);
      if (offer.state === targetState) return offer;
      if (offer.state !== expectedState)
        throw new Refusal(offer.state === 'filled' ? 'offer_filled' : 'offer_closed');
      await update(tx, key, offer);
      await this.notifier.publishChange(tx, key);
      return this.readOffer(offerKey, tx);
    });
  }
}
