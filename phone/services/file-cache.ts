import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { FileCache } from '../../app/services/device-files.ts';

/** Deleted at sign-out. On Android, only files under the cache directory can be shared. */
export const TEMPORARY_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/passing`;

// iOS takes a picture's path without an extension to mean a PNG, and looks for that instead.
const WHOLE = '.file';

let downloads = 0;

export async function removePath(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) await BlobUtil.fs.unlink(path);
}

/** Files in one of the app's folders. A download takes its name only once it is whole. */
export function folderCache(folder: string): FileCache {
  const { fs } = BlobUtil;
  const pathOf = (key: string): string => `${folder}/${key.replace(/[^\w-]/g, '_')}${WHOLE}`;
  const uriOf = (key: string): string => `file://${encodeURI(pathOf(key))}`;

  async function keep(arrived: string, key: string): Promise<void> {
    // It rejects when the folder is there; any other fault shows in the move.
    await fs.mkdir(folder).catch(() => {});
    if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(folder);
    if (!(await fs.exists(pathOf(key)))) await fs.mv(arrived, pathOf(key));
  }

  return {
    find: async key => ((await fs.exists(pathOf(key))) ? uriOf(key) : null),
    remove: key => removePath(pathOf(key)),
    clear: () => removePath(folder),

    carrierInto: key => async request => {
      // Where the system clears up, should the app be killed meanwhile.
      const path = `${fs.dirs.CacheDir}/arriving-${++downloads}`;
      const task = BlobUtil.config({ path }).fetch('GET', request.url, request.headers);
      void task.progress((received, total) => request.onProgress(Math.max(0, received / total)));
      request.signal.addEventListener('abort', () => void task.cancel());
      try {
        const response = await task;
        const { status, headers } = response.info();
        if (status !== 200) return { status, data: await response.json() };
        // A Wi-Fi portal's page is not the file.
        const type = new Headers(headers as Record<string, string>).get('content-type');
        if (type?.startsWith('text/html')) return { status: 0, data: null };
        await keep(path, key);
        return { status, data: uriOf(key) };
      } finally {
        await removePath(path);
      }
    },

    async list() {
      const entries = (await fs.exists(folder)) ? await fs.lstat(folder) : [];
      return entries.map(({ filename, size }) => ({
        key: filename.slice(0, -WHOLE.length),
        size: Number(size),
      }));
    },
  };
}
