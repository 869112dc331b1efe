import { Body, Controller, Delete, Post, Put } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  lendInput,
  partInput,
  type LendInput,
  type PartInput,
} from '@ripieno/contract/music/parts';
import { ConfirmedOnly, Me } from '../platform/auth/auth.guard.ts';
import { Id, RepliesEmpty } from '../platform/http/decorators.ts';
import { PartsService } from './parts.service.ts';

@Controller()
export class PartsController {
  constructor(private readonly parts: PartsService) {}

  @Post('pieces/:id/parts')
  @ConfirmedOnly()
  @RepliesEmpty()
  add(
    @Me() me: User,
    @Id() pieceId: string,
    @Body({ schema: partInput }) input: PartInput,
  ): Promise<void> {
    return this.parts.add(me, pieceId, input);
  }

  @Put('parts/:id')
  @ConfirmedOnly()
  @RepliesEmpty()
  revise(
    @Me() me: User,
    @Id() partId: string,
    @Body({ schema: partInput }) input: PartInput,
  ): Promise<void> {
    return this.parts.revise(me, partId, input);
  }

  @Post('parts/:id/lend')
  @ConfirmedOnly()
  @RepliesEmpty()
  lend(
    @Me() me: User,
    @Id() partId: string,
    @Body({ schema: lendInput }) input: LendInput,
  ): Promise<void> {
    return this.parts.lend(me, partId, input.roleId);
  }

  @Delete('parts/:id')
  @RepliesEmpty()
  remove(@Me() me: User, @Id() partId: string): Promise<void> {
    return this.parts.remove(me, partId);
  }
}
