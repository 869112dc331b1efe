import {
  rescheduleFailedMail,
  selectFailedMail,
  type FailedMail,
} from '../platform/notices/failed-mail.queries.ts';
import { readSettings } from '../platform/settings.ts';
import { createSmtpTransport } from '../platform/smtp-transport.ts';
import { CommandError, type HostCommand } from './command.ts';

export const sendTestMail: HostCommand = {
  takes: ['EMAIL'],
  summary: "Send one email now, and print the mail server's response",
  async run(_db, email) {
    const settings = readSettings(process.env);
    const transport = createSmtpTransport(settings);
    try {
      const { response } = await transport.sendMail({
        from: settings.MAIL_FROM,
        to: email,
        subject: 'Ripieno test email',
        text: `The Ripieno server at ${settings.PUBLIC_URL} can send email.`,
      });
      return `The mail server accepted the email to ${email}: ${response}`;
    } catch (error) {
      throw new CommandError(
        `The email was not sent: ${(error as Error).message}\nCheck SMTP_URL and MAIL_FROM.`,
      );
    } finally {
      transport.close();
    }
  },
};

function formatFailedMail(mail: FailedMail): string {
  return [
    mail.createdAt,
    mail.email ?? 'unknown recipient',
    mail.notice ?? 'unknown type',
    mail.lastError ?? 'Interrupted',
    `attempts: ${mail.attemptCount}`,
    mail.retryAt ? `next attempt: ${mail.retryAt}` : 'no attempt left',
  ].join('  ');
}

export const listFailedMail: HostCommand = {
  takes: [],
  summary: 'List the emails that could not be sent',
  async run(db) {
    const mails = await selectFailedMail(db);
    return [...mails.map(formatFailedMail), `Failed emails: ${mails.length}.`].join('\n');
  },
};

export const retryFailedMail: HostCommand = {
  takes: [],
  summary: 'Have the server send those emails again now',
  run: async db => `Emails queued again: ${await rescheduleFailedMail(db)}.`,
};
