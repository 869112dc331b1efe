import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { MINUTE } from '@ripieno/contract/durations';
import { Database } from '../database.ts';
import { Clock, fromNow } from '../ports.ts';
import { Refusal } from '../refusal.ts';
import { Signer } from '../tokens.ts';

const ACCESS_TOKEN_LIFE = 15 * MINUTE;

/** A `User` from `users u`. */
export const USER_COLUMNS =
  'u.id, u.email, u.name, u.kind, u.language, u.is_private, u.is_moderator, u.email_confirmed, u.must_confirm';

export type AccountState = 'active' | 'suspended' | 'deleted';

export interface Caller {
  user: User;
  sessionId: string;
}

interface AccessClaims {
  sub: string;
  sid: string;
}

export function requireActive(state: AccountState): void {
  if (state !== 'active') throw new Refusal(`account_${state}`);
}

/** Access tokens. Each use checks the database, so that ending a sign-in takes effect at once. */
@Injectable()
export class Callers {
  constructor(
    private readonly db: Database,
    private readonly signer: Signer,
    private readonly clock: Clock,
  ) {}

  issueToken(userId: string, sessionId: string): Promise<string> {
    const claims: AccessClaims = { sub: userId, sid: sessionId };
    return this.signer.sign('access', claims, fromNow(this.clock, ACCESS_TOKEN_LIFE));
  }

  async identify(accessToken: string): Promise<Caller> {
    const claims = await this.signer.verify<AccessClaims>('access', accessToken);
    if (!claims) throw new Refusal('not_signed_in');
    return this.ofSession(claims.sub, claims.sid);
  }

  async ofSession(userId: string, sessionId: string): Promise<Caller> {
    const account = await this.db.first<User & { state: AccountState; signedIn: boolean }>(
      `SELECT ${USER_COLUMNS}, u.state, EXISTS (SELECT FROM sessions WHERE id = $2) AS signed_in
       FROM users u WHERE u.id = $1`,
      [userId, sessionId],
    );
    if (!account) throw new Refusal('not_signed_in');
    const { state, signedIn, ...user } = account;
    requireActive(state);
    if (!signedIn) throw new Refusal('not_signed_in');
    return { user, sessionId };
  }
}
