import { setTimeout as delay } from 'node:timers/promises';
import type { Point } from '@nightlife/contract/rules/distance';
import type { Feature } from '../../features/feature';
import type { Route } from '../../routes/route';
import { repeat } from '../../services/plumbing/repeat';
import { emailOf, LEADS } from './cast';
import { Director } from './director';

const TRICKLE_MS = 45_000;
/** On a slow machine a reply goes out with what there is, well before the app would give up. */
const LONGEST_WAIT_MS = 6000;

/** What each list waits for: the first posts, or the parties and chats as well. */
const WAITS_FOR: Partial<Record<Route['key'], 'posts' | 'parties'>> = {
  'GET /feed': 'posts',
  'GET /feed/hot': 'posts',
  'GET /places': 'posts',
  'GET /places/nearby': 'posts',
  'GET /venues': 'posts',
  'POST /venues/local': 'posts',
  'GET /parties': 'parties',
  'GET /conversations': 'parties',
};

/** Invented venues, people and parties, written through the real services. */
export function demoNight(): Feature & { settled(): Promise<void> } {
  let director: Director | undefined;

  async function prepare(
    query: Partial<Point> | undefined,
    need: 'posts' | 'parties',
  ): Promise<void> {
    const { lat, lng } = query ?? {};
    await (lat !== undefined && lng !== undefined
      ? director?.visit({ lat, lng })
      : director?.urgent.done);
    if (need === 'parties') await director?.parties.done;
  }

  return {
    async start(context, io) {
      const { config } = context;
      config.MODERATOR_EMAILS = [...config.MODERATOR_EMAILS, emailOf(LEADS.sam)];
      const started = (director = new Director(context));
      await started.begin();
      // Nothing is posted to an empty room, so a server left running does not fill the disk.
      const stopTrickle = repeat(
        context,
        TRICKLE_MS,
        () => io.engine.clientsCount > 0 && started.trickle(),
      );
      return async () => void (await Promise.all([started.stop(), stopTrickle()]));
    },

    wrapRoute(route) {
      const need = WAITS_FOR[route.key];
      if (!need) return route;
      return {
        ...route,
        async handle(call) {
          const deadline = delay(LONGEST_WAIT_MS, undefined, { ref: false });
          const point = (call.query ?? call.body) as Partial<Point> | undefined;
          await Promise.race([prepare(point, need), deadline]);
          return route.handle(call);
        },
      };
    },

    /** Settles once all that has been started is written. */
    async settled() {
      await director?.urgent.done;
      await Promise.all([director?.parties.done, director?.later.done]);
    },
  };
}
