import react from '@vitejs/plugin-react';
import { defineConfig, mergeConfig, type ConfigEnv, type UserConfig } from 'vite';
import { rejectDevelopmentSources } from '../tools/release-sources.mts';
import { basemap } from './tools/basemap.mts';
import { fonts } from './tools/fonts.mts';
import { pdfAssets } from './tools/pdf-assets.mts';
import { precompress } from './tools/precompress.mts';
import { createPwaPlugins } from './tools/pwa.mts';
import { WORKLET_LIBRARIES, worklets } from './tools/worklets.mts';

// React Native libraries ship their browser code as `.web.js`, and some ship JSX in `.js`.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

/** The options shared by the release build and the development entry. */
export function createSharedConfig({ mode }: ConfigEnv): UserConfig {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    base: '/app/',
    define,
    plugins: [react(), worklets(), fonts(), basemap(), pdfAssets()],
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        transform: { define },
        moduleTypes,
        plugins: [worklets([WORKLET_LIBRARIES])],
      },
    },
    build: {
      assetsInlineLimit: 0,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 1000,
      rolldownOptions: {
        moduleTypes,
        checks: { bundlerTimings: false },
        // The start and Home, each with all that it imports, come as two files, not dozens.
        output: {
          codeSplitting: {
            groups: [
              { name: 'start', tags: ['$initial'] },
              { name: 'home', test: /HomeScreen\.tsx$/ },
            ],
          },
        },
      },
    },
  };
}

export default defineConfig(env =>
  mergeConfig(createSharedConfig(env), {
    plugins: [rejectDevelopmentSources(), precompress(), createPwaPlugins()],
  }),
);
