import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { reviewFiling, type Entry } from '@ripieno/contract/filing/review';
import type { Confirmation, DraftFile } from '@ripieno/contract/filing/schemas';
import { requireStanding } from '../ensembles/access.ts';
import type { Owner } from '../files/files.queries.ts';
import { Files } from '../files/files.ts';
import { PartPublisher, type NewPart } from '../parts/part-publisher.ts';
import { lockPiece } from '../parts/publishing.queries.ts';
import { Pdfs } from '../pdf/pdfs.ts';
import { Database, type Sql } from '../platform/database.ts';
import { Refusal } from '../platform/refusal.ts';
import { deleteFiles, listFiles, lockFiles } from './filing.queries.ts';
import { readBand } from './reading.queries.ts';

async function filesAsSeen(sql: Sql, pieceId: string, seen: Confirmation): Promise<DraftFile[]> {
  const files = await listFiles(sql, pieceId);
  const revisions = new Map(seen.files.map(({ id, revision }) => [id, revision]));
  if (files.some(({ state }) => state === 'reading')) throw new Refusal('still_reading');
  if (
    files.length !== revisions.size ||
    files.some(file => revisions.get(file.id) !== file.revision)
  )
    throw new Refusal('filing_changed');
  return files;
}

const nameOf = ({ part, roles }: Entry): string =>
  part.label || roles.map(role => role.name).join(', ');

const asPart = ({ part }: Entry, fileKey: string): NewPart => ({
  fileKey,
  roleIds: part.fate === 'score' ? 'score' : part.roleIds,
  label: part.label,
  pages: part.lastPage - part.firstPage + 1,
});

/** Turns a reviewed draft into parts: all of it, or nothing. */
@Injectable()
export class ConfirmationService {
  constructor(
    private readonly db: Database,
    private readonly files: Files,
    private readonly pdfs: Pdfs,
    private readonly publisher: PartPublisher,
  ) {}

  async confirm(me: User, pieceId: string, seen: Confirmation): Promise<void> {
    const { ensembleId } = await requireStanding(
      this.db,
      me.id,
      'library_pieces',
      pieceId,
      'organizer',
    );
    const files = await filesAsSeen(this.db, pieceId, seen);
    const { title, roles } = await readBand(this.db, pieceId);
    const { entries } = reviewFiling(files, roles, []);
    const clash = entries.find(({ outcome }) => outcome === 'clash');
    if (clash) throw new Refusal('parts_clash', { label: nameOf(clash) || title });
    const ready = entries.filter(({ outcome }) => outcome === 'ready');
    if (ready.length === 0) throw new Refusal('nothing_to_file');

    // Cutting is too slow for the transaction. If that then fails, the sweep takes the new files.
    const owner = { userId: me.id, ensembleId };
    const whole: NewPart[] = [];
    const cut: NewPart[] = [];
    for (const file of files) {
      const own = ready.filter(entry => entry.file === file);
      if (file.parts.length === 1) whole.push(...own.map(entry => asPart(entry, file.fileKey)));
      else if (own.length > 0) cut.push(...(await this.cutOut(file, own, title, owner)));
    }

    await this.db.transaction(async tx => {
      await requireStanding(tx, me.id, 'library_pieces', pieceId, 'organizer');
      await lockPiece(tx, pieceId);
      await lockFiles(tx, pieceId);
      await filesAsSeen(tx, pieceId, seen);
      await this.files.attach(tx, { ...owner, fileKeys: cut.map(part => part.fileKey) });
      await this.publisher.publish(tx, { ensembleId, pieceId, byUserId: me.id }, [
        ...whole,
        ...cut,
      ]);
      await deleteFiles(tx, pieceId);
    });
  }

  private cutOut(
    file: DraftFile,
    entries: Entry[],
    title: string,
    owner: Owner,
  ): Promise<NewPart[]> {
    const ranges = entries.map(entry => ({ ...entry.part, entry }));
    return this.pdfs.split(file.fileKey, ranges, async ({ entry }, content) => {
      const name = `${[title, nameOf(entry)].filter(Boolean).join(' - ').replace(/[/\\]/g, '-')}.pdf`;
      return asPart(entry, (await this.files.store(this.db, { ...owner, name, content })).fileKey);
    });
  }
}
