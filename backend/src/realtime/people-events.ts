import { setTimeout as pause } from 'node:timers/promises';
import type { LiveEventName } from '@nightlife/contract/events';
import { MAX_WATCHED_PROFILES } from '@nightlife/contract/rules/people';
import { id } from '@nightlife/contract/schemas/common';
import { z } from 'zod';
import type { Context } from '../context';
import { sendLikes, sendParty } from '../services/activity/activity-events';
import { sendPeople } from '../services/activity/person-events';
import { createBatcher } from '../services/live/batch';
import { userRoom } from '../services/live/events';
import { news, type Listeners, type News, type NewsAbout } from '../services/people/news';
import { newsOfPosts, sendProfiles } from '../services/profiles/profile-events';
import { replaceRooms, socketsIn } from './rooms';
import { onClientEvent, type LiveServer } from './socket';

/** Lets the request that made the news be answered before the database is asked about it. */
const HEAD_START_MS = 50;
const INTERVAL_MS = 1000;
const PROFILE_ROOM_PREFIX = 'profile:';

export const watchProfiles = onClientEvent(
  'profiles.watch',
  z.object({ userIds: z.array(id).max(MAX_WATCHED_PROFILES) }),
  ({ socket, payload }) =>
    replaceRooms(
      socket,
      PROFILE_ROOM_PREFIX,
      payload.userIds.map((userId) => PROFILE_ROOM_PREFIX + userId),
    ),
);

function listenersOn(io: LiveServer): Listeners {
  return {
    has: (userId) => io.sockets.adapter.rooms.has(userRoom(userId)),
    watchingProfile: (userId) => [
      ...new Set(socketsIn(io, PROFILE_ROOM_PREFIX + userId).map(({ data }) => data.viewer.id)),
    ],
    send(userIds, name, payload) {
      io.to(userIds.map(userRoom)).emit<LiveEventName>(name, payload as never);
    },
  };
}

function about<Topic extends News['about']>(items: News[], topic: Topic): NewsAbout<Topic>[] {
  return items.filter((item): item is NewsAbout<Topic> => item.about === topic);
}

/** Keeps the Radars, Activity and open profiles on this server current. Returns how to stop. */
export function sendPeopleEvents(context: Context, io: LiveServer): () => Promise<void> {
  const listeners = listenersOn(io);
  let isStopped = false;
  let sending = Promise.resolve();

  async function send(batch: News[]): Promise<void> {
    await pause(HEAD_START_MS);
    if (isStopped) return;
    const awaited = about(batch, 'newPost').filter(
      ({ authorId }) => listeners.watchingProfile(authorId).length > 0,
    );
    const items = [
      ...batch,
      ...(await newsOfPosts(context, [...awaited, ...about(batch, 'post')])),
    ];
    await sendPeople(context, listeners, about(items, 'person'));
    await sendLikes(context, listeners, about(items, 'likes'));
    for (const partyId of new Set(about(items, 'party').map((item) => item.partyId))) {
      await sendParty(context, listeners, partyId);
    }
    await sendProfiles(context, listeners, about(items, 'profile'));
  }

  const collect = createBatcher<News>(context, INTERVAL_MS, (batch) => (sending = send(batch)));
  news.listen(context, (items) => {
    if (io.sockets.sockets.size > 0) items.forEach(collect);
  });
  return async () => {
    isStopped = true;
    await Promise.allSettled([sending]);
  };
}
