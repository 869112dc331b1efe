import { Controller, Delete, Get, Post } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { blockListSchema, type BlockList } from '@ripieno/contract/social/follows';
import { Me } from '../platform/auth/auth.guard.ts';
import { Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { BlocksService } from './blocks.service.ts';

@Controller()
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Get('me/blocks')
  @Replies(blockListSchema)
  listBlockedUsers(@Me() me: User): Promise<BlockList> {
    return this.blocks.listBlockedUsers(me);
  }

  @Post('users/:id/block')
  @RepliesEmpty()
  blockUser(@Me() me: User, @Id() userId: string): Promise<void> {
    return this.blocks.blockUser(me, userId);
  }

  @Delete('me/blocks/:id')
  @RepliesEmpty()
  unblockUser(@Me() me: User, @Id() userId: string): Promise<void> {
    return this.blocks.unblockUser(me, userId);
  }
}
