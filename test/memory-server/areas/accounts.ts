import { userSchema, type Session, type User } from '@ripieno/contract/accounts/schemas';
import { MINUTE } from '@ripieno/contract/durations';
import type { PushPayload } from '@ripieno/contract/notifications';
import { randomUUID } from 'node:crypto';
import { refuse } from '../refusal.ts';
import { table, type World } from '../world.ts';

const ACCESS_LIFETIME = 15 * MINUTE;
const OPEN_BEFORE_CONFIRMING = /^GET \/me$|^POST \/auth\/confirm/;

export interface Account extends User {
  password?: string;
  calendarToken: string;
  code?: string;
}

export interface SignIn {
  user: Account;
  /** The newest last. The one before it still works, in case the reply was lost. */
  refreshTokens: string[];
  /** When each access token expires. */
  accessTokens: Map<string, number>;
  deviceToken?: string;
}

export const accounts = table<Account>();
export const signIns = table<SignIn>();

export const findAccount = (world: World, email: string) =>
  accounts(world).find(account => account.email === email);

export const describeUser = (account: Account): User => userSchema.parse(account);

export function issueTokens(world: World, signIn: SignIn): Session {
  const [accessToken, refreshToken] = [randomUUID(), randomUUID()];
  signIn.accessTokens.set(accessToken, world.now() + ACCESS_LIFETIME);
  signIn.refreshTokens.push(refreshToken);
  return { accessToken, refreshToken, user: describeUser(signIn.user) };
}

export function startSignIn(world: World, user: Account): Session {
  const signIn = { user, refreshTokens: [], accessTokens: new Map() };
  signIns(world).push(signIn);
  return issueTokens(world, signIn);
}

export function expireAccessTokens(world: World): void {
  signIns(world).forEach(signIn => signIn.accessTokens.clear());
}

export const findSignIn = (world: World, accessToken = '') =>
  signIns(world).find(signIn => (signIn.accessTokens.get(accessToken) ?? 0) > world.now());

export function requireCaller(world: World, accessToken: string | undefined, address: string) {
  const signIn = findSignIn(world, accessToken) ?? refuse('not_signed_in');
  if (signIn.user.mustConfirm && !OPEN_BEFORE_CONFIRMING.test(address)) refuse('email_unconfirmed');
  return { signIn, user: signIn.user };
}

/** Reaches each device of the user that has registered with the local push gateway. */
export function push(world: World, userId: string, payload: PushPayload): void {
  for (const { user, deviceToken } of signIns(world)) {
    if (user.id === userId && deviceToken) world.sockets.send(deviceToken, payload);
  }
}
