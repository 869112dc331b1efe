import { Body, Controller, Get, Post, Put } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  attendanceSchema,
  proxyAnswerInput,
  rsvpInput,
  rsvpSchema,
  type Attendance,
  type ProxyAnswerInput,
  type Rsvp,
  type RsvpInput,
} from '@ripieno/contract/schedule/answers';
import { Me } from '../platform/auth/auth.guard.ts';
import { Id, Replies } from '../platform/http/decorators.ts';
import { AnswersService } from './answers.service.ts';

@Controller('events/:id')
export class AnswersController {
  constructor(private readonly answers: AnswersService) {}

  @Post('rsvp')
  @Replies(rsvpSchema)
  answer(
    @Me() me: User,
    @Id() eventId: string,
    @Body({ schema: rsvpInput }) input: RsvpInput,
  ): Promise<Rsvp> {
    return this.answers.answer(me, eventId, input);
  }

  @Put('rsvps/:userId')
  @Replies(rsvpSchema)
  recordProxyAnswer(
    @Me() me: User,
    @Id() eventId: string,
    @Id('userId') userId: string,
    @Body({ schema: proxyAnswerInput }) input: ProxyAnswerInput,
  ): Promise<Rsvp> {
    return this.answers.recordProxyAnswer(me, eventId, userId, input);
  }

  @Get('attendance')
  @Replies(attendanceSchema)
  attendance(@Me() me: User, @Id() eventId: string): Promise<Attendance> {
    return this.answers.attendance(me, eventId);
  }
}
