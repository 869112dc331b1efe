import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import type { DeviceFiles, LocalFile } from '../../app/services/device-files.ts';

const DOCUMENTS = {
  pdf: [types.pdf],
  audio: [types.audio],
  table: [types.csv, types.plainText, types.xls, types.xlsx].flat(),
};

// Android sends no part without a type. The server judges the content itself.
const local = (uri: string, name: string, size: number | null): LocalFile => ({
  name,
  size,
  body: { uri, name, type: 'application/octet-stream' },
});

/** The picker's own address may lapse while the file waits its turn, or a retry. */
async function copied({ uri, name, size }: DocumentPickerResponse): Promise<LocalFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'upload.file' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return local(copy.localUri, name ?? 'file', size);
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
    return assets.flatMap(({ uri, fileName = 'file', fileSize = null }) =>
      uri ? [local(uri, fileName, fileSize)] : [],
    );
  },
};
