import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { Database, type Sql } from '../database.ts';
import { Jobs, type Attempt, type Job } from '../jobs.ts';
import { Links } from '../links.ts';
import { Clock, MailTransport, PushSender } from '../ports.ts';
import { SETTINGS, type Settings } from '../settings.ts';
import { translator } from '../texts.ts';
import { Signer } from '../tokens.ts';
import { letterAsHtml, letterAsText } from './mail-layout.ts';
import { noticeNamed, type LetterContext, type Notice, type Recipient } from './notice.ts';
import { devicesOf, findRecipient } from './notices.queries.ts';

interface Delivery {
  notice: string;
  payload: unknown;
  letterId: string;
  /** A user's id, looked up at sending time, or an address as given. */
  to: string | Recipient;
}

interface PushDelivery extends Delivery {
  to: string;
  deviceToken: string;
}

export interface Addressed<Payload> {
  to: string | Recipient;
  payload: Payload;
}

/** The mail server will never take this mail; a refused sign-in, by contrast, the host can mend. */
function isRefusedForGood(error: unknown): boolean {
  const { code, responseCode = 0 } = error as { code?: string; responseCode?: number };
  return responseCode >= 500 && (code === 'EENVELOPE' || code === 'EMESSAGE');
}

/** Tells people things by mail and push: one job for each mail and each push. */
@Injectable()
export class Notices {
  private readonly mailJob: Job<Delivery>;
  private readonly pushJob: Job<PushDelivery>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly links: Links,
    private readonly signer: Signer,
    private readonly transport: MailTransport,
    @Inject(PushSender) private readonly pushSender: PushSender | null,
    @Inject(SETTINGS) private readonly settings: Settings,
    jobs: Jobs,
  ) {
    this.mailJob = jobs.define('send_mail', (job: Delivery, attempt) => this.mail(job, attempt));
    this.pushJob = jobs.define('send_push', (job: PushDelivery) => this.push(job), { attempts: 6 });
  }

  /** The same notice to each of these users. */
  send<Payload>(
    tx: Sql,
    notice: Notice<Payload>,
    userIds: string[],
    payload: Payload,
  ): Promise<void> {
    return this.sendEach(
      tx,
      notice,
      userIds.map(to => ({ to, payload })),
    );
  }

  async sendEach<Payload>(
    tx: Sql,
    notice: Notice<Payload>,
    letters: Addressed<Payload>[],
  ): Promise<void> {
    const deliveries = letters.map(letter => ({
      ...letter,
      notice: notice.name,
      letterId: randomUUID(),
    }));
    // Someone is waiting at a screen for account mail.
    await this.mailJob.enqueue(tx, deliveries, { urgent: notice.category === 'account' });
    if (this.pushSender && notice.category !== 'account') await this.enqueuePushes(tx, deliveries);
  }

  private async enqueuePushes(tx: Sql, deliveries: Delivery[]): Promise<void> {
    const userIds = deliveries.map(({ to }) => to).filter(to => typeof to === 'string');
    const devices = await devicesOf(tx, userIds);
    const pushes = deliveries.flatMap(({ to, ...delivery }) =>
      typeof to === 'string'
        ? (devices.get(to) ?? []).map(deviceToken => ({ ...delivery, to, deviceToken }))
        : [],
    );
    await this.pushJob.enqueue(tx, pushes);
  }

  private async mail(delivery: Delivery, attempt: Attempt): Promise<void> {
    const notice = noticeNamed(delivery.notice);
    const context = await this.contextFor(delivery);
    const letter = context && (await notice.compose(delivery.payload, context));
    if (!letter) return;
    const { email, name, language } = context.recipient;
    try {
      await this.transport.sendMail({
        from: this.settings.MAIL_FROM,
        to: { name, address: email },
        messageId: `<${delivery.letterId}@${this.links.hostname}>`,
        subject: letter.subject.replace(/\s+/g, ' '),
        headers: { 'Auto-Submitted': 'auto-generated' },
        text: letterAsText(letter),
        html: letterAsHtml(letter, language),
      });
    } catch (error) {
      if (attempt.isLast || isRefusedForGood(error))
        await notice.onUndeliverable?.(delivery.payload, context);
      // A mail server's own words often quote the address, which must stay out of logs.
      const { code, responseCode } = error as { code?: string; responseCode?: number };
      throw new Error(`Mail not sent: ${code ?? 'error'} ${responseCode ?? ''}`, { cause: error });
    }
  }

  private async push(delivery: PushDelivery): Promise<void> {
    const devices = await devicesOf(this.db, [delivery.to]);
    if (!devices.get(delivery.to)?.includes(delivery.deviceToken)) return;
    const notice = noticeNamed(delivery.notice);
    const context = await this.contextFor(delivery);
    const letter = context && (await notice.compose(delivery.payload, context));
    if (!letter?.path || notice.category === 'account') return;
    await this.pushSender?.send(delivery.deviceToken, {
      category: notice.category,
      title: letter.subject,
      body: letter.paragraphs[0] ?? '',
      path: letter.path,
    });
  }

  private async contextFor({ to, letterId }: Delivery): Promise<LetterContext | undefined> {
    const recipient = typeof to === 'string' ? await findRecipient(this.db, to) : to;
    if (!recipient) return undefined;
    const { db: sql, links, signer } = this;
    return {
      sql,
      links,
      signer,
      recipient,
      letterId,
      now: this.clock.now(),
      t: translator(recipient.language),
    };
  }
}
