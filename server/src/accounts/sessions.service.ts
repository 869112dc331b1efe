import { Injectable } from '@nestjs/common';
import type { Session } from '@ripieno/contract/accounts/schemas';
import { DAY, MINUTE } from '@ripieno/contract/durations';
import { Callers } from '../platform/auth/caller.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Jobs } from '../platform/jobs.ts';
import { Clock, fromNow } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { randomToken } from '../platform/tokens.ts';
import * as queries from './sessions.queries.ts';
import { readUser, type Account } from './users.queries.ts';

// Long enough to outlast a summer break.
export const REFRESH_TOKEN_LIFE = 180 * DAY;
const IN_FLIGHT_GRACE = MINUTE;

export type NewSession = Required<Session>;

@Injectable()
export class SessionsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly callers: Callers,
    jobs: Jobs,
  ) {
    jobs.define('sweep_sessions', () => queries.deleteExpiredSessions(db, clock.now()), {
      cron: '20 3 * * *',
    });
  }

  async open(tx: Sql, userId: string): Promise<NewSession> {
    const session = await queries.insertSession(tx, userId, this.clock.now());
    return this.issueTokens(tx, userId, session.id);
  }

  /** Signs in after `prepare`, which is kept even if the account then turns out to be suspended. */
  async admit(account: Account, prepare: (tx: Sql) => Promise<void>): Promise<NewSession> {
    if (account.state === 'banned') throw new Refusal('account_banned');
    const outcome = await this.db.transaction(async tx => {
      await prepare(tx);
      if (account.state === 'active') return this.open(tx, account.id);
      const session = await queries.insertSession(tx, account.id, this.clock.now());
      return this.callers.suspension(account.id, session.id);
    });
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  }

  /**
   * A refresh token ends once a later one has been used, which shows that the later one arrived.
   * So neither a lost reply nor a second browser tab signs anyone out.
   */
  refresh(refreshToken: string): Promise<NewSession> {
    return this.db.transaction(async tx => {
      const known = await queries.findRefreshToken(tx, refreshToken, this.clock.now());
      if (!known) throw new Refusal('not_signed_in');
      if (known.state === 'deleted') throw new Refusal('account_deleted');
      if (known.state === 'banned') throw new Refusal('account_banned');
      if (known.state === 'suspended')
        throw await this.callers.suspension(known.userId, known.sessionId);
      await queries.expireOlderTokens(tx, known, fromNow(this.clock, IN_FLIGHT_GRACE));
      return this.issueTokens(tx, known.userId, known.sessionId);
    });
  }

  close(refreshToken: string): Promise<void> {
    return queries.deleteSessionOf(this.db, refreshToken);
  }

  registerDevice(sessionId: string, token: string): Promise<void> {
    return this.db.transaction(tx => queries.saveDeviceToken(tx, sessionId, token));
  }

  unregisterDevice(sessionId: string): Promise<void> {
    return queries.deleteDeviceToken(this.db, sessionId);
  }

  async issueTokens(tx: Sql, userId: string, sessionId: string): Promise<NewSession> {
    const refreshToken = randomToken();
    await queries.insertRefreshToken(
      tx,
      sessionId,
      refreshToken,
      fromNow(this.clock, REFRESH_TOKEN_LIFE),
    );
    const accessToken = await this.callers.issueToken(userId, sessionId);
    return { accessToken, refreshToken, user: await readUser(tx, userId) };
  }
}
