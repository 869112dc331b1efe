import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type { OpenedList, Sheets } from '@ripieno/contract/roster-import/schemas';
import { requireStanding } from '../ensembles/access.ts';
import { InvitingService } from '../invitations/inviting.service.ts';
import { Database } from '../platform/database.ts';
import { listKnownAddresses } from './roster-import.queries.ts';

@Injectable()
export class RosterImportService {
  constructor(
    private readonly db: Database,
    private readonly inviting: InvitingService,
  ) {}

  /** Stores nothing: a list often holds more about people than the ensemble needs here. */
  async open(
    me: User,
    ensembleId: string,
    read: () => Sheets | Promise<Sheets>,
  ): Promise<OpenedList> {
    await requireStanding(this.db, me.id, 'ensembles', ensembleId, 'admin');
    const sheets = await read();
    const [known, invitationsLeft] = await Promise.all([
      listKnownAddresses(this.db, ensembleId),
      this.inviting.leftToday(me),
    ]);
    return { sheets, known, invitationsLeft };
  }
}
