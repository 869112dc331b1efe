import { Injectable } from '@nestjs/common';
import type { RefusalCode } from '@ripieno/contract/refusals';
import { Database, type Sql } from './database.ts';
import { Jobs } from './jobs.ts';
import { Clock, fromNow } from './ports.ts';
import { Refusal } from './refusal.ts';
import { Signer } from './tokens.ts';

export interface Allowance {
  limit: number;
  /** In milliseconds. */
  per: number;
  refusal: RefusalCode;
}

/** Rate limits, kept in PostgreSQL so that they hold across servers. */
@Injectable()
export class Allowances {
  constructor(
    private readonly clock: Clock,
    private readonly signer: Signer,
    db: Database,
    jobs: Jobs,
  ) {
    const sweep = async (): Promise<void> => {
      await db.run('DELETE FROM allowances WHERE resets_at <= $1', [clock.now()]);
    };
    jobs.define('sweep_allowances', sweep, { cron: '7 * * * *' });
  }

  /** Refuses, and counts nothing, when `amount` more would pass the limit. */
  async spend(sql: Sql, allowance: Allowance, holder: string, amount = 1): Promise<void> {
    const counted = await sql.run(
      `INSERT INTO allowances AS a (key, used, resets_at) SELECT $1, $2::int, $3 WHERE $2::int <= $5::int
       ON CONFLICT (key) DO UPDATE SET
         used = CASE WHEN a.resets_at <= $4 THEN 0 ELSE a.used END + excluded.used,
         resets_at = CASE WHEN a.resets_at <= $4 THEN excluded.resets_at ELSE a.resets_at END
       WHERE a.resets_at <= $4 OR a.used + excluded.used <= $5`,
      [
        this.keyOf(allowance, holder),
        amount,
        fromNow(this.clock, allowance.per),
        this.clock.now(),
        allowance.limit,
      ],
    );
    if (counted === 0) throw new Refusal(allowance.refusal, { limit: allowance.limit });
  }

  async left(sql: Sql, allowance: Allowance, holder: string): Promise<number> {
    const [used = 0] = await sql.column<number>(
      'SELECT used FROM allowances WHERE key = $1 AND resets_at > $2',
      [this.keyOf(allowance, holder), this.clock.now()],
    );
    return Math.max(0, allowance.limit - used);
  }

  async reset(sql: Sql, allowance: Allowance, holder: string): Promise<void> {
    await sql.run('DELETE FROM allowances WHERE key = $1', [this.keyOf(allowance, holder)]);
  }

  private keyOf(allowance: Allowance, holder: string): string {
    return this.signer.digest(`${allowance.refusal} ${holder}`);
  }
}
