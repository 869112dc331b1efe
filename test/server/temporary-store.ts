import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { folderStore } from '../../server/src/platform/folder-store.ts';

/** A file store in a temporary folder, which `drop` removes. */
export async function temporaryStore() {
  const folder = await mkdtemp(join(tmpdir(), 'ripieno-files-'));
  return {
    ...folderStore(folder),
    folder,
    drop: () => rm(folder, { recursive: true, force: true }),
  };
}
