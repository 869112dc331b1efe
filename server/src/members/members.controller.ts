import { Body, Controller, Delete, Get, Patch, Post, type StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  memberChanges,
  memberListSchema,
  type MemberChanges,
  type MemberList,
} from '@ripieno/contract/ensembles/schemas';
import { Me } from '../platform/auth/auth.guard.ts';
import { Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { MembersService } from './members.service.ts';

@Controller()
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Get('ensembles/:id/members')
  @Replies(memberListSchema)
  list(@Me() me: User, @Id() ensembleId: string): Promise<MemberList> {
    return this.members.list(me, ensembleId);
  }

  @Get('ensembles/:id/members.csv')
  @ApiProduces('text/csv')
  export(@Me() me: User, @Id() ensembleId: string): Promise<StreamableFile> {
    return this.members.export(me, ensembleId);
  }

  @Patch('members/:id')
  @RepliesEmpty()
  change(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: memberChanges }) changes: MemberChanges,
  ): Promise<void> {
    return this.members.change(me, id, changes);
  }

  @Delete('members/:id')
  @RepliesEmpty()
  remove(@Me() me: User, @Id() id: string): Promise<void> {
    return this.members.remove(me, id);
  }

  @Post('ensembles/:id/leave')
  @RepliesEmpty()
  leave(@Me() me: User, @Id() ensembleId: string): Promise<void> {
    return this.members.leave(me, ensembleId);
  }
}
