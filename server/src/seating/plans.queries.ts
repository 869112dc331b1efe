import { sizeOf } from '@ripieno/contract/seating/geometry';
import type { Arrangement, Plan, PlanList, Seat } from '@ripieno/contract/seating/schemas';
import type { Sql } from '../platform/database.ts';

export type PlanHead = Omit<Plan, 'seats' | 'rows' | 'seatsPerRow'>;

const HEAD = 'id, project_id, layout, podium, version';

export const withSeats = (head: PlanHead, seats: Seat[]): Plan => ({
  ...head,
  ...sizeOf(seats),
  seats,
});

/** One statement, so that the version is that of the seats. */
export async function findPlan(
  sql: Sql,
  ensembleId: string,
  projectId: string,
): Promise<Plan | null> {
  const plan = await sql.first<PlanHead & { seats: Seat[] }>(
    `SELECT ${HEAD}, array_to_json(ARRAY(
       SELECT seat FROM (
         SELECT "row", "index", stand_id AS "standId", section_id AS "sectionId",
                role_id AS "roleId", membership_id AS "membershipId"
         FROM seats WHERE plan_id = p.id) seat
       ORDER BY "row", "index")) AS seats
     FROM seating_plans p WHERE ensemble_id = $1 AND project_id = $2`,
    [ensembleId, projectId],
  );
  return plan ? withSeats(plan, plan.seats) : null;
}

export function listPlans(sql: Sql, ensembleId: string): Promise<PlanList['plans']> {
  return sql.rows(
    `SELECT s.project_id, p.theme, s.layout, (SELECT count(*) FROM seats WHERE plan_id = s.id) AS seat_count
     FROM seating_plans s JOIN projects p ON p.id = s.project_id
     WHERE s.ensemble_id = $1 ORDER BY p.start_date DESC, p.id`,
    [ensembleId],
  );
}

/** Gives nothing if the project has a plan already. */
export function insertPlan(
  tx: Sql,
  ensembleId: string,
  projectId: string,
  { layout, podium }: Arrangement,
): Promise<PlanHead | undefined> {
  return tx.first(
    `INSERT INTO seating_plans (ensemble_id, project_id, layout, podium) VALUES ($1, $2, $3, $4)
     ON CONFLICT (project_id) DO NOTHING RETURNING ${HEAD}`,
    [ensembleId, projectId, layout, podium],
  );
}

export function readHead(sql: Sql, planId: string): Promise<PlanHead> {
  return sql.one(`SELECT ${HEAD} FROM seating_plans WHERE id = $1`, [planId]);
}

/** Gives nothing, and changes nothing, if the plan is no longer at this version. */
export function revisePlan(
  tx: Sql,
  { id, version, layout, podium }: Omit<PlanHead, 'projectId'>,
): Promise<PlanHead | undefined> {
  return tx.first(
    `UPDATE seating_plans SET layout = $3, podium = $4, version = version + 1
     WHERE id = $1 AND version = $2 RETURNING ${HEAD}`,
    [id, version, layout, podium],
  );
}

/** Makes these the plan's seats, writing only those that differ. */
export async function storeSeats(
  tx: Sql,
  ensembleId: string,
  planId: string,
  seats: Seat[],
): Promise<void> {
  await tx.run(
    `WITH wanted AS (
       SELECT * FROM json_to_recordset($3) AS seat(
         "row" smallint, "index" smallint, "standId" text, "sectionId" uuid, "roleId" uuid, "membershipId" uuid)
     ), removed AS (
       DELETE FROM seats WHERE plan_id = $2 AND ("row", "index") NOT IN (SELECT "row", "index" FROM wanted)
     )
     INSERT INTO seats (ensemble_id, plan_id, "row", "index", stand_id, section_id, role_id, membership_id)
     SELECT $1, $2, * FROM (
       TABLE wanted
       EXCEPT SELECT "row", "index", stand_id, section_id, role_id, membership_id FROM seats WHERE plan_id = $2
     ) changed
     ON CONFLICT (plan_id, "row", "index") DO UPDATE SET stand_id = excluded.stand_id,
       section_id = excluded.section_id, role_id = excluded.role_id, membership_id = excluded.membership_id`,
    [ensembleId, planId, JSON.stringify(seats)],
  );
}

export function listFormerMembers(sql: Sql, ensembleId: string): Promise<string[]> {
  return sql.column(`SELECT id FROM memberships WHERE ensemble_id = $1 AND state <> 'active'`, [
    ensembleId,
  ]);
}

export async function deletePlan(tx: Sql, planId: string): Promise<void> {
  await tx.run('DELETE FROM seating_plans WHERE id = $1', [planId]);
}
