import {LIMITS} from '../limits';

const JPEG_QUALITIES = [80, 65, 50, 35, 20, 10];

/** Calls `encode` with decreasing JPEG quality until its result is under the byte limit. */
export async function encodeWithinByteLimit<Photo extends {byteCount: number}>(
  encode: (quality: number) => Promise<Photo>,
): Promise<Photo> {
  const {maxCompressedBytes} = LIMITS.photo;
  for (const quality of JPEG_QUALITIES) {
    const photo = await encode(quality);
    if (photo.byteCount < maxCompressedBytes) return photo;
  }
  throw new Error(
    `Photo exceeds ${maxCompressedBytes} bytes at JPEG quality ${JPEG_QUALITIES.at(-1)}`,
  );
}
