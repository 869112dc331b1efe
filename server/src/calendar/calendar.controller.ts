import { Controller, Get, Headers, Param, Post, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { User } from '@ripieno/contract/accounts/schemas';
import { calendarLinkSchema, type CalendarLink } from '@ripieno/contract/schedule/events';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Me, Open } from '../platform/auth/auth.guard.ts';
import { Replies } from '../platform/http/decorators.ts';
import { CalendarService } from './calendar.service.ts';

@Controller()
export class CalendarController {
  constructor(private readonly calendar: CalendarService) {}

  @Get('me/calendar')
  @Replies(calendarLinkSchema)
  link(@Me() me: User): Promise<CalendarLink> {
    return this.calendar.link(me);
  }

  @Post('me/calendar/regenerate')
  @Replies(calendarLinkSchema)
  regenerate(@Me() me: User): Promise<CalendarLink> {
    return this.calendar.regenerate(me);
  }

  @Get('calendar/:token.ics')
  @Open()
  @ApiProduces('text/calendar')
  async feed(
    @Param('token') token: string,
    @Headers() headers: FastifyRequest['headers'],
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const feed = await this.calendar.openFeed(token);
    // Looked for within the header, since proxies mark it as weak and clients may send several.
    const text = headers['if-none-match']?.includes(feed.etag) ? undefined : await feed.write();
    void reply
      .status(text ? 200 : 304)
      .headers({ etag: feed.etag, 'cache-control': 'private, no-cache' })
      .type('text/calendar; charset=utf-8')
      .send(text);
  }
}
