import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { createServer } from 'vite';
import { findFreePort, LOOPBACK_HOST } from '../network.ts';

/** Serves backoffice/ at /staff through Vite. Its hot reloading uses a loopback port of its own. */
export async function registerStaffDevSite(app: FastifyInstance): Promise<void> {
  const vite = await createServer({
    root: path.join(import.meta.dirname, '../../backoffice'),
    logLevel: 'warn',
    server: { middlewareMode: true, ws: { host: LOOPBACK_HOST, port: await findFreePort(LOOPBACK_HOST) } },
  });
  app.addHook('onClose', () => vite.close());
  app.get('/staff', (_request, reply) => reply.redirect('/staff/'));
  app.get('/staff/*', (request, reply) => {
    reply.hijack();
    vite.middlewares(request.raw, reply.raw);
  });
}
