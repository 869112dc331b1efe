import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type {
  NamedInput,
  RoleChanges,
  RoleInput,
  UseList,
} from '@ripieno/contract/ensembles/line-up-edits';
import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import { PEOPLE_LIMITS } from '@ripieno/contract/ensembles/terms';
import { applyAbsences } from '../absences/away-answers.ts';
import { lockStanding, requireStanding } from '../ensembles/access.ts';
import { readMyEnsemble } from '../ensembles/ensembles.queries.ts';
import { announceMembers } from '../ensembles/stewardship.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { InvalidInput, Refusal } from '../platform/refusal.ts';
import * as queries from './line-up.queries.ts';
import type { Level } from './line-up.queries.ts';

/** Names must differ, since member lists and part files find their role by name. */
async function requireRoomFor(
  tx: Sql,
  level: Level,
  ensembleId: string,
  name: string,
  ownId?: string,
): Promise<void> {
  const others = (await queries.listNames(tx, level, ensembleId)).filter(({ id }) => id !== ownId);
  if (others.some(other => other.name.toLowerCase() === name.toLowerCase()))
    throw new InvalidInput({ name: { key: 'nameTaken' } });
  const limit = PEOPLE_LIMITS[level];
  if (others.length >= limit) throw new Refusal(`too_many_${level}`, { limit });
}

@Injectable()
export class LineUpService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  addSection(me: User, ensembleId: string, { name }: NamedInput): Promise<Ensemble> {
    return this.edit(me, 'ensembles', ensembleId, async tx => {
      await requireRoomFor(tx, 'sections', ensembleId, name);
      await queries.insertSection(tx, ensembleId, name);
    });
  }

  addRole(me: User, ensembleId: string, { name, sectionId }: RoleInput): Promise<Ensemble> {
    return this.edit(me, 'ensembles', ensembleId, async tx => {
      await requireRoomFor(tx, 'roles', ensembleId, name);
      await queries.insertRole(tx, ensembleId, sectionId, name);
    });
  }

  change(
    me: User,
    level: Level,
    id: string,
    { name, sectionId, order }: RoleChanges,
  ): Promise<Ensemble> {
    return this.edit(me, level, id, async (tx, ensembleId) => {
      if (name) {
        await requireRoomFor(tx, level, ensembleId, name, id);
        await queries.rename(tx, level, id, name);
      }
      if (sectionId) await queries.moveRole(tx, id, sectionId);
      if (order !== undefined) await queries.reorder(tx, level, id, order);
    });
  }

  async uses(me: User, level: Level, id: string): Promise<UseList> {
    const { ensembleId } = await requireStanding(this.db, me.id, level, id, 'admin');
    return { uses: await queries.countUses(this.db, level, ensembleId, id) };
  }

  remove(me: User, level: Level, id: string, successorId?: string): Promise<Ensemble> {
    return this.edit(me, level, id, async (tx, ensembleId) => {
      await queries.freeze(tx, level, id);
      if (successorId) await queries.handOver(tx, level, ensembleId, id, successorId);
      else if ((await queries.countUses(tx, level, ensembleId, id)).some(use => use.mustMove))
        throw new Refusal('still_in_use');
      await queries.remove(tx, level, id);
    });
  }

  private edit(
    me: User,
    table: Level | 'ensembles',
    id: string,
    work: (tx: Sql, ensembleId: string) => Promise<void>,
  ): Promise<Ensemble> {
    return this.db.transaction(async tx => {
      const { ensembleId } = await lockStanding(tx, me.id, table, id, 'admin');
      await work(tx, ensembleId);
      // Moving a role or merging sections can involve an absent member in more events.
      await applyAbsences(tx, { ensembleId }, this.clock.now());
      await announceMembers(tx, ensembleId);
      return readMyEnsemble(tx, me.id, ensembleId);
    });
  }
}
