import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Services } from '../services.ts';
import { DatabaseUnavailableError } from './problem.ts';

/** /livez says that the process runs, and /healthz that it is ready for traffic. */
export function registerHealthRoutes(app: FastifyInstance, { db }: Pick<Services, 'db'>): void {
  app.get('/livez', () => ({ status: 'ok' }));

  app.get('/healthz', async () => {
    try {
      await sql`select 1`.execute(db);
    } catch {
      throw new DatabaseUnavailableError();
    }
    return { status: 'ok' };
  });
}
