import { fork } from 'node:child_process';
import { folderStore } from './folder-store.ts';
import type { Ports } from './ports.ts';
import type { Settings } from './settings.ts';
import { createSmtpTransport } from './smtp-transport.ts';

/** `bundleUrl` is the URL of the server build's directory, or of a file in it. */
export function createWorkerPorts(
  bundleUrl: string | URL,
): Pick<Ports, 'pdfWorker' | 'listWorker'> {
  return {
    pdfWorker: {
      start: () =>
        fork(new URL('pdf-worker.js', bundleUrl), {
          execArgv: ['--max-old-space-size=1024'],
        }),
    },
    listWorker: {
      start: () =>
        fork(new URL('list-worker.js', bundleUrl), {
          execArgv: ['--max-old-space-size=512'],
          serialization: 'advanced',
        }),
    },
  };
}

export function realPorts(settings: Settings): Ports {
  return {
    clock: { now: () => new Date() },
    files: folderStore(settings.FILES_DIR),
    mail: createSmtpTransport(settings),
    ...createWorkerPorts(import.meta.url),
  };
}
