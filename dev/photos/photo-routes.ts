import type { FastifyInstance } from 'fastify';
import sharp from 'sharp';
import { drawScene, SCENE_NAMES, VARIANT_COUNT } from './scenes.ts';

/** Serves the paths that `getPhotoPath` returns, rendering each picture once. */
export function registerPhotoRoutes(app: FastifyInstance): void {
  for (const scene of SCENE_NAMES) {
    const images: Promise<Buffer>[] = [];
    app.get<{ Params: { variant: string } }>(`/dev/photos/${scene}-:variant(^\\d+).webp`, async (request, reply) => {
      const variant = Number(request.params.variant);
      if (variant >= VARIANT_COUNT) return reply.callNotFound();
      images[variant] ??= sharp(Buffer.from(drawScene(scene, variant)))
        .webp({ quality: 80, effort: 2 })
        .toBuffer();
      const image = await images[variant];
      return reply.type('image/webp').header('cache-control', 'max-age=86400').send(image);
    });
  }
}
