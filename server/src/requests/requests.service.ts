import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { DAY } from '@ripieno/contract/durations';
import type {
  ApprovalInput,
  JoinOffer,
  JoinRequestInput,
  JoinRequestList,
  OwnRequest,
} from '@ripieno/contract/ensembles/requests';
import { PEOPLE_LIMITS } from '@ripieno/contract/ensembles/terms';
import { requireStanding, usersWith } from '../ensembles/access.ts';
import { announceMembers } from '../ensembles/stewardship.ts';
import { InvitationsService } from '../invitations/invitations.service.ts';
import { Allowances, type Allowance } from '../platform/allowances.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Notices } from '../platform/notices/notices.ts';
import { Clock } from '../platform/ports.ts';
import { publish, Realtime } from '../platform/realtime/realtime.ts';
import { Refusal } from '../platform/refusal.ts';
import { decisionNotice, requestNotice } from './request.notice.ts';
import * as queries from './requests.queries.ts';

// Each request mails the admins, and one that is withdrawn can be made again.
const DAILY_REQUESTS: Allowance = {
  limit: PEOPLE_LIMITS.requestsPerDay,
  per: DAY,
  refusal: 'too_many_join_requests',
};

function standingOf(
  { state, stateSince }: queries.Approach,
  now: Date,
): Pick<JoinOffer, 'standing' | 'againAt'> {
  if (state === 'active') return { standing: 'member', againAt: null };
  if (state === 'requested') return { standing: 'requested', againAt: null };
  if (state === 'rejected' && stateSince) {
    const againAt = new Date(Date.parse(stateSince) + PEOPLE_LIMITS.daysAfterRejection * DAY);
    if (againAt > now) return { standing: 'rejected', againAt: againAt.toISOString() };
  }
  return { standing: 'free', againAt: null };
}

@Injectable()
export class RequestsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notices: Notices,
    private readonly allowances: Allowances,
    private readonly invitations: InvitationsService,
    realtime: Realtime,
  ) {
    realtime.route('request.new', (sql, { ensembleId }) => usersWith(sql, ensembleId, 'admin'));
  }

  async offer(me: User, ensembleId: string, joinToken?: string): Promise<JoinOffer> {
    const approach = await queries.readApproach(this.db, me.id, ensembleId, joinToken);
    const { state, stateSince, ...ensemble } = approach;
    const received = await this.invitations.received(me);
    const invitation = received.find(open => open.ensembleId === ensembleId) ?? null;
    return { ...ensemble, ...standingOf(approach, this.clock.now()), invitation };
  }

  ask(me: User, ensembleId: string, input: JoinRequestInput): Promise<OwnRequest> {
    return this.db.transaction(async tx => {
      const now = this.clock.now();
      const approach = await queries.readApproach(tx, me.id, ensembleId, input.joinToken);
      const { standing, againAt } = standingOf(approach, now);
      if (standing === 'member') throw new Refusal('already_joined');
      if (againAt) {
        const count = Math.ceil((Date.parse(againAt) - now.getTime()) / DAY);
        throw new Refusal('request_too_soon', { count });
      }
      const request = await queries.saveRequest(tx, me.id, ensembleId, input, now);
      if (!request) throw new Refusal('request_pending');
      await this.allowances.spend(tx, DAILY_REQUESTS, me.id);
      const admins = await usersWith(tx, ensembleId, 'admin');
      await this.notices.send(tx, requestNotice, admins, { requestId: request.id });
      await publish(tx, { type: 'request.new', ensembleId });
      return { id: request.id, ensembleId, ensembleName: approach.name };
    });
  }

  withdraw(me: User, requestId: string): Promise<void> {
    return this.db.transaction(async tx => {
      const { ensembleId } = await queries.withdraw(tx, requestId, me.id, this.clock.now());
      await announceMembers(tx, ensembleId, [me.id]);
    });
  }

  async list(me: User, ensembleId: string): Promise<JoinRequestList> {
    await requireStanding(this.db, me.id, 'ensembles', ensembleId, 'admin');
    return { requests: await queries.listRequests(this.db, ensembleId) };
  }

  approve(me: User, requestId: string, input: ApprovalInput): Promise<void> {
    return this.decide(me, requestId, tx =>
      queries.approve(tx, requestId, input, this.clock.now()),
    );
  }

  reject(me: User, requestId: string): Promise<void> {
    return this.decide(me, requestId, tx => queries.reject(tx, requestId, this.clock.now()));
  }

  private decide(
    me: User,
    requestId: string,
    record: (tx: Sql) => Promise<{ userId: string }>,
  ): Promise<void> {
    return this.db.transaction(async tx => {
      const { ensembleId } = await requireStanding(tx, me.id, 'memberships', requestId, 'admin');
      const { userId } = await record(tx);
      await this.notices.send(tx, decisionNotice, [userId], { requestId });
      await announceMembers(tx, ensembleId, [userId]);
    });
  }
}
