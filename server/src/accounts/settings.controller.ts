import { Body, Controller, Delete, Get, Patch, Post, Put, Res } from '@nestjs/common';
import {
  addressProof,
  userSchema,
  type AddressProof,
  type User,
} from '@ripieno/contract/accounts/schemas';
import {
  accountChanges,
  changeEmailInput,
  changePasswordInput,
  type AccountChanges,
  type ChangeEmailInput,
  type ChangePasswordInput,
} from '@ripieno/contract/accounts/settings';
import { DATA_EXPORT } from '@ripieno/contract/accounts/terms';
import type { FastifyReply } from 'fastify';
import { downloadHeaders } from '../files/send-file.ts';
import { Me, SessionId } from '../platform/auth/auth.guard.ts';
import { Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { SettingsService } from './settings.service.ts';

@Controller('me')
export class SettingsController {
  constructor(private readonly settings: SettingsService) {}

  @Patch()
  @Replies(userSchema)
  change(@Me() me: User, @Body({ schema: accountChanges }) changes: AccountChanges): Promise<User> {
    return this.settings.change(me, changes);
  }

  @Put('password')
  @Replies(userSchema)
  changePassword(
    @Me() me: User,
    @SessionId() sessionId: string,
    @Body({ schema: changePasswordInput }) input: ChangePasswordInput,
  ): Promise<User> {
    return this.settings.changePassword(me, sessionId, input);
  }

  @Post('email/request')
  @RepliesEmpty()
  requestEmail(
    @Me() me: User,
    @Body({ schema: changeEmailInput }) input: ChangeEmailInput,
  ): Promise<void> {
    return this.settings.requestEmail(me, input);
  }

  @Put('email')
  @Replies(userSchema)
  confirmEmail(@Me() me: User, @Body({ schema: addressProof }) proof: AddressProof): Promise<User> {
    return this.settings.confirmEmail(me, proof);
  }

  @Delete('sessions')
  @RepliesEmpty()
  signOutEverywhere(@Me() me: User): Promise<void> {
    return this.settings.signOutEverywhere(me);
  }

  @Get('export')
  async exportData(@Me() me: User, @Res() reply: FastifyReply): Promise<void> {
    const data = await this.settings.exportData(me);
    void reply.headers(downloadHeaders(DATA_EXPORT.name, DATA_EXPORT.mime)).send(data);
  }
}
