import type {FileGateway} from '../../src/platform/FileGateway';
import type {FakeDevice} from './FakeDevice';
import {FakeFileHandoffs} from './FakeFileHandoffs';

/** File contents by URI. */
export type FakeFileSystem = Map<string, Uint8Array<ArrayBuffer>>;

const STORAGE_PREFIX = 'file:///documents/';

export class FakeFileGateway extends FakeFileHandoffs implements FileGateway {
  constructor(
    device: FakeDevice,
    readonly files: FakeFileSystem,
  ) {
    super(device);
  }

  storeFile = async (uri: string, fileName: string): Promise<void> => {
    this.files.set(STORAGE_PREFIX + fileName, await this.readFile(uri));
  };

  getStoredFileUri = (fileName: string): Promise<string | null> => {
    const uri = STORAGE_PREFIX + fileName;
    return Promise.resolve(this.files.has(uri) ? uri : null);
  };

  listStoredFiles = (): Promise<string[]> =>
    Promise.resolve(
      [...this.files.keys()]
        .filter(uri => uri.startsWith(STORAGE_PREFIX))
        .map(uri => uri.slice(STORAGE_PREFIX.length)),
    );

  deleteStoredFile = (fileName: string): Promise<void> => {
    this.files.delete(STORAGE_PREFIX + fileName);
    return Promise.resolve();
  };

  createUploadForm = async (fieldName: string, uri: string): Promise<FormData> => {
    const form = new FormData();
    form.append(fieldName, new Blob([await this.readFile(uri)], {type: 'image/jpeg'}), 'photo.jpg');
    return form;
  };

  private readFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
    const content = this.files.get(uri);
    return content ? Promise.resolve(content) : Promise.reject(new Error(`No file at ${uri}`));
  }
}
