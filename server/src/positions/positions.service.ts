import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { readRole } from '@ripieno/contract/instruments/roles';
import type {
  Position,
  PositionChange,
  PositionInput,
  PositionList,
} from '@ripieno/contract/places/positions';
import { playedOn } from '@ripieno/contract/places/terms';
import { requireStanding } from '../ensembles/access.ts';
import { Database } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import {
  deletePosition,
  insertPosition,
  listPositions,
  readRoleName,
  updatePosition,
} from './positions.queries.ts';

@Injectable()
export class PositionsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async list(me: User, ensembleId: string): Promise<PositionList> {
    await requireStanding(this.db, me.id, 'ensembles', ensembleId, 'admin');
    return { positions: await listPositions(this.db, ensembleId) };
  }

  async create(me: User, ensembleId: string, input: PositionInput): Promise<Position> {
    await requireStanding(this.db, me.id, 'ensembles', ensembleId, 'admin');
    const { name, ensembleType } = await readRoleName(this.db, ensembleId, input.roleId);
    const named = input.instrument ?? readRole(name, ensembleType)?.instrument;
    const whole = { ...input, instrument: named && playedOn(named) };
    const position = await insertPosition(this.db, ensembleId, me.id, whole, this.clock.now());
    if (!position) throw new Refusal('position_exists');
    return position;
  }

  async change(me: User, id: string, change: PositionChange): Promise<Position> {
    await requireStanding(this.db, me.id, 'open_positions', id, 'admin');
    return updatePosition(this.db, id, change);
  }

  async delete(me: User, id: string): Promise<void> {
    await requireStanding(this.db, me.id, 'open_positions', id, 'admin');
    await deletePosition(this.db, id);
  }
}
