import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { Allowances } from './allowances.ts';
import { AuthGuard } from './auth/auth.guard.ts';
import { Callers } from './auth/caller.ts';
import { Database } from './database.ts';
import { ApiDescription } from './http/api-description.ts';
import { PageScriptController } from './http/page-script.controller.ts';
import { RefusalFilter } from './http/refusal.filter.ts';
import { StatusController } from './http/status.controller.ts';
import { validationPipe } from './http/validation.ts';
import { Jobs } from './jobs.ts';
import { Links } from './links.ts';
import { Letters } from './notices/letters.ts';
import { Mailer } from './notices/mailer.ts';
import { Notices } from './notices/notices.ts';
import {
  Clock,
  FileStore,
  ListWorker,
  MailTransport,
  PdfWorker,
  PushSender,
  type Ports,
} from './ports.ts';
import { Realtime } from './realtime/realtime.ts';
import { Sockets } from './realtime/sockets.ts';
import { SETTINGS, type Settings } from './settings.ts';
import { Signer } from './tokens.ts';

/** What every area may inject. */
@Module({})
export class PlatformModule {
  static with(settings: Settings, ports: Ports, db: Database): DynamicModule {
    const shared = [
      { provide: SETTINGS, useValue: settings },
      { provide: Database, useValue: db },
      { provide: Clock, useValue: ports.clock },
      { provide: MailTransport, useValue: ports.mail },
      { provide: FileStore, useValue: ports.files },
      { provide: PdfWorker, useValue: ports.pdfWorker },
      { provide: ListWorker, useValue: ports.listWorker },
      { provide: PushSender, useValue: ports.push ?? null },
      Allowances,
      Callers,
      Jobs,
      Letters,
      Links,
      Notices,
      Realtime,
      Signer,
    ];
    return {
      module: PlatformModule,
      global: true,
      controllers: [StatusController, PageScriptController],
      providers: [
        ...shared,
        ApiDescription,
        Mailer,
        Sockets,
        { provide: APP_GUARD, useClass: AuthGuard },
        { provide: APP_FILTER, useClass: RefusalFilter },
        { provide: APP_PIPE, useValue: validationPipe },
      ],
      exports: shared,
    };
  }
}
