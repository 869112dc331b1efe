import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  Param,
  ParseUUIDPipe,
} from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import type { ZodType } from 'zod';
import { Refusal } from '../refusal.ts';
import { languageOf } from '../texts.ts';

const uuidOrNotFound = new ParseUUIDPipe({ exceptionFactory: () => new Refusal('not_found') });

const lowerCasePipe = { transform: (value: string): string => value.toLowerCase() };

/** An id in the path, lower-cased like the contract's `id`. */
export const Id = (name = 'id'): ParameterDecorator => Param(name, uuidOrNotFound, lowerCasePipe);

/** The `Language` that the request asks for. */
export const RequestLanguage = createParamDecorator((_: unknown, context) =>
  languageOf(context.switchToHttp().getRequest<FastifyRequest>().headers),
);

/** Sets a route's status and describes its reply for OpenAPI. */
export const Replies = (standardSchema: ZodType, status = 200): MethodDecorator =>
  applyDecorators(HttpCode(status), ApiResponse({ status, standardSchema }));

export const Creates = (schema: ZodType): MethodDecorator => Replies(schema, 201);

export const RepliesEmpty = (): MethodDecorator => HttpCode(204);
