import { isRead } from '@nightlife/contract/rules/near-form';
import type { FastifyInstance } from 'fastify';
import { perServer, type Context } from '../context';
import { Histogram, Registry } from 'prom-client';

export const metricsOf = perServer(() => new Registry());

/** Names requests by their route's pattern, because real addresses hold what people searched for. */
export function observeRequests(api: FastifyInstance, context: Context): void {
  const durations =
    context.config.METRICS_TOKEN &&
    new Histogram({
      name: 'http_request_duration_seconds',
      help: 'Time taken to answer API requests',
      labelNames: ['method', 'route', 'status'],
      buckets: [0.005, 0.025, 0.1, 0.5, 2, 10],
      registers: [metricsOf(context)],
    });

  api.addHook(
    'onResponse',
    ({ method, routeOptions }, { statusCode: status, elapsedTime }, done) => {
      const labels = { method, route: routeOptions.url ?? 'unknown', status };
      if (durations) durations.observe(labels, elapsedTime / 1000);
      const level = isRead(method, labels.route) && status < 400 ? 'debug' : 'info';
      context.log[level]({ ...labels, ms: Math.round(elapsedTime) }, 'request');
      done();
    },
  );
}
