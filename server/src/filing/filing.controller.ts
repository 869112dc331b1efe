import { Body, Controller, Delete, Get, Param, Post, Put, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  batchInput,
  confirmationInput,
  decisionInput,
  draftFileSchema,
  filingSchema,
  type BatchInput,
  type Confirmation,
  type Decision,
  type DraftFile,
  type Filing,
} from '@ripieno/contract/filing/schemas';
import type { Language } from '@ripieno/contract/languages';
import type { FastifyReply } from 'fastify';
import { ConfirmedOnly, Me } from '../platform/auth/auth.guard.ts';
import { Id, Replies, RepliesEmpty, RequestLanguage } from '../platform/http/decorators.ts';
import { Refusal } from '../platform/refusal.ts';
import { ConfirmationService } from './confirmation.service.ts';
import { FilingService } from './filing.service.ts';
import { PreviewsService } from './previews.service.ts';

const Page = (): ParameterDecorator =>
  Param('page', {
    transform(page: string): number {
      if (!/^[1-9]\d{0,5}$/.test(page)) throw new Refusal('not_found');
      return Number(page);
    },
  });

@Controller()
export class FilingController {
  constructor(
    private readonly filing: FilingService,
    private readonly previews: PreviewsService,
    private readonly confirmation: ConfirmationService,
  ) {}

  @Get('pieces/:id/filing')
  @Replies(filingSchema)
  read(@Me() me: User, @Id() pieceId: string): Promise<Filing> {
    return this.filing.read(me, pieceId);
  }

  @Post('pieces/:id/filing')
  @ConfirmedOnly()
  @Replies(filingSchema, 202)
  add(
    @Me() me: User,
    @Id() pieceId: string,
    @Body({ schema: batchInput }) input: BatchInput,
    @RequestLanguage() language: Language,
  ): Promise<Filing> {
    return this.filing.add(me, pieceId, input.fileKeys, language);
  }

  @Delete('pieces/:id/filing')
  @RepliesEmpty()
  discard(@Me() me: User, @Id() pieceId: string): Promise<void> {
    return this.filing.discard(me, pieceId);
  }

  @Post('pieces/:id/filing/confirm')
  @ConfirmedOnly()
  @RepliesEmpty()
  confirm(
    @Me() me: User,
    @Id() pieceId: string,
    @Body({ schema: confirmationInput }) seen: Confirmation,
  ): Promise<void> {
    return this.confirmation.confirm(me, pieceId, seen);
  }

  @Delete('filing-files/:id')
  @RepliesEmpty()
  removeFile(@Me() me: User, @Id() fileId: string): Promise<void> {
    return this.filing.removeFile(me, fileId);
  }

  @Put('filing-files/:id/parts/:page')
  @Replies(draftFileSchema)
  decide(
    @Me() me: User,
    @Id() fileId: string,
    @Page() firstPage: number,
    @Body({ schema: decisionInput }) decision: Decision,
  ): Promise<DraftFile> {
    return this.filing.decide(me, fileId, firstPage, decision);
  }

  @Delete('filing-files/:id/parts/:page')
  @Replies(draftFileSchema)
  joinToPrevious(
    @Me() me: User,
    @Id() fileId: string,
    @Page() firstPage: number,
  ): Promise<DraftFile> {
    return this.filing.joinToPrevious(me, fileId, firstPage);
  }

  @Get('filing-files/:id/pages/:page')
  @ApiProduces('image/jpeg')
  async preview(
    @Me() me: User,
    @Id() fileId: string,
    @Page() page: number,
    @Res() reply: FastifyReply,
  ): Promise<FastifyReply> {
    const picture = await this.previews.renderPreview(me, fileId, page, () => !reply.raw.destroyed);
    return reply.type('image/jpeg').send(picture);
  }
}
