import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { invalid } from '../errors';

export const MAX_BODY_BYTES = 256 * 1024;
export const MAX_UPLOAD_BYTES = 20_000_000;

const utf8 = new TextDecoder('utf-8', { fatal: true });

/** HTTP clients label even an empty body, each with a type of its own, so the label is ignored. */
async function parseJson(_request: FastifyRequest, body: Buffer): Promise<unknown> {
  if (body.length === 0) return undefined;
  try {
    return JSON.parse(utf8.decode(body));
  } catch {
    throw invalid('The request is not valid JSON.');
  }
}

export function acceptJsonAndUploads(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, parseJson);
  void app.register(multipart, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, parts: 10 } });
}

export function acceptRawBytes(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
}
