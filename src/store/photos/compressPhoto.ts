import {LIMITS} from '@nowish/contract';
import type {LocalPhoto, PhotoGateway} from '../../platform/PhotoGateway';

const JPEG_QUALITIES = [80, 65, 50, 35, 20, 10];

/** Fits the photo to the upload limits, lowering JPEG quality until it is small enough. */
export async function compressPhoto(photoGateway: PhotoGateway, uri: string): Promise<LocalPhoto> {
  const {maxEdgePx, maxCompressedBytes} = LIMITS.photo;
  for (const quality of JPEG_QUALITIES) {
    const photo = await photoGateway.resizePhoto(uri, {maxEdgePx, quality});
    if (photo.byteCount < maxCompressedBytes) return photo;
  }
  throw new Error(
    `Photo exceeds ${maxCompressedBytes} bytes at JPEG quality ${JPEG_QUALITIES.at(-1)}`,
  );
}
