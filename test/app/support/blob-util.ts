// react-native-blob-util's file system and downloads, on a temporary folder.
import { createWriteStream, existsSync, readdirSync, rmSync } from 'node:fs';
import * as files from 'node:fs/promises';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { pipeline } from 'node:stream/promises';

const root = `${tmpdir()}/ripieno-phone-${process.pid}`;
const dirs = { CacheDir: `${root}/cache`, DocumentDir: `${root}/documents` };

export const wipePhone = () => rmSync(root, { recursive: true, force: true });

async function download(path: string, url: string, headers) {
  await files.mkdir(dirs.CacheDir, { recursive: true });
  const response = await new Promise((resolve, reject) =>
    get(url, { headers, agent: false }, resolve).on('error', reject),
  );
  await pipeline(response, createWriteStream(path));
  return {
    info: () => ({ status: response.statusCode, headers: response.headers }),
    json: async () => JSON.parse(await files.readFile(path, 'utf8')),
  };
}

export const blobUtil = {
  ios: { excludeFromBackupKey: async () => {} },
  config: ({ path }) => ({
    fetch: (_method, url, headers) =>
      Object.assign(download(path, url, headers), { progress() {}, cancel() {} }),
  }),
  fs: {
    dirs,
    exists: async path => existsSync(path),
    mkdir: path => files.mkdir(path, { recursive: true }),
    unlink: path => files.rm(path, { recursive: true }),
    ls: async path => (existsSync(path) ? readdirSync(path) : []),
    mv: files.rename,
    cp: files.copyFile,
    async lstat(folder) {
      const described = (await files.readdir(folder)).map(async filename => ({
        filename,
        size: String((await files.stat(`${folder}/${filename}`)).size),
      }));
      return Promise.all(described);
    },
  },
};
