import { Controller, Get, Param, Post, Query, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { Language } from '@ripieno/contract/languages';
import { acceptanceInput, type AcceptanceInput } from '@ripieno/contract/substitutions/schemas';
import type { FastifyReply } from 'fastify';
import { Open } from '../platform/auth/auth.guard.ts';
import { RequestLanguage } from '../platform/http/decorators.ts';
import { sendPage } from '../platform/http/page.ts';
import { OfferPagesService } from './offer-pages.service.ts';

/** The target of the two buttons in an offer's email. */
@Controller('substitute/:token')
@ApiProduces('text/html')
export class OfferPagesController {
  constructor(private readonly pages: OfferPagesService) {}

  @Get()
  @Open()
  async showOffer(
    @Param('token') token: string,
    @RequestLanguage() language: Language,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    sendPage(reply, await this.pages.handleRequest(token, language));
  }

  @Post()
  @Open()
  async submitAnswer(
    @Param('token') token: string,
    @Query({ schema: acceptanceInput }) submission: AcceptanceInput,
    @RequestLanguage() language: Language,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    sendPage(reply, await this.pages.handleRequest(token, language, submission));
  }
}
