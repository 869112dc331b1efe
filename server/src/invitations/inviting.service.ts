import { Inject, Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { DAY } from '@ripieno/contract/durations';
import type { CandidateList } from '@ripieno/contract/ensembles/candidates';
import type {
  InvitationChanges,
  InviteInput,
  InviteUserInput,
  SentCount,
  SentInvitation,
  SentInvitationList,
} from '@ripieno/contract/ensembles/schemas';
import { LIMITS } from '@ripieno/contract/limits';
import { requireStanding } from '../ensembles/access.ts';
import { announceMembers } from '../ensembles/stewardship.ts';
import { Allowances, type Allowance } from '../platform/allowances.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Notices } from '../platform/notices/notices.ts';
import { Clock, fromNow } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { SETTINGS, type Settings } from '../platform/settings.ts';
import { randomToken } from '../platform/tokens.ts';
import { invitationNotice } from './invitation.notice.ts';
import * as queries from './inviting.queries.ts';

/** Invitations from the side of the admins who send them. */
@Injectable()
export class InvitingService {
  private readonly daily: Allowance;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notices: Notices,
    private readonly allowances: Allowances,
    @Inject(SETTINGS) settings: Settings,
  ) {
    this.daily = { limit: settings.INVITATIONS_PER_DAY, per: DAY, refusal: 'too_many_invitations' };
  }

  async sent(me: User, ensembleId: string): Promise<SentInvitationList> {
    await requireStanding(this.db, me.id, 'ensembles', ensembleId, 'admin');
    return { invitations: await queries.listSent(this.db, ensembleId, this.clock.now()) };
  }

  leftToday(me: User): Promise<number> {
    return this.allowances.left(this.db, this.daily, me.id);
  }

  inviteAddress(me: User, ensembleId: string, input: InviteInput): Promise<SentInvitation> {
    return this.asAdmin(me, ensembleId, tx => this.issueOne(tx, me, ensembleId, input));
  }

  async candidates(me: User, ensembleId: string, typed: string): Promise<CandidateList> {
    await requireStanding(this.db, me.id, 'ensembles', ensembleId, 'admin');
    return { candidates: await queries.findCandidates(this.db, me.id, ensembleId, typed) };
  }

  inviteUser(
    me: User,
    ensembleId: string,
    { userId, ...place }: InviteUserInput,
  ): Promise<SentInvitation> {
    return this.asAdmin(me, ensembleId, async tx => {
      const { email } = await queries.readCandidateAddress(tx, me.id, userId);
      return this.issueOne(tx, me, ensembleId, { ...place, email, inviteeId: userId });
    });
  }

  /** Leaves out everyone who is a member or was ever invited, so that a list can be sent twice. */
  inviteList(me: User, ensembleId: string, people: InviteInput[]): Promise<SentCount> {
    return this.asAdmin(me, ensembleId, async tx => {
      const sent = await this.issue(tx, me, ensembleId, people, { again: false });
      return { sent: sent.length };
    });
  }

  resend(me: User, ensembleId: string, ids: string[]): Promise<SentCount> {
    return this.asAdmin(me, ensembleId, async tx => {
      const invitees = await queries.readInvitees(tx, ensembleId, ids);
      if (invitees.length === 0) throw new Refusal('not_found');
      const sent = await this.issue(tx, me, ensembleId, invitees, { again: true });
      return { sent: sent.length };
    });
  }

  /** Keeps the invitation's link and sends no email. */
  updateInvitation(me: User, id: string, changes: InvitationChanges): Promise<void> {
    return this.db.transaction(async tx => {
      const { ensembleId } = await requireStanding(tx, me.id, 'invitations', id, 'admin');
      const { userId } = await queries.updateInvitation(tx, id, changes);
      await announceMembers(tx, ensembleId, userId ? [userId] : []);
    });
  }

  revoke(me: User, id: string): Promise<void> {
    return this.db.transaction(async tx => {
      const { ensembleId } = await requireStanding(tx, me.id, 'invitations', id, 'admin');
      const { userId } = await queries.deleteSent(tx, id);
      await announceMembers(tx, ensembleId, userId ? [userId] : []);
    });
  }

  private asAdmin<Result>(
    me: User,
    ensembleId: string,
    work: (tx: Sql) => Promise<Result>,
  ): Promise<Result> {
    return this.db.transaction(async tx => {
      await requireStanding(tx, me.id, 'ensembles', ensembleId, 'admin');
      return work(tx);
    });
  }

  private async issueOne(
    tx: Sql,
    me: User,
    ensembleId: string,
    invitee: queries.Invitee,
  ): Promise<SentInvitation> {
    const [sent] = await this.issue(tx, me, ensembleId, [invitee], { again: true });
    if (!sent) throw new Refusal('already_member');
    return sent;
  }

  /** Takes the same few statements for one person as for a whole list. */
  private async issue(
    tx: Sql,
    me: User,
    ensembleId: string,
    invitees: queries.Invitee[],
    { again }: { again: boolean },
  ): Promise<SentInvitation[]> {
    const byAddress = new Map<string, queries.Invitee & { token: string }>();
    for (const invitee of invitees)
      if (!byAddress.has(invitee.email))
        byAddress.set(invitee.email, { ...invitee, token: randomToken() });
    const expiresAt = fromNow(this.clock, LIMITS.invitationDays * DAY);
    const batch = { ensembleId, invitedBy: me.id, now: this.clock.now(), expiresAt, again };
    const saved = await queries.saveInvitations(tx, batch, [...byAddress.values()]);
    await this.allowances.spend(tx, this.daily, me.id, saved.length);

    const letters = saved.map(({ userId, address, name }) => ({
      to: userId ?? { userId, email: address, name, language: me.language },
      payload: { token: byAddress.get(address)?.token ?? '' },
    }));
    await this.notices.sendEach(tx, invitationNotice, letters);
    await announceMembers(
      tx,
      ensembleId,
      saved.flatMap(({ userId }) => userId ?? []),
    );
    return saved.map(({ userId, address, ...sent }) => sent);
  }
}
