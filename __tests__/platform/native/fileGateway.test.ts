import {mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {fileGateway} from '../../../src/platform/native/fileGateway';

jest.mock('react-native-share', () => ({open: jest.fn()}));
// The real file system, with the stricter behaviour of the library's two platforms.
jest.mock('react-native-blob-util', () => {
  const {constants, existsSync, mkdtempSync, promises} = jest.requireActual('node:fs');
  const directory = mkdtempSync(`${jest.requireActual('node:os').tmpdir()}/nowish files `);
  return {
    fs: {
      dirs: {DocumentDir: directory, CacheDir: directory},
      exists: async path => existsSync(path),
      mkdir: path =>
        promises.mkdir(path).catch(({code}) => Promise.reject(Object.assign(new Error(), {code}))),
      cp: (source, destination) => promises.copyFile(source, destination, constants.COPYFILE_EXCL),
      unlink: path => promises.rm(path, {recursive: true}),
      ls: promises.readdir,
      writeFile: promises.writeFile,
    },
    ios: {openDocument: jest.fn()},
    android: {actionViewIntent: jest.fn()},
  };
});

const directory = BlobUtil.fs.dirs.CacheDir;
const openFile = Platform.select({
  ios: BlobUtil.ios.openDocument,
  android: BlobUtil.android.actionViewIntent,
});
const TEXT_FILE = {fileName: 'data.json', mimeType: 'application/json', content: '{"name":"José"}'};

function createSourceFile(name, content) {
  writeFileSync(`${directory}/${name}`, content);
  return pathToFileURL(`${directory}/${name}`).href;
}

beforeEach(() => void mkdirSync(directory, {recursive: true}));
afterEach(() => rmSync(directory, {recursive: true}));

it('has no files before the first storeFile', async () => {
  await fileGateway.deleteStoredFile('a.jpg');
  expect(await fileGateway.listStoredFiles()).toEqual([]);
  expect(await fileGateway.getStoredFileUri('a.jpg')).toBeNull();
});

it('stores files concurrently, then lists and deletes them by name', async () => {
  const uri = createSourceFile('source.jpg', 'content');
  await Promise.all([fileGateway.storeFile(uri, 'a.jpg'), fileGateway.storeFile(uri, 'b.jpg')]);
  await fileGateway.deleteStoredFile('a.jpg');
  expect(await fileGateway.listStoredFiles()).toEqual(['b.jpg']);
});

it('replaces a stored file from a percent-encoded URI', async () => {
  await fileGateway.storeFile(createSourceFile('first.jpg', 'first'), 'a.jpg');
  await fileGateway.storeFile(createSourceFile('café 2.jpg', 'second'), 'a.jpg');
  const storedPath = fileURLToPath(await fileGateway.getStoredFileUri('a.jpg'));
  expect(readFileSync(storedPath, 'utf8')).toBe('second');
});

it("appends the file part that React Native's FormData streams from disk", async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  await fileGateway.createUploadForm('file', 'file:///a.jpg');
  const expectedPart = {uri: 'file:///a.jpg', name: 'photo.jpg', type: 'image/jpeg'};
  expect(append).toHaveBeenCalledWith('file', expectedPart);
});

it('writes a text file as UTF-8 and opens it', async () => {
  await fileGateway.openTextFile(TEXT_FILE);
  const [path] = openFile.mock.lastCall;
  expect(path).toMatch(/\/data\.json$/);
  expect(readFileSync(path, 'utf8')).toBe(TEXT_FILE.content);
});

it('rejects when the system fails to open the file', async () => {
  openFile.mockRejectedValueOnce(new Error('EINVAL'));
  await expect(fileGateway.openTextFile(TEXT_FILE)).rejects.toThrow('EINVAL');
});

it('deletes the cached copy of a shared file', async () => {
  await fileGateway.shareTextFile(TEXT_FILE);
  expect(readdirSync(directory, {recursive: true})).toContain('exports/data.json');
  await fileGateway.deleteSharedFiles();
  expect(readdirSync(directory)).toEqual([]);
});

if (Platform.OS === 'android') {
  it.each(['shareTextFile', 'openTextFile'])(
    '%s shares the file itself when no app opens its MIME type',
    async methodName => {
      Share.open.mockClear();
      openFile.mockRejectedValue(Object.assign(new Error(), {code: 'ENOAPP'}));
      await fileGateway[methodName](TEXT_FILE);
      const [{url, ...options}] = Share.open.mock.lastCall;
      expect(readFileSync(fileURLToPath(url), 'utf8')).toBe(TEXT_FILE.content);
      expect(options).toEqual({type: 'application/json', failOnCancel: false});
    },
  );
}
