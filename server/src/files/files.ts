import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { cleanFileName } from '@ripieno/contract/files/names';
import type { FileInfo } from '@ripieno/contract/files/schemas';
import { FILE_KINDS, MEGABYTE, type FileKind } from '@ripieno/contract/files/terms';
import { Database, type Sql } from '../platform/database.ts';
import { Clock, FileStore, type FileContent, type StagedFile } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { SETTINGS, type Settings } from '../platform/settings.ts';
import { judgeType, nameForType } from './file-types.ts';
import { insertFile, lockStorage, lockUploads, markAttached, type Owner } from './files.queries.ts';
import { cleanPicture } from './pictures.ts';

interface NewFile extends Owner {
  name: string;
  content: FileContent;
}

interface Attaching extends Owner {
  fileKeys: string[];
  /** Any kind, unless given. */
  kinds?: readonly FileKind[];
}

const thumbnailName = (fileKey: string): string => `${fileKey}.thumbnail`;

/** How the other areas store and attach files. To let one go, they delete what refers to it. */
@Injectable()
export class Files {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly fileStore: FileStore,
    private readonly clock: Clock,
  ) {}

  /** Checks, cleans and keeps a file as the user's upload, which is then theirs to `attach`. */
  async store(sql: Sql, { name, content, ...owner }: NewFile): Promise<FileInfo> {
    const staged: StagedFile[] = [];
    const stage = async (bytes: FileContent): Promise<StagedFile> => {
      const file = await this.fileStore.stage(bytes);
      staged.push(file);
      return file;
    };
    try {
      const received = await stage(content);
      if (received.size === 0) throw new Refusal('file_empty', { name });
      const type = await judgeType(received.path, name);
      if (!type) throw new Refusal('file_type_refused', { name });

      const canBeCleaned = type.kind === 'image' || type.mime === 'image/tiff';
      const picture = canBeCleaned ? await cleanPicture(received.path, name) : undefined;
      const kept = picture ? await stage(picture.content) : received;
      const thumbnail = picture && (await stage(picture.thumbnail));
      const file: FileInfo = {
        fileKey: randomUUID(),
        name: cleanFileName(nameForType(name, type)),
        mime: type.mime,
        size: kept.size,
        kind: type.kind,
        width: picture?.width ?? null,
        height: picture?.height ?? null,
      };

      // The row comes first: the sweep finds a row without content, but not content without a row.
      const record = async (tx: Sql): Promise<void> => {
        await this.requireRoom(tx, owner, file.size);
        await insertFile(tx, file, owner, this.clock.now());
      };
      await (sql instanceof Database ? sql.transaction(record) : record(sql));
      await kept.keepAs(file.fileKey);
      await thumbnail?.keepAs(thumbnailName(file.fileKey));
      return file;
    } finally {
      await Promise.all(staged.map(file => file.discard()));
    }
  }

  /**
   * Call it in the transaction that refers to the files, with the keys that are new there. It gives
   * them in the order asked for. Someone else's key is `not_found`.
   */
  async attach(tx: Sql, attaching: Attaching): Promise<FileInfo[]> {
    const { fileKeys, kinds = FILE_KINDS, ...owner } = attaching;
    if (fileKeys.length === 0) return [];
    const uploads = await lockUploads(tx, owner, fileKeys);
    const byKey = new Map(uploads.map(({ file }) => [file.fileKey, file]));
    const files = fileKeys.map(key => {
      const file = byKey.get(key);
      if (!file) throw new Refusal('not_found');
      if (kinds.includes(file.kind)) return file;
      const isUncleaned = kinds.includes('image') && file.mime.startsWith('image/');
      throw new Refusal(isUncleaned ? 'picture_unreadable' : 'wrong_file_kind', {
        name: file.name,
      });
    });

    const moving = uploads.filter(({ ensembleId }) => ensembleId !== (owner.ensembleId ?? null));
    const bytes = moving.reduce((sum, { file }) => sum + file.size, 0);
    if (bytes > 0) await this.requireRoom(tx, owner, bytes);
    await markAttached(tx, owner, fileKeys);
    return files;
  }

  /** Where a file can be read. It checks no permission. */
  pathOf(fileKey: string): string {
    return this.fileStore.pathOf(fileKey);
  }

  thumbnailPathOf(fileKey: string): string {
    return this.pathOf(thumbnailName(fileKey));
  }

  async removeContent(fileKey: string): Promise<void> {
    await this.fileStore.remove(fileKey);
    await this.fileStore.remove(thumbnailName(fileKey));
  }

  private async requireRoom(tx: Sql, owner: Owner, bytes: number): Promise<void> {
    const [megabytes, refusal] = owner.ensembleId
      ? ([this.settings.ENSEMBLE_FILES_MB, 'ensemble_storage_full'] as const)
      : ([this.settings.ACCOUNT_FILES_MB, 'account_storage_full'] as const);
    const used = await lockStorage(tx, owner);
    if (used + bytes > megabytes * MEGABYTE) throw new Refusal(refusal, { megabytes });
  }
}
