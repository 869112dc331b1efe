import { Body, Controller, Delete, Get, Patch, Post, Put } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  messageChanges,
  messageInput,
  messageSchema,
  pinInput,
  recipientListSchema,
  targetInput,
  type Message,
  type MessageChanges,
  type MessageInput,
  type PinInput,
  type RecipientList,
  type TargetInput,
} from '@ripieno/contract/messages/messages';
import { ConfirmedOnly, Me } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { MessagesService } from './messages.service.ts';

@Controller('messages')
export class MessagesController {
  constructor(private readonly messages: MessagesService) {}

  @Post()
  @ConfirmedOnly()
  @Creates(messageSchema)
  send(@Me() me: User, @Body({ schema: messageInput }) input: MessageInput): Promise<Message> {
    return this.messages.send(me, input);
  }

  // A POST, since a list of roles can outgrow a URL.
  @Post('recipients')
  @Replies(recipientListSchema)
  previewRecipients(
    @Me() me: User,
    @Body({ schema: targetInput }) target: TargetInput,
  ): Promise<RecipientList> {
    return this.messages.previewRecipients(me, target);
  }

  @Get(':id')
  @Replies(messageSchema)
  read(@Me() me: User, @Id() id: string): Promise<Message> {
    return this.messages.read(me, id);
  }

  @Get(':id/recipients')
  @Replies(recipientListSchema)
  recipients(@Me() me: User, @Id() id: string): Promise<RecipientList> {
    return this.messages.recipients(me, id);
  }

  @Patch(':id')
  @ConfirmedOnly()
  @Replies(messageSchema)
  edit(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: messageChanges }) changes: MessageChanges,
  ): Promise<Message> {
    return this.messages.edit(me, id, changes);
  }

  @Put(':id/pin')
  @RepliesEmpty()
  pin(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: pinInput }) input: PinInput,
  ): Promise<void> {
    return this.messages.pin(me, id, input.isPinned);
  }

  @Delete(':id')
  @RepliesEmpty()
  remove(@Me() me: User, @Id() id: string): Promise<void> {
    return this.messages.remove(me, id);
  }
}
