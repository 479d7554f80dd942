import type { EndpointKey, Reply } from '@nightlife/contract/endpoints';
import type { LiveEventName, LiveEvents } from '@nightlife/contract/events';
import { isNearForm, NEAR_SUFFIX } from '@nightlife/contract/rules/near-form';
import type { Me } from '@nightlife/contract/schemas/account';
import type { VenueRow } from '@nightlife/contract/rules/venue-parts';
import type { VenueRef } from '@nightlife/contract/schemas/venue';
import { FakeSocket } from './fake-socket';
import { ada, ben, listOf, tokensOf } from './fixtures';

export const SIGN_IN_CODE = '123456';

export interface Call {
  params: Record<string, string>;
  query: any;
  body: any;
  user: Me | undefined;
}

type Answer<Key extends EndpointKey> = Reply<Key> | Promise<Reply<Key>>;
type Handler = (call: Call) => unknown;

class Refusal {
  constructor(
    readonly status: number,
    readonly data: object,
    readonly headers: object,
  ) {}
}

/** Throw it from a handler. */
export function refusal(status: number, message: string, extra: object = {}, headers = {}) {
  return new Refusal(status, { code: 'refused', message, ...extra }, headers);
}

/** Throw it from a handler: the server did the work, and the app never hears of it. */
export function lostReply() {
  return Object.assign(new Error('Network Error'), { isAxiosError: true });
}

function matchRoute(key: string, request: string): Record<string, string> | null {
  const match = new RegExp(`^${key.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(request);
  return match && { ...match.groups };
}

/** Stands in for the server: users in memory, fixed tokens, and whatever a test scripts. */
class FakeServer {
  users: Me[] = [];
  /** What the app has sent over its sockets. */
  heard: { name: string; payload: any }[] = [];
  isReachable = true;
  acceptsSockets = true;
  /** Sockets stay open, but no acknowledgement comes. */
  isSilent = false;
  clockOffsetMs = 0;
  private tokenGeneration = 0;
  private handlers: [string, Handler][] = [];
  private log: { request: string; call: Call }[] = [];
  private sockets: FakeSocket[] = [];

  /** Scripts a route with a reply, or a function that gives one. The latest script wins. */
  on<Key extends EndpointKey>(key: Key, reply: Answer<Key> | ((call: Call) => Answer<Key>)) {
    this.handlers.unshift([key, typeof reply === 'function' ? (reply as Handler) : () => reply]);
  }

  /** Scripts the venues that the phone downloads for its Local area. */
  listVenues(venues: VenueRef[]) {
    const rows = venues.map(({ id, name, lat, lng, city }): VenueRow => [
      id,
      name,
      lat,
      lng,
      city,
      null,
      null,
    ]);
    const part = { version: `part-${this.handlers.length}`, hasOsm: true, venues: rows };
    this.on('POST /venues/local', ({ body }) =>
      body.held.includes(part.version)
        ? { kept: [part.version], parts: [] }
        : { kept: [], parts: [part] },
    );
  }

  /** The calls to a route that got past sign-in, oldest first. */
  calls(key: EndpointKey): Call[] {
    return this.log.flatMap(({ request, call }) => {
      const params = matchRoute(key, request);
      return params ? { ...call, params } : [];
    });
  }

  emit<Name extends LiveEventName>(name: Name, payload: LiveEvents[Name]) {
    this.sockets.forEach((socket) => socket.receive(name, payload));
  }

  dropSockets() {
    this.sockets.splice(0).forEach((socket) => socket.disconnect());
  }

  expireTokens() {
    this.tokenGeneration++;
  }

  openSocket(token: string) {
    return new FakeSocket(token, {
      admit: (socket) =>
        this.isReachable &&
        this.acceptsSockets &&
        this.userOf(token) !== undefined &&
        this.sockets.push(socket) > 0,
      hear: async (name, payload) => {
        if (this.isSilent || !this.isReachable) throw new Error('operation has timed out');
        this.heard.push({ name, payload });
        return { ok: true };
      },
    });
  }

  /** An axios adapter. */
  async answer(config: any) {
    if (!this.isReachable) throw lostReply();
    const time = { 'x-server-time': new Date(Date.now() + this.clockOffsetMs).toISOString() };
    try {
      const data = structuredClone((await this.route(config)) ?? '');
      return { status: 200, data, headers: time, config };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { ...error, headers: { ...time, ...error.headers }, config };
    }
  }

  reset() {
    Object.assign(this, new FakeServer(), { users: [{ ...ada }, { ...ben }] });
    const signedIn = (user: Me | undefined) => {
      if (!user) throw refusal(401, 'Sign in again.');
      return tokensOf(user, this.tokenGeneration);
    };

    this.on('GET /health', { status: 'ok' });
    this.on('GET /config', {
      mode: 'production',
      publicUrl: 'https://nightlife.test',
      issuers: [],
      paymentsEnabled: true,
      pushEnabled: false,
      defaultCurrency: 'EUR',
      termsUrl: null,
      privacyUrl: null,
      contactEmail: null,
    });
    this.on('POST /auth/email', ({ body: { email, code } }) => {
      if (!code) return {};
      if (code !== SIGN_IN_CODE) throw refusal(422, 'That code is not right.');
      return signedIn(this.users.find((user) => user.email === email) ?? this.addUser(email));
    });
    this.on('POST /auth/refresh', ({ body }) =>
      signedIn(this.users.find(({ id }) => id === body.refreshToken)),
    );
    this.on('DELETE /auth/sessions/:id', undefined);
    this.on('GET /me', ({ user }) => user!);
    this.on('PUT /me', ({ user, body }) => Object.assign(user!, body, { profileComplete: true }));
    this.on('PUT /devices', undefined);
    this.on('POST /media', () => ({ key: `upload-${this.calls('POST /media').length}` }));
    this.on('DELETE /media/:key', undefined);
    this.on('GET /radar', {
      friends: [],
      venues: [],
      incoming: [],
      requested: [],
      readings: {},
      incomingCount: 0,
    });
    this.listVenues([]);
    this.on('GET /cities', listOf([]));
    this.on('GET /feed', listOf([]));
    this.on('GET /places', listOf([]));
    this.on('GET /places/nearby', listOf([]));
    this.on('GET /parties', listOf([]));
    this.on('GET /me/rsvps', listOf([]));
    this.on('GET /activity', { ...listOf([]), seenAt: null, unreadCount: 0 });
    this.on('GET /friend-suggestions', listOf([]));
    this.on('GET /conversations', listOf([]) as never);
  }

  private addUser(email: string): Me {
    const unfinished = { displayName: null, birthDate: null, gender: null, profileComplete: false };
    const id = ada.id.slice(0, -1) + (this.users.length + 1);
    const user = { ...ada, ...unfinished, id, email, username: 'newcomer' };
    this.users.push(user);
    return user;
  }

  private userOf(token: string) {
    return this.users.find((user) => tokensOf(user, this.tokenGeneration).accessToken === token);
  }

  private route({ method, url, params: query = {}, data, headers }: any) {
    const token = headers.Authorization?.replace('Bearer ', '');
    const user = this.userOf(token);
    if (token && !user) throw refusal(401, 'Sign in again.');

    if ('lat' in query || 'lng' in query) throw new Error(`A position is in the URL of ${url}.`);

    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const { request, ...parts } = isNearForm(method.toUpperCase(), url)
      ? {
          request: `GET ${url.slice(0, -NEAR_SUFFIX.length)}`,
          query: { ...query, ...body },
          body: undefined,
        }
      : { request: `${method.toUpperCase()} ${url}`, query, body };
    const call = { params: {}, ...parts, user };
    this.log.push({ request, call });
    for (const [key, handler] of this.handlers) {
      const params = matchRoute(key, request);
      if (params) return handler({ ...call, params });
    }
    throw refusal(404, `No reply is scripted for ${request}.`);
  }
}

export const server = new FakeServer();
