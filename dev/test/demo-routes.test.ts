import Fastify from 'fastify';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { DOCUMENT_KINDS, getDocumentPath } from '../catalogue/document-routes.ts';
import { registerDemoRoutes } from '../demo-routes.ts';
import { drawScene, getPhotoPath, SCENE_NAMES, VARIANT_COUNT } from '../photos/scenes.ts';

const app = Fastify();
registerDemoRoutes(app);

test.each(SCENE_NAMES)('the %s photo is a WebP image under 40 KB', async (scene) => {
  const { rawPayload } = await app.inject(getPhotoPath(scene, VARIANT_COUNT - 1));

  expect(await sharp(rawPayload).metadata()).toMatchObject({ format: 'webp', width: 1080, height: 720 });
  expect(rawPayload.length).toBeLessThan(40_000);
});

test.each(SCENE_NAMES)('the %s scene has at least ten different variants', (scene) => {
  const drawings = new Set(Array.from({ length: VARIANT_COUNT }, (_, variant) => drawScene(scene, variant)));

  expect(drawings.size).toBeGreaterThanOrEqual(10);
});

test.each([getPhotoPath('villa', VARIANT_COUNT), '/dev/photos/castle-1.webp'])('%s is not found', async (path) => {
  expect((await app.inject(path)).statusCode).toBe(404);
});

test.each(DOCUMENT_KINDS)('the %s document says that the lot is invented', async (kind) => {
  expect((await app.inject(getDocumentPath(kind))).body).toContain('This lot is invented');
});
