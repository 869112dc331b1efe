import {
  openSmtpInbox,
  type ReceivedMail,
  type SmtpInbox,
} from '../../../dev/mailbox/smtp-inbox.ts';

/** An SMTP server that can restart on the same port, and delay or fail its responses. */
export class MailServer {
  readonly mails: ReceivedMail[] = [];
  /** Awaited after a mail is recorded, and before the sender gets the response. */
  beforeResponse?: (mail: ReceivedMail) => Promise<void>;
  private inbox?: SmtpInbox;

  get url() {
    return this.inbox.url;
  }

  async start() {
    const port = this.inbox ? Number(new URL(this.url).port) : 0;
    this.inbox = await openSmtpInbox(port, async mail => {
      this.mails.push(mail);
      await this.beforeResponse?.(mail);
    });
  }

  stop() {
    return this.inbox.close();
  }

  /** Keeps each mail in flight: received, but not acknowledged. Returns the release function. */
  holdResponses() {
    let releaseResponses: () => void;
    const release = new Promise<void>(resolve => (releaseResponses = resolve));
    this.beforeResponse = () => release;
    return releaseResponses;
  }

  getMailsTo({ email }: { email: string }) {
    return this.mails.filter(mail => mail.to === email);
  }
}
