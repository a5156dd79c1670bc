import { FILE_CONTENT_TYPE } from '@aste/domain/api/staff/common';
import cookie from '@fastify/cookie';
import { createAuthRateLimits } from '../accounts/rate-limits.ts';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { registerInvitationRoutes } from './access/invitation-routes.ts';
import { registerMemberRoutes } from './access/member-routes.ts';
import { registerStaffSessionRoutes } from './access/session-routes.ts';
import { registerStaffHook } from './access/staff-hook.ts';
import { registerAuditRoute } from './audit/audit-route.ts';
import { registerDuplicateRoutes } from './catalogue/duplicate-routes.ts';
import { registerHeldRowRoutes } from './catalogue/held-row-routes.ts';
import { registerLotRoutes } from './catalogue/lot-routes.ts';
import { registerRoundRoutes } from './catalogue/round-routes.ts';
import { registerRunRoutes } from './imports/run-routes.ts';
import { registerSourceRoutes } from './imports/source-routes.ts';
import { registerUploadRoutes } from './imports/upload-routes.ts';
import { registerInboxRoutes } from './inbox/inbox-routes.ts';
import { registerOverviewRoute } from './overview-route.ts';
import { registerUserRoutes } from './user-routes.ts';

export function registerStaffRoutes(api: Api, services: Services, publicRateLimit: number): void {
  const limits = createAuthRateLimits(services, publicRateLimit);

  api.register(async (scope: Api) => {
    await scope.register(cookie);
    scope.addContentTypeParser(FILE_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
    registerStaffHook(scope, services);
    registerStaffSessionRoutes(scope, services, limits);
    registerInvitationRoutes(scope, services, limits);
    registerMemberRoutes(scope, services);
    registerAuditRoute(scope, services);
    registerUserRoutes(scope, services);
    registerOverviewRoute(scope, services);
    registerInboxRoutes(scope, services);
    registerLotRoutes(scope, services);
    registerRoundRoutes(scope, services);
    registerHeldRowRoutes(scope, services);
    registerDuplicateRoutes(scope, services);
    registerUploadRoutes(scope, services);
    registerRunRoutes(scope, services);
    registerSourceRoutes(scope, services);
  });
}
