import {
  confirmEmailInput,
  deviceTokenInput,
  refreshInput,
  signInInput,
  signUpInput,
} from '@ripieno/contract/accounts/schemas';
import { randomInt, randomUUID } from 'node:crypto';
import { refuse } from '../refusal.ts';
import { Created, openRoute, route } from '../route.ts';
import { removeWhere, type World } from '../world.ts';
import {
  accounts,
  describeUser,
  findAccount,
  issueTokens,
  signIns,
  startSignIn,
  type Account,
} from './accounts.ts';
import { acceptInvitation, invitationsTo, requireInvitationLink } from './invitations.ts';

function mailCode(world: World, user: Account): void {
  user.code = String(randomInt(100_000, 1_000_000));
  world.mailed.set(user.email, user.code);
}

export const authRoutes = [
  openRoute('GET /auth/signup-policy', null, () => ({ requiresInvitation: false })),

  openRoute('GET /health', null, () => ({ status: 'ok', service: 'ripieno' })),

  openRoute('POST /auth/signup', signUpInput, ({ world, body, language }) => {
    const { inviteToken, isPrivate = true, ...details } = body;
    const link = inviteToken && requireInvitationLink(world, inviteToken);
    if (!link && !body.password) refuse('invalid_input');
    if (link && link.email !== body.email) refuse('invitation_other_address');
    if (findAccount(world, body.email)) refuse('email_taken');

    const accepted = body.kind === 'musician' ? invitationsTo(world, body.email) : [];
    const user: Account = {
      ...details,
      id: randomUUID(),
      language,
      isPrivate,
      hasPassword: body.password !== undefined,
      isModerator: false,
      emailConfirmed: Boolean(link),
      mustConfirm: !link && accepted.length > 0,
      calendarToken: randomUUID(),
    };
    accounts(world).push(user);
    accepted.forEach(invitation => acceptInvitation(world, invitation, user));
    if (!link) mailCode(world, user);
    return new Created(startSignIn(world, user));
  }),

  openRoute('POST /auth/login', signInInput, ({ world, body }) => {
    const user = findAccount(world, body.email);
    return user?.password === body.password
      ? startSignIn(world, user)
      : refuse('wrong_credentials');
  }),

  openRoute('POST /auth/refresh', refreshInput, ({ world, body: { refreshToken = '' } }) => {
    const signIn =
      signIns(world).find(held => held.refreshTokens.includes(refreshToken)) ??
      refuse('not_signed_in');
    signIn.refreshTokens = [refreshToken];
    return issueTokens(world, signIn);
  }),

  openRoute('POST /auth/logout', refreshInput, ({ world, body: { refreshToken = '' } }) => {
    removeWhere(signIns(world), held => held.refreshTokens.includes(refreshToken));
  }),

  route('POST /auth/confirm', confirmEmailInput, ({ user, body }) => {
    if (body.code !== user.code) refuse('wrong_code');
    Object.assign(user, { code: undefined, emailConfirmed: true, mustConfirm: false });
    return describeUser(user);
  }),

  route('POST /auth/confirm/resend', null, ({ world, user }) => mailCode(world, user)),

  route('GET /me', null, ({ user }) => describeUser(user)),

  route('PUT /me/device-token', deviceTokenInput, ({ signIn, body }) => {
    signIn.deviceToken = body.token;
  }),

  route('DELETE /me/device-token', null, ({ signIn }) => {
    signIn.deviceToken = undefined;
  }),
];
