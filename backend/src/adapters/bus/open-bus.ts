import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { Config } from '../../config';
import type { Db } from '../../db/database';
import { connectionNameFor, requireLikePeers } from '../../db/peers';
import { photoStoreId } from '../storage/open-storage';
import { createSoloBus, type Bus } from './bus';
import { Detour, type Notice } from './detour';
import { connectPostgresLink } from './postgres-link';
import { connectRedisLink, type RedisLink } from './redis-link';

interface Carried {
  message: unknown;
  /** Redis took it too. */
  isCopy: boolean;
  /** It was copied only because some server asked. */
  isDetoured?: boolean;
}
type Relayed = Carried | { notice: Notice };

/** Redis carries what it can. PostgreSQL carries the rest, and a copy of whatever is vital. */
function combine(postgres: Bus<Relayed>, redis: RedisLink | undefined): Bus {
  const events = new EventEmitter();
  let isClosed = false;
  const isCutOff = (): boolean => !isClosed && redis?.isConnected() === false;
  const detour = new Detour({
    isCutOff,
    tell: (notice) => postgres.publish({ notice }),
    onGap: () => events.emit('gap'),
  });

  for (const link of [postgres, redis]) link?.events.on('gap', () => events.emit('gap'));
  redis?.events.on('lost', () => void detour.noteLoss());
  redis?.events.on('message', (message) => events.emit('message', message));
  postgres.events.on('message', async (relayed: Relayed) => {
    if ('notice' in relayed) return detour.hear(relayed.notice);
    const { message, isCopy, isDetoured } = relayed;
    if (!isCopy || !redis?.isConnected()) events.emit('message', message);
    // The link may have died without a word. Once that is known, the copy could be out of date.
    else if (!isDetoured && !(await redis.isUpToDate())) events.emit('gap');
  });

  return {
    events,
    isConnected: () => postgres.isConnected() && (redis?.isConnected() ?? true),
    async publish(message, isVital) {
      const isSent = await redis?.publish(message).then(
        () => true,
        () => false,
      );
      if (!isSent || isVital) await postgres.publish({ message, isCopy: isSent ?? false });
      else if (detour.isOpen()) await postgres.publish({ message, isCopy: true, isDetoured: true });
    },
    async close() {
      isClosed = true;
      detour.close();
      await Promise.all([postgres.close(), redis?.close()]);
    },
  };
}

/** Links this process to the others on its database, unless their settings rule that out. */
export async function openBus(config: Config, db: Db, channel: string, log: Logger): Promise<Bus> {
  const { DATABASE_URL: url, REDIS_URL } = config;
  if (!url) return createSoloBus();
  const name = connectionNameFor({
    secret: channel.slice(-8),
    link: REDIS_URL ? 'redis' : 'postgres',
    // Someone who tries out live events on two dev servers can do without the photos.
    photos: config.isDev ? 'any' : await photoStoreId(config),
  });
  const postgres = await connectPostgresLink<Relayed>({ url, channel, name }, log);
  try {
    await requireLikePeers(db, name);
    return combine(
      postgres,
      REDIS_URL ? await connectRedisLink(REDIS_URL, channel, log) : undefined,
    );
  } catch (error) {
    await postgres.close();
    throw error;
  }
}
