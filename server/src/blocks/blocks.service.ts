import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type { BlockList } from '@ripieno/contract/social/follows';
import { lockUsers } from '../accounts/users.queries.ts';
import { deleteFollow } from '../follows/follows.queries.ts';
import { Database } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { deleteBlock, listBlockedUsers, upsertBlock } from './blocks.queries.ts';

@Injectable()
export class BlocksService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async listBlockedUsers(me: User): Promise<BlockList> {
    return { users: await listBlockedUsers(this.db, me.id) };
  }

  blockUser(me: User, userId: string): Promise<void> {
    return this.db.transaction(async tx => {
      await lockUsers(tx, [me.id, userId]);
      await upsertBlock(tx, me.id, userId, this.clock.now());
      await deleteFollow(tx, me.id, userId);
      await deleteFollow(tx, userId, me.id);
    });
  }

  unblockUser(me: User, userId: string): Promise<void> {
    return deleteBlock(this.db, me.id, userId);
  }
}
