import { unseat } from '@ripieno/contract/seating/edits';
import type { EventChart } from '@ripieno/contract/seating/schemas';
import type { SeatReplacement } from '../substitutions/assignments.queries.ts';

/** Uses an absent player's seat, or else an empty seat reserved for the role. */
function seatSubstitute(chart: EventChart, replacement: SeatReplacement): EventChart {
  const { plan, players } = chart;
  const { membershipId, roleId, absentIds } = replacement;
  const target =
    plan?.seats.find(seat => seat.membershipId && absentIds.includes(seat.membershipId)) ??
    plan?.seats.find(seat => !seat.membershipId && seat.roleId === roleId);
  if (!plan || !target) return chart;

  const seats = unseat(plan.seats, occupantId => occupantId === membershipId).map(seat =>
    seat.row === target.row && seat.index === target.index ? { ...seat, membershipId } : seat,
  );
  return {
    ...chart,
    plan: { ...plan, seats },
    // The replaced player would otherwise be listed as needing a seat.
    players: players.filter(player => player.id !== target.membershipId),
  };
}

/** Returns a copy of one event's chart with its substitutes seated. The stored plan is unchanged. */
export function seatSubstitutes(chart: EventChart, replacements: SeatReplacement[]): EventChart {
  return replacements.reduce(seatSubstitute, chart);
}
