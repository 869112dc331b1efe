import { Body, Controller, Delete, Get, Post, Put } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  pieceListSchema,
  programItemInput,
  programMoveInput,
  type PieceList,
  type ProgramItemInput,
  type ProgramMoveInput,
} from '@ripieno/contract/music/pieces';
import { Me } from '../platform/auth/auth.guard.ts';
import { Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { ProgramService } from './program.service.ts';

@Controller('projects/:id/program')
export class ProgramController {
  constructor(private readonly program: ProgramService) {}

  @Get()
  @Replies(pieceListSchema)
  read(@Me() me: User, @Id() projectId: string): Promise<PieceList> {
    return this.program.read(me, projectId);
  }

  @Post()
  @RepliesEmpty()
  add(
    @Me() me: User,
    @Id() projectId: string,
    @Body({ schema: programItemInput }) input: ProgramItemInput,
  ): Promise<void> {
    return this.program.add(me, projectId, input.pieceId);
  }

  @Put(':pieceId')
  @RepliesEmpty()
  move(
    @Me() me: User,
    @Id() projectId: string,
    @Id('pieceId') pieceId: string,
    @Body({ schema: programMoveInput }) input: ProgramMoveInput,
  ): Promise<void> {
    return this.program.move(me, projectId, pieceId, input.order);
  }

  @Delete(':pieceId')
  @RepliesEmpty()
  drop(@Me() me: User, @Id() projectId: string, @Id('pieceId') pieceId: string): Promise<void> {
    return this.program.drop(me, projectId, pieceId);
  }
}
