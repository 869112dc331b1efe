import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { DAY } from '@ripieno/contract/durations';
import type {
  AnnouncementInput,
  OwnAnnouncement,
  OwnAnnouncementList,
} from '@ripieno/contract/places/announcements';
import type { ListedAnnouncements } from '@ripieno/contract/places/map';
import { PLACE_LIMITS } from '@ripieno/contract/places/terms';
import { Database, type Sql } from '../platform/database.ts';
import { Clock, fromNow } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { setPrivate } from '../profiles/profiles.queries.ts';
import {
  countOwn,
  deleteAnnouncement,
  findProfilePlace,
  insertAnnouncement,
  listListed,
  listOwn,
  updateAnnouncement,
  updateState,
} from './announcements.queries.ts';

@Injectable()
export class AnnouncementsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async listOwn(me: User): Promise<OwnAnnouncementList> {
    return { announcements: await listOwn(this.db, me.id) };
  }

  async listBy(me: User, userId: string): Promise<ListedAnnouncements> {
    return { announcements: await listListed(this.db, me.id, userId, this.clock.now()) };
  }

  create(me: User, input: AnnouncementInput): Promise<OwnAnnouncement> {
    return this.save(me, input, async (tx, placed) => {
      const limit = PLACE_LIMITS.announcements;
      if ((await countOwn(tx, me.id)) >= limit)
        throw new Refusal('too_many_announcements', { limit });
      return insertAnnouncement(tx, me.id, placed, this.clock.now(), this.nextExpiry());
    });
  }

  edit(me: User, id: string, input: AnnouncementInput): Promise<OwnAnnouncement> {
    return this.save(me, input, (tx, placed) => updateAnnouncement(tx, me.id, id, placed));
  }

  setActive(me: User, id: string, active: boolean): Promise<OwnAnnouncement> {
    return updateState(this.db, me.id, id, { active });
  }

  renew(me: User, id: string): Promise<OwnAnnouncement> {
    return updateState(this.db, me.id, id, { active: true, expiresAt: this.nextExpiry() });
  }

  delete(me: User, id: string): Promise<void> {
    return deleteAnnouncement(this.db, me.id, id);
  }

  private save(
    me: User,
    input: AnnouncementInput,
    write: (tx: Sql, placed: AnnouncementInput) => Promise<OwnAnnouncement>,
  ): Promise<OwnAnnouncement> {
    return this.db.transaction(async tx => {
      if (input.makeProfilePublic) await setPrivate(tx, me.id, false);
      const home = input.lat === undefined && (await findProfilePlace(tx, me.id));
      return write(tx, { ...home, ...input });
    });
  }

  private nextExpiry(): Date {
    return fromNow(this.clock, PLACE_LIMITS.announcementDays * DAY);
  }
}
