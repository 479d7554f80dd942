import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import { errorCode, OperatorError } from '../errors';

/**
 * Carries messages to the other servers in the order sent. It emits `message` for each of theirs,
 * and `reconnected` after a gap in which some may have been missed.
 */
export interface Bus {
  events: EventEmitter;
  isConnected(): boolean;
  publish(message: unknown): Promise<void>;
  close(): void;
}

export function createSoloBus(): Bus {
  return {
    events: new EventEmitter(),
    isConnected: () => true,
    publish: () => Promise.resolve(),
    close: () => {},
  };
}

const HEARTBEAT_MS = 5000;

export async function connectRedisBus(url: string, channel: string, log: Logger): Promise<Bus> {
  const events = new EventEmitter();
  const serverId = randomUUID();
  // A request must not wait on Redis, so a publish fails at once while it is away.
  const publisher = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    autoResubscribe: false,
    autoResendUnfulfilledCommands: false,
    commandTimeout: 2000,
    socketTimeout: HEARTBEAT_MS,
    retryStrategy: (attempt) => Math.min(attempt * 100, 1000),
  });
  const subscriber = publisher.duplicate();
  const clients = [publisher, subscriber];
  const warn = (err: unknown): void => log.warn({ err }, 'cannot reach Redis');
  for (const client of clients) client.on('error', warn);

  // A subscriber only listens, so without traffic of its own it would never notice a dead link.
  const heartbeat = setInterval(() => void subscriber.ping().catch(warn), HEARTBEAT_MS);
  const close = (): void => {
    clearInterval(heartbeat);
    for (const client of clients) client.disconnect();
  };

  try {
    await Promise.all(clients.map((client) => client.connect()));
    await subscriber.subscribe(channel);
  } catch (error) {
    close();
    throw new OperatorError(`Cannot reach REDIS_URL (${errorCode(error) ?? 'no connection'}).`);
  }

  let isSubscribed = true;
  subscriber.on('close', () => (isSubscribed = false));
  subscriber.on('ready', () => {
    subscriber.subscribe(channel).then(
      () => {
        isSubscribed = true;
        events.emit('reconnected');
      },
      () => subscriber.disconnect(true),
    );
  });
  subscriber.on('message', (_channel, text) => {
    if (!text.startsWith(serverId)) events.emit('message', JSON.parse(text.slice(serverId.length)));
  });

  return {
    events,
    isConnected: () => isSubscribed,
    async publish(message) {
      await publisher.publish(channel, serverId + JSON.stringify(message));
    },
    close,
  };
}
