import type {FileGateway} from '../../../src/platform/FileGateway';
import type {FakeDevice} from '../../fakes/FakeDevice';
import {FakeFileHandoffs} from '../../fakes/FakeFileHandoffs';
import {readBlob} from './readBlob';

const KEY_PREFIX = `${location.origin}/files/`;

function getCacheKey(fileName: string): string {
  return KEY_PREFIX + encodeURIComponent(fileName);
}

/** Keeps stored files in the Cache API, so that they outlive a restart of the app. */
export class BrowserFileGateway extends FakeFileHandoffs implements FileGateway {
  private readonly objectUrls = new Map<string, string>();

  constructor(
    device: FakeDevice,
    private readonly cache: Promise<Cache>,
  ) {
    super(device);
  }

  storeFile = async (uri: string, fileName: string): Promise<void> => {
    await (await this.cache).put(getCacheKey(fileName), new Response(await readBlob(uri)));
    this.objectUrls.delete(fileName);
  };

  getStoredFileUri = async (fileName: string): Promise<string | null> => {
    const response = await (await this.cache).match(getCacheKey(fileName));
    if (!response) return null;
    const objectUrl = this.objectUrls.get(fileName) ?? URL.createObjectURL(await response.blob());
    this.objectUrls.set(fileName, objectUrl);
    return objectUrl;
  };

  listStoredFiles = async (): Promise<string[]> => {
    const requests = await (await this.cache).keys();
    return requests.map(({url}) => decodeURIComponent(url.slice(KEY_PREFIX.length)));
  };

  deleteStoredFile = async (fileName: string): Promise<void> => {
    await (await this.cache).delete(getCacheKey(fileName));
    this.objectUrls.delete(fileName);
  };

  createUploadForm = async (fieldName: string, uri: string): Promise<FormData> => {
    const form = new FormData();
    form.append(fieldName, await readBlob(uri), 'photo.jpg');
    return form;
  };
}
