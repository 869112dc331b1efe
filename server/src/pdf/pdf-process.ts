import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { SECOND } from '@ripieno/contract/durations';
import pLimit from 'p-limit';
import { PdfWorker } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import type { TaskReply, Tasks } from './tasks.ts';

const TASK_TIMEOUT = 30 * SECOND;
const IDLE_TIMEOUT = 30 * SECOND;

/** Opens PDFs one at a time in a child process, so that a bad one cannot stall the server. */
@Injectable()
export class PdfProcess implements OnApplicationShutdown {
  private child?: ChildProcess;
  private idle?: NodeJS.Timeout;
  private readonly runSerially = pLimit(1);

  constructor(private readonly worker: PdfWorker) {}

  run<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): ReturnType<Tasks[Name]> {
    return this.runSerially(() => this.sendRequest({ name, input })) as ReturnType<Tasks[Name]>;
  }

  onApplicationShutdown(): void {
    this.stop();
  }

  private async sendRequest(request: object): Promise<unknown> {
    clearTimeout(this.idle);
    const child = (this.child = this.child?.connected ? this.child : this.worker.start());
    const lost = new AbortController();
    const giveUp = (): void => lost.abort();
    const limit = setTimeout(giveUp, TASK_TIMEOUT);
    child.once('exit', giveUp).send(request);
    try {
      const [reply] = (await once(child, 'message', { signal: lost.signal })) as [TaskReply];
      if (reply.isSpent) this.stop();
      if (reply.failure) throw new Refusal(reply.failure);
      return reply.result;
    } catch (error) {
      if (!lost.signal.aborted) throw error;
      this.stop();
      throw new Refusal('pdf_too_heavy');
    } finally {
      clearTimeout(limit);
      child.off('exit', giveUp);
      this.idle = setTimeout(() => this.stop(), IDLE_TIMEOUT).unref();
    }
  }

  private stop(): void {
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }
}
