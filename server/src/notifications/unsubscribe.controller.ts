import { Controller, Get, Param, Post, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { Language } from '@ripieno/contract/languages';
import type { FastifyReply } from 'fastify';
import { Open } from '../platform/auth/auth.guard.ts';
import { RequestLanguage } from '../platform/http/decorators.ts';
import { sendPage } from '../platform/http/page.ts';
import { UnsubscribeService } from './unsubscribe.service.ts';

/** Where the last line of a mail leads. Only POST writes, since mail scanners open every link. */
@Controller('unsubscribe/:token')
@ApiProduces('text/html')
export class UnsubscribeController {
  constructor(private readonly unsubscribe: UnsubscribeService) {}

  @Get()
  @Open()
  async open(
    @Param('token') token: string,
    @RequestLanguage() language: Language,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    sendPage(reply, await this.unsubscribe.page(token, language));
  }

  /** Mail programs post here too, for their own Unsubscribe button (RFC 8058). */
  @Post()
  @Open()
  async stop(
    @Param('token') token: string,
    @RequestLanguage() language: Language,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    sendPage(reply, await this.unsubscribe.page(token, language, false));
  }

  @Post('undo')
  @Open()
  async resume(
    @Param('token') token: string,
    @RequestLanguage() language: Language,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    sendPage(reply, await this.unsubscribe.page(token, language, true));
  }
}
