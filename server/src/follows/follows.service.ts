import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { DAY } from '@ripieno/contract/durations';
import type {
  FollowerPage,
  FollowerQuery,
  FollowList,
  SearchResults,
} from '@ripieno/contract/social/follows';
import { SOCIAL_LIMITS } from '@ripieno/contract/social/terms';
import { lockUsers } from '../accounts/users.queries.ts';
import { isEnsemblePublic } from '../ensembles/ensembles.queries.ts';
import { Allowances, type Allowance } from '../platform/allowances.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Notices } from '../platform/notices/notices.ts';
import { Clock } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { isNameKnown } from '../profiles/known-names.queries.ts';
import { followRequestNotice } from './follow-request.notice.ts';
import * as queries from './follows.queries.ts';
import { searchEnsembles, searchMusicians } from './search.queries.ts';

/** Per pair of users, since each request sends an email. */
const REQUEST_RATE_LIMIT: Allowance = { limit: 3, per: DAY, refusal: 'too_many_follow_requests' };

@Injectable()
export class FollowsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notices: Notices,
    private readonly allowances: Allowances,
  ) {}

  async searchNetwork(me: User, searchText: string): Promise<SearchResults> {
    const [ensembles, musicians] = await Promise.all([
      searchEnsembles(this.db, searchText),
      searchMusicians(this.db, me.id, searchText),
    ]);
    return { ensembles, musicians };
  }

  async listFollows(me: User): Promise<FollowList> {
    return { follows: await queries.listFollows(this.db, me.id) };
  }

  followUser(me: User, userId: string): Promise<void> {
    return this.db.transaction(async tx => {
      await lockUsers(tx, [me.id, userId]);
      const { isPrivate } = await queries.readFollowableUser(tx, me.id, userId);
      const followId = await this.addFollow(tx, {
        followerId: me.id,
        userId,
        approved: !isPrivate,
        isNameKnown: !isPrivate || (await isNameKnown(tx, me.id, userId, this.clock.now())),
      });
      if (!followId || !isPrivate) return;
      await this.allowances.spend(tx, REQUEST_RATE_LIMIT, `${me.id} ${userId}`);
      await this.notices.send(tx, followRequestNotice, [userId], { followId });
    });
  }

  followEnsemble(me: User, ensembleId: string): Promise<void> {
    return this.db.transaction(async tx => {
      if (!(await isEnsemblePublic(tx, ensembleId))) throw new Refusal('not_found');
      await lockUsers(tx, [me.id]);
      await this.addFollow(tx, {
        followerId: me.id,
        ensembleId,
        approved: true,
        isNameKnown: true,
      });
    });
  }

  deleteFollow(me: User, targetId: string): Promise<void> {
    return queries.deleteFollow(this.db, me.id, targetId);
  }

  listFollowers(me: User, query: FollowerQuery): Promise<FollowerPage> {
    return queries.listFollowers(this.db, me.id, query);
  }

  approveFollower(me: User, followerId: string): Promise<void> {
    return queries.approveFollow(this.db, followerId, me.id);
  }

  removeFollower(me: User, followerId: string): Promise<void> {
    return queries.deleteFollow(this.db, followerId, me.id);
  }

  private async addFollow(tx: Sql, follow: queries.NewFollow): Promise<string | undefined> {
    const followId = await queries.insertFollow(tx, follow, this.clock.now());
    const limit = SOCIAL_LIMITS.follows;
    if ((await queries.countFollows(tx, follow.followerId)) > limit)
      throw new Refusal('too_many_follows', { limit });
    return followId;
  }
}
