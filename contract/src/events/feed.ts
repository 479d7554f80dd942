import type { Place } from '../schemas/place';
import type { FeedView, LikeState, Post } from '../schemas/post';
import type { Venue, VenueNow } from '../schemas/venue';

export interface FeedEvents {
  /** To those whose feed view, watched venues or open Radar would show it, and to its author. */
  'post.new': Post;
  /** To those who can be showing a post that lost its name, or whose author or venue changed. */
  'post.changed': Omit<Post, keyof LikeState>;
  /** To those who can be showing the post. */
  'post.removed': { postId: string };
  /** To those who name the post in `countedPostIds`. A burst of likes arrives as its last count. */
  'like.changed': { postId: string; likeCount: number };
  /** To the devices of the one who liked or unliked. */
  'like.mine': { postId: string; likedByMe: boolean; likeCount: number };
  /**
   * To those whose feed view asks for `places`, whatever its filters, in batches. `goneIds` are the
   * venues that have left the view.
   */
  'places.changed': { places: Place[]; goneIds: string[] };
  /** To those who watch the venue, or whose open Radar holds it or a friend there. In batches. */
  'venue.now': VenueNow & { venueId: string };
  /** To those who watch a venue that was corrected. Null if it was removed. */
  'venue.changed': { venueId: string; venue: Venue | null };
}

/** What open screens show beside the feed. */
export interface Watched {
  venueIds: string[];
  postIds: string[];
  partyIds: string[];
  /** My Radar is open: send the posts and readings of its friends and venues, wherever they are. */
  radar?: boolean;
  /**
   * The posts whose like counts are on screen. `like.changed` comes for these alone, and once for
   * each that joins the list if it was ever liked.
   */
  countedPostIds?: string[];
}

export interface FeedClientEvents {
  'feed.watch': FeedView & { places?: boolean };
  'screens.watch': Watched;
}
