import { Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import type { AddressProof, User } from '@ripieno/contract/accounts/schemas';
import type {
  AccountChanges,
  ChangeEmailInput,
  ChangePasswordInput,
} from '@ripieno/contract/accounts/settings';
import { MINUTE } from '@ripieno/contract/durations';
import { Allowances, type Allowance } from '../platform/allowances.ts';
import { Database } from '../platform/database.ts';
import { toRecipient } from '../platform/notices/notice.ts';
import { Notices } from '../platform/notices/notices.ts';
import { Clock } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { setPrivate } from '../profiles/profiles.queries.ts';
import { accountChangeNotice } from './account-change.notice.ts';
import { CodesService } from './codes.service.ts';
import { EXPORT_LIST } from './export-list.ts';
import * as queries from './settings.queries.ts';
import * as users from './users.queries.ts';

const PASSWORD_TRIES: Allowance = { limit: 10, per: 15 * MINUTE, refusal: 'too_many_requests' };

@Injectable()
export class SettingsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly codes: CodesService,
    private readonly notices: Notices,
    private readonly allowances: Allowances,
  ) {}

  change(me: User, changes: AccountChanges): Promise<User> {
    return this.db.transaction(async tx => {
      if (changes.isPrivate !== undefined) await setPrivate(tx, me.id, changes.isPrivate);
      return queries.updateAccount(tx, me.id, changes);
    });
  }

  /** Ends every other sign-in. */
  async changePassword(me: User, sessionId: string, input: ChangePasswordInput): Promise<User> {
    const account = await this.requirePassword(me, input.currentPassword);
    const passwordHash = await hash(input.password);
    return this.db.transaction(async tx => {
      const user = await queries.replacePassword(tx, account, passwordHash);
      if (!user) throw new Refusal('wrong_password');
      await users.endSignIns(tx, me.id, sessionId);
      await this.notices.send(tx, accountChangeNotice, [me.id], { change: 'password' });
      return user;
    });
  }

  async requestEmail(me: User, { email, currentPassword }: ChangeEmailInput): Promise<void> {
    await this.requirePassword(me, currentPassword);
    await this.requireFree(email);
    await this.db.transaction(tx => this.codes.sendToNewAddress(tx, me, email));
  }

  async confirmEmail(me: User, { email, code }: AddressProof): Promise<User> {
    await this.codes.redeem({ ...me, email }, 'new_address', code);
    await this.requireFree(email);
    return this.db.transaction(async tx => {
      await queries.replaceEmail(tx, me, email);
      // An address that was never confirmed may be a stranger's.
      if (me.emailConfirmed) {
        const to = toRecipient(me);
        await this.notices.sendEach(tx, accountChangeNotice, [
          { to, payload: { change: 'email' } },
        ]);
      }
      return users.markConfirmed(tx, me.id);
    });
  }

  signOutEverywhere(me: User): Promise<void> {
    return users.endSignIns(this.db, me.id);
  }

  async exportData(me: User): Promise<string> {
    const data: Record<string, unknown> = { exportedAt: this.clock.now(), account: me };
    for (const entry of Object.values(EXPORT_LIST)) {
      if ('sql' in entry) data[entry.name] = await this.db.rows(entry.sql, [me.id]);
    }
    return JSON.stringify(data, null, 2);
  }

  private async requirePassword(me: User, password = ''): Promise<users.Account> {
    await this.allowances.spend(this.db, PASSWORD_TRIES, `password ${me.id}`);
    const account = await users.findAccount(this.db, me.email);
    if (account?.id !== me.id) throw new Refusal('conflict');
    if (account.passwordHash && !(await verify(account.passwordHash, password)))
      throw new Refusal('wrong_password');
    return account;
  }

  private async requireFree(email: string): Promise<void> {
    if (await users.findAccount(this.db, email)) throw new Refusal('address_in_use');
  }
}
