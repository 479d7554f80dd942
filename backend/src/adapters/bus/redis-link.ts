import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import { errorCode, OperatorError } from '../../errors';
import type { Bus } from './bus';

/** It also emits `lost` when it stops hearing Redis. */
export interface RedisLink extends Bus {
  /** Tells whether all that Redis has accepted so far got here. A dead link is closed. */
  isUpToDate(): Promise<boolean>;
}

const HEARTBEAT_MS = 1000;
/** A link that leaves a command unanswered for this long is dead. */
const SILENCE_MS = 5000;

export async function connectRedisLink(
  url: string,
  channel: string,
  log: Logger,
): Promise<RedisLink> {
  const events = new EventEmitter();
  const serverId = randomUUID();
  // A request must not wait on Redis, so a publish fails at once while it is away.
  const publisher = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    autoResubscribe: false,
    autoResendUnfulfilledCommands: false,
    commandTimeout: 2000,
    socketTimeout: SILENCE_MS,
    retryStrategy: (attempt) => Math.min(attempt * 100, 1000),
  });
  const subscriber = publisher.duplicate();
  const clients = [publisher, subscriber];
  const warn = (err: unknown): void => log.warn({ err }, 'cannot reach Redis');
  for (const client of clients) client.on('error', warn);

  // A subscriber only listens, so without traffic of its own it would never notice a dead link.
  const heartbeat = setInterval(() => void subscriber.ping().catch(() => {}), HEARTBEAT_MS);
  const close = async (): Promise<void> => {
    clearInterval(heartbeat);
    for (const client of clients) client.disconnect();
  };

  try {
    await Promise.all(clients.map((client) => client.connect()));
    await subscriber.subscribe(channel);
  } catch (error) {
    await close();
    throw new OperatorError(`Cannot reach REDIS_URL (${errorCode(error) ?? 'no connection'}).`);
  }

  let isSubscribed = true;
  function noteLoss(): void {
    if (!isSubscribed) return;
    isSubscribed = false;
    events.emit('lost');
  }
  subscriber.on('close', noteLoss);
  subscriber.on('ready', () => {
    subscriber.subscribe(channel).then(
      () => {
        isSubscribed = true;
        events.emit('gap');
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
    isUpToDate: () =>
      subscriber.ping().then(
        () => true,
        () => {
          if (isSubscribed) subscriber.disconnect(true);
          noteLoss();
          return false;
        },
      ),
    close,
  };
}
