import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type { DepartureInput, Handover, HandoverList } from '@ripieno/contract/accounts/settings';
import { DAY } from '@ripieno/contract/durations';
import {
  announceAccountChange,
  appointAdmin,
  deleteEnsemble,
  lockSoleCharges,
} from '../ensembles/stewardship.ts';
import { Callers } from '../platform/auth/caller.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Jobs } from '../platform/jobs.ts';
import { Clock, fromNow } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { TerminationsService } from '../substitutions/terminations.service.ts';
import * as queries from './departure.queries.ts';
import { SessionsService, type NewSession } from './sessions.service.ts';

// With a nightly job, this leaves a day to spare of the 30 that are promised.
const TOMBSTONE_LIFE = 28 * DAY;

/** Suspending, reactivating and deleting an account. */
@Injectable()
export class DepartureService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly callers: Callers,
    private readonly sessions: SessionsService,
    private readonly terminations: TerminationsService,
    jobs: Jobs,
  ) {
    const purge = (): Promise<void> => queries.purgeTombstones(db, fromNow(clock, -TOMBSTONE_LIFE));
    jobs.define('purge_accounts', purge, { cron: '10 3 * * *' });
  }

  async handovers(me: User): Promise<HandoverList> {
    return { handovers: await lockSoleCharges(this.db, me.id) };
  }

  suspend(me: User, input: DepartureInput): Promise<void> {
    return this.db.transaction(async tx => {
      await this.handOver(tx, me, input);
      await announceAccountChange(tx, me.id);
      await this.terminations.revokeUserOffers(tx, me.id);
      await queries.setState(tx, me.id, 'suspended');
    });
  }

  async reactivate(ticket: string): Promise<NewSession> {
    const caller = await this.callers.identifySuspended(ticket);
    if (!caller) throw new Refusal('not_signed_in');
    return this.db.transaction(async tx => {
      await queries.setState(tx, caller.user.id, 'active');
      await announceAccountChange(tx, caller.user.id);
      return this.sessions.issueTokens(tx, caller.user.id, caller.sessionId);
    });
  }

  delete(me: User, input: DepartureInput): Promise<void> {
    return this.db.transaction(async tx => {
      for (const { ensembleId, hasOtherMembers } of await this.handOver(tx, me, input)) {
        if (hasOtherMembers) await queries.promoteSeniorMember(tx, ensembleId, me.id);
        else await deleteEnsemble(tx, ensembleId);
      }
      await announceAccountChange(tx, me.id);
      await this.terminations.revokeUserOffers(tx, me.id);
      await queries.replaceWithTombstone(tx, me.id, this.clock.now());
    });
  }

  /** Appoints the successors named, and gives the ensembles where nobody could be named. */
  private async handOver(tx: Sql, me: User, input: DepartureInput): Promise<Handover[]> {
    const charges = await lockSoleCharges(tx, me.id);
    for (const { ensembleId, name, successors } of charges) {
      if (successors.length === 0) continue;
      const named = successors.find(
        ({ membershipId }) => membershipId === input.successors?.[ensembleId],
      );
      if (!named) throw new Refusal('successor_needed', { ensemble: name });
      await appointAdmin(tx, ensembleId, named.membershipId);
    }
    return charges.filter(({ successors }) => successors.length === 0);
  }
}
