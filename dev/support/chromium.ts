import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { SetupError } from './setup-error.ts';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findOnPath(names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(delimiter);
  return names
    .flatMap(name => directories.map(directory => join(directory, name)))
    .find(existsSync);
}

/** The installed browser. Playwright is never asked to download one. */
export function chromiumPath(): string {
  const found = process.env.CHROMIUM_PATH || findOnPath(NAMES);
  if (!found) throw new SetupError('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return found;
}

/** Prefers Chromium's headless shell, which has no browser UI and so takes less CPU time. */
export function findHeadlessChromium(): string {
  return process.env.CHROMIUM_PATH || findOnPath(['chromium-headless-shell']) || chromiumPath();
}
