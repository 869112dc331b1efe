import 'reflect-metadata';
import multipart from '@fastify/multipart';
import { Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { LIMITS } from '@ripieno/contract/limits';
import { AREAS } from './areas.ts';
import { Database } from './platform/database.ts';
import { ApiDescription } from './platform/http/api-description.ts';
import { refuseUndecodableQueries } from './platform/http/query-encoding.ts';
import { sendRefusal } from './platform/http/refusal.filter.ts';
import { useSecurityHeaders } from './platform/http/security-headers.ts';
import { serveWebClient } from './platform/http/web-client.ts';
import { Jobs } from './platform/jobs.ts';
import { migrate } from './platform/migrate.ts';
import { PlatformModule } from './platform/platform.module.ts';
import type { Ports } from './platform/ports.ts';
import type { Settings } from './platform/settings.ts';
import { serveLinkPreviews } from './public-pages/link-preview.ts';

@Module({})
class AppModule {}

/** Migrates the database and builds the app. It neither listens nor works on jobs yet. */
export async function createApp(settings: Settings, ports: Ports): Promise<NestFastifyApplication> {
  const db = Database.connect(settings.DATABASE_URL, settings.DATABASE_CONNECTIONS);
  await migrate(db);

  const adapter = new FastifyAdapter({
    bodyLimit: LIMITS.jsonBytes,
    trustProxy: settings.TRUSTED_PROXIES,
    frameworkErrors: sendRefusal,
    // Signed tokens travel in paths.
    routerOptions: { maxParamLength: 1024 },
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    { module: AppModule, imports: [PlatformModule.with(settings, ports, db), ...AREAS] },
    adapter,
    { logger: ['warn', 'error', 'fatal'], abortOnError: false },
  );
  useSecurityHeaders(app, settings);
  refuseUndecodableQueries(app);
  await app.getHttpAdapter().getInstance().register(multipart);
  await serveWebClient(app);
  serveLinkPreviews(app);
  app.get(ApiDescription).describe(app);
  return app.init();
}

export async function startServer(
  settings: Settings,
  ports: Ports,
): Promise<NestFastifyApplication> {
  const app = await createApp(settings, ports);
  await app.listen(settings.PORT, settings.HOST);
  if (settings.RUN_JOBS) app.get(Jobs).start();
  return app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
}
