import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { MINUTE, SECOND } from '@ripieno/contract/durations';
import { Database } from '../database.ts';
import { Clock, fromNow } from '../ports.ts';
import { Refusal, Suspended } from '../refusal.ts';
import { Signer } from '../tokens.ts';

const TOKEN_LIFE = 15 * MINUTE;
const MAX_CACHED_TOKENS = 5000;

/** A `User` from `users u`. */
export const USER_COLUMNS = `
  u.id, u.email, u.name, u.kind, u.language, u.is_private, u.is_moderator, u.email_confirmed,
  u.must_confirm, u.password_hash IS NOT NULL AS has_password`;

export type AccountState = 'active' | 'suspended' | 'banned' | 'deleted';
type Purpose = 'access' | 'suspended';

export interface Caller {
  user: User;
  sessionId: string;
}

interface Claims {
  sub: string;
  sid: string;
}

interface VerifiedClaims extends Claims {
  /** Expiry, in epoch seconds. */
  exp: number;
}

interface Standing {
  state: AccountState;
  signedIn: boolean;
}

/** Access tokens. Each use checks the database, so that ending a sign-in takes effect at once. */
@Injectable()
export class Callers {
  private readonly claimsByToken = new Map<string, VerifiedClaims>();

  constructor(
    private readonly db: Database,
    private readonly signer: Signer,
    private readonly clock: Clock,
  ) {}

  issueToken(userId: string, sessionId: string, purpose: Purpose = 'access'): Promise<string> {
    const claims: Claims = { sub: userId, sid: sessionId };
    return this.signer.sign(purpose, claims, fromNow(this.clock, TOKEN_LIFE));
  }

  async identify(accessToken: string): Promise<Caller> {
    const claims = await this.verifyAccessToken(accessToken);
    if (!claims) throw new Refusal('not_signed_in');
    return this.ofSession(claims.sub, claims.sid);
  }

  async ofSession(userId: string, sessionId: string): Promise<Caller> {
    const holder = await this.holderOf(userId, sessionId);
    if (holder && holder.state !== 'active') throw new Refusal(`account_${holder.state}`);
    if (!holder?.signedIn) throw new Refusal('not_signed_in');
    return holder;
  }

  /**
   * For someone who has shown a password, code or refresh token. An access token earns no ticket,
   * since a ticket leads to a refresh token.
   */
  async suspension(userId: string, sessionId: string): Promise<Suspended> {
    return new Suspended(await this.issueToken(userId, sessionId, 'suspended'));
  }

  async identifySuspended(ticket: string): Promise<Caller | undefined> {
    const claims = await this.signer.verify<Claims>('suspended', ticket);
    const holder = claims && (await this.holderOf(claims.sub, claims.sid));
    return holder?.state === 'suspended' && holder.signedIn ? holder : undefined;
  }

  /** Caches the signature check, whose result cannot change. The expiry is checked on every use. */
  private async verifyAccessToken(token: string): Promise<Claims | undefined> {
    const cached = this.claimsByToken.get(token);
    if (cached && this.clock.now().getTime() < cached.exp * SECOND) return cached;
    const claims = await this.signer.verify<VerifiedClaims>('access', token);
    if (this.claimsByToken.size >= MAX_CACHED_TOKENS) this.claimsByToken.clear();
    if (claims) this.claimsByToken.set(token, claims);
    return claims;
  }

  private async holderOf(
    userId: string,
    sessionId: string,
  ): Promise<(Caller & Standing) | undefined> {
    const account = await this.db.first<User & Standing>(
      `SELECT ${USER_COLUMNS}, u.state, EXISTS (SELECT FROM sessions WHERE id = $2) AS signed_in
       FROM users u WHERE u.id = $1`,
      [userId, sessionId],
    );
    if (!account) return undefined;
    const { state, signedIn, ...user } = account;
    return { user, sessionId, state, signedIn };
  }
}
