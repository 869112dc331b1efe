import { describe, expect, test } from 'vitest';
import { ok, outcome } from '../../../../test/server/client.ts';
import { newAddress, PASSWORD, testServer } from '../../../../test/server/test-server.ts';

// A limit of one sign-up for each IP address shows which address the server attributes a request to.
const SIGN_UPS_PER_HOUR = '1';

const signUp = (server, forwardedFor: string) =>
  server.anonymous.post(
    '/auth/signup',
    { email: newAddress(), password: PASSWORD, name: 'Sam Player', kind: 'musician' },
    { 'x-forwarded-for': forwardedFor },
  );

describe('by default', () => {
  const server = testServer({ SIGN_UPS_PER_HOUR });

  test('X-Forwarded-For is ignored', async () => {
    await ok(signUp(server, '192.0.2.1'));
    expect(await outcome(signUp(server, '192.0.2.2'))).toBe('429 too_many_sign_ups');
  });
});

describe('behind a trusted proxy', () => {
  const server = testServer({ SIGN_UPS_PER_HOUR, TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/24' });

  test('each forwarded address has its own limit', async () => {
    await ok(signUp(server, '192.0.2.1'));
    expect(await outcome(signUp(server, '192.0.2.2'))).toBe('201');
  });

  test('addresses that the client prepended are ignored', async () => {
    await ok(signUp(server, '192.0.2.3'));
    expect(await outcome(signUp(server, '192.0.2.4, 192.0.2.3'))).toBe('429 too_many_sign_ups');
  });
});
