import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { NativeModules } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import { phoneFiles } from './files.ts';

const { pick, keepLocalCopy } = NativeModules.RNDocumentPicker;
const pickerCopyPath = `${BlobUtil.fs.dirs.CacheDir}/Flûte #1.tmp`;

beforeEach(() => {
  mkdirSync(BlobUtil.fs.dirs.CacheDir, { recursive: true });
  writeFileSync(pickerCopyPath, 'content');
  const uri = pathToFileURL(pickerCopyPath).href;
  pick.mockResolvedValue([{ uri: 'content://documents/1', name: 'Flute.pdf', size: 7 }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: uri }]);
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri }] });
});

describe.each(['pickDocuments', 'pickMedia'])('%s', picker => {
  test('returns a readable file', async () => {
    const [{ body }] = await phoneFiles[picker]();
    expect(readFileSync(fileURLToPath(body.uri), 'utf8')).toBe('content');
  });

  test('leaves no copy once the temporary files are cleared', async () => {
    const [{ body }] = await phoneFiles[picker]();
    await phoneFiles.temporary.clear();
    expect([pickerCopyPath, fileURLToPath(body.uri)].filter(existsSync)).toEqual([]);
  });
});

test('an empty document, which Android cannot copy, does not fail the selection', async () => {
  pick.mockResolvedValue([{ uri: 'content://documents/2', name: 'Empty.pdf', size: 0 }]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data was copied' }]);
  expect(await phoneFiles.pickDocuments()).toMatchObject([{ name: 'Empty.pdf', size: 0 }]);
});
