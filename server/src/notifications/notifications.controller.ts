import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import {
  alertSchema,
  markReadInput,
  notificationPageSchema,
  notificationSettingsSchema,
  prefChange,
  type Alert,
  type MarkReadInput,
  type NotificationPage,
  type NotificationSettings,
  type PrefChange,
} from '@ripieno/contract/accounts/notification-schemas';
import type { User } from '@ripieno/contract/accounts/schemas';
import { pageQuery, type PageQuery } from '@ripieno/contract/paging';
import { Me } from '../platform/auth/auth.guard.ts';
import { Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { NotificationsService } from './notifications.service.ts';

@Controller('me')
export class NotificationsController {
  constructor(private readonly notifications: NotificationsService) {}

  @Get('notifications')
  @Replies(notificationPageSchema)
  list(
    @Me() me: User,
    @Query({ schema: pageQuery }) { before }: PageQuery,
  ): Promise<NotificationPage> {
    return this.notifications.list(me, before);
  }

  @Get('notifications/:id/alert')
  @Replies(alertSchema)
  alert(@Me() me: User, @Id() id: string): Promise<Alert> {
    return this.notifications.alert(me, id);
  }

  @Post('notifications/read')
  @RepliesEmpty()
  markRead(@Me() me: User, @Body({ schema: markReadInput }) which: MarkReadInput): Promise<void> {
    return this.notifications.markRead(me, which);
  }

  @Get('notification-settings')
  @Replies(notificationSettingsSchema)
  settings(@Me() me: User): Promise<NotificationSettings> {
    return this.notifications.settings(me);
  }

  @Patch('notification-settings')
  @RepliesEmpty()
  changeSetting(@Me() me: User, @Body({ schema: prefChange }) change: PrefChange): Promise<void> {
    return this.notifications.changeSetting(me, change);
  }
}
