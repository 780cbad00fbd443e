import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type {FileGateway, TextFile} from '../FileGateway';

const {fs} = BlobUtil;
const STORAGE_DIRECTORY = `${fs.dirs.DocumentDir}/stored-files`;
const EXPORT_DIRECTORY = `${fs.dirs.CacheDir}/exports`;

function getStoredFilePath(fileName: string): string {
  return `${STORAGE_DIRECTORY}/${fileName}`;
}

function toFileUri(path: string): string {
  return `file://${encodeURI(path)}`;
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

async function shareAndroidFile(path: string, file: TextFile): Promise<void> {
  await Share.open({url: toFileUri(path), type: file.mimeType, failOnCancel: false});
}

async function openAndroidFile(path: string, file: TextFile): Promise<void> {
  try {
    await BlobUtil.android.actionViewIntent(path, file.mimeType);
  } catch (error) {
    if (!hasErrorCode(error, 'ENOAPP')) throw error;
    await shareAndroidFile(path, file);
  }
}

/** On iOS, the document preview both shows and shares a file. */
async function handOverFile(
  file: TextFile,
  handleOnAndroid: typeof openAndroidFile,
): Promise<void> {
  const path = `${EXPORT_DIRECTORY}/${file.fileName}`;
  await deletePath(EXPORT_DIRECTORY);
  await createDirectory(EXPORT_DIRECTORY);
  await fs.writeFile(path, file.content, 'utf8');
  await (Platform.OS === 'ios' ? BlobUtil.ios.openDocument(path) : handleOnAndroid(path, file));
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
    return (await fs.exists(path)) ? toFileUri(path) : null;
  },

  listStoredFiles: async () =>
    (await fs.exists(STORAGE_DIRECTORY)) ? fs.ls(STORAGE_DIRECTORY) : [],

  deleteStoredFile: fileName => deletePath(getStoredFilePath(fileName)),

  createUploadForm(fieldName, uri) {
    const form = new FormData();
    form.append(fieldName, {uri, name: 'photo.jpg', type: 'image/jpeg'});
    return Promise.resolve(form);
  },

  openTextFile: file => handOverFile(file, openAndroidFile),

  shareTextFile: file => handOverFile(file, shareAndroidFile),

  deleteSharedFiles: () => deletePath(EXPORT_DIRECTORY),
};
