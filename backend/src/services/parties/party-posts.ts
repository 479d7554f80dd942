import { HOUR_MS } from '@nightlife/contract/limits';
import type { List } from '@nightlife/contract/schemas/common';
import type { Post } from '@nightlife/contract/schemas/post';
import type { Context } from '../../context';
import { requireVisibleParty } from '../listings/party-access';
import { listPostsDuring } from '../posts/post-lists';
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
  const night = { venueId, from: new Date(+startsAt - BEFORE_START_MS), until: endsAt };
  return listPostsDuring(context, viewer, night, cursor);
}
