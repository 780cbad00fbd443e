import {createCipheriv} from 'node:crypto';
import {DAY_MS, endpoints, getPhotoVariantUrl} from '@nowish/contract';
import {sql} from 'kysely';
import sharp from 'sharp';
import {MAX_DAILY_UPLOAD_COUNT} from '../src/modules/media/service';
import {createTestUser, runJob, setUpTestServer} from './support';
import {
  createTestImage,
  expectNormalizedJpeg,
  sendPhoto,
  uploadTestPhoto,
} from './support/testPhoto';

const server = setUpTestServer();
let user;
beforeEach(async () => {
  user = await createTestUser(server);
});

function fetchPhoto(url) {
  return server.guest.sendRequest('GET', url);
}

async function storeAndFetch(bytes) {
  const {body} = await sendPhoto(user, bytes);
  return (await fetchPhoto(body.url)).bytes;
}

async function getFirstPixel(bytes) {
  return [...(await sharp(bytes).raw().toBuffer()).subarray(0, 3)];
}

function setAvatar(client, photoUrl) {
  return client.call(endpoints.updateCurrentUser, {body: {photoUrl}});
}

describe('POST /media', () => {
  it('applies EXIF orientation, fits to 1600 px and strips GPS metadata', async () => {
    const upload = await createTestImage(4000, 3000)
      .withMetadata({orientation: 6})
      .withExifMerge({IFD3: {GPSLatitudeRef: 'S', GPSLatitude: '34/1 54/1 0/1'}})
      .jpeg()
      .toBuffer();

    const {status, body} = await sendPhoto(user, upload, {type: 'application/octet-stream'});

    expect({status, ...body}).toMatchObject({status: 201, width: 1200, height: 1600});
    await expectNormalizedJpeg((await fetchPhoto(body.url)).bytes, 1200, 1600);
    await expectNormalizedJpeg(
      (await fetchPhoto(getPhotoVariantUrl(body.url, 'medium'))).bytes,
      600,
      800,
    );
    await expectNormalizedJpeg(
      (await fetchPhoto(getPhotoVariantUrl(body.url, 'small'))).bytes,
      144,
      192,
    );
  });

  it('flattens transparency on white', async () => {
    const stored = await storeAndFetch(await createTestImage(20, 20, '#00000000').png().toBuffer());
    expect(await getFirstPixel(stored)).toEqual([255, 255, 255]);
  });

  it.each([
    ['CMYK', image => image.flatten().toColourspace('cmyk').jpeg()],
    ['greyscale', image => image.flatten().toColourspace('b-w').jpeg()],
    ['16-bit', image => image.toColourspace('rgb16').png()],
    ['Display P3', image => image.withIccProfile('p3').jpeg()],
  ])('converts a %s photo to sRGB', async (_name, convertImage) => {
    await expectNormalizedJpeg(
      await storeAndFetch(await convertImage(createTestImage()).toBuffer()),
      64,
      48,
    );
  });

  it('lowers the quality until a noisy photo is under 1,000,000 bytes', async () => {
    const noise = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(
      Buffer.alloc(1600 * 1600 * 3),
    );
    const upload = await sharp(noise, {raw: {width: 1600, height: 1600, channels: 3}})
      .jpeg({quality: 50})
      .toBuffer();
    expect((await sharp(upload).jpeg({quality: 80}).toBuffer()).length).toBeGreaterThan(1_000_000);

    await expectNormalizedJpeg(await storeAndFetch(upload), 1600, 1600);
  });

  it.each([
    [
      'an SVG',
      415,
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['a GIF', 415, () => createTestImage().gif().toBuffer()],
    ['an AVIF', 415, () => createTestImage().avif().toBuffer()],
    ['an empty file', 415, async () => Buffer.alloc(0)],
    [
      'a truncated JPEG',
      400,
      async () => (await createTestImage(800, 800).jpeg().toBuffer()).subarray(0, 1500),
    ],
    [
      'a truncated PNG',
      400,
      async () => (await createTestImage(800, 800).png().toBuffer()).subarray(0, 1500),
    ],
    [
      'a PNG of 50.4 megapixels',
      413,
      () => createTestImage(7100, 7100).flatten().toColourspace('b-w').png().toBuffer(),
    ],
  ])('rejects %s named photo.jpg with %i', async (_name, expectedStatus, createUpload) => {
    expect((await sendPhoto(user, await createUpload())).status).toBe(expectedStatus);
  });

  it.each([
    [1_048_576, 201],
    [1_048_577, 413],
    [3_000_000, 413],
  ])('answers a file of %i bytes with %i', async (byteCount, expectedStatus) => {
    const upload = Buffer.concat([await createTestImage().jpeg().toBuffer()], byteCount);
    expect((await sendPhoto(user, upload)).status).toBe(expectedStatus);
  });

  it('rejects a wrong field name, a malformed multipart body and a JSON body', async () => {
    const responses = [
      await sendPhoto(user, await createTestImage().jpeg().toBuffer(), {fieldName: 'photo'}),
      await user.sendRequest('POST', '/media', {
        headers: {'content-type': 'multipart/form-data; boundary=b'},
        body: '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
      }),
      await user.sendRequest('POST', '/media', {json: {}}),
    ];
    expect(responses.map(({status}) => status)).toEqual([400, 400, 415]);
  });
});

describe('photo references', () => {
  it('rejects a photoUrl of another user or another host', async () => {
    const url = await uploadTestPhoto(user);

    expect((await setAvatar(await createTestUser(server), url)).error.fields).toHaveProperty(
      'photoUrl',
    );
    expect((await setAvatar(user, `https://example.com${new URL(url).pathname}`)).status).toBe(400);
    expect((await setAvatar(user, url)).body.photoUrl).toBe(url);
  });

  it('stops serving an avatar once it is removed', async () => {
    const url = await uploadTestPhoto(user);
    await setAvatar(user, url);
    expect((await fetchPhoto(url)).headers['cache-control']).toBe('public, max-age=3600');

    await setAvatar(user, null);

    expect((await fetchPhoto(url)).status).toBe(404);
  });

  it('locks no referenced photo, and erases it in the first sweep after its removal', async () => {
    await setAvatar(user, await uploadTestPhoto(user));
    server.clock.advance(7 * DAY_MS);
    // xmax is the last transaction that locked the row.
    const mediaQuery = server.database
      .selectFrom('media')
      .select(sql`xmax::text`.as('lockTransactionId'))
      .where('ownerId', '=', user.id);
    const initialRow = await mediaQuery.executeTakeFirstOrThrow();

    await runJob(server, 'erase-unreferenced-media');
    expect(await mediaQuery.execute()).toEqual([initialRow]);

    await setAvatar(user, null);
    await runJob(server, 'erase-unreferenced-media');
    expect(await mediaQuery.execute()).toEqual([]);
  });

  it('erases an unreferenced upload after 7 days and retains an avatar', async () => {
    const [unusedUrl, avatarUrl] = [await uploadTestPhoto(user), await uploadTestPhoto(user)];
    await setAvatar(user, avatarUrl);
    server.clock.advance(7 * DAY_MS - 1);
    await runJob(server, 'erase-unreferenced-media');
    expect((await fetchPhoto(unusedUrl)).status).toBe(200);

    server.clock.advance(1);
    await runJob(server, 'erase-unreferenced-media');

    expect((await fetchPhoto(unusedUrl)).status).toBe(404);
    expect((await fetchPhoto(avatarUrl)).status).toBe(200);
    const unusedId = /([^/]+)\.jpg$/.exec(unusedUrl)[1];
    await expect(server.context.mediaStore.readPhoto(unusedId, 'full')).rejects.toThrow('ENOENT');
  });
});

it('returns 429 for an upload above the daily quota, until the oldest counted one is a day old', async () => {
  const row = {ownerId: user.id, width: 1, height: 1, createdAt: server.clock.now()};
  await server.database
    .insertInto('media')
    .values(Array(MAX_DAILY_UPLOAD_COUNT - 1).fill(row))
    .execute();
  const photo = await createTestImage().jpeg().toBuffer();

  expect((await sendPhoto(user, photo)).status).toBe(201);
  expect(await sendPhoto(user, photo)).toMatchObject({
    status: 429,
    headers: {'retry-after': '86400'},
  });
  expect((await sendPhoto(await createTestUser(server), photo)).status).toBe(201);

  server.clock.advance(DAY_MS);
  expect((await sendPhoto(user, photo)).status).toBe(201);
});
