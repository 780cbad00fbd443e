import type {
  LocalPhoto,
  PhotoGateway,
  PhotoPickResult,
  PhotoSource,
  ResizeOptions,
} from '../../../src/platform/PhotoGateway';
import {fitSize} from '../../fakes/fitSize';
import {readBlob} from './readBlob';

export class BrowserPhotoGateway implements PhotoGateway {
  /** The results of the next picks. When it is empty, a pick opens the file chooser. */
  readonly queuedResults: PhotoPickResult[] = [];

  pickPhoto = (source: PhotoSource): Promise<PhotoPickResult> => {
    const queuedResult = this.queuedResults.shift();
    if (queuedResult) return Promise.resolve(queuedResult);

    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    if (source === 'camera') input.capture = 'environment';
    return new Promise(resolve => {
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {status: 'picked', uri: URL.createObjectURL(file), mimeType: file.type}
            : {status: 'cancelled'},
        );
      };
      input.click();
    });
  };

  resizePhoto = async (uri: string, {maxEdgePx, quality}: ResizeOptions): Promise<LocalPhoto> => {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const {width, height} = fitSize(bitmap, maxEdgePx);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error(`Cannot create a canvas of ${width}×${height} px`);
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality: quality / 100});
    return {uri: URL.createObjectURL(jpeg), width, height, byteCount: jpeg.size};
  };
}
