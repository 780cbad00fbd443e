import type {
  LocalPhoto,
  PhotoGateway,
  PhotoPickResult,
  ResizeOptions,
} from '../../src/platform/PhotoGateway';
import type {FakeFileSystem} from './FakeFileGateway';
import {fitSize, type Size} from './fitSize';

export interface FakePhoto extends Size {
  mimeType: string;
  /** The JPEG size at quality 100. The reported `byteCount` falls linearly with the quality. */
  bytesPerPixel: number;
  /** The bytes that an upload sends, unchanged by a resize. Null: the photo cannot be decoded. */
  content: Uint8Array<ArrayBuffer> | null;
}

const DEFAULT_PHOTO: FakePhoto = {
  width: 4000,
  height: 3000,
  mimeType: 'image/jpeg',
  bytesPerPixel: 0.4,
  content: new Uint8Array(),
};

export class FakePhotoGateway implements PhotoGateway {
  /** The results of the next picks. When it is empty, the picker is cancelled. */
  private readonly queuedResults: PhotoPickResult[] = [];
  private readonly photos = new Map<string, FakePhoto>();

  constructor(private readonly files: FakeFileSystem) {}

  pickPhoto = (): Promise<PhotoPickResult> =>
    Promise.resolve(this.queuedResults.shift() ?? {status: 'cancelled'});

  resizePhoto = (uri: string, {maxEdgePx, quality}: ResizeOptions): Promise<LocalPhoto> => {
    const photo = this.photos.get(uri);
    if (!photo?.content) return Promise.reject(new Error(`Cannot decode ${uri}`));
    const size = fitSize(photo, maxEdgePx);
    return Promise.resolve({
      ...size,
      uri: this.cachePhoto({...photo, ...size, mimeType: 'image/jpeg'}),
      byteCount: Math.ceil((size.width * size.height * photo.bytesPerPixel * quality) / 100),
    });
  };

  /** Makes the next pick return a photo, and returns its URI. */
  queuePhoto(overrides: Partial<FakePhoto> = {}): string {
    const photo = {...DEFAULT_PHOTO, ...overrides};
    const uri = this.cachePhoto(photo);
    this.queuedResults.push({status: 'picked', uri, mimeType: photo.mimeType});
    return uri;
  }

  private cachePhoto(photo: FakePhoto): string {
    const uri = `file:///cache/photo-${this.photos.size + 1}`;
    this.photos.set(uri, photo);
    if (photo.content) this.files.set(uri, photo.content);
    return uri;
  }
}
