import { API_PREFIX } from '@aste/domain/api/contract';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import helmet, { contentSecurityPolicy } from 'helmet';
import { registerAccessHook } from './accounts/access-hook.ts';
import { registerAccountRoutes } from './accounts/routes.ts';
import { registerUnsubscribeRoutes } from './alerts/unsubscribe.ts';
import { registerCalendarFeedRoute } from './calendar/feed-route.ts';
import { registerCatalogueRoutes } from './catalogue/routes.ts';
import { registerFavouriteRoutes } from './favourites/routes.ts';
import type { Api } from './http/api.ts';
import { registerCompression } from './http/compression.ts';
import { rejectUnknownRoute, sendProblem } from './http/error-handler.ts';
import { registerHealthRoutes } from './http/health-routes.ts';
import { registerOpenApi } from './http/openapi.ts';
import { createOverloadHook } from './http/overload-hook.ts';
import { createAddressRateLimitHook } from './http/rate-limit.ts';
import { compileSerializer } from './http/serialization.ts';
import { compileValidator } from './http/validation.ts';
import { RequestLogController } from './logger.ts';
import { registerNearbyPriceRoutes } from './nearby/routes.ts';
import { registerPhotoRoutes } from './photos/routes.ts';
import { registerRequestRoutes } from './requests/routes.ts';
import { registerSavedSearchRoutes } from './saved-searches/routes.ts';
import { registerSearchRoutes } from './search/routes.ts';
import type { SearchCache } from './search/search-cache.ts';
import type { Services } from './services.ts';
import { registerSitemapRoutes } from './site/sitemap.ts';
import { registerStaffRoutes } from './staff/routes.ts';

const MAX_BODY_BYTES = 64 * 1024;
/** The time to receive a request, which can be a 50 MB upload on a slow line. */
const REQUEST_TIMEOUT_MS = 300_000;
const IDLE_SOCKET_TIMEOUT_MS = 120_000;

/** Each route that serves HTML replaces this content security policy with one that also lists its sources. */
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: contentSecurityPolicy.dangerouslyDisableDefaultSrc,
      baseUri: "'none'",
      objectSrc: "'none'",
      frameAncestors: "'none'",
    },
  },
});

interface AppOptions extends Services {
  /** API calls per minute from one client address. */
  publicRateLimit: number;
  /** Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string;
  /** Default: a cache in this process's memory. */
  searchCache?: SearchCache;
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
    logController: new RequestLogController(),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    trustProxy: trustedProxies,
    frameworkErrors: sendProblem,
    // Fastify's own 503 is no problem document, and the pools stay open until the process exits.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler(rejectUnknownRoute);

  app.addHook('onRequest', (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, () => done()));
  app.addHook('onRequest', createAddressRateLimitHook(publicRateLimit));
  await registerOpenApi(app);
  registerHealthRoutes(app, services);
  await app.register(async (scope) => {
    await registerCompression(scope);
    registerSitemapRoutes(scope, services);
  });
  await registerPhotoRoutes(app, services);

  await app.register(
    async (api: Api) => {
      await registerCompression(api);
      api.addHook('onRequest', createOverloadHook(services.pool));
      registerAccessHook(api, services);
      registerSearchRoutes(api, services);
      registerCatalogueRoutes(api, services);
      registerNearbyPriceRoutes(api, services);
      registerAccountRoutes(api, services, publicRateLimit);
      registerFavouriteRoutes(api, services);
      registerCalendarFeedRoute(api, services);
      registerSavedSearchRoutes(api, services);
      registerUnsubscribeRoutes(api, services);
      registerRequestRoutes(api, services);
      registerStaffRoutes(api, services, publicRateLimit);
    },
    { prefix: API_PREFIX },
  );
  // Keeps an unknown API path from falling through to the web app.
  app.get('/api/*', rejectUnknownRoute);
  return app;
}
