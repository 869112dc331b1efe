import * as z from 'zod';
import { MEMBER_STATUSES } from '../ensembles/terms.ts';
import { ANSWER_STATES } from '../schedule/terms.ts';
import { id, storableString } from '../values.ts';
import { LAYOUTS, SEATING_LIMITS } from './terms.ts';

const seatSchema = z.object({
  /** From the front. */
  row: z.int().min(0).lt(SEATING_LIMITS.rows),
  /** From the conductor's left. */
  index: z.int().min(0).lt(SEATING_LIMITS.seatsPerRow),
  /** Neighbours with the same one share a stand. */
  standId: storableString.min(1).max(40).nullable().default(null),
  /** The section whose block the seat is in. */
  sectionId: id.nullable().default(null),
  /** The role that it is kept for within that block. */
  roleId: id.nullable().default(null),
  membershipId: id.nullable().default(null),
});
export type Seat = z.infer<typeof seatSchema>;

const runsRowByRow = (seats: Seat[]): boolean =>
  seats.every(({ row, index }, at) => {
    const before = seats[at - 1] ?? { row: -1, index: 0 };
    return index === 0 ? row === before.row + 1 : row === before.row && index === before.index + 1;
  });

function seatsEachOnce(seats: Seat[]): boolean {
  const seated = seats.flatMap(seat => seat.membershipId ?? []);
  return new Set(seated).size === seated.length;
}

const reach = z.number().min(-SEATING_LIMITS.podiumReach).max(SEATING_LIMITS.podiumReach);

const arrangementSchema = z.object({
  layout: z.enum(LAYOUTS),
  podium: z.object({ x: reach, y: reach }),
  seats: z
    .array(seatSchema)
    .min(1)
    .max(SEATING_LIMITS.seats, { abort: true })
    .refine(runsRowByRow, 'seatOrder')
    .refine(seatsEachOnce, 'seatedTwice'),
});
export type Arrangement = z.infer<typeof arrangementSchema>;

export const newPlanInput = z.object({
  /** Left out, the usual one for the type of ensemble. */
  layout: z.enum(LAYOUTS).optional(),
  /** Another project of the ensemble, whose plan is copied with its players. */
  copyFrom: id.optional(),
});
export type NewPlanInput = z.infer<typeof newPlanInput>;

/** `version` is that of the plan which was edited. */
export const planInput = arrangementSchema.extend({ version: z.int32() });
export type PlanInput = z.infer<typeof planInput>;

export const planSchema = planInput.extend({
  id,
  projectId: id,
  rows: z.int(),
  /** In the longest row. */
  seatsPerRow: z.int(),
});
export type Plan = z.infer<typeof planSchema>;

const playerSchema = z.object({
  /** The membership's id. */
  id,
  name: z.string(),
  roleId: id.nullable(),
  status: z.enum(MEMBER_STATUSES),
  isLeader: z.boolean(),
});
export type Player = z.infer<typeof playerSchema>;

export const filledPlanSchema = planSchema.extend({ unplaced: z.array(playerSchema) });
export type FilledPlan = z.infer<typeof filledPlanSchema>;

export const projectSeatingSchema = z.object({
  plan: planSchema.nullable(),
  players: z.array(playerSchema),
  /** Which of the players the reader is. */
  ownId: id.nullable(),
});
export type ProjectSeating = z.infer<typeof projectSeatingSchema>;

const eventPlayerSchema = playerSchema.extend({
  involved: z.boolean(),
  /** Null for someone who is not involved, and, unless the reader organizes, for everyone else. */
  answer: z.enum(ANSWER_STATES).nullable(),
});
export type EventPlayer = z.infer<typeof eventPlayerSchema>;

/** Someone on a chart, which has answers only when it is an event's. */
export type ChartPlayer = Player & Partial<EventPlayer>;

export const eventChartSchema = projectSeatingSchema.extend({
  players: z.array(eventPlayerSchema),
});
export type EventChart = z.infer<typeof eventChartSchema>;

export const planListSchema = z.object({
  plans: z.array(
    z.object({ projectId: id, theme: z.string(), layout: z.enum(LAYOUTS), seatCount: z.int() }),
  ),
});
export type PlanList = z.infer<typeof planListSchema>;
