import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import { REFUSAL_STATUS, type RefusalBody, type RefusalCode } from '@ripieno/contract/refusals';
import { APP_BASE, screenPath } from '@ripieno/contract/screen-paths';
import type { FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { isOutage } from '../errors.ts';
import { markup } from '../html.ts';
import { logError } from '../logging.ts';
import { InvalidInput, Refusal, Suspended } from '../refusal.ts';
import { languageOf, translator, type Translate } from '../texts.ts';
import { linkButton, sendPage } from './page.ts';

const BY_STATUS: Record<number, RefusalCode> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'body_too_large',
};

// Constraints hold the invariants, so breaking one is the request's fault.
const BY_SQL_STATE: Record<string, RefusalCode> = {
  '23503': 'not_found', // foreign key: an id that is gone, or from another ensemble
  '23505': 'conflict', // unique
  '40P01': 'conflict', // deadlock
};

/** The static file plugin gives a status to the file system errors that a bad path causes. */
const isHttpError = (error: unknown): boolean => error instanceof Error && 'statusCode' in error;

function codeOf(error: unknown): RefusalCode {
  if (isOutage(error) && !isHttpError(error)) return 'unavailable';
  if (error instanceof pg.DatabaseError) return BY_SQL_STATE[error.code ?? ''] ?? 'server_error';
  const status =
    error instanceof HttpException
      ? error.getStatus()
      : (error as { statusCode?: number }).statusCode;
  return status && status < 500 ? (BY_STATUS[status] ?? 'unreadable_request') : 'server_error';
}

function bodyOf(refusal: Refusal, t: Translate): RefusalBody {
  const { code } = refusal;
  if (refusal instanceof Suspended)
    return { code, message: t(`refusals.${code}`), ticket: refusal.ticket };
  if (!(refusal instanceof InvalidInput))
    return { code, message: t(`refusals.${code}`, refusal.values) };
  const fields = Object.entries(refusal.problems).map(
    ([field, { key, limit = 0 }]) => [field, t(`problems:${key}`, { limit })] as const,
  );
  const [field = '', problem = ''] = fields[0] ?? [];
  return {
    code,
    message: t('refusals.invalid_input', { field, problem }),
    fields: Object.fromEntries(fields),
  };
}

export function sendRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = error instanceof Refusal ? error : new Refusal(codeOf(error));
  const status = REFUSAL_STATUS[refusal.code];
  if (status >= 500) {
    // The route's pattern and not its URL, which may hold a token.
    logError('Http', `${request.method} ${request.routeOptions.url}`, error);
  }
  const language = languageOf(request.headers);
  const t = translator(language);
  const body = bodyOf(refusal, t);
  // A browser that follows a link, as from an email, asks for HTML first. API clients do not.
  if (request.headers.accept?.startsWith('text/html')) {
    const appButton = linkButton(t('common:openApp'), APP_BASE + screenPath.home());
    const content = markup`<p>${body.message}</p>${appButton}`;
    sendPage(reply, { status, language, heading: t('common:errorHeading'), content });
  } else {
    void reply.status(status).type('application/json; charset=utf-8').send(body);
  }
}

@Catch()
export class RefusalFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    sendRefusal(error, http.getRequest(), http.getResponse());
  }
}
