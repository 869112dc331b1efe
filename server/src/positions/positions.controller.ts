import { Body, Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  positionChange,
  positionInput,
  positionListSchema,
  positionSchema,
  type Position,
  type PositionChange,
  type PositionInput,
  type PositionList,
} from '@ripieno/contract/places/positions';
import { ConfirmedOnly, Me } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { PositionsService } from './positions.service.ts';

@Controller()
export class PositionsController {
  constructor(private readonly positions: PositionsService) {}

  @Get('ensembles/:id/positions')
  @Replies(positionListSchema)
  list(@Me() me: User, @Id() ensembleId: string): Promise<PositionList> {
    return this.positions.list(me, ensembleId);
  }

  @Post('ensembles/:id/positions')
  @ConfirmedOnly()
  @Creates(positionSchema)
  create(
    @Me() me: User,
    @Id() ensembleId: string,
    @Body({ schema: positionInput }) input: PositionInput,
  ): Promise<Position> {
    return this.positions.create(me, ensembleId, input);
  }

  @Patch('positions/:id')
  @ConfirmedOnly()
  @Replies(positionSchema)
  change(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: positionChange }) change: PositionChange,
  ): Promise<Position> {
    return this.positions.change(me, id, change);
  }

  @Delete('positions/:id')
  @RepliesEmpty()
  delete(@Me() me: User, @Id() id: string): Promise<void> {
    return this.positions.delete(me, id);
  }
}
