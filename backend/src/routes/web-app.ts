import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';
import { webHeaders } from '../middleware/security-headers';

/** Expo puts a hash of the content in the name of every file but the page and its icon. */
const HASHED_NAME = /[0-9a-f]{32}/;
const BUILT_FILE = /^\/(_expo|assets)\//;

export async function serveWebApp(app: FastifyInstance, config: Config): Promise<void> {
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

  // The app's own router takes every other address.
  app.setNotFoundHandler((request, reply) => {
    const isPage = ['GET', 'HEAD'].includes(request.method) && !BUILT_FILE.test(request.url);
    return isPage ? reply.sendFile('index.html') : reply.code(404).send('Not found');
  });
}
