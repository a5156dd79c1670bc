import httpProxy from '@fastify/http-proxy';
import type { FastifyInstance } from 'fastify';

/** Forwards every request that no route handles to Expo, including the WebSockets of fast refresh. */
export async function registerWebProxy(app: FastifyInstance, upstream: string): Promise<void> {
  await app.register(httpProxy, {
    upstream,
    websocket: true,
    // Expo refuses a request whose Origin differs from its Host, as it would from another device.
    replyOptions: { rewriteRequestHeaders: (request, headers) => ({ ...headers, host: request.headers.host }) },
    preHandler(request, reply, done) {
      if (request.url.startsWith('/api/')) reply.callNotFound();
      else done();
    },
  });
}
