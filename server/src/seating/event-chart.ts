import type { EventChart } from '@ripieno/contract/seating/schemas';
import type { Sql } from '../platform/database.ts';
import { listSeatReplacements } from '../substitutions/assignments.queries.ts';
import { findPlan } from './plans.queries.ts';
import { listEventPlayers, requireChartReader } from './players.queries.ts';
import { seatSubstitutes } from './seat-substitutes.ts';

/** Who sits where at one event, as this user may see it. The screen and the print both draw this. */
export async function readEventChart(
  sql: Sql,
  userId: string,
  eventId: string,
): Promise<EventChart> {
  const reader = await requireChartReader(sql, userId, eventId);
  const plan = await findPlan(sql, reader.ensembleId, reader.projectId);
  const ownId = reader.membershipId;
  if (!plan) return { plan, players: [], ownId };
  const [players, replacements] = await Promise.all([
    listEventPlayers(sql, reader),
    listSeatReplacements(sql, eventId),
  ]);
  return seatSubstitutes({ plan, players, ownId }, replacements);
}
