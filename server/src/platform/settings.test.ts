import { expect, it } from 'vitest';
import { readSettings } from './settings.ts';

it('names every setting that is missing or wrong, and has no default secret', () => {
  const read = () => readSettings({ PUBLIC_URL: 'band.example.org', PORT: 'eighty' });
  for (const line of [
    'SECRET: it is not set',
    'DATABASE_URL: it is not set',
    'PUBLIC_URL: ',
    'PORT: ',
  ]) {
    expect(read).toThrow(line);
  }
});
