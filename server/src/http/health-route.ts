import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Services } from '../services.ts';
import { ProblemError } from './problem.ts';

export function registerHealthRoute(app: FastifyInstance, { db }: Pick<Services, 'db'>): void {
  app.get('/healthz', async () => {
    try {
      await sql`select 1`.execute(db);
    } catch {
      throw new ProblemError(503, 'database_unavailable', 'The database does not answer');
    }
    return { status: 'ok' };
  });
}
