import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emptySeats, resize, seatPlayer, toggleStand } from './edits.ts';

const sitting = seats => seats.map(seat => seat.membershipId);
const annAndBen = seatPlayer(seatPlayer(emptySeats([2, 1]), 'Ann', 0), 'Ben', 2);

test('a seated player swaps, and one without a seat takes it over', () => {
  expect(sitting(seatPlayer(annAndBen, 'Ann', 1))).toEqual([null, 'Ann', 'Ben']);
  expect(sitting(seatPlayer(annAndBen, 'Ann', 2))).toEqual(['Ben', null, 'Ann']);
  expect(sitting(seatPlayer(annAndBen, 'Cas', 2))).toEqual(['Ann', null, 'Cas']);
});

test('resizing keeps everyone whose row and index remain', () => {
  expect(sitting(resize(annAndBen, [1, 2]))).toEqual(['Ann', 'Ben', null]);
  expect(sitting(resize(annAndBen, [3]))).toEqual(['Ann', null, null]);
});

test('a tap pairs two seats, and a tap on either parts them', () => {
  const paired = toggleStand(emptySeats([3]), 2);
  expect(paired.map(seat => !!seat.standId)).toEqual([false, true, true]);
  expect(toggleStand(paired, 1)).toEqual(emptySeats([3]));
});

test('after any taps and resizing, each shared stand has two neighbours of one row', () => {
  const lengths = fc.array(fc.integer({ min: 1, max: 6 }), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(lengths, fc.array(fc.oneof(fc.nat(), fc.nat(), lengths)), (first, steps) => {
      const seats = steps.reduce(
        (now, step) =>
          Array.isArray(step) ? resize(now, step) : toggleStand(now, step % now.length),
        emptySeats(first),
      );
      for (const { standId } of seats.filter(seat => seat.standId)) {
        const [left, ...others] = seats.filter(seat => seat.standId === standId);
        expect(others).toEqual([{ ...left, index: left.index + 1 }]);
      }
    }),
  );
});
