import { DAY } from '@ripieno/contract/durations';
import { describe, expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { fileForm } from '../../../test/server/files.ts';
import { linksIn, newAddress, testServer } from '../../../test/server/test-server.ts';

const server = testServer({ INVITATIONS_PER_DAY: '5' });

async function inviting() {
  const band = await server.band();
  const path = `/ensembles/${band.id}/invitations`;
  return { ...band, path, sent: async () => (await ok(band.admin.get(path))).invitations };
}
const follow = mail =>
  outcome(server.anonymous.get(linksIn(mail)[0].replace('/app/invitation/', '/invitation-links/')));

describe('a member list', () => {
  it('invites nobody twice, even when it is sent twice at once', async () => {
    const { admin, path, roleId, sent } = await inviting();
    const newcomer = { email: newAddress(), name: 'Nina', roleId: roleId('Tuba'), status: 'extra' };
    const people = [newcomer, { email: newcomer.email.toUpperCase() }, { email: admin.email }];
    const replies = await Promise.all([1, 2].map(() => ok(admin.post(`${path}/list`, { people }))));
    expect(replies.map(reply => reply.sent).sort()).toEqual([0, 1]);
    expect(await sent()).toMatchObject([newcomer]);
    expect(await server.takeMail(newcomer.email)).toHaveLength(1);
  });

  it('leaves alone those who declined or left, and says so beforehand', async () => {
    const { admin, id, path } = await inviting();
    const [decliner, leaver] = [await server.person(), await server.person()];
    for (const [person, answer] of [
      [decliner, 'decline'],
      [leaver, 'accept'],
    ] as const) {
      const invitation = await ok(admin.post(path, { email: person.email }));
      await ok(person.post(`/invitations/${invitation.id}/${answer}`));
    }
    await ok(leaver.post(`/ensembles/${id}/leave`));
    const opened = await ok(
      admin.post(`/ensembles/${id}/member-list/text`, { text: leaver.email }),
    );
    expect(opened.invitationsLeft).toBe(3);
    expect(opened.known).toContainEqual({ email: leaver.email, standing: 'former' });
    expect(opened.known).toContainEqual({ email: decliner.email, standing: 'invited' });
    const people = [{ email: decliner.email }, { email: leaver.email }];
    expect(await ok(admin.post(`${path}/list`, { people }))).toEqual({ sent: 0 });
  });

  it('changes nothing past the daily limit, and names the limit of a file', async () => {
    const { admin, id, path, sent } = await inviting();
    const people = Array.from({ length: 6 }, () => ({ email: newAddress() }));
    expect(await outcome(admin.post(`${path}/list`, { people }))).toBe('429 too_many_invitations');
    expect(await sent()).toEqual([]);
    const file = fileForm('band.csv', 'a'.repeat(5 * 1024 * 1024 + 1));
    expect((await admin.post(`/ensembles/${id}/member-list/file`, file)).body.message).toMatch(
      /5.MB/,
    );
  });
});

it('changes the role of a pending invitation without another email', async () => {
  const { admin, path, sent, roleId } = await inviting();
  const { id, email } = await ok(admin.post(path, { email: newAddress(), status: 'extra' }));
  await ok(admin.patch(`/invitations/${id}`, { roleId: roleId('Tuba') }));
  expect(await sent()).toMatchObject([{ roleId: roleId('Tuba'), status: 'extra' }]);
  expect(await server.takeMail(email)).toHaveLength(1);
});

it('shows a refused mail and an expired invitation, and renews the link when resending', async () => {
  const { admin, path, sent } = await inviting();
  server.beforeMail = () => {
    throw Object.assign(new Error('No such user'), { code: 'EENVELOPE', responseCode: 550 });
  };
  const { id, email } = await ok(admin.post(path, { email: newAddress() }));
  await server.runJobs();
  expect(await sent()).toMatchObject([{ state: 'undelivered' }]);

  server.beforeMail = undefined;
  const resend = () =>
    ok(admin.post(`${path}/resend`, { ids: [id] })).then(() => server.takeMail(email));
  const [first] = await resend();
  await server.advance(14 * DAY);
  expect(await sent()).toMatchObject([{ state: 'expired' }]);
  const [second] = await resend();
  expect(await sent()).toMatchObject([{ state: 'open' }]);
  expect([await follow(first), await follow(second)]).toEqual(['410 invitation_gone', '200']);

  await ok(admin.delete(`/invitations/${id}`));
  expect(await follow(second)).toBe('410 invitation_gone');
});

it('invites from a search, live, without showing an address or a private profile', async () => {
  const { admin, id, path, sent, join } = await inviting();
  const open = await server.person({ name: 'Zoë O’Quenard-Roy', isPrivate: false });
  const hidden = await server.person({ name: 'Zoe Quenard' });
  await join({ name: 'Zoe Quenard', isPrivate: false });
  const search = async q =>
    (await ok(admin.get(`/ensembles/${id}/candidates?${new URLSearchParams({ q })}`))).candidates;
  expect(await search('QUEN zoe')).toEqual([{ userId: open.id, name: open.name, instruments: [] }]);
  for (const typed of [open.email, "%' \\ | :*"]) expect(await search(typed)).toEqual([]);
  expect(await outcome(admin.post(`${path}/user`, { userId: hidden.id }))).toBe('404 not_found');

  const socket = await open.listen();
  const invitation = await ok(admin.post(`${path}/user`, { userId: open.id }));
  await ok(admin.post(`${path}/resend`, { ids: [invitation.id] }));
  const opened = await ok(admin.post(`/ensembles/${id}/member-list/text`, { text: newAddress() }));
  expect(JSON.stringify([invitation, await sent(), opened])).not.toContain(open.email);
  await expect.poll(() => socket.events.map(({ type }) => type)).toContain('standing.changed');
  expect((await ok(open.get('/home'))).invitations).toMatchObject([{ id: invitation.id }]);
});
