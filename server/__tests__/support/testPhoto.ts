import sharp from 'sharp';
import {FormData} from 'undici';

export function createTestImage(width = 64, height = 48, background = '#c03020') {
  return sharp({create: {width, height, channels: 4, background}});
}

export function sendPhoto(client, bytes, {type = 'image/jpeg', fieldName = 'file'} = {}) {
  const body = new FormData();
  body.append(fieldName, new Blob([bytes], {type}), 'photo.jpg');
  return client.sendRequest('POST', '/media', {body});
}

/** Uploads a small JPEG and returns its URL. */
export async function uploadTestPhoto(client): Promise<string> {
  const {body} = await sendPhoto(client, await createTestImage().jpeg().toBuffer());
  return body.url;
}

export async function expectNormalizedJpeg(bytes, width, height) {
  const {exif, icc, xmp, iptc, orientation, ...metadata} = await sharp(bytes).metadata();
  expect(metadata).toMatchObject({format: 'jpeg', space: 'srgb', width, height});
  expect({exif, icc, xmp, iptc, orientation}).toEqual({});
  expect(bytes.length).toBeLessThan(1_000_000);
}
