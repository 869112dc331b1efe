import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  /** Counts up from 1 in order of arrival. */
  id: number;
  receivedAt: string;
  messageId: string;
  from: string;
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The addresses in the text part, in order. */
  links: string[];
}

export interface SmtpInbox {
  /** The value for `SMTP_URL`. */
  url: string;
  /** Oldest first. */
  mails: ReceivedMail[];
  close(): Promise<void>;
}

/** Runs once a mail is in `mails`. The sender waits for it, and gets an SMTP error if it rejects. */
type ResponseHook = (mail: ReceivedMail) => Promise<void>;

/** A real SMTP server on loopback that keeps what it receives in memory and relays nothing. */
export async function openSmtpInbox(port = 0, beforeResponse?: ResponseHook): Promise<SmtpInbox> {
  const mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream)
        .then(parsed => {
          const text = parsed.text ?? '';
          const mail = {
            id: mails.length + 1,
            receivedAt: new Date().toISOString(),
            messageId: parsed.messageId ?? '',
            from: parsed.from?.text ?? '',
            to: session.envelope.rcptTo.map(recipient => recipient.address).join(', '),
            subject: parsed.subject ?? '',
            text,
            html: parsed.html || '',
            links: text.match(/https?:\/\/[^\s<>]+/g) ?? [],
          };
          mails.push(mail);
          return beforeResponse?.(mail);
        })
        .then(() => done(), done);
    },
  });
  // A sender that is stopped resets its connections, which must not end this process.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
