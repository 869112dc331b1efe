import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// Found through the package, since this code runs both from source and from bundles.
const serverFolder = dirname(
  createRequire(import.meta.url).resolve('@ripieno/server/package.json'),
);

export const MIGRATIONS_FOLDER = join(serverFolder, 'migrations');
export const WEB_CLIENT_FOLDER = join(serverFolder, '../web/dist');
