import { describe, expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { bandWithProject, takeButtons } from '../../../test/server/schedule.ts';
import { linksIn, newAddress, PASSWORD, testServer } from '../../../test/server/test-server.ts';

const server = testServer();

const takeCode = async (email: string) => (await server.takeMail(email)).at(-1).subject.slice(0, 6);
const signIn = (email: string, password = PASSWORD) =>
  server.anonymous.post('/auth/login', { email, password });
const signUp = fields =>
  server.anonymous.post('/auth/signup', { name: 'Noa', kind: 'musician', ...fields });

async function signInByCode(email: string) {
  await ok(server.anonymous.post('/auth/code/request', { email }));
  return server.as(
    await ok(server.anonymous.post('/auth/code', { email, code: await takeCode(email) })),
  );
}

describe('a player without a password', () => {
  it('accepts, is asked by mail, signs in by code and sets a password later', async () => {
    const [band, email] = [await bandWithProject(server), newAddress()];
    await ok(band.admin.post(`/ensembles/${band.id}/invitations`, { email }));
    const [link] = linksIn((await server.takeMail(email))[0]);
    const player = server.as(await ok(signUp({ email, inviteToken: link.split('/').at(-1) })));
    expect(player.session.user).toMatchObject({ hasPassword: false, emailConfirmed: true });

    const [event] = await band.plan();
    await ok(band.admin.post(`/events/${event.id}/ask`));
    await server.anonymous.send('POST', (await takeButtons(server, player)).late);
    expect(await band.answerOf(event, player)).toMatchObject({ answer: 'late' });

    expect(await outcome(signIn(email))).toBe('401 wrong_credentials');
    const again = await signInByCode(email);
    expect(await outcome(player.get('/me'))).toBe('200');
    await ok(again.put('/me/password', { password: PASSWORD }));
    expect((await ok(signIn(email))).user).toMatchObject({ id: player.id, hasPassword: true });
  });

  it('cannot sign up without an invitation', async () => {
    expect((await signUp({ email: newAddress() })).body.fields).toHaveProperty('password');
    expect(await outcome(signUp({ email: newAddress(), inviteToken: 'x' }))).toBe(
      '410 invitation_gone',
    );
  });
});

describe('a sign-in code', () => {
  it('works once, and for signing in only', async () => {
    const { email } = await server.person();
    await ok(server.anonymous.post('/auth/code/request', { email }));
    const proof = { email, code: await takeCode(email), password: PASSWORD };
    expect(await outcome(server.anonymous.post('/auth/reset', proof))).toBe('400 wrong_code');
    expect(await outcome(server.anonymous.post('/auth/code', proof))).toBe('200');
    expect(await outcome(server.anonymous.post('/auth/code', proof))).toBe('400 wrong_code');
    expect(await outcome(signIn(email))).toBe('200');
  });

  it('takes over an account that never proved the address', async () => {
    const email = newAddress();
    const squatter = server.as(await ok(signUp({ email, password: PASSWORD })));
    await server.takeMail(email);
    const feed = await ok(squatter.get('/me/calendar'));
    const owner = await signInByCode(email);
    expect(await outcome(squatter.get('/me'))).toBe('401 not_signed_in');
    expect(await outcome(signIn(email))).toBe('401 wrong_credentials');
    expect((await ok(owner.get('/me/calendar'))).url).not.toBe(feed.url);
  });
});

it('stores name, privacy and language, and mail follows the language', async () => {
  const band = await bandWithProject(server);
  const player = await band.join({ role: 'Horn 1' });
  await ok(player.patch('/me', { name: ' Zoé ', isPrivate: false }));
  expect(await ok(player.patch('/me', { language: 'fr', isModerator: true }))).toMatchObject({
    name: 'Zoé',
    isPrivate: false,
    language: 'fr',
    isModerator: false,
  });
  expect(await outcome(player.patch('/me', { name: ' ' }))).toBe('400 invalid_input');
  await band.cancel((await band.plan())[0]);
  expect((await server.takeMail(player.email))[0].text).toContain('2 mars');
});

it('a new password needs the old one, ends the other sign-ins and is announced', async () => {
  const player = await server.person();
  const elsewhere = server.as(await ok(signIn(player.email)));
  const password = `new ${PASSWORD}`;
  expect(await outcome(player.put('/me/password', { password }))).toBe('400 wrong_password');
  await ok(player.put('/me/password', { password, currentPassword: PASSWORD }));
  expect(await outcome(player.get('/me'))).toBe('200');
  expect(await outcome(elsewhere.get('/me'))).toBe('401 not_signed_in');
  expect(await outcome(signIn(player.email, password))).toBe('200');
  expect((await server.takeMail(player.email))[0].subject).toContain('new password');
});

it('a new address applies once its code is typed, and the old one is told', async () => {
  const [player, other, email] = [await server.person(), await server.person(), newAddress()];
  const request = fields =>
    outcome(player.post('/me/email/request', { email, currentPassword: PASSWORD, ...fields }));
  expect(await request({ currentPassword: 'wrong' })).toBe('400 wrong_password');
  expect(await request({ email: other.email.toUpperCase() })).toBe('409 address_in_use');
  expect(await request({})).toBe('204');
  expect((await ok(player.get('/me'))).email).toBe(player.email);

  const code = await takeCode(email);
  expect(await outcome(player.put('/me/email', { email: newAddress(), code }))).toBe(
    '400 wrong_code',
  );
  await ok(player.put('/me/email', { email, code }));
  expect((await ok(signIn(email))).user.id).toBe(player.id);
  expect(await outcome(signIn(player.email))).toBe('401 wrong_credentials');
  expect((await server.takeMail(player.email))[0].subject).toContain('new address');
});

it('signing out everywhere ends every sign-in and socket', async () => {
  const player = await server.person();
  const elsewhere = server.as(await ok(signIn(player.email)));
  const socket = await elsewhere.listen();
  await ok(player.delete('/me/sessions'));
  expect(await socket.closed).toBe(4401);
  for (const device of [player, elsewhere])
    expect(await outcome(device.get('/me'))).toBe('401 not_signed_in');
});

it('the download holds the user’s own data, and no secret or other person', async () => {
  const band = await bandWithProject(server);
  const player = await band.join({ role: 'Horn 1' });
  const [event] = await band.plan();
  await ok(player.post(`/events/${event.id}/rsvp`, { answer: 'late', note: 'Night shift' }));
  const { body, headers } = await player.get('/me/export');
  expect(headers.get('content-disposition')).toMatch(/^attachment/);
  expect(body).toMatchObject({
    account: { email: player.email },
    memberships: [{ ensemble: band.name, role: 'Horn 1' }],
    answers: [{ answer: 'late', note: 'Night shift' }],
  });
  expect(JSON.stringify(body)).not.toMatch(new RegExp(`argon2|token|${band.admin.email}`, 'i'));
});

it('keeps an invitation from a user search after a change of address', async () => {
  const [band, player] = [await server.band(), await server.person({ isPrivate: false })];
  const email = newAddress();
  await ok(band.admin.post(`/ensembles/${band.id}/invitations/user`, { userId: player.id }));
  await ok(player.post('/me/email/request', { email, currentPassword: PASSWORD }));
  await ok(player.put('/me/email', { email, code: await takeCode(email) }));
  expect((await ok(player.get('/home'))).invitations).toMatchObject([{ ensembleId: band.id }]);
});

it('sends no event mail to an unconfirmed address', async () => {
  const admin = server.as(await ok(signUp({ email: newAddress(), password: PASSWORD })));
  await takeCode(admin.email);
  const band = await bandWithProject(server, { admin });
  await band.cancel((await band.plan())[0], { reason: 'Any text for a stranger' });
  expect(await server.takeMail(admin.email)).toEqual([]);
});
