import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { SetupError } from './setup-error.ts';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The installed browser. Playwright is never asked to download one. */
export function findChromium(preferredNames: string[] = []): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidatePaths = [...preferredNames, ...BROWSER_NAMES].flatMap(name =>
    directories.map(directory => join(directory, name)),
  );
  const path = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!path) throw new SetupError('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return path;
}
