import { problemSchema } from '@aste/domain/api/problem';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const PROBLEM_RESPONSE = { description: 'Error', content: { 'application/problem+json': { schema: problemSchema } } };
const STAFF_COOKIE = { type: 'apiKey', in: 'cookie', name: '__Secure-aste_staff_session' } as const;
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "img-src 'self' data:",
  "style-src 'self' 'unsafe-inline'",
  "base-uri 'none'",
  "object-src 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Documents every tagged route that is registered after this call. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Aste API', version: '1' },
      components: {
        securitySchemes: { user: { type: 'http', scheme: 'bearer' }, staff: STAFF_COOKIE, admin: STAFF_COOKIE },
      },
    },
    hideUntagged: true,
    transform(route) {
      const response = { ...(route.schema?.response as object | undefined), default: PROBLEM_RESPONSE };
      const access = route.route.config?.access ?? 'public';
      const security = access === 'public' ? [] : [{ [access]: [] }];
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response, security } });
    },
  });
  await app.register(swaggerUi, { routePrefix: '/api/docs', staticCSP: CONTENT_SECURITY_POLICY });
  app.get('/api/openapi.json', () => app.swagger());
}
