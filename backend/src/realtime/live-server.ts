import type { Server as HttpServer } from 'node:http';
import { MINUTE_MS } from '@nightlife/contract/limits';
import { Server } from 'socket.io';
import { z } from 'zod';
import type { Context } from '../context';
import { unauthorized } from '../errors';
import { requireAccess } from '../middleware/access';
import { toApiError } from '../middleware/error-reply';
import { readAccessToken } from '../services/auth/access-tokens';
import { accountExists } from '../services/auth/accounts';
import { accountChanged, loadViewer, sessionEnded, type Viewer } from '../services/auth/viewer';
import {
  eventEmitted,
  eventsEmittedToEach,
  GROUP_PREFIX,
  groupRoom,
  membershipChanged,
  userRoom,
} from '../services/live/events';
import { eventsLost } from '../services/plumbing/signals';
import { answerClientEvents } from './client-events';
import { replaceRooms, socketsIn } from './rooms';
import { shareWrites } from './shared-writes';
import { onClientEvent, type ClientEventHandler, type LiveServer, type LiveSocket } from './socket';
import { createStandingLoader, type RoomsOf } from './standing';

const MAX_MESSAGE_BYTES = 32 * 1024;
const RENEW_WITHIN_MS = 2 * MINUTE_MS;

export interface LiveHooks {
  /** The rooms that a user's sockets belong in. Asked on connection and after lost events. */
  roomsOf?: RoomsOf;
  onConnection?(context: Context, socket: LiveSocket): void | Promise<void>;
  clientEvents?: ClientEventHandler[];
}

function socketsOfUser(io: LiveServer, userId: string): LiveSocket[] {
  return socketsIn(io, userRoom(userId));
}

/** Closing the transport, unlike `disconnect`, has the client reconnect by itself. */
function dropConnection(socket: LiveSocket): void {
  socket.conn.close();
}

export function closeExpiredSockets(context: Context, io: LiveServer): void {
  const now = context.clock.now().getTime();
  for (const socket of io.sockets.sockets.values()) {
    const leftMs = socket.data.claims.expiresAtMs - now;
    if (leftMs <= 0) dropConnection(socket);
    // An app in the background has no timers, but an event still wakes it.
    else if (leftMs <= RENEW_WITHIN_MS) socket.emit('token.expiring', {});
  }
}

const renewToken = onClientEvent(
  'token.renew',
  z.object({ token: z.string() }),
  async ({ context, socket, payload }) => {
    const claims = await readAccessToken(context, payload.token);
    if (claims.sessionId !== socket.data.claims.sessionId) throw unauthorized();
    if (claims.expiresAtMs > socket.data.claims.expiresAtMs) socket.data.claims = claims;
  },
);

async function applyAccount(
  context: Context,
  socket: LiveSocket,
  viewer: Viewer | null,
): Promise<void> {
  if (viewer && !viewer.isBanned) {
    socket.data.viewer = viewer;
    return;
  }
  const isOnlySignedOut = !viewer && (await accountExists(context, socket.data.viewer.id));
  if (!isOnlySignedOut) socket.emit('account.closed', { reason: viewer ? 'banned' : 'deleted' });
  socket.disconnect(true);
}

function applyRooms(socket: LiveSocket, names: string[]): void {
  if (socket.connected) replaceRooms(socket, GROUP_PREFIX, names.map(groupRoom));
}

function followSignals(context: Context, io: LiveServer): void {
  const broadcast = shareWrites(context, io);
  eventEmitted.listen(context, ({ rooms, except, event, payload }) => {
    const audience = io.to(rooms).except(except);
    broadcast(rooms, () => audience.emit(event, payload as never));
  });
  eventsEmittedToEach.listen(context, ({ event, payloads, exceptSessionId }) => {
    for (const [userId, payload] of payloads) {
      for (const socket of socketsOfUser(io, userId)) {
        if (socket.data.claims.sessionId !== exceptSessionId) socket.emit(event, payload as never);
      }
    }
  });
  membershipChanged.listen(context, ({ userIds, room, isMember }) => {
    for (const socket of userIds.flatMap((userId) => socketsOfUser(io, userId))) {
      void socket[isMember ? 'join' : 'leave'](groupRoom(room));
    }
  });
  accountChanged.listen(context, async ({ userId }) => {
    const review = async (socket: LiveSocket): Promise<void> =>
      applyAccount(context, socket, await loadViewer(context, socket.data.claims));
    try {
      await Promise.all(socketsOfUser(io, userId).map(review));
    } catch {
      // It may have been a ban, and the next handshake will tell.
      socketsOfUser(io, userId).forEach(dropConnection);
    }
  });
  sessionEnded.listen(context, ({ userId, sessionId }) => {
    for (const socket of socketsOfUser(io, userId)) {
      if (socket.data.claims.sessionId === sessionId) socket.disconnect(true);
    }
  });
}

export function createLiveServer(
  context: Context,
  httpServer: HttpServer,
  features: LiveHooks[],
): LiveServer {
  const io: LiveServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: 30_000,
  });
  const handlers = [renewToken, ...features.flatMap((feature) => feature.clientEvents ?? [])];
  const loadStanding = createStandingLoader(
    context,
    features.flatMap((feature) => feature.roomsOf ?? []),
  );
  const firstRooms = new WeakMap<LiveSocket, string[]>();

  // Rooms are read before the client hears `connect`, so that it can fetch at once and miss nothing.
  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      const claims = await readAccessToken(context, typeof token === 'string' ? token : '');
      const { viewer, rooms } = await loadStanding(claims);
      socket.data = { viewer: requireAccess(viewer, 'member'), claims };
      firstRooms.set(socket, rooms);
      next();
    } catch (error) {
      const refusal = toApiError(context, error);
      const data = { status: refusal.status, ...refusal.toJSON() };
      next(Object.assign(new Error(refusal.message), { data }));
    }
  });

  io.on('connection', async (socket) => {
    // The handshake's request is most of what an idle connection would otherwise keep.
    Reflect.set(socket.conn, 'request', null);
    socket.handshake.headers = {};
    void socket.join(userRoom(socket.data.viewer.id));
    applyRooms(socket, firstRooms.get(socket) ?? []);
    firstRooms.delete(socket);
    answerClientEvents(context, socket, handlers);
    try {
      await Promise.all(features.map((feature) => feature.onConnection?.(context, socket)));
    } catch (err) {
      context.log.warn({ err }, 'could not set up a connection');
      dropConnection(socket);
    }
  });

  followSignals(context, io);
  eventsLost.listen(context, async () => {
    // One at a time, which also spreads the fetches that follow.
    for (const socket of [...io.sockets.sockets.values()]) {
      try {
        const { viewer, rooms } = await loadStanding(socket.data.claims);
        await applyAccount(context, socket, viewer);
        applyRooms(socket, rooms);
        socket.emit('resync', {});
      } catch {
        dropConnection(socket);
      }
    }
  });
  return io;
}
