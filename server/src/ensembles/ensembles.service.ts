import { Inject, Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { startingLineUp } from '@ripieno/contract/ensembles/line-ups';
import type {
  CreateEnsembleInput,
  Ensemble,
  EnsembleList,
  MemberList,
} from '@ripieno/contract/ensembles/schemas';
import { Database } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { Realtime } from '../platform/realtime/realtime.ts';
import { Refusal } from '../platform/refusal.ts';
import { SETTINGS, type Settings } from '../platform/settings.ts';
import { requireStanding, usersWith } from './access.ts';
import {
  countCreatedBy,
  insertEnsemble,
  insertLineUp,
  listMembers,
  listMyEnsembles,
  readMyEnsemble,
} from './ensembles.queries.ts';

@Injectable()
export class EnsemblesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    @Inject(SETTINGS) private readonly settings: Settings,
    realtime: Realtime,
  ) {
    realtime.route('members.changed', (sql, { ensembleId }) =>
      usersWith(sql, ensembleId, 'member'),
    );
  }

  create(me: User, input: CreateEnsembleInput): Promise<Ensemble> {
    return this.db.transaction(async tx => {
      const limit = this.settings.ENSEMBLES_PER_ACCOUNT;
      if ((await countCreatedBy(tx, me.id)) >= limit)
        throw new Refusal('too_many_ensembles', { limit });
      const ensembleId = await insertEnsemble(tx, me.id, input, this.clock.now());
      await insertLineUp(tx, ensembleId, startingLineUp(input.type, me.language));
      return readMyEnsemble(tx, me.id, ensembleId);
    });
  }

  async list(me: User): Promise<EnsembleList> {
    return { ensembles: await listMyEnsembles(this.db, me.id) };
  }

  read(me: User, ensembleId: string): Promise<Ensemble> {
    return readMyEnsemble(this.db, me.id, ensembleId);
  }

  async members(me: User, ensembleId: string): Promise<MemberList> {
    const { organizes } = await requireStanding(this.db, me.id, 'ensembles', ensembleId);
    return { members: await listMembers(this.db, ensembleId, organizes) };
  }
}
