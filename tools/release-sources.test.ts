import { build } from 'rolldown';
import { expect, test } from 'vitest';
import { rejectDevelopmentSources } from './release-sources.mts';

const buildBundle = (input: string) =>
  build({ input, write: false, plugins: [rejectDevelopmentSources()] });

test.each(['dev/push-route.ts', 'test/memory-server/route.ts'])(
  'a build that contains %s fails and names it',
  async input => {
    await expect(buildBundle(input)).rejects.toThrow(`must not contain ${input}`);
  },
);

test('a build of shipped sources succeeds', async () => {
  const { output } = await buildBundle('contract/src/screen-paths.ts');
  expect(output[0].exports).toContain('APP_BASE');
});
