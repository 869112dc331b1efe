import fc from 'fast-check';
import { expect, it } from 'vitest';
import { leadingOptions, readDateOption, withOwnVote, writeDateOption } from './poll-rules.ts';

it('reads back every date option that it writes', () => {
  const moment = fc.date({
    min: new Date('2000-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(moment, fc.boolean(), (at, timed) => {
      const iso = at.toISOString();
      const option = { date: iso.slice(0, 10), time: timed ? iso.slice(11, 16) : '' };
      expect(readDateOption(writeDateOption(option))).toEqual(option);
    }),
  );
});

it.each(['Friday', '2027-02-30', '2027-03-02T25:00', ''])('takes "%s" for free words', option => {
  expect(readDateOption(option)).toBeNull();
});

it('names every option of a tie, and none without votes', () => {
  expect(leadingOptions([2, 5, 5])).toEqual([1, 2]);
  expect(leadingOptions([0, 0])).toEqual([]);
});

it('counts one voter once, however often they change their mind', () => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.nat(2)), { minLength: 1 }), votes => {
      const others = [4, 0, 1];
      const { totals } = votes.reduce(withOwnVote, { totals: others, ownVote: null });
      expect(totals).toEqual(
        others.map((total, index) => total + (index === votes.at(-1) ? 1 : 0)),
      );
    }),
  );
});
