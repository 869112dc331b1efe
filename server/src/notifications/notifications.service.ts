import { Injectable } from '@nestjs/common';
import type {
  Alert,
  ListedNotification,
  MarkReadInput,
  NotificationPage,
  NotificationSettings,
  PrefChange,
} from '@ripieno/contract/accounts/notification-schemas';
import type { User } from '@ripieno/contract/accounts/schemas';
import { DAY } from '@ripieno/contract/durations';
import { Database } from '../platform/database.ts';
import { Jobs } from '../platform/jobs.ts';
import { Letters } from '../platform/notices/letters.ts';
import { noticeNamed, toRecipient } from '../platform/notices/notice.ts';
import { findRecipient } from '../platform/notices/notices.queries.ts';
import { toPage } from '../platform/paging.ts';
import { Clock, fromNow } from '../platform/ports.ts';
import { Realtime } from '../platform/realtime/realtime.ts';
import * as queries from './notifications.queries.ts';

// Small, since each line is composed by a query of its own.
const PAGE_SIZE = 10;
const LISTED_FOR = 60 * DAY;

@Injectable()
export class NotificationsService {
  constructor(
    private readonly db: Database,
    private readonly letters: Letters,
    clock: Clock,
    jobs: Jobs,
    realtime: Realtime,
  ) {
    realtime.route('notification.new', (_sql, { userId }) => [userId]);
    const sweep = (): Promise<void> =>
      queries.deleteNotificationsBefore(db, fromNow(clock, -LISTED_FOR));
    jobs.define('sweep_notifications', sweep, { cron: '30 3 * * *' });
  }

  async list(me: User, before: number): Promise<NotificationPage> {
    const notifications: ListedNotification[] = [];
    let next: number | null = before;
    while (next !== null && notifications.length < PAGE_SIZE) {
      const rows = await queries.listBefore(this.db, me.id, next, PAGE_SIZE + 1);
      const [page, cursor] = toPage(rows, PAGE_SIZE, row => row.serial);
      notifications.push(...(await this.composeNotifications(me, page)));
      next = cursor;
    }
    return { notifications, next };
  }

  /** What a running app shows for an id that came through its socket. */
  async alert(me: User, id: string): Promise<Alert> {
    const stored = await queries.findNotification(this.db, me.id, id);
    const recipient = stored && (await findRecipient(this.db, me.id, noticeNamed(stored.notice)));
    const [alert = null] =
      stored && recipient?.wantsPush ? await this.composeNotifications(me, [stored]) : [];
    return { alert };
  }

  markRead(me: User, which: MarkReadInput): Promise<void> {
    return queries.markRead(this.db, me.id, which);
  }

  async settings(me: User): Promise<NotificationSettings> {
    return { prefs: await queries.listPrefs(this.db, me.id) };
  }

  changeSetting(me: User, change: PrefChange): Promise<void> {
    return queries.savePref(this.db, me.id, change);
  }

  /** Omits and deletes each notification whose notice composes to null. */
  private async composeNotifications(
    me: User,
    stored: queries.StoredNotification[],
  ): Promise<ListedNotification[]> {
    const recipient = toRecipient(me);
    const worded = await Promise.all(
      stored.map(async ({ serial, isRead, createdAt, ...unwritten }) => {
        const brief = await this.letters.inBrief(unwritten, recipient);
        return brief && { ...brief, serial, isRead, createdAt };
      }),
    );
    const lapsed = stored.filter((_, index) => !worded[index]).map(({ letterId }) => letterId);
    if (lapsed.length > 0) await queries.deleteNotifications(this.db, lapsed);
    return worded.filter(notification => notification !== null);
  }
}
