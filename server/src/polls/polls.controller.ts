import { Body, Controller, Patch, Post } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  pollChanges,
  pollSchema,
  voteInput,
  type Poll,
  type PollChanges,
  type VoteInput,
} from '@ripieno/contract/messages/polls';
import { Me } from '../platform/auth/auth.guard.ts';
import { Id, Replies } from '../platform/http/decorators.ts';
import { PollsService } from './polls.service.ts';

@Controller('polls')
export class PollsController {
  constructor(private readonly polls: PollsService) {}

  @Post(':id/vote')
  @Replies(pollSchema)
  vote(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: voteInput }) input: VoteInput,
  ): Promise<Poll> {
    return this.polls.vote(me, id, input.option);
  }

  @Patch(':id')
  @Replies(pollSchema)
  change(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: pollChanges }) changes: PollChanges,
  ): Promise<Poll> {
    return this.polls.setClosed(me, id, changes.isClosed);
  }
}
