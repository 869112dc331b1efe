import type { PushPayload } from '@ripieno/contract/notifications';
import type { SendMailOptions } from 'nodemailer';

// Abstract classes, so that each is its own injection token.

export abstract class Clock {
  abstract now(): Date;
}

export abstract class MailTransport {
  abstract sendMail(mail: SendMailOptions): Promise<unknown>;
}

export abstract class PushSender {
  abstract send(deviceToken: string, payload: PushPayload): Promise<void>;
}

/** All that the server needs from the world outside PostgreSQL. */
export interface Ports {
  clock: Clock;
  mail: MailTransport;
  push?: PushSender;
}

export function fromNow(clock: Clock, milliseconds: number): Date {
  return new Date(clock.now().getTime() + milliseconds);
}
