import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { sharedLinkAt } from '@nightlife/contract/rules/shared-links';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { limitRequest } from '../middleware/flood-guard';
import { webHeaders } from '../middleware/security-headers';
import { previewLink } from '../services/links/preview-link';
import { serveAppAssociations } from './app-associations';
import { linkPage } from './link-page';

/** Expo puts a hash of the content in the name of every file but the page and its icon. */
const HASHED_NAME = /[0-9a-f]{32}/;
const BUILT_FILE = /^\/(_expo|assets)\//;
const NOT_A_PAGE = /^\/(_expo|assets|\.well-known)\//;

export async function serveWebApp(app: FastifyInstance, context: Context): Promise<void> {
  const { config } = context;
  const headers = webHeaders(config);
  app.addHook('onRequest', async (request, reply) => void reply.headers(headers));
  app.addHook('onSend', async (request, reply) => {
    const isHashed =
      reply.statusCode < 400 && BUILT_FILE.test(request.url) && HASHED_NAME.test(request.url);
    reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  await app.register(fastifyStatic, {
    root: config.WEB_DIR,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });
  serveAppAssociations(app, config);

  // The app's own router takes every other address.
  app.setNotFoundHandler(async (request, reply) => {
    const isPage = ['GET', 'HEAD'].includes(request.method) && !NOT_A_PAGE.test(request.url);
    if (!isPage) return reply.code(404).send('Not found');

    const link = sharedLinkAt(request.url);
    if (link) limitRequest(context, request);
    // Without its database, the app can still open on what it has saved.
    const preview =
      link &&
      (await previewLink(context, link).catch((err: unknown) =>
        context.log.warn({ err }, 'a link has no preview'),
      ));
    if (!preview) return reply.sendFile('index.html');
    const appPage = await readFile(join(config.WEB_DIR, 'index.html'), 'utf8');
    const url = new URL(request.url, context.publicUrl());
    return reply.type('text/html; charset=utf-8').send(linkPage(appPage, preview, url));
  });
}
