import { Controller, Get, Res } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { cleanFileName } from '@ripieno/contract/files/names';
import {
  myPartsSchema,
  partGridSchema,
  pieceDetailSchema,
  type MyParts,
  type PartGrid,
  type PieceDetail,
} from '@ripieno/contract/music/parts';
import type { FastifyReply } from 'fastify';
import { downloadHeaders } from '../files/send-file.ts';
import { Me } from '../platform/auth/auth.guard.ts';
import { Id, Replies } from '../platform/http/decorators.ts';
import { FoldersService } from './folders.service.ts';

@Controller()
export class FoldersController {
  constructor(private readonly folders: FoldersService) {}

  @Get('parts')
  @Replies(myPartsSchema)
  mine(@Me() me: User): Promise<MyParts> {
    return this.folders.mine(me);
  }

  @Get('pieces/:id')
  @Replies(pieceDetailSchema)
  piece(@Me() me: User, @Id() pieceId: string): Promise<PieceDetail> {
    return this.folders.piece(me, pieceId);
  }

  @Get('projects/:id/part-grid')
  @Replies(partGridSchema)
  grid(@Me() me: User, @Id() projectId: string): Promise<PartGrid> {
    return this.folders.grid(me, projectId);
  }

  @Get('projects/:id/folder')
  async asPdf(
    @Me() me: User,
    @Id() projectId: string,
    @Res() reply: FastifyReply,
  ): Promise<FastifyReply> {
    const { theme, content, size } = await this.folders.asPdf(me, projectId);
    const headers = downloadHeaders(cleanFileName(`${theme}.pdf`), 'application/pdf');
    return reply.headers({ ...headers, 'content-length': size }).send(content);
  }
}
