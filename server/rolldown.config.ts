import { isAbsolute } from 'node:path';
import { defineConfig } from 'rolldown';
import { rejectDevelopmentSources } from '../tools/release-sources.mts';

// The contract is TypeScript source, and the decorator helpers are not installed packages.
const isBundled = (id: string): boolean =>
  id.startsWith('.') ||
  id.startsWith('\0') ||
  isAbsolute(id) ||
  /^@(ripieno\/contract|oxc-project)/.test(id);

export default defineConfig({
  input: {
    main: 'server/src/main.ts',
    host: 'server/src/host/main.ts',
    'pdf-worker': 'server/src/pdf/worker.ts',
    'list-worker': 'server/src/roster-import/worker.ts',
  },
  platform: 'node',
  tsconfig: 'server/tsconfig.json',
  external: id => !isBundled(id),
  plugins: [rejectDevelopmentSources()],
  output: { dir: 'server/dist', format: 'esm', sourcemap: true, cleanDir: true, keepNames: true },
});
