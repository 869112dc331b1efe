import { Module } from '@nestjs/common';
import { NotificationsController } from './notifications.controller.ts';
import { NotificationsService } from './notifications.service.ts';
import { UnsubscribeController } from './unsubscribe.controller.ts';
import { UnsubscribeService } from './unsubscribe.service.ts';

@Module({
  controllers: [NotificationsController, UnsubscribeController],
  providers: [NotificationsService, UnsubscribeService],
})
export class NotificationsModule {}
