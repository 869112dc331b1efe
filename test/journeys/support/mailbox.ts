import { expect } from '@playwright/test';
import type { ReceivedMail, SmtpInbox } from '../../../dev/mailbox/smtp-inbox.ts';

/** What the server has sent over SMTP. */
export class Mailbox {
  private readonly taken = new Set<ReceivedMail>();

  constructor(private readonly inbox: SmtpInbox) {}

  /** All that has arrived for an address so far, oldest first. */
  to(address: string) {
    return this.inbox.mails.filter(mail => mail.to.toLowerCase() === address.toLowerCase());
  }

  /** Waits for the next mail to an address whose subject or text matches. Each is taken once. */
  async take(address: string, about = /./) {
    const next = () =>
      this.to(address).find(
        mail => !this.taken.has(mail) && about.test(`${mail.subject}\n${mail.text}`),
      );
    await expect.poll(next, `a mail to ${address} that matches ${about}`).toBeDefined();
    const mail = next();
    this.taken.add(mail);
    return mail;
  }

  /** The six digits of the next confirmation or reset mail. */
  async code(address: string) {
    const { subject } = await this.take(address, /^.*\b\d{6}\b/);
    return subject.match(/\d{6}/)[0];
  }
}
