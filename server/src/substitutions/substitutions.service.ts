import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { DAY } from '@ripieno/contract/durations';
import type { Permission } from '@ripieno/contract/ensembles/terms';
import type {
  CandidateList,
  OwnSubstitutions,
  Substitution,
  SubstitutionInput,
} from '@ripieno/contract/substitutions/schemas';
import { SUBSTITUTION_LIMITS } from '@ripieno/contract/substitutions/terms';
import { lockStanding, requireStanding } from '../ensembles/access.ts';
import { Allowances, type Allowance } from '../platform/allowances.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { offerNotice } from './candidate.notice.ts';
import { listCandidates, partitionCandidates } from './candidates.ts';
import {
  listActiveOffers,
  requireOffers,
  transitionOffers,
  upsertOffers,
} from './offers.queries.ts';
import { SubstitutionNotifier } from './substitution-notifier.ts';
import * as queries from './substitutions.queries.ts';

const OFFER_RATE_LIMIT: Allowance = {
  limit: SUBSTITUTION_LIMITS.offersPerDay,
  per: DAY,
  refusal: 'too_many_offers',
};

/** An open substitution under its ensemble's lock, with the caller's permission there. */
interface LockedSubstitution extends queries.SubstitutionKey {
  roleId: string;
  permission: Permission;
}

/** The organizers' side: finding candidates, asking them, and an admin's approval. */
@Injectable()
export class SubstitutionsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly allowances: Allowances,
    private readonly notifier: SubstitutionNotifier,
  ) {}

  async listCandidates(me: User, roleId: string): Promise<CandidateList> {
    await requireStanding(this.db, me.id, 'roles', roleId, 'organizer');
    return listCandidates(this.db, { viewerId: me.id, roleId, now: this.clock.now() });
  }

  async listOwnSubstitutions(me: User): Promise<OwnSubstitutions> {
    const [offers, substitutions] = await Promise.all([
      listActiveOffers(this.db, me.id, this.clock.now()),
      queries.listActiveSubstitutions(this.db, me.id, this.clock.now()),
    ]);
    return { offers, substitutions };
  }

  async readSubstitution(
    me: User,
    substitutionId: string,
    sql: Sql = this.db,
  ): Promise<Substitution> {
    const substitution = await queries.findSubstitution(
      sql,
      me.id,
      substitutionId,
      this.clock.now(),
    );
    if (!substitution) throw new Refusal('not_found');
    return substitution;
  }

  createSubstitution(me: User, input: SubstitutionInput): Promise<Substitution> {
    return this.db.transaction(async tx => {
      const { roleId, eventIds, userIds } = input;
      const { ensembleId, permission } = await lockStanding(
        tx,
        me.id,
        'roles',
        roleId,
        'organizer',
      );
      const now = this.clock.now();
      const upcomingFlags = await queries.checkEventsUpcoming(tx, ensembleId, eventIds, now);
      if (upcomingFlags.length < eventIds.length) throw new Refusal('not_found');
      if (upcomingFlags.includes(false)) throw new Refusal('substitution_event_closed');
      if (await queries.hasOpenSubstitution(tx, input)) throw new Refusal('substitution_exists');

      const substitutionId = await queries.insertSubstitution(tx, ensembleId, input, now);
      await this.createOffers(tx, me, { substitutionId, ensembleId, roleId, permission }, userIds);
      await this.notifier.publishChange(tx, { substitutionId, ensembleId });
      return this.readSubstitution(me, substitutionId, tx);
    });
  }

  addOffers(me: User, substitutionId: string, userIds: string[]): Promise<Substitution> {
    return this.updateOpenSubstitution(me, substitutionId, 'organizer', (tx, locked) =>
      this.createOffers(tx, me, locked, userIds),
    );
  }

  /** Sends the offers of those who are still candidates, and discards the others. */
  approveOffers(me: User, substitutionId: string, userIds: string[]): Promise<Substitution> {
    return this.updateOpenSubstitution(me, substitutionId, 'admin', async (tx, { roleId }) => {
      await requireOffers(tx, substitutionId, userIds);
      const query = { viewerId: me.id, roleId, now: this.clock.now() };
      const { memberIds, outsiderIds } = await partitionCandidates(tx, query, userIds);
      const from = 'awaiting_approval';
      const approved = await transitionOffers(tx, substitutionId, {
        from,
        to: 'pending',
        userIds: [...memberIds, ...outsiderIds],
      });
      await transitionOffers(tx, substitutionId, { from, to: 'not_sent', userIds });
      await this.notifier.notifyCandidates(tx, offerNotice, approved);
    });
  }

  rejectOffers(me: User, substitutionId: string, userIds: string[]): Promise<Substitution> {
    return this.updateOpenSubstitution(me, substitutionId, 'admin', async (tx, locked) => {
      await requireOffers(tx, substitutionId, userIds);
      const rejected = await transitionOffers(tx, substitutionId, {
        from: 'awaiting_approval',
        to: 'not_sent',
        userIds,
      });
      await this.notifier.notifyOrganizers(tx, locked, 'not_sent', rejected, me.id);
    });
  }

  private updateOpenSubstitution(
    me: User,
    substitutionId: string,
    requiredPermission: Permission,
    update: (tx: Sql, locked: LockedSubstitution) => Promise<void>,
  ): Promise<Substitution> {
    return this.db.transaction(async tx => {
      const { ensembleId, permission } = await lockStanding(
        tx,
        me.id,
        'substitutions',
        substitutionId,
        requiredPermission,
      );
      const { state, roleId } = await this.readSubstitution(me, substitutionId, tx);
      if (state !== 'open') throw new Refusal('substitution_closed');
      await update(tx, { substitutionId, ensembleId, roleId, permission });
      await this.notifier.publishChange(tx, { substitutionId, ensembleId });
      return this.readSubstitution(me, substitutionId, tx);
    });
  }

  private async createOffers(
    tx: Sql,
    me: User,
    locked: LockedSubstitution,
    userIds: string[],
  ): Promise<void> {
    const { substitutionId, roleId, permission } = locked;
    const query = { viewerId: me.id, roleId, now: this.clock.now() };
    const { memberIds, outsiderIds } = await partitionCandidates(tx, query, userIds);
    if (memberIds.length + outsiderIds.length < userIds.length)
      throw new Refusal('candidate_unavailable');
    await this.allowances.spend(tx, OFFER_RATE_LIMIT, me.id, userIds.length);

    const isAdmin = permission === 'admin';
    const source = { substitutionId, askedBy: me.id };
    const sent = await upsertOffers(tx, {
      ...source,
      userIds: isAdmin ? userIds : memberIds,
      state: 'pending',
    });
    await this.notifier.notifyCandidates(tx, offerNotice, sent);
    if (isAdmin) return;
    const state = 'awaiting_approval';
    const unapproved = await upsertOffers(tx, { ...source, userIds: outsiderIds, state });
    await this.notifier.notifyOrganizers(tx, locked, state, unapproved);
  }
}
