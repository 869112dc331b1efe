import { Inject, Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { startingLineUp } from '@ripieno/contract/ensembles/line-ups';
import type {
  CreateEnsembleInput,
  Ensemble,
  EnsembleChanges,
  EnsembleList,
} from '@ripieno/contract/ensembles/schemas';
import { Database } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { Realtime } from '../platform/realtime/realtime.ts';
import { Refusal } from '../platform/refusal.ts';
import { SETTINGS, type Settings } from '../platform/settings.ts';
import { lockStanding, usersWith } from './access.ts';
import {
  countCreatedBy,
  insertEnsemble,
  insertLineUp,
  listMyEnsembles,
  readMyEnsemble,
  updateEnsemble,
} from './ensembles.queries.ts';
import { announceMembers, deleteEnsemble } from './stewardship.ts';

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
    realtime.route('standing.changed', (_sql, { userId }) => [userId]);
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

  change(me: User, ensembleId: string, changes: EnsembleChanges): Promise<Ensemble> {
    return this.db.transaction(async tx => {
      await lockStanding(tx, me.id, 'ensembles', ensembleId, 'admin');
      if (changes.isPublic && !me.emailConfirmed) throw new Refusal('email_unconfirmed');
      await updateEnsemble(tx, ensembleId, changes);
      await announceMembers(tx, ensembleId);
      return readMyEnsemble(tx, me.id, ensembleId);
    });
  }

  remove(me: User, ensembleId: string): Promise<void> {
    return this.db.transaction(async tx => {
      await lockStanding(tx, me.id, 'ensembles', ensembleId, 'admin');
      await deleteEnsemble(tx, ensembleId);
    });
  }
}
