import { Injectable, StreamableFile } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type { JoinLink, JoinTarget } from '@ripieno/contract/ensembles/requests';
import { screenPath } from '@ripieno/contract/screen-paths';
import { token as tokenSchema } from '@ripieno/contract/values';
import QRCode from 'qrcode';
import { requireStanding } from '../ensembles/access.ts';
import { Database } from '../platform/database.ts';
import { Links } from '../platform/links.ts';
import { Refusal } from '../platform/refusal.ts';
import { randomToken } from '../platform/tokens.ts';
import { findByJoinToken, readJoinToken, saveJoinToken } from './join-links.queries.ts';

/** Pixels for each module: sharp when it fills a printed page. */
const PRINT_SCALE = 24;

@Injectable()
export class JoinLinksService {
  constructor(
    private readonly db: Database,
    private readonly links: Links,
  ) {}

  async follow(token: string): Promise<JoinTarget> {
    const target = tokenSchema.safeParse(token).success && (await findByJoinToken(this.db, token));
    if (!target) throw new Refusal('join_link_gone');
    return target;
  }

  async read(me: User, ensembleId: string): Promise<JoinLink> {
    await requireStanding(this.db, me.id, 'ensembles', ensembleId, 'admin');
    return this.describe(await readJoinToken(this.db, ensembleId));
  }

  async picture(me: User, ensembleId: string): Promise<StreamableFile> {
    const { link } = await this.read(me, ensembleId);
    if (!link) throw new Refusal('not_found');
    return new StreamableFile(await QRCode.toBuffer(link.url, { scale: PRINT_SCALE }), {
      type: 'image/png',
      disposition: 'attachment; filename="join.png"',
    });
  }

  /** Ends the earlier link, if there was one. */
  renew(me: User, ensembleId: string): Promise<JoinLink> {
    return this.replace(me, ensembleId, randomToken());
  }

  revoke(me: User, ensembleId: string): Promise<JoinLink> {
    return this.replace(me, ensembleId, null);
  }

  private async replace(me: User, ensembleId: string, token: string | null): Promise<JoinLink> {
    await requireStanding(this.db, me.id, 'ensembles', ensembleId, 'admin');
    await saveJoinToken(this.db, ensembleId, token);
    return this.describe(token);
  }

  private describe(token: string | null): JoinLink {
    if (!token) return { link: null };
    const url = this.links.screen(screenPath.joinLink(token));
    const { size, data } = QRCode.create(url).modules;
    const squares = Array.from(data, (isDark, index) =>
      isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
    );
    return { link: { url, qrCode: { size, path: squares.join('') } } };
  }
}
