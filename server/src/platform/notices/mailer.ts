import { Inject, Injectable } from '@nestjs/common';
import { Database } from '../database.ts';
import { LoggableError } from '../errors.ts';
import type { Attempt } from '../jobs.ts';
import { MailTransport } from '../ports.ts';
import { SETTINGS, type Settings } from '../settings.ts';
import { recordMailFailure } from './failed-mail.queries.ts';
import { Letters, type Unwritten } from './letters.ts';
import { letterAsHtml, letterAsText } from './mail-layout.ts';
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
}

/** The mail server will never take this mail; a refused sign-in, by contrast, the host can mend. */
function isRefusedForGood({ code, responseCode = 0 }: MailError): boolean {
  return responseCode >= 500 && (code === 'EENVELOPE' || code === 'EMESSAGE');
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
    await this.send(delivery, attempt);
    if (!delivery.to) await deleteAddressee(this.db, delivery.letterId);
  }

  private async send(
    { to, letterId, payload, ...delivery }: MailDelivery,
    attempt: Attempt,
  ): Promise<void> {
    const notice = noticeNamed(delivery.notice);
    const recipient = await (to
      ? findRecipient(this.db, to, notice)
      : findAddressee(this.db, letterId));
    if (!recipient?.wantsEmail) return;
    const context = this.letters.contextFor(recipient, letterId, 'mail');
    const letter = await notice.compose(payload, context);
    if (!letter) return;
    const unsubscribe = await unsubscribeLink(notice, context);
    try {
      await this.transport.sendMail({
        from: this.settings.MAIL_FROM,
        to: { name: recipient.name, address: recipient.email },
        messageId: `<${letterId}@${context.links.hostname}>`,
        subject: letter.subject.replace(/\s+/g, ' '),
        headers: {
          'Auto-Submitted': 'auto-generated',
          ...(unsubscribe && { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' }),
        },
        list: unsubscribe && { unsubscribe: unsubscribe.url },
        text: letterAsText(letter, unsubscribe),
        html: letterAsHtml(letter, recipient.language, unsubscribe),
      });
    } catch (error) {
      const { code, responseCode } = error as MailError;
      await recordMailFailure(this.db, {
        jobId: attempt.jobId,
        letterId,
        userId: recipient.userId,
        notice: notice.name,
      });
      if (attempt.isLast || isRefusedForGood({ code, responseCode }))
        await notice.onUndeliverable?.(payload, context);
      // The SMTP response text often quotes the address, which must not be logged.
      throw new LoggableError(`Mail not sent: ${code ?? 'error'} ${responseCode ?? ''}`.trim());
    }
  }
}
