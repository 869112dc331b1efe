import { Module } from '@nestjs/common';
import { ConversationsController } from './conversations.controller.ts';
import { ConversationsService } from './conversations.service.ts';
import { DirectMessagesController } from './direct-messages.controller.ts';
import { DirectMessagesService } from './direct-messages.service.ts';

@Module({
  controllers: [ConversationsController, DirectMessagesController],
  providers: [ConversationsService, DirectMessagesService],
})
export class ConversationsModule {}
