import type { ChildProcess } from 'node:child_process';
import { HOUR } from '@ripieno/contract/durations';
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

export type FileContent = Uint8Array | AsyncIterable<Uint8Array>;

/** A file that has arrived and can be examined, but is not in the store yet. */
export interface StagedFile {
  path: string;
  size: number;
  /** Once this resolves, the whole file survives a power cut. No part of it shows before. */
  keepAs(name: string): Promise<void>;
  /** Does nothing to a file that was kept. */
  discard(): Promise<void>;
}

export abstract class FileStore {
  abstract stage(content: FileContent): Promise<StagedFile>;
  /** A path, since the picture and PDF libraries seek within a file. */
  abstract pathOf(name: string): string;
  abstract remove(name: string): Promise<void>;
  /** Removes what a server that was killed left behind. */
  abstract discardStaged(before: Date): Promise<void>;
}

/** Starts the bundle of pdf/worker.ts, whose location only the entry knows. */
export abstract class PdfWorker {
  abstract start(): ChildProcess;
}

/** Starts roster-import/worker.ts. It receives a Buffer, so it needs `serialization: 'advanced'`. */
export abstract class ListWorker {
  abstract start(): ChildProcess;
}

/** All that the server needs from the world outside PostgreSQL. */
export interface Ports {
  clock: Clock;
  mail: MailTransport;
  files: FileStore;
  pdfWorker: PdfWorker;
  listWorker: ListWorker;
  push?: PushSender;
}

export function fromNow(clock: Clock, milliseconds: number): Date {
  return new Date(clock.now().getTime() + milliseconds);
}

/** The date at UTC−12. Every earlier date has ended in all time zones. */
export function getEarliestCurrentDate(clock: Clock): string {
  return fromNow(clock, -12 * HOUR)
    .toISOString()
    .slice(0, 10);
}
