import { Controller, Delete, Get, Param, Post, Query, Req, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  fileInfoSchema,
  fileLinkSchema,
  uploadQuery,
  type FileInfo,
  type FileLink,
  type UploadQuery,
} from '@ripieno/contract/files/schemas';
import { FILE_LIMITS } from '@ripieno/contract/files/terms';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ConfirmedOnly, Me, Open, SessionId } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { DownloadsService } from './downloads.service.ts';
import { receiveFile, TakesFile } from './receive-file.ts';
import { sendFile } from './send-file.ts';
import { UploadsService } from './uploads.service.ts';

@Controller()
export class FilesController {
  constructor(
    private readonly uploads: UploadsService,
    private readonly downloads: DownloadsService,
  ) {}

  @Post('uploads')
  @ConfirmedOnly()
  @TakesFile()
  @Creates(fileInfoSchema)
  upload(
    @Me() me: User,
    @Query({ schema: uploadQuery }) query: UploadQuery,
    @Req() request: FastifyRequest,
  ): Promise<FileInfo> {
    return receiveFile(request, FILE_LIMITS.bytes, file => this.uploads.receive(me, query, file));
  }

  @Delete('uploads/:fileKey')
  @RepliesEmpty()
  withdraw(@Me() me: User, @Id('fileKey') fileKey: string): Promise<void> {
    return this.uploads.withdraw(me, fileKey);
  }

  @Get('files/:fileKey')
  @ApiProduces('application/octet-stream')
  async content(
    @Me() me: User,
    @Id('fileKey') fileKey: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    await sendFile(reply, await this.downloads.open(me, fileKey));
  }

  @Get('files/:fileKey/thumbnail')
  @ApiProduces('image/webp')
  async thumbnail(
    @Me() me: User,
    @Id('fileKey') fileKey: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const thumbnail = await this.downloads.openThumbnail(me, fileKey);
    // A browser may keep it, but passes the check again before each use.
    await sendFile(reply.header('cache-control', 'private, no-cache'), thumbnail);
  }

  @Get('files/:fileKey/info')
  @Replies(fileInfoSchema)
  info(@Me() me: User, @Id('fileKey') fileKey: string): Promise<FileInfo> {
    return this.downloads.info(me, fileKey);
  }

  @Post('files/:fileKey/link')
  @Replies(fileLinkSchema)
  link(
    @Me() me: User,
    @SessionId() sessionId: string,
    @Id('fileKey') fileKey: string,
  ): Promise<FileLink> {
    return this.downloads.link(me, sessionId, fileKey);
  }

  @Get('file-links/:token')
  @Open()
  @ApiProduces('application/octet-stream')
  async linked(@Param('token') token: string, @Res() reply: FastifyReply): Promise<void> {
    await sendFile(reply, await this.downloads.openLink(token));
  }
}
