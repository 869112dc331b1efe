import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withPieceAt } from './program-order.ts';

test('a moved piece lands at its place or the end, and the others keep their order', () => {
  const ids = fc.uniqueArray(fc.uuid(), { minLength: 1 });
  fc.assert(
    fc.property(ids, fc.nat(), fc.nat(15), (before, pick, order) => {
      const moved = before[pick % before.length];
      const program = before.map(id => ({ id }));
      const after = withPieceAt(program, moved, order).map(({ id }) => id);
      expect(after.indexOf(moved)).toBe(Math.min(order, before.length - 1));
      expect(after.filter(id => id !== moved)).toEqual(before.filter(id => id !== moved));
    }),
  );
});
