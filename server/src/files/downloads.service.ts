import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { MINUTE } from '@ripieno/contract/durations';
import type { FileInfo, FileLink } from '@ripieno/contract/files/schemas';
import { Callers } from '../platform/auth/caller.ts';
import { Database } from '../platform/database.ts';
import { Clock, fromNow } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { Signer } from '../platform/tokens.ts';
import { readOpenableFile } from './files.queries.ts';
import { Files } from './files.ts';
import type { Sendable } from './send-file.ts';

const LINK_LIFE = 15 * MINUTE;

interface LinkClaims {
  sub: string;
  sid: string;
  fileKey: string;
}

@Injectable()
export class DownloadsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly files: Files,
    private readonly signer: Signer,
    private readonly callers: Callers,
  ) {}

  info(me: User, fileKey: string): Promise<FileInfo> {
    return readOpenableFile(this.db, me.id, fileKey);
  }

  async open(me: User, fileKey: string): Promise<Sendable> {
    const { name, mime, kind } = await this.info(me, fileKey);
    return { path: this.files.pathOf(fileKey), name, mime, inline: kind !== 'document' };
  }

  async openThumbnail(me: User, fileKey: string): Promise<Sendable> {
    const { name } = await this.info(me, fileKey);
    const path = this.files.thumbnailPathOf(fileKey);
    return { path, name: `${name}.webp`, mime: 'image/webp', inline: true };
  }

  async link(me: User, sessionId: string, fileKey: string): Promise<FileLink> {
    await this.info(me, fileKey);
    const claims: LinkClaims = { sub: me.id, sid: sessionId, fileKey };
    const expiresAt = fromNow(this.clock, LINK_LIFE);
    const token = await this.signer.sign('file', claims, expiresAt);
    return { path: `/file-links/${token}`, expiresAt: expiresAt.toISOString() };
  }

  /** A link stands in for the header only: the sign-in and the permission must both still hold. */
  async openLink(token: string): Promise<Sendable> {
    const claims = await this.signer.verify<LinkClaims>('file', token);
    if (!claims) throw new Refusal('not_found');
    const { user } = await this.callers.ofSession(claims.sub, claims.sid);
    return this.open(user, claims.fileKey);
  }
}
