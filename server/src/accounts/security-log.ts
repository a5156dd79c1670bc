import type { Api } from '../http/api.ts';
import { ProblemError } from '../http/problem.ts';
import { getAddressKey } from '../http/rate-limit.ts';
import { signValue } from './tokens.ts';

const ADDRESS_HASH_LENGTH = 16;

/** docs/security.md lists these. */
type SecurityEvent =
  | 'registered'
  | 'signed_in'
  | 'signed_out'
  | 'credentials_refused'
  | 'refresh_token_reused'
  | 'sessions_ended'
  | 'password_changed'
  | 'password_reset'
  | 'data_exported'
  | 'account_deleted'
  | 'request_refused';

interface SecurityEventFields {
  userId?: string;
  staffId?: string;
  code?: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** `userId` and `staffId` default to whoever the request is authenticated as. */
    logSecurityEvent: (event: SecurityEvent, fields?: SecurityEventFields) => void;
  }
}

/** Adds `request.logSecurityEvent` to the scope, and logs each request that it refuses. */
export function registerSecurityLog(api: Api, appSecret: string): void {
  api.decorateRequest('logSecurityEvent', function (event: SecurityEvent, fields?: SecurityEventFields) {
    // The keyed hash links the events of one client without disclosing its IP address.
    const addressHash = signValue(appSecret, 'security_log', getAddressKey(this.ip)).slice(0, ADDRESS_HASH_LENGTH);
    this.log.info({ event, userId: this.user?.id, staffId: this.actor?.id, addressHash, ...fields }, 'Security event');
  });

  api.addHook('onError', (request, _reply, error, done) => {
    if (error instanceof ProblemError && error.status < 500)
      request.logSecurityEvent('request_refused', { code: error.code });
    done();
  });
}
