import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import type { FileStore } from './ports.ts';

async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Keeps files in a folder, which several servers may share. */
export function folderStore(folder: string): FileStore {
  const root = resolve(folder);
  const staging = join(root, 'staging');
  mkdirSync(staging, { recursive: true, mode: 0o700 });
  // Spread over 256 folders, so that none grows huge.
  const pathOf = (name: string): string => join(root, name.slice(0, 2), name);

  return {
    pathOf,
    remove: name => rm(pathOf(name), { force: true }),

    async stage(content) {
      const path = join(staging, randomUUID());
      const discard = (): Promise<void> => rm(path, { force: true });
      try {
        await writeFile(path, content, { mode: 0o600 });
      } catch (error) {
        await discard();
        throw error;
      }
      return {
        path,
        size: (await stat(path)).size,
        discard,
        async keepAs(name) {
          const parent = dirname(pathOf(name));
          if (await mkdir(parent, { recursive: true })) await flushToDisk(root);
          await flushToDisk(path);
          await rename(path, pathOf(name));
          await flushToDisk(parent);
        },
      };
    },

    async discardStaged(before) {
      for (const name of await readdir(staging)) {
        const path = join(staging, name);
        // An upload may finish between the listing and this look.
        const found = await stat(path).catch(() => undefined);
        if (found && found.mtime < before) await rm(path, { force: true });
      }
    },
  };
}
