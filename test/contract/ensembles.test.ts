import { userSchema } from '@ripieno/contract/accounts/schemas';
import {
  ensembleListSchema,
  ensembleSchema,
  invitationLinkSchema,
  memberListSchema,
  sentInvitationListSchema,
} from '@ripieno/contract/ensembles/schemas';
import { homeSchema } from '@ripieno/contract/schedule/home';
import { expect, test } from 'vitest';
import { Client } from './support/client.ts';
import { foundBand, invite, signUp, signUpConfirmed, type Person } from './support/scenes.ts';
import { onBothServers } from './support/servers.ts';

const CHOIR = { name: 'Harbour Voices', type: 'choir', timeZone: 'Europe/London' };

const ensemblesOf = async ({ api }: Person) =>
  (await api.ask(ensembleListSchema, 'GET /ensembles')).ensembles;

onBothServers(server => {
  test('a founder is the admin of an ensemble with sections, and is shown the next steps', async () => {
    const { api } = await signUp(server);
    const choir = await api.create(ensembleSchema, '/ensembles', CHOIR);
    expect(choir).toMatchObject({ ...CHOIR, permission: 'admin', isPublic: false });
    expect(choir.sections.length).toBeGreaterThanOrEqual(4);
    expect(await api.ask(ensembleSchema, `GET /ensembles/${choir.id}`)).toEqual(choir);
    const home = await api.ask(homeSchema, 'GET /home');
    expect(home.ensembles[0].nextSteps).toEqual(['project', 'events', 'invite']);
  });

  test('the first invitation completes the step of inviting', async () => {
    const admin = await signUpConfirmed(server);
    await invite(admin, await admin.api.create(ensembleSchema, '/ensembles', CHOIR));
    const home = await admin.api.ask(homeSchema, 'GET /home');
    expect(home.ensembles[0].nextSteps).toEqual(['project', 'events']);
  });

  test('an audience account founds nothing', async () => {
    const { api } = await signUp(server, { kind: 'audience' });
    expect(await api.refusalCode('POST /ensembles', CHOIR)).toBe('musicians_only');
  });

  test('an outsider finds nothing, and a member sees no addresses or invitations', async () => {
    const { admin, player, ensemble } = await foundBand(server);
    const outsider = await signUp(server);
    const request = `GET /ensembles/${ensemble.id}`;
    const adminAsSeenBy = async ({ api }: Person) => {
      const { members } = await api.ask(memberListSchema, `${request}/members`);
      return members.find(member => member.userId === admin.user.id);
    };
    expect(await outsider.api.refusalCode(request)).toBe('not_found');
    expect(await adminAsSeenBy(admin)).toMatchObject({ email: admin.user.email });
    expect(await adminAsSeenBy(player)).toMatchObject({ email: null });
    expect(await player.api.refusalCode(`${request}/invitations`)).toBe('admins_only');
  });

  test('an invitation link works once', async () => {
    const { admin, ensemble } = await foundBand(server);
    const { email } = await invite(admin, ensemble);
    const inviteToken = await server.mailedInviteToken(email);
    const [visitor, request] = [new Client(server.url), `GET /invitation-links/${inviteToken}`];
    expect(await visitor.ask(invitationLinkSchema, request)).toMatchObject({
      email,
      hasAccount: false,
    });

    const newcomer = await signUp(server, { email, inviteToken });
    expect(newcomer.user.emailConfirmed).toBe(true);
    expect(await ensemblesOf(newcomer)).toMatchObject([{ id: ensemble.id, permission: 'member' }]);
    expect(await visitor.refusalCode(request)).toBe('invitation_gone');
  });

  test('an invited address without its link opens nothing until it is confirmed', async () => {
    const { admin, ensemble } = await foundBand(server);
    const { email } = await invite(admin, ensemble);
    await server.mailedInviteToken(email);
    const newcomer = await signUp(server, { email });
    expect(await newcomer.api.refusalCode('GET /ensembles')).toBe('email_unconfirmed');

    await newcomer.api.ask(userSchema, 'POST /auth/confirm', {
      code: await server.mailedCode(email),
    });
    expect(await ensemblesOf(newcomer)).toMatchObject([{ id: ensemble.id }]);
  });

  test.each([
    ['accept', 1],
    ['decline', 0],
  ])('someone with an account can %s an invitation from Home', async (choice, joined) => {
    const { admin, ensemble } = await foundBand(server);
    const guest = await signUpConfirmed(server);
    const { id } = await invite(admin, ensemble, { email: guest.user.email });
    expect((await guest.api.ask(homeSchema, 'GET /home')).invitations).toMatchObject([{ id }]);

    await guest.api.tell(`POST /invitations/${id}/${choice}`);
    expect(await ensemblesOf(guest)).toHaveLength(joined);
    const request = `GET /ensembles/${ensemble.id}/invitations`;
    const { invitations } = await admin.api.ask(sentInvitationListSchema, request);
    expect(invitations.map(({ state }) => state)).toEqual(joined ? [] : ['declined']);
  });
});
