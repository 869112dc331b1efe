import { Injectable } from '@nestjs/common';
import { SECOND } from '@ripieno/contract/durations';
import type { Sheets } from '@ripieno/contract/roster-import/schemas';
import pLimit from 'p-limit';
import { ListWorker } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';

const TIMEOUT = 30 * SECOND;

export type WorkerReply = { sheets: Sheets } | Pick<Refusal, 'code' | 'values'>;

/**
 * Parses uploaded member lists one at a time, each in its own child process. A file at the size
 * limit would block the server's event loop for over a second.
 */
@Injectable()
export class ListReader {
  private readonly runSerially = pLimit(1);

  constructor(private readonly worker: ListWorker) {}

  readFile(bytes: Buffer): Promise<Sheets> {
    return this.runSerially(() => this.runWorker(bytes));
  }

  private async runWorker(bytes: Buffer): Promise<Sheets> {
    const child = this.worker.start();
    const timer = setTimeout(() => child.kill('SIGKILL'), TIMEOUT);
    try {
      const reply = await new Promise<WorkerReply>((resolve, reject) => {
        child.once('message', resolve).on('error', reject);
        // An exit without a reply means that the child ran out of time or memory.
        child.once('exit', () => reject(new Refusal('workbook_too_large')));
        child.send(bytes);
      });
      if ('code' in reply) throw new Refusal(reply.code, reply.values);
      return reply.sheets;
    } finally {
      clearTimeout(timer);
      child.kill('SIGKILL');
    }
  }
}
