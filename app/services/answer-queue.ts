import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND } from '@ripieno/contract/durations';
import type { RefusalCode } from '@ripieno/contract/refusals';
import type { Rsvp } from '@ripieno/contract/schedule/answers';
import type { EventSummary } from '@ripieno/contract/schedule/events';
import type { Answer } from '@ripieno/contract/schedule/terms';
import { onlineManager } from '@tanstack/react-query';
import type { Api } from './api.ts';
import { subscribeToResume } from './connectivity.ts';
import { Refusal } from './failures.ts';
import { Subscribable } from './subscribable.ts';

const RETRY_INTERVAL = 15 * SECOND;
/** A request that takes longer shows its answer as waiting. */
const SLOW_REQUEST_THRESHOLD = 3 * SECOND;
/** These concern the sign-in or the request rate, so the same answer can succeed later. */
const RETRYABLE_CODES: RefusalCode[] = ['not_signed_in', 'account_suspended', 'too_many_requests'];

export interface AnswerInput {
  /** A copy, so that a rejection can name an event that has since been deleted. */
  event: Pick<EventSummary, 'id' | 'projectId' | 'ensembleId' | 'title' | 'type' | 'startsAt'>;
  answer: Answer;
  /** Undefined leaves the existing note unchanged. */
  note?: string;
}

export interface QueuedAnswer extends AnswerInput {
  /** Epoch milliseconds on the device's clock. */
  answeredAt: number;
  status: 'sending' | 'waiting' | 'rejected';
  /** The server's refusal message. A rejected answer without one was superseded by a newer one. */
  refusalMessage?: string;
}

interface AnswerQueueOptions {
  userId: string | null;
  api: Pick<Api, 'post'>;
  /** Receives the answer that the server holds. The entry stays queued until this resolves. */
  onResponse(rsvp: Rsvp, projectId: string): Promise<void>;
  /** Receives the refusal of an answer that never waited. Other refusals stay in the queue. */
  onImmediateRefusal(message: string): void;
}

export const isUnsent = ({ status }: QueuedAnswer): boolean => status !== 'rejected';

const isApplied = ({ answer, note }: QueuedAnswer, rsvp: Rsvp): boolean =>
  rsvp.answer === answer && (note === undefined || rsvp.note === note);

const getKeyPrefix = (userId: string | null): string => `answer:${userId}:`;

export async function readStoredAnswers(userId: string | null): Promise<QueuedAnswer[]> {
  const keys = await AsyncStorage.getAllKeys();
  const stored = await AsyncStorage.getMany(
    keys.filter(key => key.startsWith(getKeyPrefix(userId))),
  );
  return Object.values(stored).flatMap(json => (json ? (JSON.parse(json) as QueuedAnswer) : []));
}

/** One user's unconfirmed answers, at most one for each event. They persist across restarts. */
export class AnswerQueue extends Subscribable {
  private entries: readonly QueuedAnswer[] = [];
  private isRunning = false;
  private readonly inFlightEventIds = new Set<string>();

  constructor(private readonly options: AnswerQueueOptions) {
    super();
  }

  readonly getEntries = (): readonly QueuedAnswer[] => this.entries;

  findEntry(eventId: string): QueuedAnswer | undefined {
    return this.entries.find(({ event }) => event.id === eventId);
  }

  /** Restores the stored answers and sends them until the returned function is called. */
  start(): () => void {
    this.isRunning = true;
    const retryTimer = setInterval(this.sendUnsentEntries, RETRY_INTERVAL);
    const unsubscribe = subscribeToResume(this.sendUnsentEntries);
    this.restoreEntries().then(this.sendUnsentEntries, console.warn);
    return () => {
      this.isRunning = false;
      clearInterval(retryTimer);
      unsubscribe();
    };
  }

  addAnswer(input: AnswerInput): void {
    const previous = this.findEntry(input.event.id);
    const entry: QueuedAnswer = {
      ...input,
      note: input.note ?? (previous && isUnsent(previous) ? previous.note : undefined),
      // Strictly increasing, because it also identifies the entry.
      answeredAt: Math.max(Date.now(), (previous?.answeredAt ?? 0) + 1),
      status: onlineManager.isOnline() ? 'sending' : 'waiting',
    };
    this.saveEntry(entry);
    // In a later task, so that starting the request does not delay the frame that shows the answer.
    setTimeout(() => this.sendLatestEntry(input.event.id), 0);
  }

  removeEntry(entry: QueuedAnswer): void {
    this.setEntries(this.entries.filter(({ event }) => event.id !== entry.event.id));
    AsyncStorage.removeItem(this.getStorageKey(entry)).catch(console.warn);
  }

  private readonly sendUnsentEntries = (): void => {
    for (const entry of this.entries.filter(isUnsent)) void this.sendEntry(entry);
  };

  private sendLatestEntry(eventId: string): void {
    const entry = this.findEntry(eventId);
    if (entry && isUnsent(entry)) void this.sendEntry(entry);
  }

  /** Sends one request at a time for each event, so that the last tap arrives last. */
  private async sendEntry(entry: QueuedAnswer): Promise<void> {
    const eventId = entry.event.id;
    if (!this.isRunning || this.inFlightEventIds.has(eventId)) return;

    this.inFlightEventIds.add(eventId);
    const slowTimer = setTimeout(() => this.markAsWaiting(eventId), SLOW_REQUEST_THRESHOLD);
    const result = await this.postAnswer(entry).catch((error: Error) => error);
    clearTimeout(slowTimer);
    if (this.isRunning && !(result instanceof Error))
      await this.options.onResponse(result, entry.event.projectId);
    this.inFlightEventIds.delete(eventId);

    const latest = this.findEntry(eventId);
    if (!this.isRunning || !latest) return;

    if (latest.answeredAt !== entry.answeredAt) await this.sendEntry(latest);
    else if (result instanceof Error) this.handleError(latest, result);
    else if (isApplied(latest, result)) this.removeEntry(latest);
    else this.saveEntry({ ...latest, status: 'rejected' });
  }

  private async postAnswer(entry: QueuedAnswer): Promise<Rsvp> {
    const { event, answer, note } = entry;
    const path = `/events/${event.id}/rsvp`;
    const answeredAt = new Date(entry.answeredAt).toISOString();
    const rsvp = await this.options.api.post<Rsvp>(path, { answer, note, answeredAt });

    // An answer that never waited is the newest, even if the device's clock runs behind.
    const hasNeverWaited = entry.status === 'sending' && this.findEntry(event.id) === entry;
    if (isApplied(entry, rsvp) || !hasNeverWaited) return rsvp;
    return this.options.api.post<Rsvp>(path, { answer, note });
  }

  private handleError(entry: QueuedAnswer, error: Error): void {
    if (!(error instanceof Refusal) || RETRYABLE_CODES.includes(error.code)) {
      this.markAsWaiting(entry.event.id);
    } else if (entry.status === 'sending') {
      this.removeEntry(entry);
      this.options.onImmediateRefusal(error.message);
    } else {
      this.saveEntry({ ...entry, status: 'rejected', refusalMessage: error.message });
    }
  }

  private markAsWaiting(eventId: string): void {
    const entry = this.findEntry(eventId);
    if (this.isRunning && entry?.status === 'sending')
      this.saveEntry({ ...entry, status: 'waiting' });
  }

  private async restoreEntries(): Promise<void> {
    for (const entry of await readStoredAnswers(this.options.userId)) {
      if (!this.isRunning) return;
      const latestAnsweredAt = this.findEntry(entry.event.id)?.answeredAt ?? 0;
      if (entry.answeredAt < latestAnsweredAt)
        await AsyncStorage.removeItem(this.getStorageKey(entry));
      if (entry.answeredAt > latestAnsweredAt)
        this.saveEntry(isUnsent(entry) ? { ...entry, status: 'waiting' } : entry);
    }
  }

  /** Replaces the event's previous entry. */
  private saveEntry(entry: QueuedAnswer): void {
    const previous = this.findEntry(entry.event.id);
    this.setEntries([...this.entries.filter(other => other !== previous), entry]);
    AsyncStorage.setItem(this.getStorageKey(entry), JSON.stringify(entry)).catch(console.warn);
    if (previous && previous.answeredAt !== entry.answeredAt)
      AsyncStorage.removeItem(this.getStorageKey(previous)).catch(console.warn);
  }

  /** Includes `answeredAt`, so that one browser tab never deletes another's newer answer. */
  private getStorageKey({ event, answeredAt }: QueuedAnswer): string {
    return `${getKeyPrefix(this.options.userId)}${event.id}:${answeredAt}`;
  }

  private setEntries(entries: readonly QueuedAnswer[]): void {
    this.entries = entries;
    this.notifyListeners();
  }
}
