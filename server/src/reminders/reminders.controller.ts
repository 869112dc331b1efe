import { Controller, Post } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { askedSchema, type Asked } from '@ripieno/contract/schedule/answers';
import { Me } from '../platform/auth/auth.guard.ts';
import { Id, Replies } from '../platform/http/decorators.ts';
import { RemindersService } from './reminders.service.ts';

@Controller()
export class RemindersController {
  constructor(private readonly reminders: RemindersService) {}

  @Post('events/:id/ask')
  @Replies(askedSchema)
  askNow(@Me() me: User, @Id() eventId: string): Promise<Asked> {
    return this.reminders.askNow(me, eventId);
  }
}
