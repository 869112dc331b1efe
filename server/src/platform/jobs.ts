import { Inject, Injectable, Logger, type BeforeApplicationShutdown } from '@nestjs/common';
import {
  Logger as QueueLogger,
  parseCronItems,
  runOnce,
  type CronItem,
  type Job as QueuedJob,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import { Database, type Sql } from './database.ts';
import { JobSupervisor } from './job-supervisor.ts';
import { logError } from './logging.ts';
import { SETTINGS, type Settings } from './settings.ts';

const describeAttempt = (job: QueuedJob): string =>
  `Job ${job.id} (${job.task_identifier}) failed attempt ${job.attempts} of ${job.max_attempts}`;

export const queueLogger = new QueueLogger(() => (level, message, meta) => {
  if (level !== 'error') return;
  const error = meta?.error ?? meta?.fatalError;
  const job = meta?.job as QueuedJob | undefined;
  // Where there is an error, `message` quotes it unfiltered.
  if (error) logError('Jobs', job ? describeAttempt(job) : 'Queue operation failed', error);
  else Logger.error(message, undefined, 'Jobs');
});

interface JobOptions {
  /** Also run on this schedule, once across all servers. */
  cron?: string;
  /** Jobs that share a lane run one at a time. */
  lane?: string;
  /** Waits grow exponentially: the default spreads over about a day. */
  attempts?: number;
}

interface EnqueueOptions {
  /** In milliseconds. */
  delay?: number;
  /** Goes ahead of the jobs already waiting. */
  urgent?: boolean;
}

export interface Job<Payload> {
  /** Pass the transaction of the change that causes the work, so that both happen or neither. */
  enqueue(tx: Sql, payloads: Payload[], options?: EnqueueOptions): Promise<void>;
}

export interface Attempt {
  jobId: string;
  isLast: boolean;
}

@Injectable()
export class Jobs implements BeforeApplicationShutdown {
  private readonly taskList: TaskList = {};
  private readonly schedule: CronItem[] = [];
  private supervisor?: JobSupervisor;

  constructor(
    private readonly db: Database,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** Call it from a provider's constructor. A job that throws is tried again. */
  define<Payload = object>(
    name: string,
    work: (payload: Payload, attempt: Attempt) => Promise<void>,
    { cron, lane, attempts = 14 }: JobOptions = {},
  ): Job<Payload> {
    this.taskList[name] = (payload, { job }) =>
      work(payload as Payload, { jobId: job.id, isLast: job.attempts >= job.max_attempts });
    if (cron) this.schedule.push({ task: name, match: cron, options: { maxAttempts: 3 } });
    return {
      async enqueue(tx, payloads, { delay = 0, urgent = false } = {}) {
        if (payloads.length === 0) return;
        await tx.run(
          `SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
             SELECT ROW($1::text, payload, $3::text, now() + $4 * interval '1 millisecond',
                        $5::smallint, NULL, $6::smallint, NULL)::graphile_worker.job_spec
             FROM json_array_elements($2) payload))`,
          [name, JSON.stringify(payloads), lane, delay, attempts, urgent ? -1 : 0],
        );
      },
    };
  }

  start(): void {
    const options = {
      ...this.runnerOptions(),
      concurrency: this.settings.JOB_CONCURRENCY,
      parsedCronItems: parseCronItems(this.schedule),
    };
    this.supervisor = new JobSupervisor(this.db, options, this.settings.JOB_LEASE_SECONDS);
    this.supervisor.start();
  }

  /** Works off all that is due and returns, for callers that do not `start` the queue. */
  runDue(): Promise<void> {
    return runOnce(this.runnerOptions());
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.supervisor?.stop();
  }

  private runnerOptions(): RunnerOptions {
    return {
      pgPool: this.db.pool,
      taskList: this.taskList,
      logger: queueLogger,
      noHandleSignals: true,
    };
  }
}
