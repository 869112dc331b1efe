import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type {
  AcceptInvitationInput,
  InvitationLink,
  ReceivedInvitation,
} from '@ripieno/contract/ensembles/schemas';
import { announceMembers } from '../ensembles/stewardship.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { hashToken } from '../platform/tokens.ts';
import * as queries from './invitations.queries.ts';

/** Invitations from the side of those who receive them. */
@Injectable()
export class InvitationsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** None until the address is confirmed, since anyone can sign up with any address. */
  async received(me: User): Promise<ReceivedInvitation[]> {
    return me.emailConfirmed ? queries.listReceived(this.db, me.email, this.clock.now()) : [];
  }

  async readLink(token: string): Promise<InvitationLink> {
    const invitation = await queries.findByLink(this.db, hashToken(token), this.clock.now());
    if (!invitation) throw new Refusal('invitation_gone');
    return invitation;
  }

  /** Uses up a link that was mailed to this address, or refuses. */
  async proveAddress(tx: Sql, token: string, email: string): Promise<void> {
    const invited = await queries.spendLink(tx, token, this.clock.now());
    if (!invited) throw new Refusal('invitation_gone');
    if (invited !== email) throw new Refusal('invitation_other_address');
  }

  async requireOpenInvitation(tx: Sql, email: string): Promise<void> {
    const invitations = await queries.listReceived(tx, email, this.clock.now());
    if (invitations.length === 0) throw new Refusal('invitation_required');
  }

  /** Accepts one of the user's open invitations, or all. Tells whether there was any. */
  async join(tx: Sql, userId: string, invitationId?: string): Promise<boolean> {
    const ensembleIds = await queries.joinByInvitation(tx, userId, this.clock.now(), invitationId);
    for (const ensembleId of ensembleIds) await announceMembers(tx, ensembleId);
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
      const { ensembleId } = await queries.decline(tx, invitationId, me.email);
      await announceMembers(tx, ensembleId, [me.id]);
    });
  }
}
