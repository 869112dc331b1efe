import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';

/** Made at random on first use, and kept in .dev/, which git ignores. */
function keptSecret(name: string, bytes: number): string {
  const file = `.dev/${name}`;
  if (!existsSync(file)) {
    mkdirSync('.dev', { recursive: true });
    writeFileSync(file, randomBytes(bytes).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(file, 'utf8').trim();
}

export const signingSecret = (): string => keptSecret('secret', 32);
export const samplePassword = (): string => keptSecret('password', 6);
