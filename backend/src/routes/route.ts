import type { EndpointKey, Endpoints, Received, Reply } from '@nightlife/contract/endpoints';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Viewer } from '../services/auth/viewer';

export interface Call<Key extends EndpointKey> {
  context: Context;
  viewer: Endpoints[Key]['access'] extends 'public' | 'dev' ? Viewer | null : Viewer;
  params: Received<Key, 'params'>;
  query: Received<Key, 'query'>;
  body: Received<Key, 'body'>;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A body that is ready to send: JSON that was serialized earlier, or the bytes of a file. */
export class RawBody {
  constructor(
    readonly content: string | Buffer,
    readonly contentType = 'application/json; charset=utf-8',
  ) {}
}

interface RouteOptions {
  /** Leaves the request's bytes unparsed in `request.body`, for checking a signature. */
  rawRequest?: boolean;
}

export interface Route extends RouteOptions {
  key: EndpointKey;
  handle(call: Record<keyof Call<EndpointKey>, unknown>): unknown;
}

type Result<Key extends EndpointKey> = Reply<Key> | RawBody;

/** Answers one endpoint of the contract, which supplies its access rule and its validation. */
export function route<Key extends EndpointKey>(
  key: Key,
  handler: (call: Call<Key>) => Result<Key> | Promise<Result<Key>>,
  options: RouteOptions = {},
): Route {
  return { key, handle: (call) => handler(call as Call<Key>), ...options };
}
