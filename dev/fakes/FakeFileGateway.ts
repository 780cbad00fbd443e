import type {FileGateway, TextFile} from '../../src/platform/FileGateway';
import type {FakeDevice} from './FakeDevice';

/** File contents by URI. */
export type FakeFileSystem = Map<string, Uint8Array<ArrayBuffer>>;

const STORAGE_PREFIX = 'file:///documents/';

export class FakeFileGateway implements FileGateway {
  constructor(
    private readonly device: FakeDevice,
    readonly files: FakeFileSystem,
  ) {}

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

  openTextFile = (file: TextFile): Promise<void> => {
    this.device.recordHandoff({type: 'file', file});
    return Promise.resolve();
  };

  private readFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
    const content = this.files.get(uri);
    return content ? Promise.resolve(content) : Promise.reject(new Error(`No file at ${uri}`));
  }
}
