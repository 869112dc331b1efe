import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { AddressProof, User } from '@ripieno/contract/accounts/schemas';
import { HOUR, MINUTE } from '@ripieno/contract/durations';
import { LIMITS } from '@ripieno/contract/limits';
import { Allowances, type Allowance } from '../platform/allowances.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Jobs } from '../platform/jobs.ts';
import { toRecipient } from '../platform/notices/notice.ts';
import { Notices } from '../platform/notices/notices.ts';
import { Clock, fromNow } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { Signer } from '../platform/tokens.ts';
import { CODE_MINUTES, codeNotice } from './code.notice.ts';
import {
  deleteExpiredCodes,
  saveCode,
  tryCode,
  type CodePurpose,
  type StoredCode,
} from './codes.queries.ts';
import { findAccount, type Account } from './users.queries.ts';

const CODES: Allowance = { limit: LIMITS.codesPerHour, per: HOUR, refusal: 'too_many_codes' };

/** Six-digit codes that prove a mailbox. */
@Injectable()
export class CodesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly signer: Signer,
    private readonly notices: Notices,
    private readonly allowances: Allowances,
    jobs: Jobs,
  ) {
    jobs.define('sweep_codes', () => deleteExpiredCodes(db, clock.now()), { cron: '11 * * * *' });
  }

  async send(tx: Sql, user: User, purpose: CodePurpose): Promise<void> {
    await this.allowances.spend(tx, CODES, user.email);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await saveCode(
      tx,
      this.stored(user, purpose, code),
      fromNow(this.clock, CODE_MINUTES * MINUTE),
    );
    const to = toRecipient(user);
    await this.notices.sendEach(tx, codeNotice, [{ to, payload: { purpose, code } }]);
  }

  /** Answers alike whether or not the address has an account. */
  sendToAddress(email: string, purpose: CodePurpose): Promise<void> {
    return this.db.transaction(async tx => {
      const account = await findAccount(tx, email);
      await (account ? this.send(tx, account, purpose) : this.allowances.spend(tx, CODES, email));
    });
  }

  /** Counted by account too, or one account could write to any number of addresses. */
  async sendToNewAddress(tx: Sql, user: User, email: string): Promise<void> {
    await this.allowances.spend(tx, CODES, user.id);
    await this.send(tx, { ...user, email }, 'new_address');
  }

  async redeemForAddress({ email, code }: AddressProof, purpose: CodePurpose): Promise<Account> {
    const account = await findAccount(this.db, email);
    if (!account) throw new Refusal('wrong_code');
    await this.redeem(account, purpose, code);
    return account;
  }

  /** Call it outside any transaction: a wrong try must count although the request fails. */
  async redeem(user: User, purpose: CodePurpose, code: string): Promise<void> {
    const right = await tryCode(this.db, this.stored(user, purpose, code), this.clock.now());
    if (!right) throw new Refusal('wrong_code');
  }

  private stored({ id, email }: User, purpose: CodePurpose, code: string): StoredCode {
    return { userId: id, purpose, email, codeHash: this.signer.digest(`code ${id} ${code}`) };
  }
}
