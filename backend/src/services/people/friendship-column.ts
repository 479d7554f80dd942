import type { FriendshipState } from '@nightlife/contract/enums';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { friendships } from '../../db/schema/relationships';
import { users } from '../../db/schema/users';
import type { UserRef } from '../visibility/policy';

/** Left-joins `friendships` to `users`, from the viewer's side. */
export function viewerFriendship(viewerId: UserRef): SQL | undefined {
  return and(eq(friendships.userId, viewerId), eq(friendships.otherId, users.id));
}

export function friendshipWith(viewerId: UserRef): SQL<FriendshipState> {
  return sql`case when ${users.id} = ${viewerId} then 'self'
    else coalesce(${friendships.state}, 'none') end`;
}
