import type { HookHandlers } from '../plumbing/hooks';
import { holdVenue } from '../venues/find-venue';
import { alertIfTurnedPacked } from './packed-alert';

export const radarHooks: HookHandlers = {
  async 'post.published'(tx, { postId, authorId, venueId, occupancy }) {
    if (occupancy !== 'packed') return;
    await alertIfTurnedPacked(tx, await holdVenue(tx, venueId), { id: postId, authorId });
  },
};
