import { readFile } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { generateToken } from '../accounts/tokens.ts';

/** The value of `html.cspNonce` in backoffice/vite.config.ts. */
const NONCE_PLACEHOLDER = 'CSP_NONCE';

function buildContentSecurityPolicy(nonce: string): string {
  return [
    "default-src 'none'",
    "script-src 'self'",
    // Material UI inserts its style sheets at run time.
    `style-src 'self' 'nonce-${nonce}'`,
    "connect-src 'self'",
    "font-src 'self'",
    "img-src 'self' https:",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Serves the built back office at /staff. Every path outside its assets is one of its screens. */
export async function registerStaffSite(app: FastifyInstance, buildDirectory: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: path.join(buildDirectory, 'assets'),
    prefix: '/staff/assets/',
    decorateReply: false,
    preCompressed: true,
    maxAge: '1y',
    immutable: true,
  });

  for (const url of ['/staff', '/staff/*']) {
    app.get(url, async (_request, reply) => {
      const nonce = generateToken();
      const page = await readFile(path.join(buildDirectory, 'index.html'), 'utf8');
      return reply
        .headers({ 'content-security-policy': buildContentSecurityPolicy(nonce), 'cache-control': 'no-store' })
        .type('text/html; charset=utf-8')
        .send(page.replaceAll(NONCE_PLACEHOLDER, nonce));
    });
  }
}
