// Each edit gives new seats and leaves the old ones as they were. `at` is a place in the list.
import { sharesWithNext } from './geometry.ts';
import type { Seat } from './schemas.ts';

const BARE = { standId: null, sectionId: null, roleId: null, membershipId: null };

export const emptySeats = (lengths: readonly number[]): Seat[] =>
  lengths.flatMap((length, row) => Array.from({ length }, (_, index) => ({ row, index, ...BARE })));

/** A stand is named after the place of its first seat. */
export const standAt = ({ row, index }: Seat): string => `${row}-${index}`;

/** Whoever sat there takes the player's old seat, or is left without one. */
export function seatPlayer(seats: readonly Seat[], membershipId: string, at: number): Seat[] {
  const displaced = seats[at]?.membershipId ?? null;
  return seats.map((seat, place) => {
    if (place === at) return { ...seat, membershipId };
    return seat.membershipId === membershipId ? { ...seat, membershipId: displaced } : seat;
  });
}

export const unseat = (seats: readonly Seat[], goes: (membershipId: string) => boolean): Seat[] =>
  seats.map(seat =>
    seat.membershipId && goes(seat.membershipId) ? { ...seat, membershipId: null } : seat,
  );

export type Block = Pick<Seat, 'sectionId' | 'roleId'>;

export const markSeat = (seats: readonly Seat[], at: number, block: Block): Seat[] =>
  seats.map((seat, place) => (place === at ? { ...seat, ...block } : seat));

export const sharesStand = (seats: readonly Seat[], at: number): boolean =>
  sharesWithNext(seats, at) || sharesWithNext(seats, at - 1);

const withoutLoneStands = (seats: Seat[]): Seat[] =>
  seats.map((seat, at) =>
    seat.standId && !sharesStand(seats, at) ? { ...seat, standId: null } : seat,
  );

/** Parts a seat from its stand, or pairs it with the next seat (at a row's end, the one before). */
export function toggleStand(seats: readonly Seat[], at: number): Seat[] {
  const first = seats[at + 1]?.row === seats[at]?.row ? at : at - 1;
  const left = seats[first];
  if (!left || left.row !== seats[at]?.row) return [...seats];
  const [places, standId] = sharesStand(seats, at)
    ? [[at], null]
    : [[first, first + 1], standAt(left)];
  return withoutLoneStands(
    seats.map((seat, place) => (places.includes(place) ? { ...seat, standId } : seat)),
  );
}

/** Rows grow and shrink at their right end, and the plan at its back. */
export function resize(seats: readonly Seat[], lengths: readonly number[]): Seat[] {
  const kept = new Map(seats.map(seat => [standAt(seat), seat]));
  return withoutLoneStands(emptySeats(lengths).map(seat => kept.get(standAt(seat)) ?? seat));
}

/** Clears each member, section and role that is not among these ids. */
export function forgetOthers(seats: readonly Seat[], ids: ReadonlySet<string>): Seat[] {
  const kept = (id: string | null): string | null => (id && ids.has(id) ? id : null);
  return seats.map(seat => ({
    ...seat,
    sectionId: kept(seat.sectionId),
    roleId: kept(seat.roleId),
    membershipId: kept(seat.membershipId),
  }));
}
