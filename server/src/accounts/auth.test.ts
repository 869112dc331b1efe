import { COOKIE_SESSION_HEADER } from '@ripieno/contract/accounts/terms';
import { DAY, HOUR, MINUTE } from '@ripieno/contract/durations';
import { SOCKET_SIGNED_OUT } from '@ripieno/contract/realtime';
import { describe, expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { newAddress, PASSWORD, testServer } from '../../../test/server/test-server.ts';

const server = testServer();

const signUp = (fields = {}, headers = {}) =>
  server.anonymous.post(
    '/auth/signup',
    { email: newAddress(), password: PASSWORD, name: 'Zoë', kind: 'musician', ...fields },
    headers,
  );
const signIn = (email, password = PASSWORD) =>
  server.anonymous.post('/auth/login', { email, password });
const refresh = ({ refreshToken }) => server.anonymous.post('/auth/refresh', { refreshToken });
const codeFor = async email => (await server.takeMail(email)).at(-1).text.match(/\b\d{6}\b/)[0];
const otherThan = code => (code === '000000' ? '000001' : '000000');

describe('signing up and in', () => {
  it('treats an address as one, whatever its case and spaces', async () => {
    const { user } = await ok(signUp({ email: ' Tuba@Example.org ', kind: 'audience' }));
    expect(user).toMatchObject({
      email: 'tuba@example.org',
      kind: 'audience',
      isPrivate: true,
      emailConfirmed: false,
    });
    expect(await outcome(signUp({ email: 'TUBA@example.org' }))).toBe('409 email_taken');
    expect((await ok(signIn('tuba@EXAMPLE.org'))).user.id).toBe(user.id);
  });

  it('stores neither the password nor the refresh token', async () => {
    const { user, refreshToken } = await ok(signUp());
    expect(
      await server.db.column('SELECT password_hash FROM users WHERE id = $1', [user.id]),
    ).toEqual([expect.stringMatching(/^\$argon2id\$/)]);
    expect(await server.db.column('SELECT token_hash FROM refresh_tokens')).not.toContain(
      refreshToken,
    );
  });

  it('refuses a wrong password and an unknown address alike', async () => {
    const { email } = await server.person();
    expect(await outcome(signIn(email, 'not it'))).toBe('401 wrong_credentials');
    expect(await outcome(signIn(newAddress()))).toBe('401 wrong_credentials');
  });

  it('pauses sign-in after ten failures, for that account alone', async () => {
    const [victim, neighbour] = [await server.person(), await server.person()];
    for (let i = 0; i < 10; i++) await signIn(victim.email, 'not it');
    expect(await outcome(signIn(victim.email))).toBe('429 too_many_sign_ins');
    expect(await outcome(signIn(neighbour.email))).toBe('200');
    await server.advance(15 * MINUTE);
    expect(await outcome(signIn(victim.email))).toBe('200');
  });

  it('ends the tokens and the socket of a sign-in at sign-out, and no other', async () => {
    const phone = await server.person();
    const laptop = server.as(await ok(signIn(phone.email)));
    const socket = await phone.listen();
    await ok(phone.post('/auth/logout', { refreshToken: phone.session.refreshToken }));
    expect(await socket.closed).toBe(SOCKET_SIGNED_OUT);
    expect(await outcome(phone.get('/me'))).toBe('401 not_signed_in');
    expect(await outcome(laptop.get('/me'))).toBe('200');
  });
});

describe('refresh tokens', () => {
  it('are needed after a quarter of an hour', async () => {
    const person = await server.person();
    expect(await outcome(person.send('GET', '/me'))).toBe('200');
    await server.advance(16 * MINUTE);
    expect(await outcome(person.send('GET', '/me'))).toBe('401 not_signed_in');
    expect(await outcome(person.get('/me'))).toBe('200');
  });

  it('survive a lost reply, and end once a later one is used', async () => {
    const { session } = await server.person();
    await ok(refresh(session));
    await server.advance(DAY);
    const next = await ok(refresh(session));
    expect(next.refreshToken).not.toBe(session.refreshToken);
    await ok(refresh(next));
    await server.advance(2 * MINUTE);
    expect(await outcome(refresh(session))).toBe('401 not_signed_in');
  });

  it('serve two tabs at once', async () => {
    const { session } = await server.person();
    const tabs = await Promise.all([ok(refresh(session)), ok(refresh(session))]);
    for (const tab of tabs) expect(await outcome(refresh(tab))).toBe('200');
  });

  it('reach a browser only as an HttpOnly cookie', async () => {
    const browser = { [COOKIE_SESSION_HEADER]: '1' };
    const { body, headers } = await signUp({}, browser);
    expect(body.refreshToken).toBeUndefined();
    const setCookie = headers.get('set-cookie');
    for (const flag of ['HttpOnly', 'SameSite=Strict', 'Secure', 'Path=/auth'])
      expect(setCookie).toContain(flag);

    const withCookie = { ...browser, cookie: setCookie.split(';')[0] };
    expect((await ok(server.anonymous.post('/auth/refresh', {}, withCookie))).user.id).toBe(
      body.user.id,
    );
    const withoutHeader = await ok(
      server.anonymous.post('/auth/refresh', {}, { cookie: withCookie.cookie }),
    );
    expect(withoutHeader.refreshToken).toBeUndefined();
    const signedOut = await server.anonymous.post('/auth/logout', {}, withCookie);
    expect(signedOut.headers.get('set-cookie')).toContain('Max-Age=0');
    expect(await outcome(server.anonymous.post('/auth/refresh', {}, withCookie))).toBe(
      '401 not_signed_in',
    );
  });
});

describe('confirming the address', () => {
  it('lets a new user plan at once, and invite only after the code', async () => {
    const admin = server.as(await ok(signUp()));
    const band = await server.band({ admin });
    const invite = () =>
      outcome(admin.post(`/ensembles/${band.id}/invitations`, { email: newAddress() }));
    expect(await invite()).toBe('403 email_unconfirmed');
    const code = await codeFor(admin.email);
    await ok(admin.post('/auth/confirm', { code: ` ${code.slice(0, 3)} ${code.slice(3)}` }));
    expect(await invite()).toBe('201');
  });

  it('allows five tries a code', async () => {
    const person = server.as(await ok(signUp()));
    const code = await codeFor(person.email);
    for (let i = 0; i < 5; i++) await person.post('/auth/confirm', { code: otherThan(code) });
    expect(await outcome(person.post('/auth/confirm', { code }))).toBe('400 wrong_code');
  });

  it('lets a code expire', async () => {
    const person = server.as(await ok(signUp()));
    const code = await codeFor(person.email);
    await server.advance(HOUR);
    expect(await outcome(person.post('/auth/confirm', { code }))).toBe('400 wrong_code');
  });

  it('sends five codes an hour', async () => {
    const person = server.as(await ok(signUp()));
    for (let i = 0; i < 4; i++) await ok(person.post('/auth/confirm/resend'));
    expect(await outcome(person.post('/auth/confirm/resend'))).toBe('429 too_many_codes');
    expect(await server.takeMail(person.email)).toHaveLength(5);
  });
});

describe('resetting the password', () => {
  const reset = async (email, password) => {
    await ok(server.anonymous.post('/auth/reset/request', { email }));
    const input = { email, password, code: await codeFor(email) };
    return { input, session: await ok(server.anonymous.post('/auth/reset', input)) };
  };

  it('ends every sign-in and the old password, and works once', async () => {
    const person = await server.person();
    const { input, session } = await reset(person.email, 'a new password');
    expect(await outcome(server.as(session).get('/me'))).toBe('200');
    expect(await outcome(person.get('/me'))).toBe('401 not_signed_in');
    expect(await outcome(signIn(person.email))).toBe('401 wrong_credentials');
    expect(await outcome(signIn(person.email, 'a new password'))).toBe('200');
    expect(await outcome(server.anonymous.post('/auth/reset', input))).toBe('400 wrong_code');
  });

  it('takes an unconfirmed account from whoever made it, feed address included', async () => {
    const squatter = server.as(await ok(signUp()));
    const feedToken = () =>
      server.db.column('SELECT calendar_token FROM users WHERE id = $1', [squatter.id]);
    const before = await feedToken();
    const { session } = await reset(squatter.email, 'the owner’s password');
    expect(session.user).toMatchObject({ id: squatter.id, emailConfirmed: true });
    expect(await feedToken()).not.toEqual(before);
  });

  it('does not tell whether an address has an account', async () => {
    const email = newAddress();
    expect(await outcome(server.anonymous.post('/auth/reset/request', { email }))).toBe('204');
    expect(await server.takeMail(email)).toEqual([]);
  });
});
