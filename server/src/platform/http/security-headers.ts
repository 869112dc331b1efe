import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { Settings } from '../settings.ts';

export function useSecurityHeaders(app: NestFastifyApplication, settings: Settings): void {
  const tileHosts = settings.MAP_TILES_URL ? [new URL(settings.MAP_TILES_URL).origin] : [];
  app.useSecurityHeaders({
    strictTransportSecurity: { includeSubDomains: false },
    contentSecurityPolicy: {
      directives: {
        'connect-src': ["'self'", 'blob:', settings.PUBLIC_URL.replace(/^http/, 'ws')],
        // Files reach pictures and the PDF view as blobs.
        'img-src': ["'self'", 'data:', 'blob:', ...tileHosts],
        // pdf.js decodes JBIG2 and JPEG 2000 scans in WebAssembly.
        'script-src': ["'self'", "'wasm-unsafe-eval'"],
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
