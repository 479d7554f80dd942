import { sql, type Column, type SQL } from 'drizzle-orm';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import {
  isFriendOf,
  maySee,
  notReported,
  personVisibleTo,
  type AuthoredItem,
  type Sight,
  type UserRef,
  type UserTable,
} from './policy';

/*
 * Who may see a post, and who its author. Blocks and reports of a person leave an unnamed post as
 * it is, because its vanishing would give the author away. Only a ban takes it down.
 */

/** `posts`, or an alias of it. */
type PostTable = Record<'id' | 'named', Column>;

/** For a query that joins the author. The post's status is the caller's to check. */
export function postShownTo(
  viewerId: UserRef,
  post: PostTable = posts,
  author: UserTable = users,
): SQL<boolean> {
  return sql<boolean>`(${notReported(viewerId, post.id)}
    and ((not ${post.named} and ${author.bannedAt} is null)
      or ${personVisibleTo(viewerId, author)}))`;
}

/** Whether the viewer may know who made a post. For a query that joins the author. */
export function authorShownTo(
  viewerId: UserRef,
  post: PostTable = posts,
  author: UserTable = users,
): SQL<boolean> {
  return sql<boolean>`((${post.named} or ${author.id} = ${viewerId}
    or ${isFriendOf(viewerId, author.id)}) and ${personVisibleTo(viewerId, author)})`;
}

export interface AuthoredPost extends AuthoredItem {
  named: boolean;
  authorIsBanned: boolean;
}

/** `postShownTo`, for a post already in hand. */
export function maySeePost(sight: Sight, post: AuthoredPost): boolean {
  return post.named || post.authorIsBanned ? maySee(sight, post) : !sight.reported.has(post.id);
}

/** `authorShownTo`, for a post already in hand. */
export function maySeeAuthor(
  sight: Sight & { friends: ReadonlySet<string> },
  post: AuthoredPost,
): boolean {
  const isTold = post.named || post.authorId === sight.userId || sight.friends.has(post.authorId);
  return isTold && maySee(sight, post);
}
