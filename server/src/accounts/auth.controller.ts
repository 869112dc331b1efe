import {
  Body,
  Controller,
  Cookies,
  Get,
  HttpStatus,
  Ip,
  Post,
  Res,
  UseInterceptors,
} from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';
import {
  addressInput,
  addressProof,
  confirmEmailInput,
  refreshInput,
  resetPasswordInput,
  signInInput,
  signUpInput,
  signUpPolicySchema,
  userSchema,
  type AddressInput,
  type AddressProof,
  type ConfirmEmailInput,
  type RefreshInput,
  type ResetPasswordInput,
  type Session,
  type SignInInput,
  type SignUpInput,
  type SignUpPolicy,
  type User,
} from '@ripieno/contract/accounts/schemas';
import { COOKIE_SESSION_HEADER } from '@ripieno/contract/accounts/terms';
import type { Language } from '@ripieno/contract/languages';
import type { FastifyReply } from 'fastify';
import { ConfirmationStep, Me, Open } from '../platform/auth/auth.guard.ts';
import { Replies, RepliesEmpty, RequestLanguage } from '../platform/http/decorators.ts';
import { AuthService } from './auth.service.ts';
import { GivesSession, REFRESH_COOKIE, RefreshCookie } from './refresh-cookie.ts';
import { SessionsService } from './sessions.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
  ) {}

  @Get('signup-policy')
  @Open()
  @Replies(signUpPolicySchema)
  getSignUpPolicy(): SignUpPolicy {
    return this.auth.getSignUpPolicy();
  }

  @Post('signup')
  @GivesSession(201)
  signUp(
    @Body({ schema: signUpInput }) input: SignUpInput,
    @RequestLanguage() language: Language,
    @Ip() ip: string,
  ): Promise<Session> {
    return this.auth.signUp(input, language, ip);
  }

  @Post('login')
  @GivesSession()
  signIn(@Body({ schema: signInInput }) input: SignInInput, @Ip() ip: string): Promise<Session> {
    return this.auth.signIn(input, ip);
  }

  @Post('code/request')
  @Open()
  @RepliesEmpty()
  requestSignInCode(@Body({ schema: addressInput }) { email }: AddressInput): Promise<void> {
    return this.auth.requestSignInCode(email);
  }

  @Post('code')
  @GivesSession()
  signInByCode(@Body({ schema: addressProof }) proof: AddressProof): Promise<Session> {
    return this.auth.signInByCode(proof);
  }

  @Post('refresh')
  @GivesSession()
  @ApiNoContentResponse({ description: 'The caller is a browser without a sign-in cookie.' })
  async refresh(
    @Body({ schema: refreshInput }) input: RefreshInput,
    @Res({ passthrough: true }) reply: FastifyReply,
    @Cookies(REFRESH_COOKIE) cookie?: string,
  ): Promise<Session | undefined> {
    const refreshToken = input.refreshToken ?? cookie ?? '';
    // A page cannot read the cookie, so it asks on every load. A 401 would log a console error.
    if (!refreshToken && reply.request.headers[COOKIE_SESSION_HEADER]) {
      reply.status(HttpStatus.NO_CONTENT);
      return undefined;
    }
    return this.sessions.refresh(refreshToken);
  }

  @Post('logout')
  @Open()
  @UseInterceptors(RefreshCookie)
  @RepliesEmpty()
  signOut(
    @Body({ schema: refreshInput }) input: RefreshInput,
    @Cookies(REFRESH_COOKIE) cookie?: string,
  ): Promise<void> {
    return this.sessions.close(input.refreshToken ?? cookie ?? '');
  }

  @Post('confirm')
  @ConfirmationStep()
  @Replies(userSchema)
  confirm(
    @Me() me: User,
    @Body({ schema: confirmEmailInput }) { code }: ConfirmEmailInput,
  ): Promise<User> {
    return this.auth.confirm(me, code);
  }

  @Post('confirm/resend')
  @ConfirmationStep()
  @RepliesEmpty()
  resendConfirmation(@Me() me: User): Promise<void> {
    return this.auth.resendConfirmation(me);
  }

  @Post('reset/request')
  @Open()
  @RepliesEmpty()
  requestReset(@Body({ schema: addressInput }) { email }: AddressInput): Promise<void> {
    return this.auth.requestReset(email);
  }

  @Post('reset')
  @GivesSession()
  resetPassword(@Body({ schema: resetPasswordInput }) input: ResetPasswordInput): Promise<Session> {
    return this.auth.resetPassword(input);
  }
}
