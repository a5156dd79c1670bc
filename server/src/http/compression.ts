import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

/** Above a page of results or a map reply. For these, a compression stream costs more than the compression. */
const MAX_SYNCHRONOUS_BYTES = 128 * 1024;

/** Compresses the replies of the routes that are registered after this call, at the fastest levels. */
export async function registerCompression(scope: FastifyInstance): Promise<void> {
  await scope.register(compress, {
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: 1 },
    syncThreshold: MAX_SYNCHRONOUS_BYTES,
    globalDecompression: false,
  });
}
