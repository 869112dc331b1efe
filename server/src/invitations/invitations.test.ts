import { DAY } from '@ripieno/contract/durations';
import { describe, expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { linksIn, newAddress, PASSWORD, testServer } from '../../../test/server/test-server.ts';

const server = testServer({ INVITATIONS_PER_DAY: '3' });

const signUp = fields =>
  server.anonymous.post('/auth/signup', {
    password: PASSWORD,
    name: 'Hanna Horn',
    kind: 'musician',
    ...fields,
  });
const membersOf = async band => (await ok(band.admin.get(`/ensembles/${band.id}/members`))).members;
const placeOf = async (band, email) =>
  (await membersOf(band)).find(member => member.email === email);

async function invite(band, fields = {}) {
  const sent = await ok(
    band.admin.post(`/ensembles/${band.id}/invitations`, { email: newAddress(), ...fields }),
  );
  const mail = (await server.takeMail(sent.email)).at(-1);
  return { ...sent, mail, inviteToken: linksIn(mail)[0].replace('/app/invitation/', '') };
}

describe('an invitation to an address without an account', () => {
  it('makes an active, confirmed member through its link, whatever the case', async () => {
    const band = await server.band();
    const roleId = band.roleId('Horn 1');
    const { inviteToken } = await invite(band, { email: 'Horn@Example.org', roleId });
    expect(await ok(server.anonymous.get(`/invitation-links/${inviteToken}`))).toMatchObject({
      email: 'horn@example.org',
      ensembleName: 'Riverside Winds',
      roleName: 'Horn 1',
      hasAccount: false,
    });
    const { user } = await ok(signUp({ email: 'horn@example.org', inviteToken }));
    expect(user).toMatchObject({ emailConfirmed: true, mustConfirm: false });
    expect(await membersOf(band)).toHaveLength(2);
    expect(await placeOf(band, user.email)).toMatchObject({ roleId, permission: 'member' });
    expect(await outcome(server.anonymous.get(`/invitation-links/${inviteToken}`))).toBe(
      '410 invitation_gone',
    );
  });

  it('makes an active member without the link, but opens nothing before the code', async () => {
    const band = await server.band();
    const { email } = await invite(band);
    const player = server.as(await ok(signUp({ email })));
    expect(await placeOf(band, email)).toBeDefined();
    expect(await outcome(player.get(`/ensembles/${band.id}`))).toBe('403 email_unconfirmed');
    await expect(player.listen()).rejects.toThrow('401');

    const [code] = (await server.takeMail(email))[0].text.match(/\d{6}/);
    await ok(player.post('/auth/confirm', { code }));
    expect(await outcome(player.get(`/ensembles/${band.id}`))).toBe('200');
  });

  it('takes over an unconfirmed account, and never a confirmed one', async () => {
    const band = await server.band();
    const squatter = server.as(await ok(signUp({ email: newAddress(), name: 'Squatter' })));
    const { email, inviteToken } = await invite(band, { email: squatter.email });
    const { user } = await ok(signUp({ email, inviteToken, password: 'the real owner' }));
    expect(user.name).toBe('Hanna Horn');
    expect(await outcome(squatter.get('/me'))).toBe('401 not_signed_in');
    expect(await outcome(server.anonymous.post('/auth/login', { email, password: PASSWORD }))).toBe(
      '401 wrong_credentials',
    );

    const second = await invite(band, { email: (await server.person()).email });
    expect(await outcome(signUp({ email: second.email, inviteToken: second.inviteToken }))).toBe(
      '409 email_taken',
    );
  });

  it('takes over an account that joined with its address but without its link', async () => {
    const band = await server.band();
    const { email, inviteToken } = await invite(band);
    const impostor = server.as(await ok(signUp({ email, name: 'Impostor' })));
    const owner = server.as(await ok(signUp({ email, inviteToken })));
    expect(await outcome(owner.get(`/ensembles/${band.id}`))).toBe('200');
    expect(await outcome(impostor.get('/me'))).toBe('401 not_signed_in');
  });

  it('has no valid link once the address is confirmed by code', async () => {
    const { email, inviteToken } = await invite(await server.band());
    const player = server.as(await ok(signUp({ email })));
    const [code] = (await server.takeMail(email))[0].text.match(/\d{6}/);
    await ok(player.post('/auth/confirm', { code }));
    expect(await outcome(signUp({ email, inviteToken }))).toBe('410 invitation_gone');
  });

  it('proves only its own address, and stays usable after such a try', async () => {
    const { email, inviteToken } = await invite(await server.band());
    expect(await outcome(signUp({ email: newAddress(), inviteToken }))).toBe(
      '400 invitation_other_address',
    );
    expect(await outcome(signUp({ email, inviteToken }))).toBe('201');
  });

  it('expires after 14 days', async () => {
    const band = await server.band();
    const { email, inviteToken } = await invite(band);
    await server.advance(14 * DAY);
    expect(await outcome(signUp({ email, inviteToken }))).toBe('410 invitation_gone');
    await ok(signUp({ email }));
    expect(await placeOf(band, email)).toBeUndefined();
  });

  it('leaves an audience sign-up invited until it agrees to become a musician', async () => {
    const band = await server.band();
    const { id, email, inviteToken } = await invite(band);
    const fan = server.as(await ok(signUp({ email, inviteToken, kind: 'audience' })));
    expect(await outcome(fan.post(`/invitations/${id}/accept`))).toBe('403 musicians_only');
    expect(await placeOf(band, email)).toBeUndefined();
    await ok(fan.post(`/invitations/${id}/accept`, { becomeMusician: true }));
    expect(await placeOf(band, email)).toBeDefined();
    expect((await ok(fan.get('/me'))).kind).toBe('musician');
  });
});

describe('an invitation to an existing user', () => {
  it('can be declined', async () => {
    const [band, player] = [await server.band(), await server.person()];
    const { id } = await invite(band, { email: player.email });
    await ok(player.post(`/invitations/${id}/decline`));
    expect(await outcome(player.post(`/invitations/${id}/accept`))).toBe('404 not_found');
    expect(await placeOf(band, player.email)).toBeUndefined();
  });

  it('brings a removed admin back as a plain member, and tells the ensemble live', async () => {
    const band = await server.band();
    const former = await band.join({ permission: 'admin', state: 'removed' });
    const { id } = await invite(band, { email: former.email });
    const socket = await band.admin.listen();
    await ok(former.post(`/invitations/${id}/accept`));
    expect(await placeOf(band, former.email)).toMatchObject({
      id: former.membershipId,
      permission: 'member',
    });
    await expect
      .poll(() => socket.events)
      .toContainEqual({ type: 'members.changed', ensembleId: band.id });
  });
});

describe('inviting', () => {
  it('refuses a member, a role of another ensemble, and more than the daily limit', async () => {
    const [band, other] = [await server.band(), await server.band()];
    const send = fields =>
      outcome(
        band.admin.post(`/ensembles/${band.id}/invitations`, { email: newAddress(), ...fields }),
      );
    expect(await send({ email: band.admin.email })).toBe('409 already_member');
    expect(await send({ roleId: other.roleId('Tuba') })).toBe('404 not_found');
    for (let i = 0; i < 3; i++) expect(await send({})).toBe('201');
    expect(await send({})).toBe('429 too_many_invitations');
  });

  it('keeps markup and header-like names as text', async () => {
    const { mail } = await invite(
      await server.band({ name: 'L’Été & <b>Noël</b>\r\nBcc: x@example.org $t(code.footnote)' }),
    );
    expect(mail.subject).toBe(
      'You are invited to join L’Été & <b>Noël</b> Bcc: x@example.org $t(code.footnote)',
    );
    expect(mail.html).toContain('L’Été &amp; &lt;b&gt;Noël');
    expect(mail.html).not.toContain('<b>');
  });

  it('tries again when the mail server was down, under the same Message-ID', async () => {
    const band = await server.band();
    const tried = [];
    server.beforeMail = mail => {
      if (tried.push(mail.messageId) === 1) throw new Error('down');
    };
    const { email } = await ok(
      band.admin.post(`/ensembles/${band.id}/invitations`, { email: newAddress() }),
    );
    expect(await server.takeMail(email)).toEqual([]);
    await server.advance(DAY);
    expect(await server.takeMail(email)).toMatchObject([{ messageId: tried[0] }]);
  });
});

it('tells an invited extra their status', async () => {
  const { mail, inviteToken } = await invite(await server.band(), { status: 'extra' });
  expect(mail.text).toContain('Status: Extra');
  expect((await ok(server.anonymous.get(`/invitation-links/${inviteToken}`))).status).toBe('extra');
});
