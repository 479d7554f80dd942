import type { HookHandlers } from '../plumbing/hooks';
import { announcePartyChat } from './conversation-events';
import { endDirectChat, reviewDirectChat } from './direct-chats';
import { announceMemberRows, announceWhoIsHere } from './member-changes';
import { refreshCardsOf, refreshCardsOfPosts } from './message-changes';
import { announceNewLook, namedPostsBy, refreshMessagesBetween } from './people-in-chats';

export const chatHooks: HookHandlers = {
  async 'person.changed'(tx, { userId, change }) {
    if (change === 'edited') return announceNewLook(tx, userId);
    await announceMemberRows(tx, userId, { mayVanish: change === 'hidden' });
    await refreshCardsOfPosts(tx, namedPostsBy(userId));
  },
  'privacy.changed': (tx, { userId, wasListedAsGoing: wasListed }) =>
    announceMemberRows(tx, userId, { mayVanish: wasListed, wasListed }),
  async 'friendship.changed'(tx, { userId, otherId, state }) {
    if (state === 'friends' || state === 'none') await reviewDirectChat(tx, userId, otherId);
  },
  async 'block.changed'(tx, { userId, otherId, isBlocked }) {
    await refreshMessagesBetween(tx, userId, otherId);
    if (isBlocked) await endDirectChat(tx, userId, otherId);
  },
  'party.edited': (tx, { partyId }) => announcePartyChat(tx, partyId),
  'party.cancelled': (tx, { partyId }) => announcePartyChat(tx, partyId),
  'post.published': (tx, { postId }) => announceWhoIsHere(tx, [postId]),
  async 'posts.changed'(tx, { postIds, lostName }) {
    await refreshCardsOf(tx, postIds);
    await announceWhoIsHere(tx, postIds, lostName);
  },
};
