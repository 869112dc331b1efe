import { Body, Controller, Get, Param, Post, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { Language } from '@ripieno/contract/languages';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { Open } from '../platform/auth/auth.guard.ts';
import { RequestLanguage } from '../platform/http/decorators.ts';
import { sendPage } from '../platform/http/page.ts';
import { pageFor } from './button-pages.ts';
import { ButtonsService } from './buttons.service.ts';

const pressInput = z.object({ by: z.literal('script').optional() }).optional();
type PressInput = z.infer<typeof pressInput>;

/** Where the three buttons of an attendance email lead. */
@Controller('answer/:token')
@ApiProduces('text/html')
export class ButtonsController {
  constructor(private readonly buttons: ButtonsService) {}

  @Get()
  @Open()
  async open(
    @Param('token') token: string,
    @RequestLanguage() language: Language,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    sendPage(reply, pageFor(await this.buttons.open(token), language));
  }

  @Post()
  @Open()
  async press(
    @Param('token') token: string,
    @Body({ schema: pressInput }) input: PressInput,
    @RequestLanguage() language: Language,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    sendPage(reply, pageFor(await this.buttons.press(token, input?.by ?? 'hand'), language));
  }

  @Post('resend')
  @Open()
  async resend(
    @Param('token') token: string,
    @RequestLanguage() language: Language,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    sendPage(reply, pageFor(await this.buttons.resend(token), language));
  }
}
