import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { testServer } from '../../../test/server/test-server.ts';
import { formatError } from './logging.ts';

const server = testServer();

test('omits the value that PostgreSQL quotes in its message', async () => {
  const text = await server.db.run('SELECT $1::uuid', ['ada@example.org']).catch(formatError);
  expect(text).toContain('DatabaseError 22P02');
  expect(text).not.toContain('ada@example.org');
});

test('names a violated constraint without the row in its detail', async () => {
  const { email } = await server.person();
  const text = await server.person({ email }).catch(formatError);
  expect(text).toContain('23505 users users_email_key');
  expect(text).not.toContain(email);
});

test('keeps the stack frames, but no message line that resembles one', () => {
  const text = formatError(new RangeError('Meet me\n    at the station'));
  expect(text).toMatch(/^RangeError\n {4}at .*logging\.test\.ts/);
  expect(text).not.toContain('station');
});

test('keeps the message of a file system error', async () => {
  expect(await readFile('missing.pdf').catch(formatError)).toContain('no such file or directory');
});
