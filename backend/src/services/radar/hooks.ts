import { news } from '../people/news';
import type { HookHandlers } from '../plumbing/hooks';
import { alertFriendsOfPost, withdrawBaselessAlerts } from './friend-bells';
import { alertIfTurnedPacked, ringForNewParty } from './venue-bells';

export const radarHooks: HookHandlers = {
  async 'post.published'(tx, post) {
    const { postId, authorId } = post;
    news.send(tx, [
      { about: 'person', userId: authorId },
      { about: 'newPost', postId, authorId },
    ]);
    await alertFriendsOfPost(tx, postId, authorId);
    if (post.occupancy === 'packed') await alertIfTurnedPacked(tx, post);
  },
  async 'posts.changed'(tx, { postIds, lostName }) {
    news.send(
      tx,
      postIds.map((postId) => ({ about: 'post', postId, lostName })),
    );
    await withdrawBaselessAlerts(tx, postIds);
  },
  'rsvp.changed': async (tx, { userId }) => news.send(tx, [{ about: 'person', userId }]),
  'party.listed': (tx, { partyId }) => ringForNewParty.enqueue(tx, partyId, tx.clock.now()),
};
