import {
  ACCEPTED_PHOTO_MIME_TYPES,
  encodeWithinByteLimit,
  LIMITS,
  PHOTO_VARIANT_EDGES_PX,
} from '@nowish/contract';
import {fileTypeFromBuffer} from 'file-type';
import sharp, {type Sharp} from 'sharp';
import {ApiError} from '../../errors';
import type {DecodeQueue} from './decodeQueue';
import type {HeicDecoder} from './heicDecoder';
import type {Rendition} from './mediaStore';

const MAX_PIXEL_COUNT = LIMITS.photo.maxMegapixels * 1_000_000;

// No upload is decoded twice, so the operation cache would only retain decoded pixels.
sharp.cache(false);

export interface NormalizedPhoto {
  width: number;
  height: number;
  renditions: Record<Rendition, Buffer>;
}

function fitToEdge(image: Sharp, maxEdgePx: number): Sharp {
  return image.resize(maxEdgePx, maxEdgePx, {fit: 'inside', withoutEnlargement: true});
}

async function encodeRenditions(source: Buffer): Promise<NormalizedPhoto> {
  // Phone cameras write JPEGs with harmless defects, on which the default `failOn` rejects.
  const {data, info} = await fitToEdge(
    sharp(source, {autoOrient: true, failOn: 'error'}),
    LIMITS.photo.maxEdgePx,
  )
    .flatten({background: 'white'})
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height, channels} = info;

  async function encodeRendition(maxEdgePx: number): Promise<Buffer> {
    const {jpeg} = await encodeWithinByteLimit(async quality => {
      const jpeg = await fitToEdge(sharp(data, {raw: {width, height, channels}}), maxEdgePx)
        .jpeg({quality})
        .toBuffer();
      return {jpeg, byteCount: jpeg.length};
    });
    return jpeg;
  }

  const [full, medium, small] = await Promise.all([
    encodeRendition(LIMITS.photo.maxEdgePx),
    encodeRendition(PHOTO_VARIANT_EDGES_PX.medium),
    encodeRendition(PHOTO_VARIANT_EDGES_PX.small),
  ]);
  return {width, height, renditions: {full, medium, small}};
}

/** Converts an upload to upright sRGB JPEGs without metadata. The type is identified from the bytes. */
export async function normalizePhoto(
  upload: Buffer,
  decodeQueue: DecodeQueue,
  heicDecoder: HeicDecoder,
): Promise<NormalizedPhoto> {
  try {
    const mimeType = (await fileTypeFromBuffer(upload))?.mime ?? '';
    if (!ACCEPTED_PHOTO_MIME_TYPES.includes(mimeType)) throw new ApiError('PHOTO_TYPE_UNSUPPORTED');
    // Only the header is read here. `unlimited` admits the many tiles of a phone's HEIC.
    const {format, width, height, icc} = await sharp(upload, {
      limitInputPixels: false,
      unlimited: mimeType.startsWith('image/hei'),
    }).metadata();
    if (width * height > MAX_PIXEL_COUNT) throw new ApiError('PHOTO_TOO_LARGE');
    return await decodeQueue.runDecode(width * height, async () =>
      encodeRenditions(format === 'heif' ? await heicDecoder.convertToJpeg(upload, icc) : upload),
    );
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('PHOTO_UNDECODABLE');
  }
}
