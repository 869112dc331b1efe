import { Inject, Injectable } from '@nestjs/common';
import { screenPath } from '@ripieno/contract/screen-paths';
import { Database } from '../database.ts';
import { LoggableError } from '../errors.ts';
import type { Attempt } from '../jobs.ts';
import { logError } from '../logging.ts';
import { MailTransport } from '../ports.ts';
import { SETTINGS, type Settings } from '../settings.ts';
import { addFailedMailJob, recordMailFailure } from './failed-mail.queries.ts';
import { Letters, type Unwritten } from './letters.ts';
import { renderMailHtml } from './mail-html.ts';
import { renderMailText } from './mail-text.ts';
import { noticeNamed } from './notice.ts';
import { deleteAddressee, findAddressee, findRecipient } from './notices.queries.ts';
import { unsubscribeLink } from './unsubscribe-link.ts';

export interface MailDelivery extends Unwritten {
  /** A user's id. Without one, the address waits in `addressees`. */
  to?: string;
}

interface MailError {
  code?: string;
  responseCode?: number;
  /** The SMTP command that failed. */
  command?: string;
}

class PermanentMailError extends LoggableError {}

/** A 5xx reply to the recipient or the content. The host can fix a refused login or sender. */
function isPermanentFailure({ code, command, responseCode = 0 }: MailError): boolean {
  const isRecipientRefused = code === 'EENVELOPE' && command !== 'MAIL FROM';
  return responseCode >= 500 && (isRecipientRefused || code === 'EMESSAGE');
}

/** Writes and sends one mail. */
@Injectable()
export class Mailer {
  constructor(
    private readonly db: Database,
    private readonly letters: Letters,
    private readonly transport: MailTransport,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async deliver(delivery: MailDelivery, attempt: Attempt): Promise<void> {
    try {
      await this.send(delivery, attempt);
      if (!delivery.to) await deleteAddressee(this.db, delivery.letterId);
    } catch (error) {
      // A rethrown error makes the queue retry the job.
      if (!(error instanceof PermanentMailError)) throw error;
      logError('Mailer', `Job ${attempt.jobId} failed permanently`, error);
    }
  }

  private async send(delivery: MailDelivery, attempt: Attempt): Promise<void> {
    const { to, letterId, payload } = delivery;
    const notice = noticeNamed(delivery.notice);
    const recipient = await (to
      ? findRecipient(this.db, to, notice)
      : findAddressee(this.db, letterId));
    if (!recipient?.wantsEmail) return;
    const context = this.letters.contextFor(recipient, letterId, 'mail');
    const letter = await notice.compose(payload, context);
    if (!letter) return;
    const unsubscribe = await unsubscribeLink(notice, context);
    const { links } = context;
    const site = { label: `Ripieno · ${links.hostname}`, url: links.screen(screenPath.home()) };
    const options = { language: recipient.language, site, unsubscribe };
    try {
      await this.transport.sendMail({
        from: this.settings.MAIL_FROM,
        to: { name: recipient.name, address: recipient.email },
        messageId: `<${letterId}@${links.hostname}>`,
        subject: letter.subject.replace(/\s+/g, ' '),
        headers: {
          'Auto-Submitted': 'auto-generated',
          ...(unsubscribe && { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' }),
        },
        list: unsubscribe && { unsubscribe: unsubscribe.url },
        text: renderMailText(letter, options),
        html: renderMailHtml(letter, options),
      });
    } catch (error) {
      const { code, responseCode } = error as MailError;
      // The SMTP response text often quotes the address, which must not be logged.
      const message = `Mail not sent: ${code ?? 'error'} ${responseCode ?? ''}`.trim();
      const isPermanent = isPermanentFailure(error as MailError);
      if (attempt.isLast || isPermanent) await notice.onUndeliverable?.(payload, context);
      await this.db.transaction(async tx => {
        const jobId = isPermanent ? await addFailedMailJob(tx, delivery, message) : attempt.jobId;
        await recordMailFailure(tx, {
          jobId,
          letterId,
          userId: recipient.userId,
          notice: notice.name,
        });
      });
      throw isPermanent ? new PermanentMailError(message) : new LoggableError(message);
    }
  }
}
