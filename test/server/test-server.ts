import { randomBytes } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { afterAll, beforeAll, beforeEach, inject, vi } from 'vitest';
import { SessionsService } from '../../server/src/accounts/sessions.service.ts';
import { createApp } from '../../server/src/create-app.ts';
import { Database } from '../../server/src/platform/database.ts';
import { Jobs } from '../../server/src/platform/jobs.ts';
import { createWorkerPorts } from '../../server/src/platform/real-ports.ts';
import { readSettings } from '../../server/src/platform/settings.ts';
import { Client, ok } from './client.ts';
import { temporaryStore } from './temporary-store.ts';
import { createThrowawayDatabase } from './throwaway-database.ts';

export const PUBLIC_URL = 'https://band.example.org';
export const PASSWORD = randomBytes(9).toString('hex');
const START = '2027-02-15T12:00:00.000Z';
const passwordHash = hash(PASSWORD);

/** The real app on a throwaway database, with a clock to set and mail and push to read. */
export class TestServer {
  app: Awaited<ReturnType<typeof createApp>>;
  db: Database;
  files: Awaited<ReturnType<typeof temporaryStore>>;
  anonymous: Client;
  now = new Date(START);
  mails = [];
  pushes = [];
  /** Set it to a function that throws, to play a mail server that refuses. */
  beforeMail?: (mail) => void;
  private cleanUp: () => Promise<unknown>;

  async start(environment = {}, ports = {}) {
    const database = await createThrowawayDatabase(inject('templateDatabase'));
    this.files = await temporaryStore();
    this.cleanUp = () => Promise.all([database.drop(), this.files.drop()]);
    const settings = readSettings({
      DATABASE_URL: database.url,
      DATABASE_CONNECTIONS: '5',
      PUBLIC_URL: `${PUBLIC_URL}/`,
      SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: 'smtp://localhost',
      MAIL_FROM: 'Ripieno <ripieno@example.org>',
      FILES_DIR: this.files.folder,
      ...environment,
    });
    this.app = await createApp(settings, {
      clock: { now: () => this.now },
      files: this.files,
      mail: {
        sendMail: async mail => {
          this.beforeMail?.(mail);
          this.mails.push(mail);
        },
      },
      ...createWorkerPorts(new URL('../../server/dist/', import.meta.url)),
      push: { send: async (token, payload) => void this.pushes.push({ token, ...payload }) },
      ...ports,
    });
    await this.app.listen(0, '127.0.0.1');
    this.db = this.app.get(Database);
    this.anonymous = new Client(await this.app.getUrl());
  }

  async stop() {
    await this.app?.close();
    await this.cleanUp?.();
  }

  /** Moves the clock, and brings delayed jobs and retries closer by as much. */
  async advance(milliseconds: number) {
    // graphile-worker unlocks a failed job after `runJobs` returns, and a locked job is not rescheduled.
    const countLockedJobs = () =>
      this.db.run('SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL');
    await vi.waitUntil(async () => (await countLockedJobs()) === 0, { timeout: 10_000 });
    this.now = new Date(this.now.getTime() + milliseconds);
    await this.db.run(
      `SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at - $1 * interval '1 millisecond') FROM graphile_worker.jobs`,
      [milliseconds],
    );
  }

  /** Works off the queue, after adding the scheduled jobs named. */
  async runJobs(...scheduled: string[]) {
    for (const name of scheduled) await this.db.run('SELECT graphile_worker.add_job($1)', [name]);
    await this.app.get(Jobs).runDue();
  }

  /** Works off the queue, then takes the mail for one address out of `mails`. */
  async takeMail(email: string) {
    await this.runJobs();
    const theirs = this.mails.filter(mail => mail.to.address === email);
    this.mails = this.mails.filter(mail => !theirs.includes(mail));
    return theirs;
  }

  as(session) {
    return new Client(this.anonymous.origin, session);
  }

  /** A signed-in user with a confirmed address and the password `PASSWORD`. */
  async person({
    name = 'Sam Player',
    email = newAddress(),
    kind = 'musician',
    language = 'en',
    isPrivate = true,
  } = {}) {
    const [id] = await this.db.column(
      `INSERT INTO users (name, email, kind, language, is_private, password_hash, created_at, email_confirmed)
       VALUES ($1, $2, $3, $4, $5, $6, $7, true) RETURNING id`,
      [name, email, kind, language, isPrivate, await passwordHash, this.now],
    );
    return this.as(await this.app.get(SessionsService).open(this.db, id));
  }

  /** An ensemble with its admin. `join({ role: 'Horn 1', permission: 'organizer' })` adds members. */
  async band({ admin = undefined, ...fields } = {}) {
    const founder: Client = admin ?? (await this.person({ name: 'Ada Admin' }));
    const ensemble = await ok(
      founder.post('/ensembles', {
        name: 'Riverside Winds',
        type: 'wind_band',
        timeZone: 'Europe/Paris',
        ...fields,
      }),
    );
    const sectionWith = (role: string) => {
      const section = ensemble.sections.find(({ roles }) =>
        roles.some(({ name }) => name === role),
      );
      if (!section) throw new Error(`The ensemble has no role named ${role}`);
      return section;
    };
    const roleId = (role: string): string =>
      sectionWith(role).roles.find(({ name }) => name === role).id;
    const join = async ({
      person = undefined,
      role = '',
      permission = 'member',
      status = 'permanent',
      state = 'active',
      isLeader = false,
      ...profile
    } = {}) => {
      const member: Client = person ?? (await this.person(profile));
      const [membershipId] = await this.db.column(
        `INSERT INTO memberships (ensemble_id, user_id, role_id, permission, status, is_leader, state, state_since)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id`,
        [
          ensemble.id,
          member.id,
          role ? roleId(role) : null,
          permission,
          status,
          isLeader,
          state,
          this.now,
        ],
      );
      return Object.assign(member, { membershipId });
    };
    return {
      ...ensemble,
      admin: founder,
      roleId,
      sectionIdOf: (role: string): string => sectionWith(role).id,
      join,
    };
  }
}

export const newAddress = () => `${randomBytes(6).toString('hex')}@example.org`;

/** The paths of the links in a mail, in order, without the one to unsubscribe. */
export const linksIn = (mail): string[] =>
  mail.text
    .split(/\s+/)
    .filter(word => word.startsWith(PUBLIC_URL) && !word.includes('/unsubscribe/'))
    .map(url => url.slice(PUBLIC_URL.length));

/** One server for a test file. Each test starts on 15 February 2027, with no mail read or waiting. */
export function testServer(environment = {}, ports = {}) {
  const server = new TestServer();
  beforeAll(() => server.start(environment, ports));
  beforeEach(async () => {
    await server.db.run(
      'SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))',
    );
    Object.assign(server, { now: new Date(START), mails: [], pushes: [], beforeMail: undefined });
  });
  afterAll(() => server.stop());
  return server;
}
