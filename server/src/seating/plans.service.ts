import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { autoFill } from '@ripieno/contract/seating/auto-fill';
import { readChairs } from '@ripieno/contract/seating/chairs';
import { unseat } from '@ripieno/contract/seating/edits';
import { readyPlan } from '@ripieno/contract/seating/ready-plan';
import type {
  Arrangement,
  FilledPlan,
  NewPlanInput,
  Plan,
  PlanInput,
  PlanList,
} from '@ripieno/contract/seating/schemas';
import { lockStanding, requireStanding, usersWith } from '../ensembles/access.ts';
import { Database, type Sql } from '../platform/database.ts';
import { publish, Realtime } from '../platform/realtime/realtime.ts';
import { Refusal } from '../platform/refusal.ts';
import * as queries from './plans.queries.ts';
import { listPlayers, readLineUp } from './players.queries.ts';

async function requirePlan(sql: Sql, ensembleId: string, projectId: string): Promise<Plan> {
  const plan = await queries.findPlan(sql, ensembleId, projectId);
  if (!plan) throw new Refusal('not_found');
  return plan;
}

async function startingPoint(
  sql: Sql,
  ensembleId: string,
  input: NewPlanInput,
): Promise<Arrangement> {
  if (input.copyFrom) return requirePlan(sql, ensembleId, input.copyFrom);
  const lineUp = await readLineUp(sql, ensembleId);
  return readyPlan(
    lineUp.type,
    readChairs(lineUp),
    await listPlayers(sql, ensembleId),
    input.layout,
  );
}

async function revise(
  tx: Sql,
  ensembleId: string,
  plan: PlanInput & { id: string },
): Promise<Plan> {
  const head = await queries.revisePlan(tx, plan);
  if (!head) throw new Refusal('plan_changed');
  await queries.storeSeats(tx, ensembleId, plan.id, plan.seats);
  await publish(tx, { type: 'seating.changed', ensembleId });
  return queries.withSeats(head, plan.seats);
}

/** Every change holds the ensemble's lock, as leaving does, so nobody is seated while they leave. */
@Injectable()
export class PlansService {
  constructor(
    private readonly db: Database,
    realtime: Realtime,
  ) {
    realtime.route('seating.changed', (sql, { ensembleId }) =>
      usersWith(sql, ensembleId, 'member'),
    );
  }

  async list(me: User, ensembleId: string): Promise<PlanList> {
    await requireStanding(this.db, me.id, 'ensembles', ensembleId, 'organizer');
    return { plans: await queries.listPlans(this.db, ensembleId) };
  }

  create(me: User, projectId: string, input: NewPlanInput): Promise<Plan> {
    return this.db.transaction(async tx => {
      const { ensembleId } = await lockStanding(tx, me.id, 'projects', projectId, 'organizer');
      const arrangement = await startingPoint(tx, ensembleId, input);
      const head = await queries.insertPlan(tx, ensembleId, projectId, arrangement);
      if (!head) throw new Refusal('plan_exists');
      await queries.storeSeats(tx, ensembleId, head.id, arrangement.seats);
      await publish(tx, { type: 'seating.changed', ensembleId });
      return queries.withSeats(head, arrangement.seats);
    });
  }

  save(me: User, id: string, input: PlanInput): Promise<Plan> {
    return this.change(me, id, async (tx, ensembleId) => {
      // Someone may have left while the editor was open.
      const formerMemberIds = new Set(await queries.listFormerMembers(tx, ensembleId));
      const seats = unseat(input.seats, membershipId => formerMemberIds.has(membershipId));
      return revise(tx, ensembleId, { ...input, id, seats });
    });
  }

  autoFill(me: User, id: string): Promise<FilledPlan> {
    return this.change(me, id, async (tx, ensembleId) => {
      const plan = await requirePlan(tx, ensembleId, (await queries.readHead(tx, id)).projectId);
      const chairs = readChairs(await readLineUp(tx, ensembleId));
      const { seats, unplaced } = autoFill(plan.seats, await listPlayers(tx, ensembleId), chairs);
      const changed = seats.some((seat, at) => seat.membershipId !== plan.seats[at]?.membershipId);
      return { ...(changed ? await revise(tx, ensembleId, { ...plan, seats }) : plan), unplaced };
    });
  }

  remove(me: User, id: string): Promise<void> {
    return this.change(me, id, async (tx, ensembleId) => {
      await queries.deletePlan(tx, id);
      await publish(tx, { type: 'seating.changed', ensembleId });
    });
  }

  private change<Result>(
    me: User,
    planId: string,
    work: (tx: Sql, ensembleId: string) => Promise<Result>,
  ): Promise<Result> {
    return this.db.transaction(async tx => {
      const { ensembleId } = await lockStanding(tx, me.id, 'seating_plans', planId, 'organizer');
      return work(tx, ensembleId);
    });
  }
}
