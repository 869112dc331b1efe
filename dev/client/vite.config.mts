import { resolve } from 'node:path';
import { defineConfig, mergeConfig, type UserConfig } from 'vite';
import webConfig from '../../web/vite.config.mts';
import { LOOPBACK, PORTS } from '../addresses.ts';
import { PUSH_ROUTE } from '../push-route.ts';

export default defineConfig(env =>
  mergeConfig(webConfig(env), {
    root: import.meta.dirname,
    publicDir: resolve('web/public'),
    cacheDir: resolve('node_modules/.vite-dev'),
    logLevel: 'warn',
    clearScreen: false,
    build: { outDir: resolve('.dev/web'), emptyOutDir: true },
    preview: { port: PORTS.site },
    server: {
      host: LOOPBACK,
      port: PORTS.site,
      strictPort: true,
      proxy: {
        [PUSH_ROUTE]: { target: `http://${LOOPBACK}:${PORTS.push}`, ws: true },
        '^/(?!app/)': { target: `http://${LOOPBACK}:${PORTS.api}`, ws: true },
      },
    },
  } satisfies UserConfig),
);
