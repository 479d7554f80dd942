import { io, type Socket } from 'socket.io-client';
import { serverUrl } from '../api/server-url';

const CONNECT_TIMEOUT_MS = 10_000;

/** One attempt. Trying again is the connection's job, since it may need a fresh token first. */
export function openSocket(token: string): Socket {
  return io(serverUrl(), {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    timeout: CONNECT_TIMEOUT_MS,
  });
}
