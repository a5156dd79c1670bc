import httpProxy from '@fastify/http-proxy';
import type { FastifyInstance } from 'fastify';

/** Expo would answer an unknown path under these prefixes with the app's page. */
const SERVER_PATH = /^\/(api|dev)\//;

/** Forwards every request that no route handles to Expo, including the WebSockets of fast refresh. */
export async function registerWebProxy(app: FastifyInstance, upstream: string): Promise<void> {
  await app.register(httpProxy, {
    upstream,
    websocket: true,
    // Expo refuses a request whose Origin differs from its Host, as it would from another device.
    replyOptions: { rewriteRequestHeaders: (request, headers) => ({ ...headers, host: request.headers.host }) },
    preHandler(request, reply, done) {
      if (SERVER_PATH.test(request.url)) reply.callNotFound();
      else done();
    },
  });
}
