import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ensembleOf, rosters } from '../../../test/seating/rosters.ts';
import { ENSEMBLE_TYPES } from '../ensembles/terms.ts';
import { LANGUAGES } from '../languages.ts';
import { autoFill } from './auto-fill.ts';
import { chairLabel } from './chairs.ts';
import { forgetOthers } from './edits.ts';
import { layOut, rowLengths } from './geometry.ts';
import { readyPlan } from './ready-plan.ts';
import { planInput } from './schemas.ts';
import { LAYOUTS } from './terms.ts';

function planFor(type, { language = 'en', each = (_role: string) => 1, layout = undefined } = {}) {
  const { chairs, player } = ensembleOf(type, language);
  const players = [...chairs.values()].flatMap(({ name }) =>
    Array.from({ length: each(name) }, (_, at) => player(`${name} ${at}`, name)),
  );
  const plan = readyPlan(type, chairs, players, layout);
  const labels = plan.seats.map(seat => chairLabel(chairs.get(seat.roleId), 'en'));
  const rows = rowLengths(plan.seats).map((_, row) =>
    labels.filter((_, at) => plan.seats[at].row === row).join(', '),
  );
  return { plan, labels, rows };
}

const canBeSaved = plan =>
  planInput.safeParse({ ...plan, version: 1, seats: forgetOthers(plan.seats, new Set()) }).success;

test('any roster gets a valid plan, in which Auto-fill gives everyone a seat of their role', () => {
  fc.assert(
    fc.property(rosters(200), fc.constantFrom(...LAYOUTS), ({ type, chairs, players }, layout) => {
      const plan = readyPlan(type, chairs, players, layout);
      expect(canBeSaved(plan)).toBe(true);
      const { seats, unplaced } = autoFill(plan.seats, players, chairs);
      expect(unplaced).toEqual([]);
      const roleOf = seat => players.find(({ id }) => id === seat.membershipId)?.roleId ?? null;
      expect(seats.map(roleOf)).toEqual(seats.map(seat => seat.roleId));
    }),
  );
});

test.each(ENSEMBLE_TYPES)('%s: a roster past the limit gets 1,000 seats', type => {
  const each = () => Math.ceil(1100 / (ensembleOf(type).chairs.size - 1));
  for (const layout of LAYOUTS) {
    const { plan } = planFor(type, { each, layout });
    expect([plan.seats.length, canBeSaved(plan)]).toEqual([1000, true]);
  }
});

test.each(ENSEMBLE_TYPES)('%s: the plan is the same in every language', type => {
  for (const language of LANGUAGES)
    expect(planFor(type, { language }).plan).toEqual(planFor(type).plan);
});

test('a big band has saxes, trombones and trumpets in three rows, with rhythm on the left', () => {
  expect(planFor('big_band').rows).toEqual([
    'Voc, Pno, TSax 1, ASax 2, ASax 1, TSax 2, BarSax',
    'Gtr, Dr, Tbn 2, Tbn 1, Tbn 3, BTbn',
    'BGtr, Tpt 2, Tpt 1, Tpt 3, Tpt 4',
  ]);
});

test('an orchestra fans its strings from first violins to cellos, two to a stand, before the winds', () => {
  const strings = ['Vln 1', 'Vln 2', 'Vla', 'Vc'];
  const { plan, labels } = planFor('orchestra', {
    each: role => (/Viol|Cello/.test(role) ? 10 : 1),
  });
  const { spots, stands } = layOut(plan);
  const across = strings.map(label =>
    spots.reduce((sum, { x }, at) => (labels[at] === label ? sum + x : sum), 0),
  );
  expect(across).toEqual([...across].sort((a, b) => a - b));
  expect(labels[0]).toBe('Vln 1');
  expect(labels.indexOf('Fl 2')).toBeGreaterThan(labels.lastIndexOf('Db'));
  expect(stands.length).toBeGreaterThan(12);
});
