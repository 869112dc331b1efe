import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { Settings } from '../settings.ts';

export function useSecurityHeaders(app: NestFastifyApplication, settings: Settings): void {
  app.useSecurityHeaders({
    strictTransportSecurity: { includeSubDomains: false },
    contentSecurityPolicy: {
      directives: {
        'connect-src': ["'self'", settings.PUBLIC_URL.replace(/^http/, 'ws')],
        'font-src': ["'self'", 'data:'],
        'style-src': ["'self'", "'unsafe-inline'"],
        'upgrade-insecure-requests': null,
      },
    },
  });
  app
    .getHttpAdapter()
    .getInstance()
    .addHook('onRequest', (_request, reply, done) => {
      // Replies are personal unless a route says otherwise.
      reply.header('cache-control', 'no-store');
      done();
    });
}
