import { fastify, type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Services } from './services.ts';

const DATABASE_GAUGES = [
  {
    name: 'aste_last_import_timestamp_seconds',
    help: 'When an import last loaded auctions',
    query: sql`select extract(epoch from max(last_imported_at)) from source`,
  },
  {
    name: 'aste_last_alert_run_timestamp_seconds',
    help: 'When an alert run last finished',
    query: sql`select extract(epoch from max(finished_at)) from alert_run`,
  },
  {
    name: 'aste_failed_alerts',
    help: 'Mails that the last alert run could not deliver',
    query: sql`select failed_count from alert_run order by id desc limit 1`,
  },
  {
    name: 'aste_failed_mails',
    help: 'Queued mails whose latest attempt failed in the last 24 hours',
    query: sql`select count(*) from mail_failure where failed_at > now() - interval '24 hours'`,
  },
];

/** Measures `app`, and returns a separate application that serves /metrics, so that the public port never does. */
export function createMetricsApp(app: FastifyInstance, { db, pool }: Pick<Services, 'db' | 'pool'>): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  function addGauge(name: string, help: string, readValue: () => number | Promise<number>): void {
    const gauge: Gauge = new Gauge({
      name,
      help,
      registers: [registry],
      collect: async () => gauge.set(await readValue()),
    });
  }
  addGauge('aste_waiting_queries', 'Queries that wait for a database connection', () => pool.waitingCount);
  for (const { name, help, query } of DATABASE_GAUGES) {
    addGauge(name, help, async () => {
      // The other metrics must stay readable while the database is down.
      const result = await sql<{ value: number }>`select coalesce((${query}), 0) as value`
        .execute(db)
        .catch(() => undefined);
      return result?.rows[0]?.value ?? NaN;
    });
  }

  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  return fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}
