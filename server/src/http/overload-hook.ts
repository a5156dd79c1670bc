import type { onRequestHookHandler } from 'fastify';
import type { Pool } from 'pg';
import { ProblemError } from './problem.ts';

export const MAX_WAITING_QUERIES = 1000;

/**
 * Refuses a call at once when the queue for a database connection is already long.
 * Event loop delay would be a false signal, because an import raises it while searches are still answered in time.
 */
export function createOverloadHook(pool: Pool): onRequestHookHandler {
  return (_request, _reply, done) => {
    if (pool.waitingCount < MAX_WAITING_QUERIES) done();
    else done(new ProblemError(503, 'overloaded', 'The server is overloaded'));
  };
}
