import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { DAY } from '@ripieno/contract/durations';
import { Database, type Sql } from '../database.ts';
import { Jobs, type Job } from '../jobs.ts';
import { Clock, fromNow, PushSender } from '../ports.ts';
import { publish } from '../realtime/realtime.ts';
import { deleteFailedJobsBefore } from './failed-mail.queries.ts';
import { Letters, type Unwritten } from './letters.ts';
import { Mailer, type MailDelivery } from './mailer.ts';
import { noticeNamed, type Notice, type Recipient } from './notice.ts';
import * as queries from './notices.queries.ts';

/** Well past a mail's last attempt. */
export const UNSENT_MAIL_RETENTION = 14 * DAY;

export interface Addressed<Payload> {
  /** A user's id, looked up at sending time, or an address as given, which gets mail alone. */
  to: string | Recipient;
  payload: Payload;
}

export interface SendOptions {
  /** `app` is the list, the socket and push. Without this, a notice goes both ways. */
  only?: 'app' | 'mail';
  /** In milliseconds. */
  delay?: number;
}

interface Batch {
  id: string;
  notice: string;
  byMail: boolean;
  /** A payload that many share is kept once. */
  groups: [payload: unknown, userIds: string[]][];
}

interface UserDelivery extends Unwritten {
  to: string;
}

interface PushDelivery extends UserDelivery {
  deviceToken: string;
}

/** Ids follow from the batch's, so that a batch that runs twice reaches nobody twice. */
function deliveriesOf({ id, notice, groups }: Batch): UserDelivery[] {
  return groups
    .flatMap(([payload, userIds]) => userIds.map(to => ({ to, notice, payload })))
    .map((delivery, index) => ({
      ...delivery,
      letterId: id.slice(0, -6) + index.toString(16).padStart(6, '0'),
    }));
}

/**
 * Tells people things: in the app's list, by push and by mail. The caller's transaction adds one
 * job, however many are told. That job fills their lists, and adds a job for each mail and push.
 */
@Injectable()
export class Notices {
  private readonly batchJob: Job<Batch>;
  private readonly mailJob: Job<MailDelivery>;
  private readonly pushJob: Job<PushDelivery>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly letters: Letters,
    @Inject(PushSender) private readonly pushSender: PushSender | null,
    mailer: Mailer,
    jobs: Jobs,
  ) {
    this.batchJob = jobs.define('spread_notice', (batch: Batch) => this.spread(batch));
    this.mailJob = jobs.define('send_mail', (job: MailDelivery, attempt) =>
      mailer.deliver(job, attempt),
    );
    this.pushJob = jobs.define('send_push', (job: PushDelivery) => this.push(job), { attempts: 6 });
    const deleteUnsentMail = async (): Promise<void> => {
      const cutoff = fromNow(clock, -UNSENT_MAIL_RETENTION);
      await queries.deleteAddresseesBefore(db, cutoff);
      await deleteFailedJobsBefore(db, cutoff);
    };
    jobs.define('sweep_addressees', deleteUnsentMail, { cron: '25 3 * * *' });
  }

  /** The same notice to each of these users. */
  send<Payload>(
    tx: Sql,
    notice: Notice<Payload>,
    userIds: string[],
    payload: Payload,
    options?: SendOptions,
  ): Promise<void> {
    const letters = userIds.map(to => ({ to, payload }));
    return this.sendEach(tx, notice, letters, options);
  }

  async sendEach<Payload>(
    tx: Sql,
    { name: notice, category }: Notice<Payload>,
    letters: Addressed<Payload>[],
    { only = category === 'account' ? 'mail' : undefined, delay }: SendOptions = {},
  ): Promise<void> {
    const groups = new Map<Payload, string[]>();
    const mails: MailDelivery[] = [];
    const addressees = [];
    for (const { to, payload } of letters) {
      if (typeof to === 'string') {
        if (!groups.has(payload)) groups.set(payload, []);
        groups.get(payload)?.push(to);
      } else if (only !== 'app') {
        const letterId = randomUUID();
        addressees.push({ ...to, letterId });
        mails.push({ letterId, notice, payload });
      }
    }

    const batch = { id: randomUUID(), notice, byMail: only !== 'app', groups: [...groups] };
    if (only === 'mail') mails.push(...deliveriesOf(batch));
    else if (groups.size > 0) await this.batchJob.enqueue(tx, [batch], { delay, urgent: true });
    if (addressees.length > 0) await queries.saveAddressees(tx, addressees, this.clock.now());
    // Someone is waiting at a screen for account mail.
    await this.mailJob.enqueue(tx, mails, { delay, urgent: category === 'account' });
  }

  private spread(batch: Batch): Promise<void> {
    const notice = noticeNamed(batch.notice);
    const mails = deliveriesOf(batch);
    const inApp = mails.map(mail => ({
      ...mail,
      payload: notice.withoutSecrets?.(mail.payload) ?? mail.payload,
    }));
    return this.db.transaction(async tx => {
      const added = new Set(await queries.addToLists(tx, inApp, this.clock.now()));
      const isNew = ({ letterId }: Unwritten): boolean => added.has(letterId);
      await this.announce(tx, inApp.filter(isNew));
      if (batch.byMail) await this.mailJob.enqueue(tx, mails.filter(isNew));
    });
  }

  private async announce(tx: Sql, deliveries: UserDelivery[]): Promise<void> {
    const type = 'notification.new' as const;
    await publish(
      tx,
      ...deliveries.map(({ to, letterId }) => ({ type, userId: to, notificationId: letterId })),
    );
    if (!this.pushSender) return;
    const userIds = deliveries.map(({ to }) => to);
    const devices = await queries.devicesOf(tx, userIds);
    const pushes = deliveries.flatMap(delivery =>
      (devices.get(delivery.to) ?? []).map(deviceToken => ({ ...delivery, deviceToken })),
    );
    await this.pushJob.enqueue(tx, pushes);
  }

  private async push(delivery: PushDelivery): Promise<void> {
    const devices = await queries.devicesOf(this.db, [delivery.to]);
    if (!devices.get(delivery.to)?.includes(delivery.deviceToken)) return;
    const recipient = await queries.findRecipient(
      this.db,
      delivery.to,
      noticeNamed(delivery.notice),
    );
    const payload = recipient?.wantsPush && (await this.letters.inBrief(delivery, recipient));
    if (payload) await this.pushSender?.send(delivery.deviceToken, payload);
  }
}
