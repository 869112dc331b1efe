import { Inject, Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import type {
  AddressProof,
  ResetPasswordInput,
  SignInInput,
  SignUpInput,
  SignUpPolicy,
  User,
} from '@ripieno/contract/accounts/schemas';
import { HOUR, MINUTE } from '@ripieno/contract/durations';
import type { Language } from '@ripieno/contract/languages';
import { InvitationsService } from '../invitations/invitations.service.ts';
import { Allowances, type Allowance } from '../platform/allowances.ts';
import { Database } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { InvalidInput, Refusal } from '../platform/refusal.ts';
import { SETTINGS, type Settings } from '../platform/settings.ts';
import { CodesService } from './codes.service.ts';
import { SessionsService, type NewSession } from './sessions.service.ts';
import * as users from './users.queries.ts';

const SIGN_INS: Allowance = { limit: 10, per: 15 * MINUTE, refusal: 'too_many_sign_ins' };

/** Takes as long without a hash, so that the time does not tell which addresses have accounts. */
async function matches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hash(password);
  return false;
}

@Injectable()
export class AuthService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly sessions: SessionsService,
    private readonly codes: CodesService,
    private readonly invitations: InvitationsService,
    private readonly allowances: Allowances,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  getSignUpPolicy(): SignUpPolicy {
    return { requiresInvitation: this.settings.SIGN_UP === 'invited' };
  }

  async signUp(
    { password, ...input }: SignUpInput,
    language: Language,
    ip: string,
  ): Promise<NewSession> {
    if (!password && !input.inviteToken) throw new InvalidInput({ password: { key: 'required' } });
    const limit = this.settings.SIGN_UPS_PER_HOUR;
    await this.allowances.spend(this.db, { limit, per: HOUR, refusal: 'too_many_sign_ups' }, ip);
    const passwordHash = password ? await hash(password) : null;

    return this.db.transaction(async tx => {
      const { inviteToken, email, kind } = input;
      const proven = inviteToken !== undefined;
      const { requiresInvitation } = this.getSignUpPolicy();
      if (proven) await this.invitations.proveAddress(tx, inviteToken, email);
      else if (requiresInvitation) await this.invitations.requireOpenInvitation(tx, email);
      const userId = await users.insertUser(
        tx,
        { ...input, passwordHash, language, proven },
        this.clock.now(),
      );
      if (!userId) throw new Refusal('email_taken');

      const joined = kind === 'musician' && (await this.invitations.join(tx, userId));
      if (proven) await users.handToMailboxOwner(tx, userId, passwordHash);
      else if (joined || requiresInvitation) await users.requireConfirmation(tx, userId);

      const session = await this.sessions.open(tx, userId);
      if (!proven) await this.codes.send(tx, session.user, 'confirm');
      return session;
    });
  }

  async signIn({ email, password }: SignInInput, ip: string): Promise<NewSession> {
    // By account and network together, so that nobody can lock someone else out.
    const attempter = `${email} ${ip}`;
    await this.allowances.spend(this.db, SIGN_INS, attempter);
    const account = await users.findAccount(this.db, email);
    if (!(await matches(account?.passwordHash, password)) || !account)
      throw new Refusal('wrong_credentials');
    await this.allowances.reset(this.db, SIGN_INS, attempter);
    return this.sessions.admit(account, async tx => {
      if (!(await users.holdPassword(tx, account))) throw new Refusal('wrong_credentials');
    });
  }

  requestSignInCode(email: string): Promise<void> {
    return this.codes.sendToAddress(email, 'sign_in');
  }

  async signInByCode(proof: AddressProof): Promise<NewSession> {
    const account = await this.codes.redeemForAddress(proof, 'sign_in');
    return this.sessions.admit(account, async tx => {
      if (!account.emailConfirmed) await users.handToMailboxOwner(tx, account.id, null);
    });
  }

  async resendConfirmation(me: User): Promise<void> {
    if (!me.emailConfirmed) await this.db.transaction(tx => this.codes.send(tx, me, 'confirm'));
  }

  async confirm(me: User, code: string): Promise<User> {
    if (me.emailConfirmed) return me;
    await this.codes.redeem(me, 'confirm', code);
    return users.markConfirmed(this.db, me.id);
  }

  requestReset(email: string): Promise<void> {
    return this.codes.sendToAddress(email, 'reset');
  }

  async resetPassword({ password, ...proof }: ResetPasswordInput): Promise<NewSession> {
    const account = await this.codes.redeemForAddress(proof, 'reset');
    const passwordHash = await hash(password);
    return this.sessions.admit(account, tx =>
      users.handToMailboxOwner(tx, account.id, passwordHash),
    );
  }
}
