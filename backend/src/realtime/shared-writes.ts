import type { Context } from '../context';
import { createBatcher } from '../services/live/batch';
import type { LiveServer, LiveSocket } from './socket';

/* Most of what an event costs the server is the system call that writes it to each socket. */

export const CROWD_SIZE = 250;
const CROWD_INTERVAL_MS = 500;

type Connection = LiveSocket['conn'];

/**
 * Has the events that wait for a connection go out in one write. Gives a function to broadcast
 * through: a crowd gets the first event of a burst at once, and the rest twice a second. Any other
 * event takes the waiting ones along, so it is neither delayed nor out of order.
 */
export function shareWrites(
  context: Context,
  io: LiveServer,
): (rooms: string[], broadcast: () => void) => void {
  const held = new WeakSet<Connection>();
  let isForCrowd = false;

  const writeSoon = createBatcher<Connection>(context, CROWD_INTERVAL_MS, (connections) => {
    for (const conn of connections) if (release(conn)) conn.transport.emit('ready');
  });

  /** Engine.IO queues packets for as long as their transport is not writable. */
  function hold(conn: Connection): void {
    if (!conn.transport.writable) return;
    conn.transport.writable = false;
    held.add(conn);
    writeSoon(conn);
  }

  function release(conn: Connection): boolean {
    const wasHeld = held.delete(conn);
    if (wasHeld) conn.transport.writable = true;
    return wasHeld;
  }

  io.engine.on('connection', (conn: Connection) => {
    const wire = conn.request.socket;
    conn
      .on('packetCreate', () => (isForCrowd ? hold(conn) : release(conn)))
      .on('flush', () => wire.cork())
      .on('drain', () => wire.uncork());
  });

  return (rooms, broadcast) => {
    isForCrowd = rooms.some(
      (room) => (io.sockets.adapter.rooms.get(room)?.size ?? 0) >= CROWD_SIZE,
    );
    try {
      broadcast();
    } finally {
      isForCrowd = false;
    }
  };
}
