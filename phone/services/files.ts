import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { DeviceFiles } from '../../app/services/device-files.ts';
import { folderCache, removePath, TEMPORARY_DIRECTORY } from './file-cache.ts';
import { filePickers, removeImagePickerCopies } from './file-pickers.ts';

const { fs } = BlobUtil;
/** File systems take 255 bytes, and a letter may need three. */
const NAME_LENGTH = 85;

export const phoneFiles: DeviceFiles = {
  ...filePickers,
  persistent: folderCache(`${fs.dirs.DocumentDir}/kept`),
  temporary: {
    ...folderCache(`${TEMPORARY_DIRECTORY}/files`),
    async clear() {
      await removePath(TEMPORARY_DIRECTORY);
      await removeImagePickerCopies();
    },
  },

  async save(uri, { name, mime }) {
    // The share sheet shows a file under its name on disk.
    const folder = `${TEMPORARY_DIRECTORY}/shared-${Date.now()}`;
    const fileName = [...name.replaceAll('/', '-')].slice(-NAME_LENGTH).join('');
    await fs.mkdir(folder);
    await fs.cp(decodeURI(uri.replace('file://', '')), `${folder}/${fileName}`);
    const url = `file://${encodeURI(folder)}/${encodeURIComponent(fileName)}`;
    await Share.open({ url, type: mime, failOnCancel: false });
  },
};
