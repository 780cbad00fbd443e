import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {FileGateway, TextFile} from '../FileGateway';
import {shareGateway} from './shareGateway';

const {fs} = BlobUtil;
const STORAGE_DIRECTORY = `${fs.dirs.DocumentDir}/stored-files`;
const EXPORT_DIRECTORY = `${fs.dirs.CacheDir}/exports`;

function getStoredFilePath(fileName: string): string {
  return `${STORAGE_DIRECTORY}/${fileName}`;
}

async function deletePath(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

async function createDirectory(path: string): Promise<void> {
  await fs.mkdir(path).catch((error: unknown) => {
    if (!hasErrorCode(error, 'EEXIST')) throw error;
  });
}

async function openAndroidFile(path: string, file: TextFile): Promise<void> {
  try {
    await BlobUtil.android.actionViewIntent(path, file.mimeType);
  } catch (error) {
    if (!hasErrorCode(error, 'ENOAPP')) throw error;
    // Many devices have no viewer for JSON.
    await shareGateway.shareText(file.content);
  }
}

export const fileGateway: FileGateway = {
  async storeFile(uri, fileName) {
    const path = getStoredFilePath(fileName);
    await createDirectory(STORAGE_DIRECTORY);
    // On iOS, `cp` accepts no URI and rejects when the destination exists.
    await deletePath(path);
    await fs.cp(decodeURIComponent(uri.replace(/^file:\/\//, '')), path);
  },

  async getStoredFileUri(fileName) {
    const path = getStoredFilePath(fileName);
    return (await fs.exists(path)) ? `file://${encodeURI(path)}` : null;
  },

  listStoredFiles: async () =>
    (await fs.exists(STORAGE_DIRECTORY)) ? fs.ls(STORAGE_DIRECTORY) : [],

  deleteStoredFile: fileName => deletePath(getStoredFilePath(fileName)),

  createUploadForm(fieldName, uri) {
    const form = new FormData();
    form.append(fieldName, {uri, name: 'photo.jpg', type: 'image/jpeg'});
    return Promise.resolve(form);
  },

  async openTextFile(file) {
    const path = `${EXPORT_DIRECTORY}/${file.fileName}`;
    await deletePath(EXPORT_DIRECTORY);
    await createDirectory(EXPORT_DIRECTORY);
    await fs.writeFile(path, file.content, 'utf8');
    await (Platform.OS === 'ios' ? BlobUtil.ios.openDocument(path) : openAndroidFile(path, file));
  },

  deleteSharedFiles: () => deletePath(EXPORT_DIRECTORY),
};
