import {
  applyDecorators,
  createParamDecorator,
  Injectable,
  SetMetadata,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiSecurity } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../refusal.ts';
import { Callers, type Caller } from './caller.ts';

type Mark = 'open' | 'alsoSuspended' | 'confirmationStep' | 'confirmed' | 'musician' | 'moderator';
type CallerRequest = FastifyRequest & { caller: Caller };

const mark = (name: Mark): MethodDecorator => SetMetadata(name, true);
const requestOf = (context: ExecutionContext): CallerRequest => context.switchToHttp().getRequest();

/** Needs no sign-in. Every route without this mark does. */
export const Open = (): MethodDecorator => applyDecorators(mark('open'), ApiSecurity({}));

/** Stays reachable for an account that must confirm its address before anything else. */
export const ConfirmationStep = (): MethodDecorator => mark('confirmationStep');

/** Also takes a suspended account's ticket in place of an access token. */
export const AlsoSuspended = (): MethodDecorator => mark('alsoSuspended');

/** For what reaches other people: inviting, uploading, publishing, messaging, applying. */
export const ConfirmedOnly = (): MethodDecorator => mark('confirmed');

export const MusiciansOnly = (): MethodDecorator => mark('musician');

/** For the staff whom the host has appointed on the command line. */
export const ModeratorsOnly = (): MethodDecorator => mark('moderator');

/** The signed-in `User`. */
export const Me = createParamDecorator((_: unknown, context) => requestOf(context).caller.user);

export const SessionId = createParamDecorator(
  (_: unknown, context) => requestOf(context).caller.sessionId,
);

@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly callers: Callers,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const isMarked = (name: Mark): boolean =>
      this.reflector.get(name, context.getHandler()) === true;
    if (isMarked('open')) return true;

    const request = requestOf(context);
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const suspended = isMarked('alsoSuspended') && (await this.callers.identifySuspended(token));
    request.caller = suspended || (await this.callers.identify(token));

    const { user } = request.caller;
    const needsProof = user.mustConfirm ? !isMarked('confirmationStep') : isMarked('confirmed');
    if (isMarked('musician') && user.kind !== 'musician') throw new Refusal('musicians_only');
    if (needsProof && !user.emailConfirmed) throw new Refusal('email_unconfirmed');
    if (isMarked('moderator') && !user.isModerator) throw new Refusal('moderators_only');
    return true;
  }
}
