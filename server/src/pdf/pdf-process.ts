import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { SECOND } from '@ripieno/contract/durations';
import { PdfWorker } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import type { TaskReply, Tasks } from './tasks.ts';

const TIME_LIMIT = 30 * SECOND;
const IDLE_LIFE = 30 * SECOND;

/** Opens PDFs one at a time in a child process, so that a bad one cannot stall the server. */
@Injectable()
export class PdfProcess implements OnApplicationShutdown {
  private child?: ChildProcess;
  private idle?: NodeJS.Timeout;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly worker: PdfWorker) {}

  run<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): ReturnType<Tasks[Name]> {
    const turn = this.queue.then(() => this.exchange({ name, input }));
    this.queue = turn.catch(() => {});
    return turn as ReturnType<Tasks[Name]>;
  }

  onApplicationShutdown(): void {
    this.stop();
  }

  private async exchange(request: object): Promise<unknown> {
    clearTimeout(this.idle);
    const child = (this.child = this.child?.connected ? this.child : this.worker.start());
    const lost = new AbortController();
    const giveUp = (): void => lost.abort();
    const limit = setTimeout(giveUp, TIME_LIMIT);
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
      this.idle = setTimeout(() => this.stop(), IDLE_LIFE).unref();
    }
  }

  private stop(): void {
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }
}
