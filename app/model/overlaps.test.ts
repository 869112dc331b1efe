import fc from 'fast-check';
import { findOverlappingEvent, findOverlaps, isUserExpected } from './overlaps.ts';

const at = hour => new Date(Date.UTC(2027, 2, 2, hour)).toISOString();
const event = (id, from, to, rest = {}) => ({
  id,
  startsAt: at(from),
  endsAt: at(to),
  callAt: null,
  state: 'scheduled',
  answer: 'pending',
  ...rest,
});

test('events that only touch do not overlap, unless the call comes earlier', () => {
  expect(findOverlaps([event('a', 10, 12), event('b', 12, 14)]).size).toBe(0);
  expect(findOverlaps([event('a', 10, 12), event('b', 12, 14, { callAt: at(11) })]).size).toBe(2);
});

test.each([{ state: 'cancelled' }, { answer: 'no' }, { answer: null }])(
  'an event with %j does not expect the user',
  rest => {
    expect(isUserExpected(event('a', 10, 12, rest))).toBe(false);
  },
);

test('it finds what comparing every pair finds', () => {
  const clash = (a, b) => a !== b && a.startsAt < b.endsAt && b.startsAt < a.endsAt;
  const spans = fc.array(fc.tuple(fc.nat(60), fc.integer({ min: 1, max: 12 })));
  fc.assert(
    fc.property(spans, drawn => {
      const events = drawn.map(([from, hours], index) => event(`${index}`, from, from + hours));
      const overlaps = findOverlaps(events);
      for (const one of events) {
        const rivals = events.filter(other => clash(one, other));
        expect(rivals.length ? rivals : [undefined]).toContain(overlaps.get(one.id));
      }
    }),
    { seed: 7, numRuns: 200 },
  );
});

describe('findOverlappingEvent', () => {
  const candidate = event('candidate', 12, 14);

  test('returns the event that shares time with the candidate', () => {
    const events = [event('adjacent', 10, 12), event('overlapping', 13, 15)];
    expect(findOverlappingEvent(candidate, events).id).toBe('overlapping');
  });

  test('ignores the candidate itself', () => {
    expect(findOverlappingEvent(candidate, [candidate])).toBeUndefined();
  });
});
