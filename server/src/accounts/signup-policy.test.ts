import { DAY } from '@ripieno/contract/durations';
import { expect, test } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { linksIn, newAddress, PASSWORD, testServer } from '../../../test/server/test-server.ts';

const server = testServer({ SIGN_UP: 'invited' });

const signUp = (email: string, fields = {}) =>
  server.anonymous.post('/auth/signup', {
    email,
    password: PASSWORD,
    name: 'Sam Player',
    kind: 'musician',
    ...fields,
  });

async function inviteNewAddress() {
  const band = await server.band();
  const email = newAddress();
  await ok(band.admin.post(`/ensembles/${band.id}/invitations`, { email }));
  return email;
}

test('tells clients that sign-up requires an invitation', async () => {
  expect(await ok(server.anonymous.get('/auth/signup-policy'))).toEqual({
    requiresInvitation: true,
  });
});

test('refuses an address without an invitation', async () => {
  expect(await outcome(signUp(newAddress()))).toBe('403 invitation_required');
});

test('refuses an address whose invitation has expired', async () => {
  const email = await inviteNewAddress();
  await server.advance(15 * DAY);
  expect(await outcome(signUp(email))).toBe('403 invitation_required');
});

test('accepts the token of an invitation link', async () => {
  const email = await inviteNewAddress();
  const [mail] = await server.takeMail(email);
  const inviteToken = linksIn(mail)[0].split('/').at(-1);
  expect(await outcome(signUp(email, { inviteToken }))).toBe('201');
});

test.each(['musician', 'audience'])(
  'an invited address without the token must confirm its %s account first',
  async kind => {
    const session = await ok(signUp(await inviteNewAddress(), { kind }));
    expect(await outcome(server.as(session).get('/home'))).toBe('403 email_unconfirmed');
  },
);
