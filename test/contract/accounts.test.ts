import { sessionSchema, userSchema } from '@ripieno/contract/accounts/schemas';
import { expect, test } from 'vitest';
import { Client } from './support/client.ts';
import { newAddress, signUp } from './support/scenes.ts';
import { onBothServers } from './support/servers.ts';

onBothServers(server => {
  const visitor = () => new Client(server.url);
  const refresh = (refreshToken?: string) =>
    visitor().ask(sessionSchema, 'POST /auth/refresh', { refreshToken });

  test('an account signs in whatever the case of its address', async () => {
    const { user, password } = await signUp(server);
    const email = ` ${user.email.toUpperCase()} `;
    const session = await visitor().ask(sessionSchema, 'POST /auth/login', { email, password });
    const api = new Client(server.url, session.accessToken);
    expect(await api.ask(userSchema, 'GET /me')).toEqual(user);
  });

  test('a wrong password and an unknown address get the same refusal', async () => {
    const { user } = await signUp(server);
    for (const email of [user.email, newAddress()]) {
      const attempt = { email, password: 'not the password' };
      expect(await visitor().refusalCode('POST /auth/login', attempt)).toBe('wrong_credentials');
    }
  });

  test('an address has one account', async () => {
    const { user, password } = await signUp(server);
    const again = { email: user.email, password, name: 'Twin', kind: 'musician' };
    expect(await visitor().refusalCode('POST /auth/signup', again)).toBe('email_taken');
  });

  test('only the mailed code confirms an address', async () => {
    const { user, api } = await signUp(server);
    const code = await server.mailedCode(user.email);
    const wrong = code === '123456' ? '654321' : '123456';
    expect(await api.refusalCode('POST /auth/confirm', { code: wrong })).toBe('wrong_code');
    const confirmed = await api.ask(userSchema, 'POST /auth/confirm', { code });
    expect([user.emailConfirmed, confirmed.emailConfirmed]).toEqual([false, true]);
  });

  test('an access token expires, and a refresh replaces both tokens', async () => {
    const { api, refreshToken, user } = await signUp(server);
    server.setTime('2027-02-24T11:00:00Z');
    expect(await api.refusalCode('GET /me')).toBe('not_signed_in');

    const renewed = await refresh(refreshToken);
    expect(renewed.refreshToken).not.toBe(refreshToken);
    expect(await new Client(server.url, renewed.accessToken).ask(userSchema, 'GET /me')).toEqual(
      user,
    );
  });

  test('a refresh whose reply was lost can be sent again', async () => {
    const { refreshToken, user } = await signUp(server);
    await refresh(refreshToken);
    const retried = await refresh(refreshToken);
    expect((await refresh(retried.refreshToken)).user).toEqual(user);
  });

  test('signing out ends the refresh token', async () => {
    const { refreshToken } = await signUp(server);
    await visitor().tell('POST /auth/logout', { refreshToken });
    expect(await visitor().refusalCode('POST /auth/refresh', { refreshToken })).toBe(
      'not_signed_in',
    );
  });

  test('only a signed-in device records and drops a push token', async () => {
    const { api } = await signUp(server);
    const device = { token: 'a-phone' };
    expect(await visitor().refusalCode('PUT /me/device-token', device)).toBe('not_signed_in');
    await api.tell('PUT /me/device-token', device);
    await api.tell('DELETE /me/device-token');
  });

  test('invalid input gets a message for each field', async () => {
    const input = { email: 'nobody', password: 'short', name: ' ', kind: 'musician' };
    expect(await visitor().refusal('POST /auth/signup', input)).toMatchObject({
      code: 'invalid_input',
      fields: {
        email: 'Enter an email address such as name@example.org.',
        password: 'Use at least 8 characters.',
        name: 'Fill this in.',
      },
    });
  });

  test('an unknown route is refused in the same shape', async () => {
    expect(await visitor().refusalCode('GET /nowhere')).toBe('not_found');
  });
});
