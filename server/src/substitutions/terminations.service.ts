import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { lockStanding } from '../ensembles/access.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Jobs } from '../platform/jobs.ts';
import { Clock } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import type { Assignment } from './assignments.queries.ts';
import { unassignSubstitute } from './assignments.ts';
import { offerClosedNotice, substituteReleasedNotice } from './candidate.notice.ts';
import {
  listBannedCandidateIds,
  listOfferedSubstitutionIds,
  listOffersInState,
  lockOfferingEnsembles,
  transitionOffers,
  type OfferKey,
} from './offers.queries.ts';
import { SubstitutionNotifier } from './substitution-notifier.ts';
import * as queries from './substitutions.queries.ts';

/** Every way in which a substitution, or a substitute's part in it, ends. */
@Injectable()
export class TerminationsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notifier: SubstitutionNotifier,
    jobs: Jobs,
  ) {
    jobs.define('end_substitutions', () => this.endExpiredSubstitutions(), { cron: '*/5 * * * *' });
    // A ban is a host command, which runs outside the server and cannot send notices.
    jobs.define('revoke_banned_offers', () => this.revokeBannedOffers(), { cron: '*/5 * * * *' });
  }

  withdrawSubstitution(me: User, substitutionId: string): Promise<void> {
    return this.db.transaction(async tx => {
      const { ensembleId } = await lockStanding(
        tx,
        me.id,
        'substitutions',
        substitutionId,
        'organizer',
      );
      if (!(await queries.markWithdrawn(tx, substitutionId)))
        throw new Refusal('substitution_closed');
      const key = { substitutionId, ensembleId };
      const accepted = await this.releaseSubstitute(tx, key);
      await this.notifier.notifyCandidates(tx, substituteReleasedNotice, accepted);
      await this.notifyPendingCandidates(tx, substitutionId);
      await this.notifier.publishChange(tx, key);
    });
  }

  /** Does nothing unless the user has accepted. Requires the ensemble's lock. */
  async reopenSubstitution(tx: Sql, assignment: Assignment): Promise<void> {
    const { substitutionId, userId } = assignment;
    const offers = await transitionOffers(tx, substitutionId, {
      from: 'accepted',
      to: 'backed_out',
      userIds: [userId],
    });
    if (offers.length === 0) return;
    await unassignSubstitute(tx, assignment, this.clock.now());
    await this.notifier.notifyOrganizers(tx, assignment, 'backed_out', offers, userId);
  }

  /**
   * For a member who leaves or is removed. Their pending offers are revoked too, because accepting
   * one would readmit them without an admin's approval. Requires the ensemble's lock.
   */
  async revokeMemberOffers(tx: Sql, ensembleId: string, userId: string): Promise<void> {
    for (const substitutionId of await listOfferedSubstitutionIds(tx, ensembleId, userId)) {
      await transitionOffers(tx, substitutionId, {
        from: 'pending',
        to: 'not_sent',
        userIds: [userId],
      });
      await this.reopenSubstitution(tx, { substitutionId, ensembleId, userId });
      await this.notifier.publishChange(tx, { substitutionId, ensembleId });
    }
  }

  /** For a suspended, deleted or banned account, in every ensemble. */
  async revokeUserOffers(tx: Sql, userId: string): Promise<void> {
    for (const ensembleId of await lockOfferingEnsembles(tx, userId))
      await this.revokeMemberOffers(tx, ensembleId, userId);
  }

  private async revokeBannedOffers(): Promise<void> {
    for (const userId of await listBannedCandidateIds(this.db))
      await this.db.transaction(tx => this.revokeUserOffers(tx, userId));
  }

  private async endExpiredSubstitutions(): Promise<void> {
    const now = this.clock.now();
    for (const substitutionId of await queries.listExpiredIds(this.db, now)) {
      await this.db.transaction(async tx => {
        const key = await queries.lockSubstitution(tx, substitutionId);
        if (!(await queries.markEnded(tx, substitutionId, now))) return;
        await this.releaseSubstitute(tx, key);
        // Candidates may be keeping a cancelled date free. A past date needs no notice.
        if (await queries.hasCancelledEvent(tx, substitutionId, now))
          await this.notifyPendingCandidates(tx, substitutionId);
        await this.notifier.publishChange(tx, key);
      });
    }
  }

  /** Returns the accepted offer, if there is one. */
  private async releaseSubstitute(tx: Sql, key: queries.SubstitutionKey): Promise<OfferKey[]> {
    const accepted = await listOffersInState(tx, key.substitutionId, ['accepted']);
    for (const { userId } of accepted)
      await unassignSubstitute(tx, { ...key, userId }, this.clock.now());
    return accepted;
  }

  private async notifyPendingCandidates(tx: Sql, substitutionId: string): Promise<void> {
    const pending = await listOffersInState(tx, substitutionId, ['pending']);
    await this.notifier.notifyCandidates(tx, offerClosedNotice, pending);
  }
}
