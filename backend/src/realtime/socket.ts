import type { ClientEvents, LiveEventName, LiveEvents } from '@nightlife/contract/events';
import type { Server, Socket } from 'socket.io';
import type { z } from 'zod';
import type { Context } from '../context';
import type { Claims } from '../services/auth/access-tokens';
import type { Viewer } from '../services/auth/viewer';

type Emitted = { [Name in LiveEventName]: (payload: LiveEvents[Name]) => void };
type Heard = Record<string, (...args: unknown[]) => void>;

interface SocketData {
  viewer: Viewer;
  claims: Claims;
}

/** Reaches this server's sockets alone. Signals reach the other servers. */
export type LiveServer = Server<Heard, Emitted, Record<string, never>, SocketData>;
export type LiveSocket = Socket<Heard, Emitted, Record<string, never>, SocketData>;

interface ClientCall<Payload> {
  context: Context;
  viewer: Viewer;
  socket: LiveSocket;
  payload: Payload;
}

export interface ClientEventHandler {
  name: keyof ClientEvents;
  schema: z.ZodType;
  handle(call: ClientCall<unknown>): unknown;
}

/** Each socket's events are handled one at a time, and acknowledged once `handler` is done. */
export function onClientEvent<Payload>(
  name: keyof ClientEvents,
  schema: z.ZodType<Payload>,
  handler: (call: ClientCall<Payload>) => unknown,
): ClientEventHandler {
  return { name, schema, handle: (call) => handler(call as ClientCall<Payload>) };
}
