import { DAY } from '@ripieno/contract/durations';
import { describe, expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { tinyPdf, upload } from '../../../test/server/files.ts';
import { bandWithProject } from '../../../test/server/schedule.ts';
import { findTablesContaining } from '../../../test/server/table-search.ts';
import { PASSWORD, testServer } from '../../../test/server/test-server.ts';
import { banAccount } from '../host/bans.ts';

const server = testServer();

const signIn = ({ email }, password = PASSWORD) =>
  server.anonymous.post('/auth/login', { email, password });
const refresh = ({ session }) => server.anonymous.post('/auth/refresh', session);
const withTicket = (ticket: string) => server.as({ accessToken: ticket });
const permissionOf = async (person, band) =>
  (await ok(person.get(`/ensembles/${band.id}`))).permission;

async function reactivate(person) {
  const { ticket } = (await signIn(person)).body;
  await ok(server.anonymous.post('/auth/reactivate', { ticket }));
}

describe('suspending', () => {
  it('stops tokens, sockets, the feed and notifications until the owner reactivates', async () => {
    const band = await bandWithProject(server);
    const player = await band.join({ role: 'Horn 1' });
    const feed = new URL((await ok(player.get('/me/calendar'))).url).pathname;
    const socket = await player.listen();
    await ok(player.put('/me/device-token', { token: 'phone' }));
    await ok(player.post('/me/suspend'));

    expect(await socket.closed).toBe(4401);
    expect(await outcome(player.get('/home'))).toBe('403 account_suspended');
    expect(await outcome(refresh(player))).toBe('403 account_suspended');
    expect(await outcome(signIn(player, 'a guess'))).toBe('401 wrong_credentials');
    expect(await outcome(signIn(player))).toBe('403 account_suspended');
    expect((await server.anonymous.get(feed)).status).toBe(404);
    await band.cancel((await band.plan())[0]);
    expect(await server.takeMail(player.email)).toEqual([]);
    expect(server.pushes).toEqual([]);

    await reactivate(player);
    expect(await permissionOf(player, band)).toBe('member');
    expect((await server.anonymous.get(feed)).status).toBe(200);
  });

  it('gives a ticket for a code or a refresh token, which opens nothing else', async () => {
    const player = await server.person();
    const { email } = player;
    await ok(player.post('/me/suspend'));
    expect((await player.get('/me')).body.ticket).toBeUndefined();
    expect(await outcome(player.post('/me/delete'))).toBe('403 account_suspended');
    expect((await refresh(player)).body.ticket).toBeDefined();

    await ok(server.anonymous.post('/auth/code/request', { email }));
    const code = (await server.takeMail(email))[0].subject.slice(0, 6);
    const { ticket } = (await server.anonymous.post('/auth/code', { email, code })).body;
    expect(await outcome(withTicket(ticket).get('/home'))).toBe('401 not_signed_in');
    await ok(withTicket(ticket).post('/me/delete'));
    expect(await outcome(server.anonymous.post('/auth/reactivate', { ticket }))).toBe(
      '401 not_signed_in',
    );
  });

  it('hides an ensemble that has no other member', async () => {
    const band = await server.band();
    const isListed = () => server.db.run('SELECT FROM public_ensembles WHERE id = $1', [band.id]);
    await server.db.run('UPDATE ensembles SET is_public = true WHERE id = $1', [band.id]);
    await ok(band.admin.post('/me/suspend'));
    expect(await isListed()).toBe(0);
    await reactivate(band.admin);
    expect(await isListed()).toBe(1);
  });
});

describe.each(['/me/suspend', '/me/delete'])('%s', path => {
  it('makes a last admin name one of the members as successor', async () => {
    const band = await server.band();
    const [heir, outsider] = [await band.join(), await (await server.band()).join()];
    const naming = ({ membershipId }) =>
      outcome(band.admin.post(path, { successors: { [band.id]: membershipId } }));
    expect(await outcome(band.admin.post(path))).toBe('409 successor_needed');
    expect(await naming(outsider)).toBe('409 successor_needed');
    expect(await naming(heir)).toBe('204');
    expect(await permissionOf(heir, band)).toBe('admin');
  });

  it('lets only one of two admins go at the same moment', async () => {
    const band = await server.band();
    await band.join();
    const admins = [band.admin, await band.join({ permission: 'admin' })];
    const outcomes = await Promise.all(admins.map(admin => outcome(admin.post(path))));
    expect(outcomes.sort()).toEqual(['204', '409 successor_needed']);
  });
});

describe('deleting', () => {
  it('removes an ensemble with no other member, and leaves one to a suspended member', async () => {
    const alone = await bandWithProject(server);
    await alone.plan();
    const shared = await server.band({ admin: alone.admin });
    const resting = await shared.join();
    await ok(resting.post('/me/suspend'));
    await ok(alone.admin.post('/me/delete'));
    expect(await findTablesContaining(server, alone.id)).toEqual([]);
    await reactivate(resting);
    expect(await permissionOf(resting, shared)).toBe('admin');
  });

  it('promotes a suspended member before a banned one', async () => {
    const band = await server.band();
    const [banned, suspended] = [await band.join({ permission: 'admin' }), await band.join()];
    await banAccount.run(server.db, banned.email);
    await ok(suspended.post('/me/suspend'));
    await ok(band.admin.post('/me/delete'));
    await reactivate(suspended);
    expect(await permissionOf(suspended, band)).toBe('admin');
  });

  it('leaves no name or address in any table, and no trace after the purge', async () => {
    const band = await bandWithProject(server);
    const [applied, inviting] = [await server.band(), await server.band()];
    const who = { name: 'Quirina Zwartkruis', email: 'zwartkruis@example.org' };
    const leaver = await server.person(who);
    const invite = ({ id, admin }, terms) => ok(admin.post(`/ensembles/${id}/invitations`, terms));
    await ok(
      leaver.post(
        `/invitations/${(await invite(band, { ...who, permission: 'admin' })).id}/accept`,
      ),
    );
    const invited = await server.person();
    await invite({ id: band.id, admin: leaver }, { email: invited.email });
    await server.db.run('UPDATE ensembles SET is_public = true WHERE id = $1', [applied.id]);
    await ok(leaver.post(`/ensembles/${applied.id}/requests`, { note: 'I am Quirina' }));
    const [event] = await band.plan();
    await ok(leaver.post(`/events/${event.id}/rsvp`, { answer: 'no', note: 'Sorry, Quirina' }));
    await upload(leaver, 'Quirina.pdf', await tinyPdf());

    const email = 'quirina@example.org';
    await ok(leaver.post('/me/email/request', { email, currentPassword: PASSWORD }));
    const code = (await server.takeMail(email))[0].subject.slice(0, 6);
    await invite(inviting, { ...who, email });
    await ok(leaver.put('/me/email', { email, code }));
    server.beforeMail = mail => {
      throw new Error(`No mailbox for ${mail.to.address}`);
    };
    await server.runJobs();
    expect(await findTablesContaining(server, 'account_changed')).toContain(
      'graphile_worker._private_jobs',
    );
    expect(await findTablesContaining(server, 'quirina|zwartkruis')).toEqual(
      expect.arrayContaining(['public.users', 'public.invitations', 'public.addressees']),
    );

    await ok(leaver.post('/me/delete'));
    expect(await findTablesContaining(server, 'quirina|zwartkruis')).toEqual(['public.files']);
    for (const reader of [invited, applied.admin])
      expect(JSON.stringify(await ok(reader.get('/me/notifications')))).not.toContain('Quirina');
    expect(await outcome(leaver.get('/me'))).toBe('403 account_deleted');
    await server.advance(27 * DAY);
    await server.runJobs('purge_accounts', 'sweep_sessions');
    expect(await outcome(refresh(leaver))).toBe('403 account_deleted');

    await server.advance(2 * DAY);
    await server.runJobs('purge_accounts', 'sweep_files');
    expect(await findTablesContaining(server, `quirina|zwartkruis|${leaver.id}`)).toEqual([]);
    expect(await outcome(band.admin.get(`/events/${event.id}`))).toBe('200');
  });

  it('frees the address for a new account', async () => {
    const { email, id, post } = await server.person();
    await ok(post('/me/delete'));
    const fresh = await ok(
      server.anonymous.post('/auth/signup', {
        email,
        password: PASSWORD,
        name: 'Back',
        kind: 'musician',
      }),
    );
    expect(fresh.user.id).not.toBe(id);
  });
});
