import { execFile } from 'node:child_process';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readdir, rename } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import type { Sql } from '../platform/database.ts';
import { folderStore } from '../platform/folder-store.ts';
import { readSettings } from '../platform/settings.ts';
import { CommandError, type HostCommand } from './command.ts';

/** A stored file's path within its directory. The name starts with the file's key. */
const STORED_FILE_PATH = /^[\da-f]{2}[/\\](?<name>[\da-f-]{36}.*)$/;
const KEY_LENGTH = 36;

async function listStoredFiles(directory: string): Promise<string[]> {
  const paths = await readdir(directory, { recursive: true });
  return paths.flatMap(path => STORED_FILE_PATH.exec(path)?.groups?.name ?? []);
}

/** Stored files are immutable, so a name that exists in `targetDirectory` is up to date. */
async function copyNewFiles(sourceDirectory: string, targetDirectory: string): Promise<void> {
  const names = await listStoredFiles(sourceDirectory);
  const [source, target] = [folderStore(sourceDirectory), folderStore(targetDirectory)];
  for (const name of names) {
    if (existsSync(target.pathOf(name))) continue;
    try {
      const staged = await target.stage(readChunks(source.pathOf(name)));
      await staged.keepAs(name);
    } catch (error) {
      // The server may have deleted the file since the listing.
      if (existsSync(source.pathOf(name))) throw error;
    }
  }
}

/** Opens the file on first read, so that an error rejects the reader instead of going unhandled. */
async function* readChunks(path: string): AsyncIterable<Buffer> {
  yield* createReadStream(path);
}

async function deleteFilesExcept(directory: string, retainedKeys: Set<string>): Promise<void> {
  const store = folderStore(directory);
  for (const name of await listStoredFiles(directory))
    if (!retainedKeys.has(name.slice(0, KEY_LENGTH))) await store.remove(name);
}

async function dumpDatabase(databaseUrl: string, outputPath: string): Promise<void> {
  // The password goes in the environment, since other users can read a process's arguments.
  const url = new URL(databaseUrl);
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  };
  url.password = '';
  const options = ['--format=custom', `--file=${outputPath}`, `--dbname=${url.href}`];
  await promisify(execFile)('pg_dump', options, { env }).catch((error: Error) => {
    throw new CommandError(
      `${error.message.trim()}\nA backup needs pg_dump on PATH, in PostgreSQL's version or a later one.`,
    );
  });
}

const listFileKeys = (sql: Sql): Promise<string[]> => sql.column('SELECT key FROM files');

export const createBackup: HostCommand = {
  takes: ['DIRECTORY'],
  summary: 'Copy the database and the files into DIRECTORY, or update the backup there',
  async run(db, directory) {
    const { DATABASE_URL, FILES_DIR } = readSettings(process.env);
    const filesDirectory = join(directory, 'files');
    const dumpPath = join(directory, 'database.dump');
    if (resolve(filesDirectory) === resolve(FILES_DIR))
      throw new CommandError(`${filesDirectory} is FILES_DIR itself. Choose another DIRECTORY.`);
    process.umask(0o077);
    await mkdir(directory, { recursive: true });

    // Copying before and after the dump covers files that are deleted or uploaded while it runs.
    await copyNewFiles(FILES_DIR, filesDirectory);
    const keysBeforeDump = await listFileKeys(db);
    await dumpDatabase(DATABASE_URL, `${dumpPath}.partial`);
    const keysAfterDump = await listFileKeys(db);
    const attachedKeys = await db.column('SELECT key FROM files WHERE attached');
    await copyNewFiles(FILES_DIR, filesDirectory);

    // The previous backup stays complete until this rename.
    await rename(`${dumpPath}.partial`, dumpPath);
    await deleteFilesExcept(filesDirectory, new Set([...keysBeforeDump, ...keysAfterDump]));

    const backupStore = folderStore(filesDirectory);
    const missingKeys = attachedKeys.filter(key => !existsSync(backupStore.pathOf(key)));
    if (missingKeys.length > 0)
      throw new CommandError(
        `The backup in ${directory} is incomplete. Files missing from ${FILES_DIR}: ${missingKeys.length}, such as ${missingKeys[0]}.`,
      );
    return `The backup in ${directory} is complete. Files: ${keysAfterDump.length}.`;
  },
};
