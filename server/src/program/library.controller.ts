import { Body, Controller, Delete, Get, Post } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { recordingsInput, type RecordingsInput } from '@ripieno/contract/music/parts';
import { pieceListSchema, type PieceList } from '@ripieno/contract/music/pieces';
import { ConfirmedOnly, Me } from '../platform/auth/auth.guard.ts';
import { Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { LibraryService } from './library.service.ts';

@Controller()
export class LibraryController {
  constructor(private readonly library: LibraryService) {}

  @Get('ensembles/:id/pieces')
  @Replies(pieceListSchema)
  list(@Me() me: User, @Id() ensembleId: string): Promise<PieceList> {
    return this.library.list(me, ensembleId);
  }

  @Delete('pieces/:id')
  @RepliesEmpty()
  remove(@Me() me: User, @Id() pieceId: string): Promise<void> {
    return this.library.remove(me, pieceId);
  }

  @Post('pieces/:id/recordings')
  @ConfirmedOnly()
  @RepliesEmpty()
  addRecordings(
    @Me() me: User,
    @Id() pieceId: string,
    @Body({ schema: recordingsInput }) input: RecordingsInput,
  ): Promise<void> {
    return this.library.addRecordings(me, pieceId, input.fileKeys);
  }

  @Delete('recordings/:id')
  @RepliesEmpty()
  removeRecording(@Me() me: User, @Id() id: string): Promise<void> {
    return this.library.removeRecording(me, id);
  }
}
