import { Body, Controller, Get, Post } from '@nestjs/common';
import {
  catalogMatchesSchema,
  pieceNameInput,
  rejectionInput,
  submissionQueueSchema,
  type CatalogMatches,
  type PieceName,
  type RejectionInput,
  type SubmissionQueue,
} from '@ripieno/contract/music/catalog';
import { ModeratorsOnly } from '../platform/auth/auth.guard.ts';
import { Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { ModerationService } from './moderation.service.ts';

@Controller('submissions')
export class ModerationController {
  constructor(private readonly moderation: ModerationService) {}

  @Get()
  @ModeratorsOnly()
  @Replies(submissionQueueSchema)
  queue(): Promise<SubmissionQueue> {
    return this.moderation.queue();
  }

  @Get(':id/near-matches')
  @ModeratorsOnly()
  @Replies(catalogMatchesSchema)
  nearMatches(@Id() id: string): Promise<CatalogMatches> {
    return this.moderation.nearMatches(id);
  }

  @Post(':id/approve')
  @ModeratorsOnly()
  @RepliesEmpty()
  approve(@Id() id: string, @Body({ schema: pieceNameInput }) name: PieceName): Promise<void> {
    return this.moderation.approve(id, name);
  }

  @Post(':id/reject')
  @ModeratorsOnly()
  @RepliesEmpty()
  reject(@Id() id: string, @Body({ schema: rejectionInput }) input: RejectionInput): Promise<void> {
    return this.moderation.reject(id, input.reason);
  }
}
