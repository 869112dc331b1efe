import type { FileInfo } from '@ripieno/contract/files/schemas';
import { onlineManager } from '@tanstack/react-query';
import type { LocalFile } from './device-files.ts';
import type { Transfer } from './http.ts';
import { Subscribable } from './subscribable.ts';

const AT_ONCE = 3;

export interface Upload {
  id: number;
  local: LocalFile;
  state: 'waiting' | 'sending' | 'done' | 'failed';
  /** From 0 to 1. */
  progress: number;
  /** Once done. */
  file?: FileInfo;
  /** Once failed. Its message is fit to show. */
  error?: Error;
}

/** Sends files a few at a time, and lists them in the order in which they were added. */
export class UploadQueue extends Subscribable {
  private uploads: readonly Upload[] = [];
  private lastId = 0;
  private readonly sending = new Map<number, AbortController>();

  constructor(private readonly send: (file: LocalFile, transfer: Transfer) => Promise<FileInfo>) {
    super();
  }

  readonly snapshot = (): readonly Upload[] => this.uploads;

  readonly add = (files: readonly LocalFile[]): void => {
    const added = files.map((local): Upload => ({
      id: ++this.lastId,
      local,
      state: 'waiting',
      progress: 0,
    }));
    this.publish([...this.uploads, ...added]);
    this.startWaiting();
  };

  readonly retry = (id: number): void => {
    if (this.uploads.find(upload => upload.id === id)?.state !== 'failed') return;
    this.change(id, { state: 'waiting', progress: 0, error: undefined });
    this.startWaiting();
  };

  /** Takes uploads off the list, and cancels those still on their way. */
  readonly drop = (ids: readonly number[]): void => {
    this.publish(this.uploads.filter(({ id }) => !ids.includes(id)));
    ids.forEach(id => this.sending.get(id)?.abort());
  };

  readonly clear = (): void => this.drop(this.uploads.map(({ id }) => id));

  /** Does nothing while offline, so the queue's owner calls it on reconnect. */
  readonly startWaiting = (): void => {
    if (!onlineManager.isOnline()) return;
    const waiting = this.uploads.filter(({ state }) => state === 'waiting');
    waiting.slice(0, AT_ONCE - this.sending.size).forEach(upload => void this.run(upload));
  };

  private async run({ id, local }: Upload): Promise<void> {
    const controller = new AbortController();
    this.sending.set(id, controller);
    this.change(id, { state: 'sending' });
    try {
      const file = await this.send(local, {
        signal: controller.signal,
        onProgress: progress => this.change(id, { progress }),
      });
      this.change(id, { state: 'done', progress: 1, file });
    } catch (error) {
      this.change(id, { state: 'failed', error: error as Error });
    }
    this.sending.delete(id);
    this.startWaiting();
  }

  private change(id: number, changes: Partial<Upload>): void {
    this.publish(
      this.uploads.map(upload => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  }

  private publish(uploads: readonly Upload[]): void {
    this.uploads = uploads;
    this.notifyListeners();
  }
}
