import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services.ts';

const PHOTO_PATH = /^[0-9a-f]{32}\/(full|card)\.webp$/;

/** Serves the stored photos. A path holds the hash of its content, so it never changes. */
export async function registerPhotoRoutes(app: FastifyInstance, { photos }: Pick<Services, 'photos'>): Promise<void> {
  await app.register(async (scope) => {
    await scope.register(fastifyStatic, { serve: false });

    scope.get<{ Params: { '*': string } }>('/photos/*', { schema: { hide: true } }, (request, reply) => {
      const filePath = request.params['*'];
      if (!PHOTO_PATH.test(filePath)) return reply.callNotFound();
      return reply.sendFile(filePath, photos.directory, { maxAge: '1y', immutable: true });
    });
  });
}
