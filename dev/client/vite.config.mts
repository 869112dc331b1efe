import { resolve } from 'node:path';
import { createLogger, defineConfig, mergeConfig, type UserConfig } from 'vite';
import { createSharedConfig } from '../../web/vite.config.mts';
import { LOOPBACK, PORTS } from '../addresses.ts';
import { PUSH_ROUTE } from '../push-route.ts';

const logger = createLogger('warn', { allowClearScreen: false });
const logError = logger.error;
// The proxy would print a stack trace for each socket of a tab that is closed.
logger.error = (message, options) => {
  if (!/ws proxy.*(ECONNRESET|EPIPE)/s.test(message)) logError(message, options);
};

export default defineConfig(env =>
  mergeConfig(createSharedConfig(env), {
    root: import.meta.dirname,
    publicDir: resolve('web/public'),
    cacheDir: resolve('node_modules/.vite-dev'),
    logLevel: 'warn',
    customLogger: logger,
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
