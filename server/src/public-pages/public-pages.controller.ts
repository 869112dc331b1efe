import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { User } from '@ripieno/contract/accounts/schemas';
import { pageQuery, type PageQuery } from '@ripieno/contract/paging';
import { postPageSchema, type PostPage } from '@ripieno/contract/social/posts';
import {
  publicEventListSchema,
  publicPageSchema,
  type PublicEventList,
  type PublicPage,
} from '@ripieno/contract/social/public-pages';
import type { FastifyReply } from 'fastify';
import { sendFile } from '../files/send-file.ts';
import { Me, Open } from '../platform/auth/auth.guard.ts';
import { Id, Replies } from '../platform/http/decorators.ts';
import { PublicPagesService } from './public-pages.service.ts';

@Controller()
export class PublicPagesController {
  constructor(private readonly pages: PublicPagesService) {}

  @Get('ensembles/:id/page')
  @Open()
  @Replies(publicPageSchema)
  readPage(@Id() ensembleId: string): Promise<PublicPage> {
    return this.pages.readPage(ensembleId);
  }

  @Get('ensembles/:id/news')
  @Open()
  @Replies(postPageSchema)
  listNews(
    @Id() ensembleId: string,
    @Query({ schema: pageQuery }) query: PageQuery,
  ): Promise<PostPage> {
    return this.pages.listNews(ensembleId, query.before);
  }

  @Get('posts/:id/thumbnail')
  @Open()
  @ApiProduces('image/webp')
  async sendNewsThumbnail(@Id() postId: string, @Res() reply: FastifyReply): Promise<void> {
    const thumbnail = await this.pages.openNewsThumbnail(postId);
    // Caches must revalidate, since the ensemble may have become private.
    await sendFile(reply.header('cache-control', 'no-cache'), thumbnail);
  }

  @Get('feed/concerts')
  @Replies(publicEventListSchema)
  listFollowedConcerts(@Me() me: User): Promise<PublicEventList> {
    return this.pages.listFollowedConcerts(me);
  }
}
