import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { startBuiltServer, type BuiltServer } from '../../../dev/support/built-server.ts';
import { createThrowawayDatabase } from '../../server/throwaway-database.ts';
import { MailServer } from './mail-server.ts';

export const runProgram = promisify(execFile);

const PAUSE_LOCK_ID = 1;

/** An empty database, a files directory and an SMTP server, shared by real server processes. */
export class Deployment {
  readonly mailServer = new MailServer();
  settings: Record<string, string>;
  /** Contains FILES_DIR. */
  directory: string;
  private database: Awaited<ReturnType<typeof createThrowawayDatabase>>;
  private client: pg.Client;
  private readonly servers: BuiltServer[] = [];

  async create(settings = {}) {
    this.database = await createThrowawayDatabase();
    this.client = new pg.Client(this.database.url);
    await this.client.connect();
    this.directory = await mkdtemp(join(tmpdir(), 'ripieno-deployment-'));
    await this.mailServer.start();
    this.settings = {
      DATABASE_URL: this.database.url,
      DATABASE_CONNECTIONS: '5',
      PUBLIC_URL: 'http://band.example.org',
      SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: this.mailServer.url,
      MAIL_FROM: 'Ripieno <ripieno@example.org>',
      FILES_DIR: join(this.directory, 'files'),
      JOB_LEASE_SECONDS: '2',
      ...settings,
    };
    return this;
  }

  async destroy() {
    await Promise.all(this.servers.map(server => server.stop()));
    await this.mailServer.stop();
    await this.client.end();
    await this.database.drop();
    await rm(this.directory, { recursive: true });
  }

  async startServer(settings = {}) {
    const server = await startBuiltServer({ ...this.settings, ...settings }, { printsLog: false });
    this.servers.push(server);
    return server;
  }

  async runHostCommand(...values: string[]) {
    const env = { ...process.env, ...this.settings };
    return (await runProgram(process.execPath, ['server/dist/host.js', ...values], { env })).stdout;
  }

  async queryRows(text: string, values: unknown[] = undefined) {
    return (await this.client.query(text, values)).rows;
  }

  /** Adds the job that the scheduler adds every 15 minutes. */
  async enqueueReminderRun() {
    await this.queryRows(`SELECT graphile_worker.add_job('send_reminders')`);
  }

  async waitForEmptyQueue() {
    const listJobs = () => this.queryRows('SELECT * FROM graphile_worker.jobs');
    await expect.poll(listJobs, { timeout: 40_000 }).toEqual([]);
  }

  /** For tests that share a deployment, since a reminder run covers all of its events. */
  async clearEventsAndMail() {
    await this.queryRows('DELETE FROM events');
    await this.waitForEmptyQueue();
    this.mailServer.mails.length = 0;
  }

  /** Blocks each transaction between its write to `events` and its commit, until `resume`. */
  async pauseEventWrites() {
    await this.queryRows(`
      SELECT pg_advisory_lock(${PAUSE_LOCK_ID});
      CREATE OR REPLACE FUNCTION pause_write() RETURNS trigger LANGUAGE plpgsql AS
        'BEGIN PERFORM pg_advisory_xact_lock(${PAUSE_LOCK_ID}); RETURN NULL; END';
      CREATE OR REPLACE TRIGGER pause_write AFTER INSERT OR UPDATE ON events
        FOR EACH ROW EXECUTE FUNCTION pause_write()`);
    const listBlocked = () =>
      this.queryRows(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`,
      );
    return {
      waitUntilBlocked: () => expect.poll(listBlocked).not.toHaveLength(0),
      resume: () => this.queryRows(`SELECT pg_advisory_unlock(${PAUSE_LOCK_ID})`),
    };
  }
}

/** A deployment that is destroyed when the current test ends. */
export async function createDeployment(settings = {}) {
  const deployment = await new Deployment().create(settings);
  onTestFinished(() => deployment.destroy());
  return deployment;
}
