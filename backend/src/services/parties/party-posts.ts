import { HOUR_MS } from '@nightlife/contract/limits';
import type { List } from '@nightlife/contract/schemas/common';
import type { Post } from '@nightlife/contract/schemas/post';
import type { Context } from '../../context';
import { requireVisibleParty } from '../listings/party-access';
import { listPostsAt } from '../posts/venue-posts';
import type { Actor } from '../visibility/actor';

/** The queue outside belongs to the night too. */
const BEFORE_START_MS = HOUR_MS;

export async function listPartyPosts(
  context: Context,
  viewer: Actor,
  partyId: string,
  cursor: string | undefined,
): Promise<List<Post>> {
  const { venueId, startsAt, endsAt } = await requireVisibleParty(context, viewer.id, partyId);
  const night = { from: new Date(+startsAt - BEFORE_START_MS), to: endsAt };
  return listPostsAt(context, viewer, venueId, night, cursor);
}
