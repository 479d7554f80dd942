import { deepStrictEqual } from 'node:assert';
import { gunzipSync } from 'node:zlib';
import { endpoints } from '@nightlife/contract/endpoints';
import type { Endpoint } from '@nightlife/contract/endpoints/endpoint';
import { NEAR_SUFFIX } from '@nightlife/contract/rules/near-form';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Context } from '../context';
import { authorize } from '../middleware/access';
import { requireDevKey } from '../middleware/dev-key';
import { limitRequest } from '../middleware/flood-guard';
import { parseInput } from '../middleware/input';
import type { Viewer } from '../services/auth/viewer';
import { hasNearForm, nearBody } from './near-form';
import { RawBody, type Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

/** Parsing drops unknown fields, so a reply that leaks one differs from its parsed self. */
function assertMatches(schema: z.ZodType, { content }: RawBody, reply: FastifyReply): void {
  const json = reply.getHeader('content-encoding') === 'gzip' ? gunzipSync(content) : content;
  const sent: unknown = JSON.parse(json.toString());
  deepStrictEqual(sent, schema.parse(sent));
}

async function movePositionToQuery(request: FastifyRequest): Promise<void> {
  request.query = { ...(request.query as object), ...parseInput(nearBody, request.body) };
}

export function mountRoute(
  api: FastifyInstance,
  context: Context,
  { key, handle }: Route,
  checkResponses: boolean,
): void {
  const { access, params, query, body, response }: Endpoint = endpoints[key];
  const [method = '', url = ''] = key.split(' ');

  // Before the body is read, so that a stranger cannot make the server take an upload.
  async function onRequest(request: FastifyRequest): Promise<void> {
    if (access === 'dev') requireDevKey(context, request);
    request.viewer = await authorize(context, access, request.headers.authorization);
    limitRequest(context, request);
  }

  async function handler(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
    const result = await handle({
      context,
      request,
      reply,
      viewer: request.viewer,
      params: params && parseInput(params, request.params),
      query: query && parseInput(query, request.query),
      body: body && parseInput(body, request.body),
    });
    if (!(result instanceof RawBody) && !response) {
      return reply.code(reply.statusCode === 200 ? 204 : reply.statusCode).send();
    }
    const raw = result instanceof RawBody ? result : new RawBody(JSON.stringify(result));
    if (checkResponses && response) assertMatches(response, raw, reply);
    return reply.type(raw.contentType).send(raw.content);
  }

  api.route({ method, url, onRequest, handler });
  if (hasNearForm(key)) {
    api.post(url + NEAR_SUFFIX, { onRequest, preHandler: movePositionToQuery }, handler);
  }
}
