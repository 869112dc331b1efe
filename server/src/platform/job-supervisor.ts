import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@ripieno/contract/durations';
import { run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type { Sql } from './database.ts';
import { acquireLease, renewLease, unlockOrphanedJobs } from './job-leases.queries.ts';
import { logError } from './logging.ts';

const HEARTBEATS_PER_LEASE = 4;
const RESTART_DELAY = SECOND;

/**
 * Keeps one graphile-worker pool running, and holds a lease for it. Without leases, the jobs of a
 * killed process would stay locked for four hours.
 */
export class JobSupervisor {
  private poolId?: string;
  private requestPoolStop?: () => void;
  private heartbeatTimer?: NodeJS.Timeout;
  private supervision?: Promise<void>;
  private isStopping = false;

  constructor(
    private readonly sql: Sql,
    private readonly options: RunnerOptions,
    private readonly leaseSeconds: number,
  ) {}

  start(): void {
    this.supervision = this.supervisePool();
    this.heartbeatTimer = setInterval(
      () => void this.sendHeartbeat().catch(error => logError('Jobs', 'Heartbeat failed', error)),
      (this.leaseSeconds * SECOND) / HEARTBEATS_PER_LEASE,
    );
  }

  /** Waits for the running jobs, and keeps the lease until they have finished. */
  async stop(): Promise<void> {
    this.isStopping = true;
    this.requestPoolStop?.();
    await this.supervision;
    clearInterval(this.heartbeatTimer);
  }

  private async supervisePool(): Promise<void> {
    while (!this.isStopping) {
      await this.runPool().catch(error => logError('Jobs', 'Worker pool failed', error));
      if (!this.isStopping) await sleep(RESTART_DELAY);
    }
  }

  /**
   * Resolves when the pool has stopped. It stops after any failure to fetch a job or to record a
   * result, since either can leave a job locked under its id with no worker running it.
   */
  private async runPool(): Promise<void> {
    const events: WorkerEvents = new EventEmitter();
    const stopRequest = new Promise<void>(resolve => (this.requestPoolStop = resolve));
    let hasStopped = false;
    events.on('pool:create', ({ workerPool }) => (this.poolId = workerPool.id));
    events.on('worker:getJob:error', () => this.requestPoolStop?.());
    events.on('stop', () => (hasStopped = true));

    const runner = await run({
      ...this.options,
      events,
      // Unbatched, a result is not awaited at shutdown, and failing to record it ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    await Promise.race([stopRequest, runner.promise]);
    if (!hasStopped) await runner.stop();
    await runner.promise;
  }

  private async sendHeartbeat(): Promise<void> {
    const { sql, poolId, leaseSeconds } = this;
    if (!poolId) return;
    // A database outage expires every lease. Unlocking nothing on the first heartbeat after it
    // gives the other servers time to acquire theirs again.
    if (await renewLease(sql, poolId, leaseSeconds)) await unlockOrphanedJobs(sql, leaseSeconds);
    else await acquireLease(sql, poolId, leaseSeconds);
  }
}
