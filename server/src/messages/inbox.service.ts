import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { MINUTE } from '@ripieno/contract/durations';
import type {
  InboxPage,
  InboxQuery,
  ReceivedFilePage,
  ReceivedFilesQuery,
} from '@ripieno/contract/messages/inbox';
import { markReadAbout } from '../notifications/notifications.queries.ts';
import { Database } from '../platform/database.ts';
import { Clock, fromNow } from '../platform/ports.ts';
import { publish, Realtime } from '../platform/realtime/realtime.ts';
import { listInbox, listReceivedFiles } from './inbox.queries.ts';
import { advanceMarks, markAllRead, markThreadRead } from './unread.queries.ts';

@Injectable()
export class InboxService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    realtime: Realtime,
  ) {
    realtime.route('inbox.changed', (_sql, { userId }) => [userId]);
  }

  list(me: User, query: InboxQuery): Promise<InboxPage> {
    return listInbox(this.db, me.id, query);
  }

  files(me: User, query: ReceivedFilesQuery): Promise<ReceivedFilePage> {
    return listReceivedFiles(this.db, me.id, query);
  }

  markRead(me: User, messageId: string, upTo: number): Promise<void> {
    return this.db.transaction(async tx => {
      await markThreadRead(tx, me.id, messageId, upTo, this.clock.now());
      await advanceMarks(tx, me.id, fromNow(this.clock, -MINUTE));
      await markReadAbout(tx, me.id, 'messageId', messageId);
      await publish(tx, { type: 'inbox.changed', userId: me.id });
    });
  }

  markAllRead(me: User, upTo: number): Promise<void> {
    return this.db.transaction(async tx => {
      await markAllRead(tx, me.id, upTo);
      await markReadAbout(tx, me.id, 'messageId');
      await publish(tx, { type: 'inbox.changed', userId: me.id });
    });
  }
}
