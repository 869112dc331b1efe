import { MEMBER_STATUSES } from '../ensembles/terms.ts';
import { conducts, type Chairs } from './chairs.ts';
import type { ChartPlayer, Player, Seat } from './schemas.ts';

const AFTER_ALL_SECTIONS = Number.MAX_SAFE_INTEGER;
const names = new Intl.Collator('en');

/** Leaders, then permanent members, substitutes and extras; ties by section order, then name. */
export function inSeatingOrder(players: readonly Player[], chairs: Chairs): Player[] {
  const rank = (player: Player): number =>
    player.isLeader ? -1 : MEMBER_STATUSES.indexOf(player.status);
  const section = (player: Player): number =>
    chairs.get(player.roleId)?.section.order ?? AFTER_ALL_SECTIONS;
  return [...players].sort(
    (a, b) =>
      rank(a) - rank(b) ||
      section(a) - section(b) ||
      names.compare(a.name, b.name) ||
      (a.id < b.id ? -1 : 1),
  );
}

export function withoutSeat<Someone extends Player>(
  seats: readonly Seat[],
  players: readonly Someone[],
): Someone[] {
  const seated = new Set(seats.map(seat => seat.membershipId));
  return players.filter(player => !seated.has(player.id));
}

/** Of those without a seat: who is on the podium, and who plays and so needs one. */
export function partitionUnseatedPlayers(
  seats: readonly Seat[],
  players: readonly ChartPlayer[],
  chairs: Chairs,
): { conductor: ChartPlayer | undefined; unseated: ChartPlayer[] } {
  const standing = withoutSeat(seats, players);
  return {
    conductor: standing.find(player => conducts(player, chairs)),
    unseated: standing.filter(player => player.involved !== false && !conducts(player, chairs)),
  };
}

/** One round pairs each player with the first empty seat that has the same key. */
type Round = [ofSeat: (seat: Seat) => unknown, ofPlayer: (player: Player) => unknown];

/** Seats those who have no seat, and never changes an occupied one. */
export function autoFill(
  before: readonly Seat[],
  players: readonly Player[],
  chairs: Chairs,
): { seats: Seat[]; unplaced: Player[] } {
  const seats = before.map(seat => ({ ...seat }));
  const empty = (): Seat[] => seats.filter(seat => !seat.membershipId);
  const standing = withoutSeat(seats, players).filter(player => !conducts(player, chairs));

  // The order alone decides who gets a seat. Blocks decide only which.
  let waiting = inSeatingOrder(standing, chairs);
  const unplaced = waiting.splice(empty().length);

  const ownRole: Round = [seat => seat.roleId, player => player.roleId ?? undefined];
  const ownBlock: Round = [seat => seat.sectionId, player => chairs.get(player.roleId)?.section.id];
  const unmarked: Round = [seat => seat.sectionId, () => null];
  const anywhere: Round = [() => true, () => true];

  for (const [ofSeat, ofPlayer] of [ownRole, ownBlock, unmarked, anywhere]) {
    const free = new Map<unknown, Seat[]>();
    for (const seat of empty().reverse()) {
      const key = ofSeat(seat);
      if (!free.get(key)?.push(seat)) free.set(key, [seat]);
    }
    waiting = waiting.filter(player => {
      const seat = free.get(ofPlayer(player))?.pop();
      if (seat) seat.membershipId = player.id;
      return !seat;
    });
  }
  return { seats, unplaced };
}
