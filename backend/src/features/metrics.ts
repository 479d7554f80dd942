import { gt } from 'drizzle-orm';
import { collectDefaultMetrics, Gauge } from 'prom-client';
import { jobs } from '../db/schema/operations';
import { unauthorized } from '../errors';
import { metricsOf } from '../middleware/observe';
import { isSameSecret } from '../services/plumbing/ids';
import type { Feature } from './feature';

/** Prometheus metrics at /api/metrics. Without METRICS_TOKEN there are none. */
export const metrics: Feature = {
  start(context, io) {
    if (!context.config.METRICS_TOKEN) return;
    const register = metricsOf(context);
    const gauge = (name: string, help: string, read: () => number | Promise<number>): Gauge =>
      new Gauge({
        name,
        help,
        registers: [register],
        async collect() {
          this.set(await read());
        },
      });

    collectDefaultMetrics({ register });
    gauge('live_connections', 'Open sockets', () => io.sockets.sockets.size);
    gauge('bus_connected', '0 while cut off from other servers', () =>
      Number(context.bus.isConnected()),
    );
    gauge('database_waiting', 'Queries waiting for a connection', context.database.waitingCount);
    gauge('jobs_retrying', 'Background jobs that have failed at least once', () =>
      // The other metrics matter most when the database is down.
      context.db.$count(jobs, gt(jobs.attempts, 1)).catch(() => NaN),
    );
  },

  extendApi(api, context) {
    const token = context.config.METRICS_TOKEN;
    if (!token) return;
    api.get('/metrics', async (request, reply) => {
      if (!isSameSecret(request.headers.authorization ?? '', `Bearer ${token}`)) {
        throw unauthorized('Send METRICS_TOKEN as a bearer token.');
      }
      const registry = metricsOf(context);
      return reply.type(registry.contentType).send(await registry.metrics());
    });
  },
};
