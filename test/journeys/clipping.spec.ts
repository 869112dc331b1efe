import { findClippedTexts } from './support/clipped-text.ts';
import { expect, PHONE } from './support/fixtures.ts';
import { test } from './support/route-audit.ts';

/** The sample users' own text that ends in an ellipsis by design: message previews and a long name. */
const EXPECTED_TRUNCATION =
  /^truncated: .*(Welcome to the new season|audience clapped|Sforzando-Pianissimo)/;

test('no route clips German text at 360 px', async ({ auditRoutes }) => {
  test.slow();
  await auditRoutes({
    language: 'de',
    getContextOptions: () => ({ ...PHONE, locale: 'de-DE' }),
    async checkView(page, label) {
      const problems = await findClippedTexts(page);
      const unexpectedProblems = problems.filter(problem => !EXPECTED_TRUNCATION.test(problem));
      expect.soft(unexpectedProblems, label).toEqual([]);
    },
  });
});
