import type { EnsembleType } from '../ensembles/terms.ts';
import { familyOf } from '../instruments/terms.ts';
import { inSeatingOrder } from './auto-fill.ts';
import { conducts, type Chair, type Chairs } from './chairs.ts';
import { CUSTOMS, MARCHING_ORDER, type Desk } from './customs.ts';
import { emptySeats, standAt } from './edits.ts';
import { arcCapacity, USUAL_PODIUM } from './geometry.ts';
import type { Arrangement, Player, Seat } from './schemas.ts';
import { SEATING_LIMITS, type Layout } from './terms.ts';

/** The role of each seat that is needed, or nothing for a member without one. */
type Wedge = (Chair | undefined)[];

/** A tier's rows may be this much fuller than their arcs before another row is begun. */
const STRETCH = 1.2;
const SHORTEST_LINE = 8;

/** Sorts the needed seats into tiers and wedges. A role with no usual place joins its section. */
function sortIntoTiers(needed: Wedge, usual: readonly (readonly (readonly Desk[])[])[]): Wedge[][] {
  const desks = new Set<string>(usual.flat(2));
  const deskOf = ({ part }: Chair): string | undefined =>
    part && [`${part.instrument} ${part.numbers[0]}`, part.instrument].find(key => desks.has(key));

  const chairs = needed.filter(chair => !!chair).sort((a, b) => a.order - b.order);
  const sectionDesks = new Map(
    chairs.filter(deskOf).map(chair => [chair.section.id, deskOf(chair)]),
  );
  const groups = new Map<string, Wedge>();
  for (const chair of chairs) {
    const key = deskOf(chair) ?? sectionDesks.get(chair.section.id) ?? chair.section.id;
    if (!groups.get(key)?.push(chair)) groups.set(key, [chair]);
  }

  const placed = usual.map(tier =>
    tier.map(wedge => wedge.flatMap(desk => groups.get(desk) ?? [])),
  );
  const otherSections = [...groups].filter(([key]) => !desks.has(key)).map(([, group]) => group);
  const rest = [...otherSections, needed.filter(chair => !chair)];
  return [...placed, rest].filter(tier => tier.flat().length > 0);
}

/** Whole shares of `total`, in proportion to the weights. */
function apportion(total: number, weights: number[]): number[] {
  let [left, weightLeft] = [total, weights.reduce((sum, weight) => sum + weight, 0)];
  return weights.map(weight => {
    const share = Math.round((left * weight) / weightLeft);
    left -= share;
    weightLeft -= weight;
    return share;
  });
}

function rowsFor(count: number, firstRow: number, capacity: (row: number) => number): number[] {
  const capacities: number[] = [];
  for (let room = 0; room < count; room += capacities.at(-1)!) {
    capacities.push(capacity(firstRow + capacities.length));
  }
  return apportion(count, capacities);
}

function ranksFor(count: number): number[] {
  const files = Math.max(3, Math.round(Math.sqrt(count / 2.5)));
  return Array.from({ length: Math.ceil(count / files) }, (_, rank) =>
    Math.min(files, count - rank * files),
  );
}

/** Cuts a tier's rows into wedges from left to right, and marks each wedge from its front. */
function markTier(wedges: Wedge[], lengths: number[], firstRow: number): Seat[] {
  const seats = emptySeats(lengths);
  const across = ({ row, index }: Seat): number => (index + 0.5) / lengths[row]!;
  const leftToRight = [...seats].sort((a, b) => across(a) - across(b) || a.row - b.row);
  for (const wedge of wedges) {
    const slice = leftToRight
      .splice(0, wedge.length)
      .sort((a, b) => a.row - b.row || a.index - b.index);
    slice.forEach((seat, at) => {
      seat.roleId = wedge[at]?.id ?? null;
      seat.sectionId = wedge[at]?.section.id ?? null;
    });
  }
  return seats.map(seat => ({ ...seat, row: firstRow + seat.row }));
}

function pairStrings(seats: Seat[], chairs: Chairs): void {
  seats.forEach((seat, at) => {
    const next = seats[at + 1];
    const part = chairs.get(seat.roleId)?.part;
    if (!part || familyOf(part.instrument) !== 'strings' || seat.standId) return;
    if (next?.row === seat.row && next.roleId === seat.roleId)
      seat.standId = next.standId = standAt(seat);
  });
}

/** An empty plan with one seat for each player, marked where such an ensemble usually sits. */
export function readyPlan(
  type: EnsembleType,
  chairs: Chairs,
  players: readonly Player[],
  layout: Layout = CUSTOMS[type].layout,
): Arrangement {
  const needed = inSeatingOrder(players, chairs)
    .filter(player => !conducts(player, chairs))
    .slice(0, SEATING_LIMITS.seats)
    .map(player => chairs.get(player.roleId));
  if (needed.length === 0) needed.push(undefined);

  if (layout === 'column') {
    const order = sortIntoTiers(needed, [[MARCHING_ORDER]]).flat(2);
    return { layout, podium: USUAL_PODIUM, seats: markTier([order], ranksFor(order.length), 0) };
  }

  const { tiers, oneRowUpTo = 0 } = CUSTOMS[type];
  const lineLength = Math.max(SHORTEST_LINE, 2 * Math.sqrt(needed.length));
  const capacity = (row: number): number =>
    Math.max(oneRowUpTo, layout === 'lines' ? lineLength : STRETCH * arcCapacity(row));
  const seats: Seat[] = [];
  for (const wedges of sortIntoTiers(needed, tiers)) {
    const firstRow = (seats.at(-1)?.row ?? -1) + 1;
    seats.push(...markTier(wedges, rowsFor(wedges.flat().length, firstRow, capacity), firstRow));
  }
  pairStrings(seats, chairs);
  return { layout, podium: USUAL_PODIUM, seats };
}
