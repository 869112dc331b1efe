import { Module } from '@nestjs/common';
import { MessageCommentsController } from './comments.controller.ts';
import { MessageCommentsService } from './comments.service.ts';
import { InboxController } from './inbox.controller.ts';
import { InboxService } from './inbox.service.ts';
import { MessagesController } from './messages.controller.ts';
import { MessagesService } from './messages.service.ts';

@Module({
  controllers: [InboxController, MessagesController, MessageCommentsController],
  providers: [InboxService, MessagesService, MessageCommentsService],
})
export class MessagesModule {}
