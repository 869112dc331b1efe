import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import type { DeviceFiles, LocalFile } from '../../app/services/device-files.ts';
import { removePath, TEMPORARY_DIRECTORY } from './file-cache.ts';

const DOCUMENTS = {
  pdf: [types.pdf],
  recording: [types.audio, types.video],
  table: [types.csv, types.plainText, types.xls, types.xlsx].flat(),
};

// Android sends no part without a type. The server judges the content itself.
const local = (uri: string, name: string, size: number | null): LocalFile => ({
  name,
  size,
  body: { uri, name, type: 'application/octet-stream' },
});

let pickedFileCount = 0;

/** Moves a picker's copy at `uri` to where a sign-out deletes it, and returns the new URI. */
async function moveToTemporaryDirectory(uri: string): Promise<string> {
  const directory = `${TEMPORARY_DIRECTORY}/picked-${Date.now()}-${++pickedFileCount}`;
  const path = `${directory}/upload.file`;
  await BlobUtil.fs.mkdir(directory);
  await BlobUtil.fs.mv(decodeURIComponent(uri.replace('file://', '')), path);
  return `file://${encodeURI(path)}`;
}

/** The picker's own address may lapse while the file waits its turn, or a retry. */
async function copied({ uri, name, size }: DocumentPickerResponse): Promise<LocalFile> {
  // Android cannot copy an empty file. The server refuses it with a message that says so.
  if (size === 0) return local(uri, name ?? 'file', size);
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'upload.file' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return local(await moveToTemporaryDirectory(copy.localUri), name ?? 'file', size);
}

/** On Android, the image picker leaves copies in the cache directory besides the one it returns. */
export async function removeImagePickerCopies(): Promise<void> {
  const { CacheDir } = BlobUtil.fs.dirs;
  for (const fileName of await BlobUtil.fs.ls(CacheDir)) {
    if (fileName.startsWith('rn_image_picker_lib_temp_'))
      await removePath(`${CacheDir}/${fileName}`);
  }
}

export const filePickers: Pick<DeviceFiles, 'pickDocuments' | 'pickMedia'> = {
  async pickDocuments({ only, multiple = false } = {}) {
    try {
      const type = only ? DOCUMENTS[only] : [types.allFiles];
      return await Promise.all((await pick({ type, allowMultiSelection: multiple })).map(copied));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },

  async pickMedia({ videos, multiple } = {}) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: videos ? 'mixed' : 'photo',
      selectionLimit: multiple ? 0 : 1,
      // Gives JPEG for HEIC, which the server could not clean of its location.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) throw new Error(errorMessage ?? errorCode);
    const files: LocalFile[] = [];
    for (const { uri, fileName = 'file', fileSize = null } of assets) {
      if (uri) files.push(local(await moveToTemporaryDirectory(uri), fileName, fileSize));
    }
    return files;
  },
};
