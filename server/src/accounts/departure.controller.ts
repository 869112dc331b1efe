import { Body, Controller, Get, Post } from '@nestjs/common';
import type { Session, User } from '@ripieno/contract/accounts/schemas';
import {
  departureInput,
  handoverListSchema,
  reactivateInput,
  type DepartureInput,
  type HandoverList,
  type ReactivateInput,
} from '@ripieno/contract/accounts/settings';
import { AlsoSuspended, Me } from '../platform/auth/auth.guard.ts';
import { Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { DepartureService } from './departure.service.ts';
import { GivesSession } from './refresh-cookie.ts';

@Controller()
export class DepartureController {
  constructor(private readonly departure: DepartureService) {}

  @Get('me/handovers')
  @AlsoSuspended()
  @Replies(handoverListSchema)
  handovers(@Me() me: User): Promise<HandoverList> {
    return this.departure.handovers(me);
  }

  @Post('me/suspend')
  @RepliesEmpty()
  suspend(@Me() me: User, @Body({ schema: departureInput }) input: DepartureInput): Promise<void> {
    return this.departure.suspend(me, input);
  }

  @Post('auth/reactivate')
  @GivesSession()
  reactivate(@Body({ schema: reactivateInput }) { ticket }: ReactivateInput): Promise<Session> {
    return this.departure.reactivate(ticket);
  }

  @Post('me/delete')
  @AlsoSuspended()
  @RepliesEmpty()
  delete(@Me() me: User, @Body({ schema: departureInput }) input: DepartureInput): Promise<void> {
    return this.departure.delete(me, input);
  }
}
