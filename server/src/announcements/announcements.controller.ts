import { Body, Controller, Delete, Get, Patch, Post, Put } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  announcementInput,
  announcementStateInput,
  ownAnnouncementListSchema,
  ownAnnouncementSchema,
  type AnnouncementInput,
  type AnnouncementStateInput,
  type OwnAnnouncement,
  type OwnAnnouncementList,
} from '@ripieno/contract/places/announcements';
import { listedAnnouncementsSchema, type ListedAnnouncements } from '@ripieno/contract/places/map';
import { ConfirmedOnly, Me, MusiciansOnly } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { AnnouncementsService } from './announcements.service.ts';

@Controller()
export class AnnouncementsController {
  constructor(private readonly announcements: AnnouncementsService) {}

  @Get('me/announcements')
  @MusiciansOnly()
  @Replies(ownAnnouncementListSchema)
  listOwn(@Me() me: User): Promise<OwnAnnouncementList> {
    return this.announcements.listOwn(me);
  }

  @Get('users/:id/announcements')
  @MusiciansOnly()
  @Replies(listedAnnouncementsSchema)
  listBy(@Me() me: User, @Id() userId: string): Promise<ListedAnnouncements> {
    return this.announcements.listBy(me, userId);
  }

  @Post('announcements')
  @MusiciansOnly()
  @ConfirmedOnly()
  @Creates(ownAnnouncementSchema)
  create(
    @Me() me: User,
    @Body({ schema: announcementInput }) input: AnnouncementInput,
  ): Promise<OwnAnnouncement> {
    return this.announcements.create(me, input);
  }

  @Put('announcements/:id')
  @Replies(ownAnnouncementSchema)
  edit(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: announcementInput }) input: AnnouncementInput,
  ): Promise<OwnAnnouncement> {
    return this.announcements.edit(me, id, input);
  }

  @Patch('announcements/:id')
  @Replies(ownAnnouncementSchema)
  setActive(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: announcementStateInput }) { active }: AnnouncementStateInput,
  ): Promise<OwnAnnouncement> {
    return this.announcements.setActive(me, id, active);
  }

  @Post('announcements/:id/renew')
  @Replies(ownAnnouncementSchema)
  renew(@Me() me: User, @Id() id: string): Promise<OwnAnnouncement> {
    return this.announcements.renew(me, id);
  }

  @Delete('announcements/:id')
  @RepliesEmpty()
  delete(@Me() me: User, @Id() id: string): Promise<void> {
    return this.announcements.delete(me, id);
  }
}
