import type { Session, User } from '@ripieno/contract/accounts/schemas';
import type { SessionVault, Tokens } from './device.ts';
import { isRefusal, Refusal, SignInChanged } from './failures.ts';
import type { Call, Send } from './http.ts';
import { recallSignIn, rememberSignIn } from './remembered-sign-in.ts';
import { Subscribable } from './subscribable.ts';
import { clearUserStorage } from './user-storage.ts';

export type SessionState =
  | { state: 'loading' | 'signedOut'; user: null }
  | { state: 'signedIn'; user: User }
  | {
      state: 'barred';
      user: null;
      reason: 'account_suspended' | 'account_banned' | 'account_deleted';
      ticket?: string;
      /** The user whose drafts and queued answers a sign-out deletes. */
      lastUserId?: string;
    };

const SIGNED_OUT: SessionState = { state: 'signedOut', user: null };

/** Knows who is signed in, holds their tokens and sends calls in their name. */
export class SessionKeeper extends Subscribable {
  private current: SessionState = { state: 'loading', user: null };
  private tokens: Tokens | null = null;
  private refreshing: Promise<string> | null = null;
  /** Counts sign-ins and sign-outs, so that a late reply never acts on a later sign-in. */
  private turn = 0;
  /** Outlasts an expired or suspended sign-in, whose drafts and queued answers remain stored. */
  private lastUserId: string | undefined;
  private loggingOut: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly http: Send,
    private readonly vault: SessionVault,
  ) {
    super();
  }

  readonly snapshot = (): SessionState => this.current;

  /** Opens as the remembered user at once, and lets the server correct that when it answers. */
  async restore(): Promise<void> {
    const [remembered, tokens] = await Promise.all([
      recallSignIn(),
      this.vault.read().catch(() => null),
    ]);
    if (remembered.signOutPending) return this.signOut();
    if (!tokens && !this.vault.usesCookie) return this.publish(SIGNED_OUT);
    this.tokens = tokens;
    if (remembered.user) this.publish({ state: 'signedIn', user: remembered.user });
    try {
      await (tokens ? this.reloadUser() : this.refresh());
    } catch {
      if (this.current.state === 'loading') this.publish(SIGNED_OUT);
    }
  }

  /** For the routes that need no sign-in, where a 401 is an answer and not an expired token. */
  readonly sendOpen: Send = async <Reply>(call: Call): Promise<Reply> => {
    // The reply to a sign-out clears the cookie, so it must not arrive after a new sign-in's.
    if (this.vault.usesCookie) await this.loggingOut;
    const ticket = this.current.state === 'barred' ? this.current.ticket : undefined;
    try {
      return await this.http<Reply>({ ...call, accessToken: ticket });
    } catch (error) {
      if (ticket && isRefusal(error, 'not_signed_in')) await this.close(SIGNED_OUT);
      await this.closeIfBarred(error);
      throw error;
    }
  };

  readonly send: Send = async <Reply>(call: Call): Promise<Reply> => {
    const turn = this.turn;
    const sendWith = (accessToken: string): Promise<Reply> => {
      this.requireTurn(turn);
      return this.http<Reply>({ ...call, accessToken });
    };
    try {
      const used = await this.accessToken();
      const reply = await sendWith(used).catch(async (error: unknown) => {
        // For a suspended account, the refusal of a refresh brings the ticket to reactivate it.
        if (!isRefusal(error, 'not_signed_in', 'account_suspended') || turn !== this.turn)
          throw error;
        const alreadyRenewed = this.tokens?.accessToken !== used;
        return sendWith(await (alreadyRenewed ? this.accessToken() : this.refresh()));
      });
      this.requireTurn(turn);
      return reply;
    } catch (error) {
      if (turn === this.turn) await this.closeIfBarred(error);
      throw error;
    }
  };

  async accessToken(): Promise<string> {
    if (this.tokens) return this.tokens.accessToken;
    return this.refresh();
  }

  /** Renews the tokens, once for all who ask meanwhile. Resolves to the new access token. */
  refresh(): Promise<string> {
    this.refreshing ??= this.exchangeRefreshToken().finally(() => (this.refreshing = null));
    return this.refreshing;
  }

  readonly begin = (session: Session): Promise<void> => {
    this.turn += 1;
    return this.adopt(session);
  };

  readonly setUser = (user: User): void => {
    this.publish({ state: 'signedIn', user });
    void rememberSignIn({ user });
  };

  readonly reloadUser = async (): Promise<void> => {
    this.setUser(await this.send<User>({ method: 'get', path: '/me' }));
  };

  readonly signOut = (): Promise<void> => this.logOut(SIGNED_OUT);

  readonly closeAsDeleted = (): Promise<void> =>
    this.logOut({ state: 'barred', user: null, reason: 'account_deleted' });

  /** Ends this tab's sign-in if another tab has ended it, which offline no response would reveal. */
  async syncWithOtherTabs(): Promise<void> {
    const { user, isBarred } = await recallSignIn();
    if (isBarred) return;
    if (this.current.user && this.current.user.id !== user?.id) this.closeInMemory(SIGNED_OUT);
  }

  /** Always signs out here. A server that cannot be told now is told at the next start. */
  private async logOut(next: SessionState): Promise<void> {
    const body = { refreshToken: this.tokens?.refreshToken };
    await Promise.all([this.close(next, this.vault.usesCookie), this.clearLastUserStorage()]);
    const turn = this.turn;
    const told = this.http({ method: 'post', path: '/auth/logout', body }).then(
      () => true,
      () => false,
    );
    this.loggingOut = told;
    if ((await told) && turn === this.turn) await rememberSignIn({});
  }

  private async exchangeRefreshToken(): Promise<string> {
    const { turn, current } = this;
    if (current.state === 'signedOut' || current.state === 'barred') throw new SignInChanged();
    const body = { refreshToken: this.tokens?.refreshToken };
    try {
      const session = await this.http<Session | ''>({
        method: 'post',
        path: '/auth/refresh',
        body,
      });
      this.requireTurn(turn);
      // A browser without a cookie gets an empty response.
      if (!session) {
        await this.close(SIGNED_OUT);
        throw new SignInChanged();
      }
      // Tabs share the cookie, so another tab may have signed in as someone else.
      if (current.user && current.user.id !== session.user.id) this.turn += 1;
      await this.adopt(session);
      return session.accessToken;
    } catch (error) {
      this.requireTurn(turn);
      if (isRefusal(error, 'not_signed_in')) await this.close(SIGNED_OUT);
      await this.closeIfBarred(error);
      throw error;
    }
  }

  private async adopt({ user, ...tokens }: Session): Promise<void> {
    this.tokens = tokens;
    this.setUser(user);
    await this.vault.write(tokens).catch(console.warn);
  }

  private async closeIfBarred(error: unknown): Promise<void> {
    if (!(error instanceof Refusal)) return;
    if (
      error.code === 'account_suspended' ||
      error.code === 'account_banned' ||
      error.code === 'account_deleted'
    ) {
      await this.close({
        state: 'barred',
        user: null,
        reason: error.code,
        ticket: error.ticket,
        lastUserId: this.lastUserId,
      });
    }
    if (error.code === 'account_deleted') await this.clearLastUserStorage();
  }

  private async clearLastUserStorage(): Promise<void> {
    if (this.lastUserId) await clearUserStorage(this.lastUserId).catch(console.warn);
  }

  private async close(next: SessionState, signOutPending = false): Promise<void> {
    this.closeInMemory(next);
    const isBarred = next.state === 'barred' && !signOutPending;
    await Promise.all([
      this.vault.clear().catch(console.warn),
      rememberSignIn({ signOutPending, isBarred }),
    ]);
  }

  private closeInMemory(next: SessionState): void {
    this.turn += 1;
    this.tokens = null;
    this.publish(next);
  }

  private requireTurn(turn: number): void {
    if (turn !== this.turn) throw new SignInChanged();
  }

  private publish(next: SessionState): void {
    if (JSON.stringify(next) === JSON.stringify(this.current)) return;
    this.current = next;
    this.lastUserId = next.user?.id ?? this.lastUserId;
    this.notifyListeners();
  }
}
