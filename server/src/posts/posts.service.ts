import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { DAY } from '@ripieno/contract/durations';
import type { FeedPost, PostContent, PostInput, PostPage } from '@ripieno/contract/social/posts';
import { SOCIAL_LIMITS, type ReactionKind } from '@ripieno/contract/social/terms';
import { requireStanding } from '../ensembles/access.ts';
import { isEnsemblePublic } from '../ensembles/ensembles.queries.ts';
import { Files } from '../files/files.ts';
import { Allowances, type Allowance } from '../platform/allowances.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import * as queries from './posts.queries.ts';

const POST_RATE_LIMIT: Allowance = {
  limit: SOCIAL_LIMITS.postsPerDay,
  per: DAY,
  refusal: 'too_many_posts',
};

async function requireManagedPost(sql: Sql, me: User, postId: string): Promise<FeedPost> {
  const post = await queries.readPost(sql, me.id, postId);
  if (!post.canManage) throw new Refusal('author_only');
  return post;
}

@Injectable()
export class PostsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly files: Files,
    private readonly allowances: Allowances,
  ) {}

  listFeed(me: User, before: number): Promise<PostPage> {
    return queries.listFeed(this.db, me.id, before);
  }

  listPostsByAuthor(me: User, authorId: string, before: number): Promise<PostPage> {
    return queries.listPostsByAuthor(this.db, me.id, authorId, before);
  }

  readPost(me: User, postId: string): Promise<FeedPost> {
    return queries.readPost(this.db, me.id, postId);
  }

  createPost(me: User, input: PostInput): Promise<FeedPost> {
    const ensembleId = input.authorId === me.id ? undefined : input.authorId;
    const owner = { userId: me.id, ensembleId };
    return this.db.transaction(async tx => {
      if (ensembleId) {
        await requireStanding(tx, me.id, 'ensembles', ensembleId, 'organizer');
        if (!(await isEnsemblePublic(tx, ensembleId))) throw new Refusal('ensemble_not_public');
      }
      await this.allowances.spend(tx, POST_RATE_LIMIT, me.id);
      if (input.pictureKey)
        await this.files.attach(tx, { ...owner, fileKeys: [input.pictureKey], kinds: ['image'] });
      const { id } = await queries.upsertPost(tx, owner, input, this.clock.now());
      return queries.readPost(tx, me.id, id);
    });
  }

  updatePost(me: User, postId: string, content: PostContent): Promise<FeedPost> {
    return this.db.transaction(async tx => {
      const post = await requireManagedPost(tx, me, postId);
      if (content.pictureKey && content.pictureKey !== post.picture?.fileKey) {
        await this.files.attach(tx, {
          userId: me.id,
          ensembleId: post.authorType === 'ensemble' ? post.authorId : undefined,
          fileKeys: [content.pictureKey],
          kinds: ['image'],
        });
      }
      await queries.updatePost(tx, postId, content, this.clock.now());
      return queries.readPost(tx, me.id, postId);
    });
  }

  async deletePost(me: User, postId: string): Promise<void> {
    await requireManagedPost(this.db, me, postId);
    await queries.deletePost(this.db, postId);
  }

  async setReaction(me: User, postId: string, kind: ReactionKind | null): Promise<FeedPost> {
    await this.readPost(me, postId);
    if (kind) await queries.upsertReaction(this.db, me.id, postId, kind);
    else await queries.deleteReaction(this.db, me.id, postId);
    return this.readPost(me, postId);
  }
}
