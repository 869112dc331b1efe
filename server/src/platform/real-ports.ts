import { fork } from 'node:child_process';
import { folderStore } from './folder-store.ts';
import type { Ports } from './ports.ts';
import type { Settings } from './settings.ts';
import { createSmtpTransport } from './smtp-transport.ts';

export function realPorts(settings: Settings): Ports {
  return {
    clock: { now: () => new Date() },
    files: folderStore(settings.FILES_DIR),
    mail: createSmtpTransport(settings),
    pdfWorker: {
      start: () =>
        fork(new URL('pdf-worker.js', import.meta.url), {
          execArgv: ['--max-old-space-size=1024'],
        }),
    },
    listWorker: {
      start: () =>
        fork(new URL('list-worker.js', import.meta.url), {
          execArgv: ['--max-old-space-size=512'],
          serialization: 'advanced',
        }),
    },
  };
}
