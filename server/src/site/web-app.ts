import { readFile } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services.ts';
import { registerLotPage } from './lot-page.ts';

// Map tiles and listing photos come from HTTPS hosts that the operator chooses. MapLibre starts its worker from a blob.
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "connect-src 'self' https:",
  "img-src 'self' https: data: blob:",
  "style-src 'self' 'unsafe-inline'",
  "worker-src 'self' blob:",
  "base-uri 'none'",
  "object-src 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const FINGERPRINTED_PATH = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the exported web app. A path with no file extension is one of its screens. */
export async function registerWebApp(
  app: FastifyInstance,
  services: Pick<Services, 'db' | 'now' | 'site'>,
  buildDirectory: string,
): Promise<void> {
  await app.register(async (scope) => {
    await scope.register(fastifyStatic, { root: buildDirectory, serve: false, preCompressed: true });
    scope.addHook('onRequest', (_request, reply, done) => {
      reply.header('content-security-policy', CONTENT_SECURITY_POLICY);
      done();
    });

    registerLotPage(scope, services, () => readFile(path.join(buildDirectory, 'index.html'), 'utf8'));
    scope.get<{ Params: { '*': string } }>('/*', (request, reply) => {
      const requestedPath = request.params['*'];
      const filePath = path.extname(requestedPath) ? requestedPath : 'index.html';
      const cacheOptions = FINGERPRINTED_PATH.test(filePath) ? { maxAge: '1y', immutable: true } : {};
      return reply.sendFile(filePath, cacheOptions);
    });
  });
}
