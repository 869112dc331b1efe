import {
  Inject,
  Injectable,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { SECOND } from '@ripieno/contract/durations';
import type { LiveEvent } from '@ripieno/contract/realtime';
import pg from 'pg';
import { PLANNER_SETTINGS, Sql, TCP_KEEPALIVE } from '../database.ts';
import { logError } from '../logging.ts';
import { SETTINGS, type Settings } from '../settings.ts';
import { Sockets } from './sockets.ts';

type Audience<Event> = (sql: Sql, event: Event) => Promise<string[]> | string[];

/** Reaches every server when the transaction commits. */
export async function publish(tx: Sql, ...events: LiveEvent[]): Promise<void> {
  await tx.run(`SELECT pg_notify('live', event) FROM unnest($1::text[]) event`, [
    events.map(event => JSON.stringify(event)),
  ]);
}

/** Hands what any server publishes to those users on this server who may see it now. */
@Injectable()
export class Realtime implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly audiences = new Map<string, Audience<LiveEvent>>();
  private listener?: pg.Client;
  private retry?: NodeJS.Timeout;
  private stopping = false;

  constructor(
    private readonly sockets: Sockets,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** Says which users get one type of event. Call it from a provider's constructor. */
  route<Type extends LiveEvent['type']>(
    type: Type,
    audience: Audience<LiveEvent & { type: Type }>,
  ): void {
    this.audiences.set(type, audience as Audience<LiveEvent>);
  }

  onApplicationBootstrap(): Promise<void> {
    return this.listen();
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.stopping = true;
    clearTimeout(this.retry);
    await this.listener?.end();
  }

  private async listen(): Promise<void> {
    const logFailure = (error: Error): void => logError('Realtime', 'Listener failed', error);
    this.listener = new pg.Client({
      connectionString: this.settings.DATABASE_URL,
      ...TCP_KEEPALIVE,
      pipeline: true,
    });
    // Audiences are read on this connection, so that events do not queue behind requests for the pool.
    const sql = new Sql(this.listener);
    this.listener.on('error', logFailure);
    this.listener.on(
      'notification',
      notification => void this.deliver(sql, notification).catch(logFailure),
    );
    this.listener.once('end', () => {
      if (!this.stopping)
        this.retry = setTimeout(() => void this.listen().catch(logFailure), SECOND);
    });
    await this.listener.connect();
    await this.listener.query(`${PLANNER_SETTINGS}; LISTEN live; LISTEN access_ended`);
    // Whatever was published while nobody listened is lost. Clients refetch when they reconnect.
    this.sockets.dropAll();
  }

  private async deliver(sql: Sql, { channel, payload }: pg.Notification): Promise<void> {
    if (!payload || this.sockets.isEmpty) return;
    if (channel === 'access_ended') {
      const { userId, sessionId } = JSON.parse(payload) as { userId: string; sessionId?: string };
      return this.sockets.signOut(userId, sessionId);
    }
    const event = JSON.parse(payload) as LiveEvent;
    const userIds = await this.audiences.get(event.type)?.(sql, event);
    this.sockets.send(userIds ?? [], payload);
  }
}
