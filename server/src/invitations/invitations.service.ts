import { Inject, Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { DAY } from '@ripieno/contract/durations';
import type {
  AcceptInvitationInput,
  InvitationLink,
  InviteInput,
  ReceivedInvitation,
  SentInvitation,
  SentInvitationList,
} from '@ripieno/contract/ensembles/schemas';
import { LIMITS } from '@ripieno/contract/limits';
import { requireStanding } from '../ensembles/access.ts';
import { Allowances } from '../platform/allowances.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Notices } from '../platform/notices/notices.ts';
import { Clock, fromNow } from '../platform/ports.ts';
import { publish } from '../platform/realtime/realtime.ts';
import { Refusal } from '../platform/refusal.ts';
import { SETTINGS, type Settings } from '../platform/settings.ts';
import { randomToken } from '../platform/tokens.ts';
import { invitationNotice } from './invitation.notice.ts';
import * as queries from './invitations.queries.ts';

@Injectable()
export class InvitationsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notices: Notices,
    private readonly allowances: Allowances,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  invite(me: User, ensembleId: string, input: InviteInput): Promise<SentInvitation> {
    return this.db.transaction(async tx => {
      await requireStanding(tx, me.id, 'ensembles', ensembleId, 'admin');
      const invitee = await queries.findInvitee(tx, ensembleId, input.email);
      if (invitee?.isMember) throw new Refusal('already_member');
      const limit = this.settings.INVITATIONS_PER_DAY;
      await this.allowances.spend(tx, { limit, per: DAY, refusal: 'too_many_invitations' }, me.id);

      const token = randomToken();
      const expiresAt = fromNow(this.clock, LIMITS.invitationDays * DAY);
      const sent = await queries.saveInvitation(tx, {
        ...input,
        ensembleId,
        token,
        expiresAt,
        invitedBy: me.id,
      });
      const to = invitee?.emailConfirmed
        ? invitee.id
        : { userId: null, email: sent.email, name: sent.name, language: me.language };
      await this.notices.sendEach(tx, invitationNotice, [{ to, payload: { token } }]);
      return sent;
    });
  }

  async sent(me: User, ensembleId: string): Promise<SentInvitationList> {
    await requireStanding(this.db, me.id, 'ensembles', ensembleId, 'admin');
    return { invitations: await queries.listSent(this.db, ensembleId) };
  }

  /** None until the address is confirmed, since anyone can sign up with any address. */
  async received(me: User): Promise<ReceivedInvitation[]> {
    return me.emailConfirmed ? queries.listReceived(this.db, me.email, this.clock.now()) : [];
  }

  async readLink(token: string): Promise<InvitationLink> {
    const invitation = await queries.findByLink(this.db, token, this.clock.now());
    if (!invitation) throw new Refusal('invitation_gone');
    return invitation;
  }

  /** Uses up a link that was mailed to this address, or refuses. */
  async proveAddress(tx: Sql, token: string, email: string): Promise<void> {
    const invited = await queries.spendLink(tx, token, this.clock.now());
    if (!invited) throw new Refusal('invitation_gone');
    if (invited !== email) throw new Refusal('invitation_other_address');
  }

  /** Accepts one of the user's open invitations, or all. Tells whether there was any. */
  async join(tx: Sql, userId: string, invitationId?: string): Promise<boolean> {
    const ensembleIds = await queries.joinByInvitation(tx, userId, this.clock.now(), invitationId);
    for (const ensembleId of ensembleIds)
      await publish(tx, { type: 'members.changed', ensembleId });
    return ensembleIds.length > 0;
  }

  accept(me: User, invitationId: string, { becomeMusician }: AcceptInvitationInput): Promise<void> {
    return this.db.transaction(async tx => {
      if (!(await this.join(tx, me.id, invitationId))) throw new Refusal('not_found');
      if (me.kind === 'musician') return;
      if (!becomeMusician) throw new Refusal('musicians_only');
      await queries.becomeMusician(tx, me.id);
    });
  }

  decline(me: User, invitationId: string): Promise<void> {
    return this.db.transaction(async tx => {
      const { ensembleId } = await queries.deleteReceived(tx, invitationId, me.email);
      await publish(tx, { type: 'members.changed', ensembleId });
    });
  }
}
