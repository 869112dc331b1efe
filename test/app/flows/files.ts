import { activateKeepAwake } from '@sayem314/react-native-keep-awake';
import { act, screen, waitFor } from '@testing-library/react-native';
import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { NativeModules } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';
import { phoneFiles } from '../../../phone/services/files.ts';
import { signUpConfirmed } from '../../contract/support/scenes.ts';
import { storeFile } from '../../memory-server/areas/files.ts';
import { mountApp } from '../support/mount-app.tsx';
import { press } from '../support/queries.ts';
import { serverForEachTest } from '../support/server-for-each-test.ts';

const server = serverForEachTest();
const contentAt = (uri: string) => readFileSync(fileURLToPath(uri), 'utf8');
const propsOf = async (view: string) => (await waitFor(() => screen.UNSAFE_getByType(view))).props;

async function openFile(name: string, content: string) {
  const me = await signUpConfirmed(server);
  const { fileKey } = storeFile(server.world, me.user.id, name, Buffer.from(content));
  await mountApp(server, { as: me, at: `/files/${fileKey}` });
  return fileKey;
}

test('a PDF is kept on the phone, read awake, and shared under its own name', async () => {
  const fileKey = await openFile('Flûte 你好 #2.pdf', '%PDF-1.7');
  const { source, onLoadComplete } = await propsOf('Pdf');
  expect(contentAt(source.uri)).toBe('%PDF-1.7');
  expect(await phoneFiles.persistent.list()).toEqual([{ key: fileKey, size: 8 }]);
  expect(activateKeepAwake).toHaveBeenCalled();

  act(() => onLoadComplete(10));
  const { onPageChanged } = await propsOf('Pdf');
  act(() => onPageChanged(2));
  await screen.findByText('2 / 10');
  // A changed prop would have Android load the document again.
  expect((await propsOf('Pdf')).page).toBe(1);

  await phoneFiles.save(source.uri, { name: 'Flûte 你好 #2.pdf', mime: 'application/pdf' });
  const [{ url }] = jest.mocked(Share.open).mock.lastCall;
  expect(fileURLToPath(url)).toMatch(/\/Flûte 你好 #2\.pdf$/);
  expect(contentAt(url)).toBe('%PDF-1.7');
});

test('a recording plays from a signed link', async () => {
  await openFile('Take 1.wav', 'RIFF');
  await press('Play Take 1.wav');
  expect((await propsOf('Video')).source.uri).toContain(`${server.url}/file-links/`);
});

test('a download refreshes an expired access token', async () => {
  await openFile('Take 1.wav', 'RIFF');
  const releaseDownload = server.faults.slow('GET /files/:fileKey');
  await press('Share Take 1.wav');
  await waitFor(() => expect(server.statuses('GET /files/:fileKey')).toHaveLength(1));

  server.expireAccessTokens();
  releaseDownload();
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  expect(server.statuses('GET /files/:fileKey')).toEqual([401, 200]);
  expect(contentAt(jest.mocked(Share.open).mock.lastCall[0].url)).toBe('RIFF');
});

test('a download that is cut short is not kept', async () => {
  const cutting = createServer((_, reply) =>
    reply.writeHead(200, { 'content-length': 100 }).write('%PDF', () => reply.destroy()),
  );
  await once(cutting.listen(0, '127.0.0.1'), 'listening');
  const download = phoneFiles.persistent.carrierInto('part')({
    url: `http://127.0.0.1:${cutting.address().port}`,
    headers: {},
    signal: new AbortController().signal,
    onProgress() {},
  });
  await expect(download.finally(() => cutting.close())).rejects.toMatchObject({
    code: 'ECONNRESET',
  });
  expect(await phoneFiles.persistent.find('part')).toBeNull();
});

test("clearing the temporary files deletes the image picker's copies", async () => {
  const { CacheDir } = BlobUtil.fs.dirs;
  const copyPath = `${CacheDir}/rn_image_picker_lib_temp_1.jpg`;
  await BlobUtil.fs.mkdir(CacheDir);
  writeFileSync(copyPath, 'photo');
  await phoneFiles.temporary.clear();
  expect(existsSync(copyPath)).toBe(false);
});

test('the pickers give nothing when cancelled, and ask for JPEG in place of HEIC', async () => {
  NativeModules.RNDocumentPicker.pick.mockRejectedValueOnce(
    Object.assign(new Error(), { code: 'OPERATION_CANCELED' }),
  );
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ didCancel: true });
  expect([await phoneFiles.pickDocuments(), await phoneFiles.pickMedia()]).toEqual([[], []]);
  expect(jest.mocked(launchImageLibrary).mock.lastCall[0].assetRepresentationMode).toBe(
    'compatible',
  );
});
