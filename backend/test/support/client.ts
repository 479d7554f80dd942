import type { EndpointKey, Reply, Sent } from '@nightlife/contract/endpoints';

export interface Response {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, and a Buffer otherwise. */
  body: any;
}

export interface Parts<Key extends EndpointKey> {
  params?: Sent<Key, 'params'>;
  query?: Sent<Key, 'query'>;
  body?: Sent<Key, 'body'>;
}

export function pathOf(key: string, { params, query }: { params?: any; query?: any } = {}) {
  const path = key
    .split(' ')[1]!
    .replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));
  const given = Object.entries<any>(query ?? {}).filter(([, value]) => value !== undefined);
  return given.length > 0 ? `${path}?${new URLSearchParams(given)}` : path;
}

/** Calls the API. Paths leave out `/api`. */
export class Client {
  accessToken?: string;

  constructor(protected readonly server: { url: string }) {}

  /** A FormData, Buffer or string body goes as it is, and any other as JSON. */
  async request(method: string, path: string, body?: unknown, headers = {}): Promise<Response> {
    const isRaw = body instanceof FormData || body instanceof Buffer || typeof body === 'string';
    const response = await fetch(`${this.server.url}/api${path}`, {
      method,
      redirect: 'manual',
      body: isRaw ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && !isRaw && { 'content-type': 'application/json' }),
        ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  get = (path: string) => this.request('GET', path);
  post = (path: string, body?: unknown) => this.request('POST', path, body);
  put = (path: string, body?: unknown) => this.request('PUT', path, body);
  delete = (path: string) => this.request('DELETE', path);

  /** For steps that must succeed: returns the reply's body, and throws on any refusal. */
  async call<Key extends EndpointKey>(key: Key, parts: Parts<Key> = {}): Promise<Reply<Key>> {
    const { status, body } = await this.request(key.split(' ')[0]!, pathOf(key, parts), parts.body);
    if (status >= 300) throw new Error(`${key} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }
}
