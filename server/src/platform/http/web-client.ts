import { basename, dirname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { APP_BASE } from '@ripieno/contract/screen-paths';
import { WEB_CLIENT_FOLDER } from '../folders.ts';

const FILE_NAME = /\.[a-z0-9]{2,11}$/;

export async function serveWebClient(app: NestFastifyApplication): Promise<void> {
  const fastify = app.getHttpAdapter().getInstance();
  await fastify.register(fastifyStatic, {
    root: WEB_CLIENT_FOLDER,
    serve: false,
    preCompressed: true,
    setHeaders(reply, path) {
      // Only names under assets/ carry a hash of their content.
      const hashed = basename(dirname(path)) === 'assets';
      reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  for (const path of ['/', APP_BASE])
    fastify.get(path, (_, reply) => reply.redirect(`${APP_BASE}/`));
  fastify.get<{ Params: { '*': string } }>(`${APP_BASE}/*`, ({ params }, reply) =>
    reply.sendFile(FILE_NAME.test(params['*']) ? params['*'] : 'index.html'),
  );
}
