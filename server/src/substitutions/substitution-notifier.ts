import { Injectable } from '@nestjs/common';
import { usersWith } from '../ensembles/access.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Jobs } from '../platform/jobs.ts';
import type { Notice } from '../platform/notices/notice.ts';
import { Notices } from '../platform/notices/notices.ts';
import { publish, Realtime } from '../platform/realtime/realtime.ts';
import { listOffersInState, type OfferKey } from './offers.queries.ts';
import { offerUpdateNotice, type OfferUpdate } from './organizer.notice.ts';
import { substituteAbsenceNotice } from './substitute-absence.notice.ts';
import { findSubstituteAbsence, type SubstituteAbsenceKey } from './substitute-absence.queries.ts';
import type { SubstitutionKey } from './substitutions.queries.ts';

async function listSubscribers(sql: Sql, key: SubstitutionKey): Promise<string[]> {
  const organizerIds = await usersWith(sql, key.ensembleId, 'organizer');
  const offers = await listOffersInState(sql, key.substitutionId, [
    'pending',
    'accepted',
    'superseded',
  ]);
  return [...new Set([...organizerIds, ...offers.map(offer => offer.userId)])];
}

@Injectable()
export class SubstitutionNotifier {
  constructor(
    private readonly db: Database,
    private readonly notices: Notices,
    jobs: Jobs,
    realtime: Realtime,
  ) {
    realtime.route('substitution.changed', listSubscribers);
    // Enqueued by a trigger on rsvps.
    jobs.define<SubstituteAbsenceKey>('report_substitute_absence', key => this.reportAbsence(key));
  }

  publishChange(tx: Sql, { ensembleId, substitutionId }: SubstitutionKey): Promise<void> {
    return publish(tx, { type: 'substitution.changed', ensembleId, substitutionId });
  }

  notifyCandidates(tx: Sql, notice: Notice<OfferKey>, offers: OfferKey[]): Promise<void> {
    const letters = offers.map(offer => ({ to: offer.userId, payload: offer }));
    return this.notices.sendEach(tx, notice, letters);
  }

  /** Offers that await approval go to admins only. */
  async notifyOrganizers(
    tx: Sql,
    { ensembleId, substitutionId }: SubstitutionKey,
    state: OfferUpdate['state'],
    offers: OfferKey[],
    excludedUserId?: string,
  ): Promise<void> {
    if (offers.length === 0) return;
    const permission = state === 'awaiting_approval' ? 'admin' : 'organizer';
    const organizerIds = await usersWith(tx, ensembleId, permission);
    const recipientIds = organizerIds.filter(userId => userId !== excludedUserId);
    const userIds = offers.map(offer => offer.userId);
    await this.notices.send(tx, offerUpdateNotice, recipientIds, {
      substitutionId,
      state,
      userIds,
    });
  }

  private async reportAbsence(key: SubstituteAbsenceKey): Promise<void> {
    const absence = await findSubstituteAbsence(this.db, key);
    if (absence)
      await this.notices.send(this.db, substituteAbsenceNotice, absence.organizerIds, key);
  }
}
