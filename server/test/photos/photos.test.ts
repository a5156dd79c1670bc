import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fetchPhotos } from '../../src/photos/fetch-photos.ts';
import { startHttpServer } from '../import/http-server.ts';
import { createImportContext, createRow, createTemporaryDirectory } from '../import/import-context.ts';

const ALLOW_LOOPBACK = { allowPrivateAddresses: true };
const STORED_PHOTO = expect.stringMatching(/^\/photos\/[0-9a-f]{32}\/full\.webp$/);
const JPEG = await sharp({ create: { width: 1000, height: 2000, channels: 3, background: 'teal' } })
  .withExif({ IFD0: { Artist: 'Zampirone' } })
  .withMetadata({ orientation: 6 })
  .jpeg()
  .toBuffer();

function sendJpeg(_request, response) {
  response.setHeader('content-type', 'application/octet-stream').end(JPEG);
}

/** Imports one lot whose photo is on a listed loopback host. */
async function createPhotoContext(handleRequest = sendJpeg) {
  const photoServer = await startHttpServer(handleRequest);
  const hosts = [photoServer.host];
  const context = await createImportContext({ photos: { directory: await createTemporaryDirectory(), hosts } });
  const importLot = (fields) =>
    context.importRows([createRow({ photos: `${photoServer.origin}/zampirone.jpg`, ...fields })], {
      photoHosts: hosts,
    });
  await importLot();
  return { ...context, photoServer, importLot };
}

test('a photo is served upright as WebP in two sizes, without metadata, and cached for ever', async () => {
  const { services, getLot, url } = await createPhotoContext();

  await fetchPhotos(services, ALLOW_LOOPBACK);

  const { photos } = await getLot();
  expect(photos).toEqual([STORED_PHOTO]);
  for (const [sizeName, size] of Object.entries({
    full: { width: 1600, height: 800 },
    card: { width: 480, height: 320 },
  })) {
    const response = await fetch(url + photos[0].replace('full', sizeName));
    const metadata = await sharp(await response.bytes()).metadata();
    expect(response.headers.get('cache-control')).toContain('immutable');
    expect(metadata).toMatchObject({ format: 'webp', ...size });
    expect(metadata.exif).toBeUndefined();
  }
});

test('the card of a very detailed photo stays under 40 KB', async () => {
  const noise = createHash('shake256', { outputLength: 240 * 160 }).digest();
  const detailedPhoto = await sharp(noise, { raw: { width: 240, height: 160, channels: 1 } })
    .resize(480)
    .png()
    .toBuffer();
  const { services, getLot, url } = await createPhotoContext((_request, response) => response.end(detailedPhoto));

  await fetchPhotos(services, ALLOW_LOOPBACK);

  const card = await (await fetch(url + (await getLot()).photos[0].replace('full', 'card'))).bytes();
  expect(await sharp(card).metadata()).toMatchObject({ width: 480, height: 320 });
  expect(card.length).toBeLessThanOrEqual(40_000);
});

test('a source URL is public only if it is https and its host is not listed', async () => {
  const { importRows, getLot } = await createImportContext();
  const photos = 'https://listed.example/1.jpg | https://other.example/2.jpg | http://other.example/3.jpg';

  await importRows([createRow({ photos })], { photoHosts: ['listed.example'] });

  expect((await getLot()).photos).toEqual(['https://other.example/2.jpg']);
});

test('a stored photo survives an update of its lot, and is not downloaded again', async () => {
  const { services, getLot, importLot, photoServer } = await createPhotoContext();
  await fetchPhotos(services, ALLOW_LOOPBACK);

  await importLot({ rooms: 3 });

  expect((await getLot()).photos).toEqual([STORED_PHOTO]);
  await fetchPhotos(services, ALLOW_LOOPBACK);
  expect(photoServer.requestedPaths).toHaveLength(1);
});

test('a private address is not contacted, even when its host is listed', async () => {
  const { services, photoServer, listTable } = await createPhotoContext();

  await fetchPhotos(services);

  expect(await listTable('photo')).toMatchObject([{ attempt_count: 1, content_hash: null }]);
  expect(photoServer.requestedPaths).toEqual([]);
});

test('an unlisted host is not contacted, directly or through a redirect', async () => {
  const unlistedServer = await startHttpServer(sendJpeg);
  const { services, importLot, photoServer } = await createPhotoContext((_request, response) =>
    response.writeHead(302, { location: `${unlistedServer.origin}/1.jpg` }).end(),
  );
  await importLot({ id: 'K2', photos: `${unlistedServer.origin}/2.jpg` });

  await fetchPhotos(services, ALLOW_LOOPBACK);

  expect(photoServer.requestedPaths).toHaveLength(1);
  expect(unlistedServer.requestedPaths).toEqual([]);
});

test('a redirect within a listed host is followed', async () => {
  const { services, getLot } = await createPhotoContext((request, response) =>
    request.url === '/moved.jpg'
      ? sendJpeg(request, response)
      : response.writeHead(301, { location: '/moved.jpg' }).end(),
  );

  await fetchPhotos(services, ALLOW_LOOPBACK);

  expect((await getLot()).photos).toEqual([STORED_PHOTO]);
});

test.each([
  ['exceeds the size limit', sendJpeg, { maxBytes: 1000 }],
  ['never ends', (_request, response) => response.write(JPEG), { timeoutMs: 100 }],
  [
    'is an SVG',
    (_request, response) => response.end('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    {},
  ],
])('a lot has no photo if the response %s', async (_fault, handleRequest, limits) => {
  const { services, getLot } = await createPhotoContext(handleRequest);

  await fetchPhotos(services, { ...ALLOW_LOOPBACK, ...limits });

  expect((await getLot()).photos).toEqual([]);
});

test('a failed download is retried only after an hour', async () => {
  const { services, photoServer, setTime } = await createPhotoContext((_request, response) =>
    response.writeHead(500).end(),
  );

  for (const time of ['08:00', '08:50', '09:00']) {
    setTime(`2027-02-15T${time}Z`);
    await fetchPhotos(services, ALLOW_LOOPBACK);
  }

  expect(photoServer.requestedPaths).toHaveLength(2);
});

test('an unknown photo is a 404', async () => {
  const { url } = await createImportContext();

  expect((await fetch(`${url}/photos/${'0'.repeat(32)}/card.webp`)).status).toBe(404);
});
