import { SOCKET_SIGNED_OUT } from '@ripieno/contract/realtime';
import { describe, expect, test } from 'vitest';
import { outcome } from '../../../test/server/client.ts';
import { PASSWORD, testServer } from '../../../test/server/test-server.ts';
import { findCommand } from './commands.ts';

const server = testServer();

const runCommand = (name: string, ...values: string[]) =>
  findCommand(name, values).run(server.db, ...values);
const signIn = (email: string, password = PASSWORD) =>
  server.anonymous.post('/auth/login', { email, password });

describe('ban-account', () => {
  async function createBannedUser() {
    const user = await server.person();
    await runCommand('ban-account', user.email);
    return user;
  }

  test('refuses existing access and refresh tokens', async () => {
    const user = await createBannedUser();
    const { refreshToken } = user.session;
    expect(await outcome(user.get('/me'))).toBe('403 account_banned');
    expect(await outcome(user.post('/auth/refresh', { refreshToken }))).toBe('403 account_banned');
  });

  test('closes open sockets', async () => {
    const user = await server.person();
    const socket = await user.listen();
    await runCommand('ban-account', user.email);
    expect(await socket.closed).toBe(SOCKET_SIGNED_OUT);
  });

  test('refuses a sign-in without a reactivation ticket', async () => {
    const { email } = await createBannedUser();
    expect((await signIn(email)).body).toEqual({
      code: 'account_banned',
      message: expect.any(String),
    });
  });

  test('does not reveal the ban to a wrong password', async () => {
    const { email } = await createBannedUser();
    expect(await outcome(signIn(email, 'wrong password'))).toBe('401 wrong_credentials');
  });

  test('invalidates the reactivation ticket of a suspended account', async () => {
    const { id, email } = await server.person();
    await server.db.run(`UPDATE users SET state = 'suspended' WHERE id = $1`, [id]);
    const { ticket } = (await signIn(email)).body;
    await runCommand('ban-account', email);
    expect(await outcome(server.anonymous.post('/auth/reactivate', { ticket }))).toBe(
      '401 not_signed_in',
    );
  });

  test('names each ensemble that is left without an admin', async () => {
    const band = await server.band();
    expect(await runCommand('ban-account', band.admin.email)).toContain(
      `appoint-admin EMAIL ${band.id}`,
    );
  });

  test('unban-account lets the owner reactivate', async () => {
    const { email } = await createBannedUser();
    await runCommand('unban-account', email);
    const { ticket } = (await signIn(email)).body;
    expect(await outcome(server.anonymous.post('/auth/reactivate', { ticket }))).toBe('200');
  });
});

describe('appoint-admin', () => {
  const getMembership = (band, user) =>
    server.db.first(
      'SELECT permission, role_id FROM active_members WHERE ensemble_id = $1 AND user_id = $2',
      [band.id, user.id],
    );

  test('promotes a member, who keeps their role', async () => {
    const band = await server.band({ name: 'Harbour Band' });
    const member = await band.join({ role: 'Horn 1' });
    await runCommand('appoint-admin', member.email, 'harbour band');
    expect(await getMembership(band, member)).toEqual({
      permission: 'admin',
      roleId: band.roleId('Horn 1'),
    });
  });

  test('adds an account that is not a member', async () => {
    const [band, user] = [await server.band(), await server.person()];
    await runCommand('appoint-admin', user.email, band.id);
    expect(await getMembership(band, user)).toEqual({ permission: 'admin', roleId: null });
  });

  test('lists the ids when the name is ambiguous', async () => {
    const first = await server.band({ name: 'Town Band' });
    const second = await server.band({ name: 'Town Band' });
    await expect(runCommand('appoint-admin', first.admin.email, 'Town Band')).rejects.toThrow(
      second.id,
    );
  });

  test('refuses an audience account', async () => {
    const [band, user] = [await server.band(), await server.person({ kind: 'audience' })];
    await expect(runCommand('appoint-admin', user.email, band.id)).rejects.toThrow(
      'not a musician',
    );
  });
});
