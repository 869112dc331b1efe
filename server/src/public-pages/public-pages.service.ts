import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type { PostPage } from '@ripieno/contract/social/posts';
import type { PublicEventList, PublicPage } from '@ripieno/contract/social/public-pages';
import { Files } from '../files/files.ts';
import type { Sendable } from '../files/send-file.ts';
import { Database } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { listPostsByAuthor, readPost } from '../posts/posts.queries.ts';
import {
  listFollowedConcerts,
  listPublicEvents,
  readPublicEnsemble,
} from './public-pages.queries.ts';

const ANONYMOUS_VIEWER = null;

@Injectable()
export class PublicPagesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly files: Files,
  ) {}

  async readPage(ensembleId: string): Promise<PublicPage> {
    const ensemble = await readPublicEnsemble(this.db, ensembleId);
    const events = await listPublicEvents(this.db, ensembleId, this.clock.now());
    return { ...ensemble, events };
  }

  listNews(ensembleId: string, before: number): Promise<PostPage> {
    return listPostsByAuthor(this.db, ANONYMOUS_VIEWER, ensembleId, before);
  }

  async openNewsThumbnail(postId: string): Promise<Sendable> {
    const { picture } = await readPost(this.db, ANONYMOUS_VIEWER, postId);
    if (!picture) throw new Refusal('not_found');
    const path = this.files.thumbnailPathOf(picture.fileKey);
    return { path, name: `${postId}.webp`, mime: 'image/webp', inline: true };
  }

  async listFollowedConcerts(me: User): Promise<PublicEventList> {
    return { events: await listFollowedConcerts(this.db, me.id, this.clock.now()) };
  }
}
