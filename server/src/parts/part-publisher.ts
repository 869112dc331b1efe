import { Injectable } from '@nestjs/common';
import { usersWith } from '../ensembles/access.ts';
import type { Sql } from '../platform/database.ts';
import { Notices } from '../platform/notices/notices.ts';
import { Clock } from '../platform/ports.ts';
import { publish, Realtime } from '../platform/realtime/realtime.ts';
import { Refusal } from '../platform/refusal.ts';
import { newPartsNotice } from './new-parts.notice.ts';
import * as queries from './publishing.queries.ts';

interface PartsTarget {
  ensembleId: string;
  pieceId: string;
  /** Is not told of their own change. */
  byUserId: string;
}

export interface NewPart {
  fileKey: string;
  roleIds: string[] | 'score';
  /** Empty stands for the name of each role. */
  label: string;
  pages: number;
}

const placementsOf = ({ roleIds, ...part }: NewPart): queries.Placement[] =>
  (roleIds === 'score' ? [null] : [...new Set(roleIds)]).map(roleId => ({ ...part, roleId }));

/** The one way in which parts reach players. */
@Injectable()
export class PartPublisher {
  constructor(
    private readonly notices: Notices,
    private readonly clock: Clock,
    realtime: Realtime,
  ) {
    realtime.route('music.changed', (sql, { ensembleId }) => usersWith(sql, ensembleId, 'member'));
  }

  /**
   * A part replaces the one with its role and label, and each player concerned gets one email.
   * The caller has checked the user's permission and attached the files.
   */
  async publish(tx: Sql, target: PartsTarget, parts: NewPart[]): Promise<void> {
    await queries.lockPiece(tx, target.pieceId);
    const placements = await queries.withLabels(tx, parts.flatMap(placementsOf));
    const clash = placements.find(({ clashes }) => clashes);
    if (clash) throw new Refusal('parts_clash', { label: clash.label });

    await this.tellPlayers(tx, target, () => this.place(tx, target, placements));
  }

  /** Puts `part` in the place of one of the piece's files, and leaves the other files alone. */
  async revise(tx: Sql, target: PartsTarget, fileKey: string, part: NewPart): Promise<void> {
    await queries.lockPiece(tx, target.pieceId);
    const revised = { pieceId: target.pieceId, fileKey };
    const placements = await queries.withLabels(tx, placementsOf(part));
    const label = await queries.findLabelInUse(tx, revised, placements);
    if (label !== undefined) throw new Refusal('parts_clash', { label });

    await this.tellPlayers(tx, target, async () => {
      await queries.refileParts(tx, revised, placements, this.clock.now());
      await this.place(tx, target, placements);
    });
  }

  /** Lets a role play from a part that was written for another. */
  async lend(tx: Sql, target: PartsTarget, partId: string, roleId: string): Promise<void> {
    await queries.lockPiece(tx, target.pieceId);
    await this.tellPlayers(tx, target, () =>
      queries.lendPart(tx, partId, roleId, this.clock.now()),
    );
  }

  private async place(
    tx: Sql,
    target: PartsTarget,
    placements: queries.Placement[],
  ): Promise<void> {
    await queries.handOverBorrowed(tx, target.pieceId, placements, this.clock.now());
    await queries.placeParts(tx, target, placements, this.clock.now());
  }

  /** Compares what each player holds before and after, so that nobody is told of nothing. */
  private async tellPlayers(
    tx: Sql,
    { ensembleId, pieceId, byUserId }: PartsTarget,
    change: () => Promise<void>,
  ): Promise<void> {
    const before = await queries.filesByPlayer(tx, pieceId);
    await change();
    const letters = [...(await queries.filesByPlayer(tx, pieceId))].flatMap(([to, held]) => {
      const had = before.get(to) ?? [];
      const fileKeys = held.filter(key => !had.includes(key));
      const replaces = had.some(key => !held.includes(key));
      const isNews = fileKeys.length > 0 && to !== byUserId;
      return isNews ? [{ to, payload: { pieceId, fileKeys, replaces } }] : [];
    });
    await this.notices.sendEach(tx, newPartsNotice, letters);
    await publish(tx, { type: 'music.changed', ensembleId });
  }
}
