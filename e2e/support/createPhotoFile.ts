import sharp from 'sharp';

/** Returns a JPEG for `Device.pickPhoto`. Its noise resists compression, as a camera's photo does. */
export async function createPhotoFile(width = 1200, height = 900) {
  const noise = {type: 'gaussian', mean: 128, sigma: 40} as const;
  const buffer = await sharp({create: {width, height, channels: 3, background: 'grey', noise}})
    .jpeg({quality: 90})
    .toBuffer();
  return {name: 'photo.jpg', mimeType: 'image/jpeg', buffer};
}
