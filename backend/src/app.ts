import { endpoints } from '@nightlife/contract/endpoints';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Context } from './context';
import { notFound } from './errors';
import type { Feature } from './features/feature';
import { explainFailure } from './middleware/access';
import { acceptJsonAndUploads, acceptRawBytes, MAX_BODY_BYTES } from './middleware/body';
import { sendError, toApiError } from './middleware/error-reply';
import { observeRequests } from './middleware/observe';
import { apiHeaders } from './middleware/security-headers';
import { mountRoute } from './routes/mount-route';
import { buildOpenApi } from './routes/openapi';
import { serveWebApp } from './routes/web-app';

async function serveApi(
  api: FastifyInstance,
  context: Context,
  features: Feature[],
  checkResponses: boolean,
): Promise<void> {
  const { config } = context;
  const headers = apiHeaders(config);
  api.addHook('onRequest', (_request, reply, done) => {
    // The app corrects the times that it sends by its offset from this one.
    reply.headers(headers).header('x-server-time', context.clock.now().toISOString());
    done();
  });
  observeRequests(api, context);
  api.setNotFoundHandler((_request, reply) =>
    sendError(reply, notFound('There is no such route.')),
  );

  const routes = features
    .flatMap((feature) => feature.routes ?? [])
    .map((route) => features.reduce((inner, { wrapRoute }) => wrapRoute?.(inner) ?? inner, route))
    .filter(({ key }) => config.isDev || endpoints[key].access !== 'dev');
  for (const [isRaw, acceptBodies] of [
    [false, acceptJsonAndUploads],
    [true, acceptRawBytes],
  ] as const) {
    await api.register(async (scope) => {
      acceptBodies(scope);
      for (const route of routes.filter(({ rawRequest = false }) => rawRequest === isRaw)) {
        mountRoute(scope, context, route, checkResponses);
      }
    });
  }
  for (const { extendApi } of features) {
    if (extendApi) await api.register(async (scope) => extendApi(scope, context));
  }

  let document: object | undefined;
  api.get('/openapi.json', async () => (document ??= buildOpenApi(routes.map(({ key }) => key))));
  // Without this, the web app's wildcard would answer unknown API addresses.
  api.get('/*', (_request, reply) => reply.callNotFound());
}

export function createApp(
  context: Context,
  features: Feature[],
  checkResponses: boolean,
): FastifyInstance {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    // A request that is on its way when shutdown begins is still answered.
    return503OnClosing: false,
    requestTimeout: 120_000,
    trustProxy: context.config.TRUSTED_PROXIES,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: (error, _request, reply) => sendError(reply, toApiError(context, error)),
  });
  app.decorateRequest('viewer', null);
  app.setErrorHandler(async (error, { viewer }, reply) =>
    sendError(reply, toApiError(context, await explainFailure(context, viewer, error))),
  );
  void app.register((api) => serveApi(api, context, features, checkResponses), { prefix: '/api' });
  void app.register((web) => serveWebApp(web, context));
  return app;
}
