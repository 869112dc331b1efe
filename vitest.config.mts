import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      'tools/*.test.ts',
      '{contract,server}/src/**/*.test.ts',
      'test/{access,bad-input,contract,hosting,languages}/**/*.test.ts',
    ],
    globalSetup: ['test/server/template-database.ts'],
    setupFiles: ['test/server/seed-properties.ts'],
    // Each file has a database and a pool of its own.
    maxWorkers: Math.min(3, availableParallelism()),
    // Importing the server takes longer than most files' tests, so a worker does it once.
    isolate: false,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
