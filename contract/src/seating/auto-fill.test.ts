import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ensembleOf, rosters } from '../../../test/seating/rosters.ts';
import { autoFill } from './auto-fill.ts';
import { conducts } from './chairs.ts';
import { emptySeats, seatPlayer } from './edits.ts';

/** A roster, and a plan of any size with random blocks and some players placed by hand. */
const scenes = fc
  .tuple(
    rosters(60),
    fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1, maxLength: 6 }),
    fc.array(fc.nat(), { minLength: 72, maxLength: 72 }),
    fc.array(fc.tuple(fc.nat(), fc.nat())),
  )
  .map(([{ chairs, players }, lengths, marks, placings]) => {
    const roles = [...chairs.values()];
    let seats = emptySeats(lengths).map((seat, at) => {
      const { id, section } = roles[Math.floor(marks[at] / 3) % roles.length];
      return {
        ...seat,
        ...[{}, { sectionId: section.id }, { sectionId: section.id, roleId: id }][marks[at] % 3],
      };
    });
    for (const [who, where] of players.length ? placings : []) {
      seats = seatPlayer(seats, players[who % players.length].id, where % seats.length);
    }
    return { chairs, players, before: seats, ...autoFill(seats, players, chairs) };
  });

const always = (check: (scene) => void) =>
  fc.assert(fc.property(scenes, scene => void check(scene)));
const sitting = seats => seats.map(seat => seat.membershipId);

test('nobody who is seated is moved', () =>
  always(({ before, seats }) =>
    expect(seats).toEqual(
      before.map((seat, at) => ({
        ...seat,
        membershipId: seat.membershipId ?? seats[at].membershipId,
      })),
    ),
  ));

test('each player is seated or listed, once, and nobody is listed beside an empty seat', () =>
  always(({ before, seats, unplaced, players, chairs }) => {
    const expected = players.filter(
      player => !conducts(player, chairs) || sitting(before).includes(player.id),
    );
    const found = [...sitting(seats).filter(Boolean), ...unplaced.map(({ id }) => id)];
    expect(found.sort()).toEqual(expected.map(({ id }) => id).sort());
    if (unplaced.length > 0) expect(sitting(seats)).not.toContain(null);
  }));

test('nobody is left out in favour of someone later in the order', () =>
  always(({ before, seats, unplaced, players, chairs }) => {
    const key = ({ isLeader, status, roleId, name }) =>
      [
        isLeader ? 0 : { permanent: 1, substitute: 2, extra: 3 }[status],
        100 + (chairs.get(roleId)?.section.order ?? 99),
        name,
      ].join(' ');
    const chosen = players.filter(
      ({ id }) => sitting(seats).includes(id) && !sitting(before).includes(id),
    );
    const last = chosen.map(key).sort().at(-1) ?? '';
    expect(unplaced.map(key).filter(left => left < last)).toEqual([]);
  }));

test('a second run changes nothing', () =>
  always(({ seats, unplaced, players, chairs }) =>
    expect(autoFill(seats, players, chairs)).toEqual({ seats, unplaced }),
  ));

test('the order in which the roster is given does not matter', () =>
  always(({ before, seats, players, chairs }) =>
    expect(autoFill(before, [...players].reverse(), chairs).seats).toEqual(seats),
  ));

test('nobody is put outside their block while it has a seat left for someone else', () =>
  always(({ before, seats, players, chairs }) => {
    const sectionOf = seat =>
      chairs.get(players.find(({ id }) => id === seat.membershipId)?.roleId)?.section.id;
    const open = seats.filter(
      (seat, at) => !before[at].membershipId && seat.sectionId !== sectionOf(seat),
    );
    const spare = open.map(seat => seat.sectionId);
    expect(open.filter(seat => spare.includes(sectionOf(seat)))).toEqual([]);
  }));

test('a section fills its block by row and index, then unmarked seats, then any', () => {
  const { chairs, player, sectionOf } = ensembleOf('wind_band');
  const [horns, flutes] = [sectionOf('Horn 1'), sectionOf('Flute 1')];
  const seats = emptySeats([3, 2]).map((seat, at) => ({
    ...seat,
    sectionId: [flutes, null, horns, horns, horns][at],
  }));
  const players = [
    player('Abe', 'Horn 1', { status: 'extra' }),
    player('Bea', 'Horn 1', { status: 'substitute' }),
    player('Fay', 'Horn 2'),
    player('Éva', 'Horn 3'),
    player('Zoe', 'Horn 4', { isLeader: true, status: 'extra' }),
  ];
  expect(sitting(autoFill(seats, players, chairs).seats)).toEqual([
    'Abe',
    'Bea',
    'Zoe',
    'Éva',
    'Fay',
  ]);
});
