import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { APP_BASE } from '@ripieno/contract/screen-paths';
import { Refusal } from '../refusal.ts';

function isDecodable(url: string): boolean {
  try {
    decodeURIComponent(url);
    return true;
  } catch {
    return false;
  }
}

/**
 * Fastify refuses a path that is not percent-encoded UTF-8, but passes such a query value on
 * undecoded. The web client's pages are exempt, since other sites append parameters to their links.
 */
export function refuseUndecodableQueries(app: NestFastifyApplication): void {
  app
    .getHttpAdapter()
    .getInstance()
    .addHook('onRequest', ({ url }, _reply, done) => {
      const isAccepted = url.startsWith(APP_BASE) || isDecodable(url);
      done(isAccepted ? undefined : new Refusal('unreadable_request'));
    });
}
