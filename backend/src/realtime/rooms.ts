import type { LiveServer, LiveSocket } from './socket';

/** This server's sockets in a room. */
export function socketsIn(io: LiveServer, room: string): LiveSocket[] {
  const sockets: LiveSocket[] = [];
  for (const id of io.sockets.adapter.rooms.get(room) ?? []) {
    const socket = io.sockets.sockets.get(id);
    if (socket) sockets.push(socket);
  }
  return sockets;
}

/** Joins these rooms, and leaves the others of their kind. */
export function replaceRooms(socket: LiveSocket, prefix: string, rooms: string[]): void {
  const wanted = new Set(rooms);
  for (const room of [...socket.rooms]) {
    if (room.startsWith(prefix) && !wanted.has(room)) void socket.leave(room);
  }
  void socket.join(rooms);
}
