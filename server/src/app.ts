import { API_PREFIX } from '@aste/domain/api/contract';
import helmet from '@fastify/helmet';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { registerAccessHook } from './accounts/access-hook.ts';
import { registerAccountRoutes } from './accounts/routes.ts';
import { registerUnsubscribeRoutes } from './alerts/unsubscribe.ts';
import { registerCatalogueRoutes } from './catalogue/routes.ts';
import { registerFavouriteRoutes } from './favourites/routes.ts';
import type { Api } from './http/api.ts';
import { rejectUnknownRoute, sendProblem } from './http/error-handler.ts';
import { registerHealthRoute } from './http/health-route.ts';
import { registerOpenApi } from './http/openapi.ts';
import { createAddressRateLimitHook } from './http/rate-limit.ts';
import { compileValidator } from './http/validation.ts';
import { registerPhotoRoutes } from './photos/routes.ts';
import { registerRequestRoutes } from './requests/routes.ts';
import { registerSavedSearchRoutes } from './saved-searches/routes.ts';
import { registerSearchRoutes } from './search/routes.ts';
import type { Services } from './services.ts';

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

interface AppOptions extends Services {
  /** API calls per minute from one client address. */
  publicRateLimit: number;
  /** Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string;
}

/** Builds the HTTP application without listening. The entry point adds whatever serves the web app. */
export async function createApp({
  publicRateLimit,
  trustedProxies,
  ...services
}: AppOptions): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = services.logger;
  const app = fastify({
    loggerInstance,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies,
    frameworkErrors: sendProblem,
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler(rejectUnknownRoute);

  // Each route that serves HTML sets its own content security policy.
  await app.register(helmet, { contentSecurityPolicy: false });
  await registerOpenApi(app);
  registerHealthRoute(app, services);
  await registerPhotoRoutes(app, services);

  await app.register(
    (api: Api, _options, done) => {
      api.addHook('onRequest', createAddressRateLimitHook(publicRateLimit));
      registerAccessHook(api, services);
      registerSearchRoutes(api, services);
      registerCatalogueRoutes(api, services);
      registerAccountRoutes(api, services, publicRateLimit);
      registerFavouriteRoutes(api, services);
      registerSavedSearchRoutes(api, services);
      registerUnsubscribeRoutes(api, services);
      registerRequestRoutes(api, services);
      done();
    },
    { prefix: API_PREFIX },
  );
  // Keeps an unknown API path from falling through to the web app.
  app.get('/api/*', rejectUnknownRoute);
  return app;
}
