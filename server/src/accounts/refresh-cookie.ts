import {
  applyDecorators,
  Injectable,
  UseInterceptors,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { sessionSchema, type Session } from '@ripieno/contract/accounts/schemas';
import { COOKIE_SESSION_HEADER } from '@ripieno/contract/accounts/terms';
import { SECOND } from '@ripieno/contract/durations';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { map, type Observable } from 'rxjs';
import { Open } from '../platform/auth/auth.guard.ts';
import { Replies } from '../platform/http/decorators.ts';
import { Links } from '../platform/links.ts';
import { REFRESH_TOKEN_LIFE } from './sessions.service.ts';

export const REFRESH_COOKIE = 'ripieno_refresh';

/**
 * Moves a browser's refresh token from the reply into a cookie that scripts cannot read.
 * A reply without a session clears the cookie.
 */
@Injectable()
export class RefreshCookie implements NestInterceptor {
  constructor(
    private readonly http: HttpAdapterHost,
    private readonly links: Links,
  ) {}

  intercept(
    context: ExecutionContext,
    next: CallHandler<Session | undefined>,
  ): Observable<Session | undefined> {
    const exchange = context.switchToHttp();
    const { headers } = exchange.getRequest<FastifyRequest>();
    const hasCookie = headers.cookie?.includes(`${REFRESH_COOKIE}=`);
    // The cookie counts too, or a script could trade it for a readable token.
    const isBrowser = headers[COOKIE_SESSION_HEADER] ?? hasCookie;
    if (!isBrowser) return next.handle();
    return next.handle().pipe(
      map(session => {
        // Clearing it here could undo a concurrent sign-in in another tab.
        if (!session && !hasCookie) return undefined;
        this.http.httpAdapter.setCookie(
          exchange.getResponse<FastifyReply>(),
          REFRESH_COOKIE,
          session?.refreshToken ?? '',
          {
            path: '/auth',
            httpOnly: true,
            sameSite: 'strict',
            secure: this.links.isSecure,
            maxAge: session ? REFRESH_TOKEN_LIFE / SECOND : 0,
          },
        );
        return session && { ...session, refreshToken: undefined };
      }),
    );
  }
}

/** For a route that signs someone in. */
export const GivesSession = (status = 200): MethodDecorator =>
  applyDecorators(Open(), Replies(sessionSchema, status), UseInterceptors(RefreshCookie));
