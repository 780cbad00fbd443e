import {readFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {createTestUser, setUpTestServer} from '../support';
import {expectNormalizedJpeg, sendPhoto} from '../support/testPhoto';

const server = setUpTestServer();
let user;
beforeAll(async () => {
  user = await createTestUser(server);
});

function readSample(fileName) {
  return readFile(path.join(process.env.SAMPLE_DATA_DIRECTORY, 'photos', fileName));
}

async function storeSample(fileName) {
  const {status, body} = await sendPhoto(user, await readSample(fileName));
  expect(status).toBe(201);
  return (await server.guest.sendRequest('GET', body.url)).bytes;
}

it.each([
  ['Landscape_1.jpg', 1600, 1067],
  ['Landscape_3.jpg', 1600, 1067],
  ['Landscape_6.jpg', 1600, 1067],
  ['Portrait_8.jpg', 1067, 1600],
  ['DSCN0010.jpg', 640, 480],
  ['32-lens_data.jpeg', 200, 133],
  ['IMG_5195.HEIC', 1239, 1600],
  ['HMD_Nokia_8.3_5G_hdr.heif', 1600, 1200],
  ['arrow.heic', 1200, 1600],
  ['RGB_10__128x128.heif', 128, 128],
  ['pil_sample_cmyk.jpg', 100, 100],
  ['transparent.png', 200, 150],
])('stores %s at %i×%i', async (fileName, width, height) => {
  await expectNormalizedJpeg(await storeSample(fileName), width, height);
});

it.each(['Landscape_3.jpg', 'Landscape_6.jpg'])(
  'stores %s with the orientation of Landscape_1.jpg',
  async fileName => {
    const [expectedPixels, pixels] = await Promise.all(
      ['Landscape_1.jpg', fileName].map(async name =>
        sharp(await storeSample(name))
          .resize(8, 8)
          .raw()
          .toBuffer(),
      ),
    );
    const totalDifference = pixels.reduce(
      (sum, value, index) => sum + Math.abs(value - expectedPixels[index]),
      0,
    );
    expect(totalDifference / pixels.length).toBeLessThan(3);
  },
);

it('returns 413 for a camera JPEG of 2.2 MB', async () => {
  expect((await sendPhoto(user, await readSample('HMD_Nokia_8.3_5G.jpg'))).status).toBe(413);
});

it.each(['IMG_5195.HEIC', 'arrow.heic', 'HMD_Nokia_8.3_5G_hdr.heif'])(
  'returns 400 for a truncated %s',
  async fileName => {
    expect((await sendPhoto(user, (await readSample(fileName)).subarray(0, 400_000))).status).toBe(
      400,
    );
  },
);
