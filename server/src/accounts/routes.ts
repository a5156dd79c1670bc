import cookie from '@fastify/cookie';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { registerPasswordRoutes } from './password-routes.ts';
import { registerProfileRoutes } from './profile-routes.ts';
import { createAuthRateLimits } from './rate-limits.ts';
import { registerRegistrationRoutes } from './registration-routes.ts';
import { registerSessionRoutes } from './session-routes.ts';
import { registerSignInRoutes } from './sign-in-routes.ts';

export function registerAccountRoutes(api: Api, services: Services, publicRateLimit: number): void {
  const limits = createAuthRateLimits(services, publicRateLimit);

  // A scope of their own keeps the cookie hooks off every other route.
  api.register(async (scope: Api) => {
    await scope.register(cookie);
    registerRegistrationRoutes(scope, services, limits);
    registerSignInRoutes(scope, services, limits);
    registerSessionRoutes(scope, services, limits);
    registerPasswordRoutes(scope, services, limits);
    registerProfileRoutes(scope, services);
  });
}
