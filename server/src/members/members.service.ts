import { Injectable, type StreamableFile } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type { MemberChanges, MemberList } from '@ripieno/contract/ensembles/schemas';
import { lockStanding, requireStanding } from '../ensembles/access.ts';
import { announceMembers, requireAnAdmin } from '../ensembles/stewardship.ts';
import { csvDownload } from '../platform/csv.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { translator } from '../platform/texts.ts';
import { TerminationsService } from '../substitutions/terminations.service.ts';
import { endMembership, listInScoreOrder, listMembers, updateMember } from './members.queries.ts';

const EXPORTED = [
  'name',
  'email',
  'section',
  'role',
  'status',
  'isLeader',
  'boardPosition',
  'permission',
] as const;

@Injectable()
export class MembersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly terminations: TerminationsService,
  ) {}

  async list(me: User, ensembleId: string): Promise<MemberList> {
    const { organizes } = await requireStanding(this.db, me.id, 'ensembles', ensembleId);
    return { members: await listMembers(this.db, ensembleId, organizes) };
  }

  async export(me: User, ensembleId: string): Promise<StreamableFile> {
    await requireStanding(this.db, me.id, 'ensembles', ensembleId, 'organizer');
    const t = translator(me.language);
    const rows = (await listInScoreOrder(this.db, ensembleId)).map(member => {
      const cells = {
        ...member,
        status: t(`ensembles:export.statuses.${member.status}`),
        isLeader: member.isLeader ? t('ensembles:export.yes') : null,
        permission: t(`ensembles:export.permissions.${member.permission}`),
      };
      return EXPORTED.map(column => cells[column]);
    });
    const header = EXPORTED.map(column => t(`ensembles:export.columns.${column}`));
    return csvDownload('members.csv', [header, ...rows], me.language);
  }

  change(me: User, membershipId: string, changes: MemberChanges): Promise<void> {
    return this.db.transaction(async tx => {
      const { ensembleId } = await lockStanding(tx, me.id, 'memberships', membershipId, 'admin');
      await updateMember(tx, membershipId, changes);
      await requireAnAdmin(tx, ensembleId);
      await announceMembers(tx, ensembleId);
    });
  }

  remove(me: User, membershipId: string): Promise<void> {
    return this.db.transaction(async tx => {
      const { ensembleId } = await lockStanding(tx, me.id, 'memberships', membershipId, 'admin');
      await this.end(tx, ensembleId, membershipId);
    });
  }

  leave(me: User, ensembleId: string): Promise<void> {
    return this.db.transaction(async tx => {
      const { membershipId } = await lockStanding(tx, me.id, 'ensembles', ensembleId, 'member');
      await this.end(tx, ensembleId, membershipId);
    });
  }

  private async end(tx: Sql, ensembleId: string, membershipId: string): Promise<void> {
    const { userId } = await endMembership(tx, membershipId, this.clock.now());
    await requireAnAdmin(tx, ensembleId);
    await this.terminations.revokeMemberOffers(tx, ensembleId, userId);
    await announceMembers(tx, ensembleId, [userId]);
  }
}
