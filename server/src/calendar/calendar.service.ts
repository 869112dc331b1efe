import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { DAY } from '@ripieno/contract/durations';
import type { CalendarLink } from '@ripieno/contract/schedule/events';
import { Database } from '../platform/database.ts';
import { Links } from '../platform/links.ts';
import { Clock, fromNow } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import * as queries from './calendar.queries.ts';
import { writeFeed } from './feed.ts';

const HISTORY = 365 * DAY;
const TOKEN_SHAPE = /^[\w-]+$/;

interface Feed {
  etag: string;
  write(): Promise<string>;
}

@Injectable()
export class CalendarService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly links: Links,
  ) {}

  async link(me: User): Promise<CalendarLink> {
    return this.linkTo(await queries.readToken(this.db, me.id));
  }

  async regenerate(me: User): Promise<CalendarLink> {
    return this.linkTo(await queries.replaceToken(this.db, me.id));
  }

  async openFeed(token: string): Promise<Feed> {
    if (!TOKEN_SHAPE.test(token)) throw new Refusal('not_found');
    const since = fromNow(this.clock, -HISTORY);
    const { userId, language, fingerprint } = await queries.readSubscriber(this.db, token, since);
    return {
      etag: `"${fingerprint}"`,
      write: async () =>
        writeFeed(await queries.listFeedEvents(this.db, userId, since), language, this.links),
    };
  }

  private linkTo({ token }: { token: string }): CalendarLink {
    return { url: this.links.route(`/calendar/${token}.ics`) };
  }
}
