import { Controller, Delete, Get, Param, Post, type StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  joinLinkSchema,
  joinTargetSchema,
  type JoinLink,
  type JoinTarget,
} from '@ripieno/contract/ensembles/requests';
import { ConfirmedOnly, Me, Open } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies } from '../platform/http/decorators.ts';
import { JoinLinksService } from './join-links.service.ts';

@Controller()
export class JoinLinksController {
  constructor(private readonly joinLinks: JoinLinksService) {}

  @Get('join-links/:token')
  @Open()
  @Replies(joinTargetSchema)
  follow(@Param('token') token: string): Promise<JoinTarget> {
    return this.joinLinks.follow(token);
  }

  @Get('ensembles/:id/join-link')
  @Replies(joinLinkSchema)
  read(@Me() me: User, @Id() ensembleId: string): Promise<JoinLink> {
    return this.joinLinks.read(me, ensembleId);
  }

  @Get('ensembles/:id/join-link.png')
  @ApiProduces('image/png')
  picture(@Me() me: User, @Id() ensembleId: string): Promise<StreamableFile> {
    return this.joinLinks.picture(me, ensembleId);
  }

  @Post('ensembles/:id/join-link')
  @ConfirmedOnly()
  @Creates(joinLinkSchema)
  renew(@Me() me: User, @Id() ensembleId: string): Promise<JoinLink> {
    return this.joinLinks.renew(me, ensembleId);
  }

  @Delete('ensembles/:id/join-link')
  @Replies(joinLinkSchema)
  revoke(@Me() me: User, @Id() ensembleId: string): Promise<JoinLink> {
    return this.joinLinks.revoke(me, ensembleId);
  }
}
