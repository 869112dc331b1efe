import { Injectable } from '@nestjs/common';
import type { Session } from '@ripieno/contract/accounts/schemas';
import { DAY, MINUTE } from '@ripieno/contract/durations';
import { Callers, requireActive } from '../platform/auth/caller.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Jobs } from '../platform/jobs.ts';
import { Clock, fromNow } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { randomToken } from '../platform/tokens.ts';
import * as queries from './sessions.queries.ts';
import { readUser } from './users.queries.ts';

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

  /**
   * A refresh token ends once a later one has been used, which shows that the later one arrived.
   * So neither a lost reply nor a second browser tab signs anyone out.
   */
  refresh(refreshToken: string): Promise<NewSession> {
    return this.db.transaction(async tx => {
      const known = await queries.findRefreshToken(tx, refreshToken, this.clock.now());
      if (!known) throw new Refusal('not_signed_in');
      requireActive(known.state);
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

  private async issueTokens(tx: Sql, userId: string, sessionId: string): Promise<NewSession> {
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
