import { Body, Controller, Delete, Get, Put } from '@nestjs/common';
import {
  deviceTokenInput,
  userSchema,
  type DeviceTokenInput,
  type User,
} from '@ripieno/contract/accounts/schemas';
import { ConfirmationStep, Me, SessionId } from '../platform/auth/auth.guard.ts';
import { Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { SessionsService } from './sessions.service.ts';

@Controller('me')
export class MeController {
  constructor(private readonly sessions: SessionsService) {}

  @Get()
  @ConfirmationStep()
  @Replies(userSchema)
  read(@Me() me: User): User {
    return me;
  }

  @Put('device-token')
  @RepliesEmpty()
  registerDevice(
    @SessionId() sessionId: string,
    @Body({ schema: deviceTokenInput }) { token }: DeviceTokenInput,
  ): Promise<void> {
    return this.sessions.registerDevice(sessionId, token);
  }

  @Delete('device-token')
  @RepliesEmpty()
  unregisterDevice(@SessionId() sessionId: string): Promise<void> {
    return this.sessions.unregisterDevice(sessionId);
  }
}
