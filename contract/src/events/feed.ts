import type { FeedView, Post } from '../schemas/post';

export interface FeedEvents {
  /** To those whose feed view or watched venues would show it, and to its author. */
  'post.new': Post;
  /** To those who can be showing the post. */
  'post.removed': { postId: string };
  /**
   * To those who name the post in `countedPostIds`, and to those who send no such list and can be
   * showing it. A burst of likes arrives as its last count.
   */
  'like.changed': { postId: string; likeCount: number };
  /** To the devices of the one who liked or unliked. */
  'like.mine': { postId: string; likedByMe: boolean; likeCount: number };
}

/** What open screens show beside the feed. */
export interface Watched {
  venueIds: string[];
  postIds: string[];
  partyIds: string[];
  /** My Radar is open: send the posts of its friends and venues, wherever they are. */
  radar?: boolean;
  /**
   * The posts whose like counts are on screen. With this list, even an empty one, `like.changed`
   * comes for these posts alone, and once for each that joins the list if it was ever liked.
   */
  countedPostIds?: string[];
}

export interface FeedClientEvents {
  'feed.watch': FeedView;
  'screens.watch': Watched;
}
