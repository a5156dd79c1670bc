import { readFile } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';

/** Stands in for the worker that a production build generates. */
export function registerServiceWorkerRoute(app: FastifyInstance): void {
  app.get('/service-worker.js', async (_request, reply) =>
    reply.type('text/javascript').send(await readFile(new URL('service-worker.js', import.meta.url))),
  );
}
