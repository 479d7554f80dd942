import type { MessageStatus } from './enums';
import type { Message } from './schemas/chat';
import type { ApiErrorBody } from './schemas/common';
import type { AppNotification } from './schemas/notification';
import type { Order } from './schemas/order';
import type { FeedView, Post } from './schemas/post';

/** What the server sends over Socket.IO, each with its audience. */
export interface LiveEvents {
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
  /** To a user whose friends, requests or Radar venues changed. */
  'radar.changed': Record<string, never>;
  /** To those for whom this person's content appeared or vanished, as after a block. */
  'person.changed': { userId: string };

  /** To the members of the conversation. */
  'message.new': Message;
  announcement: Message;
  'message.status': {
    messageId: string;
    conversationId: string;
    status: MessageStatus;
    changeSeq: number;
  };
  /** To a member who joined, read, muted or was silenced. */
  'conversation.changed': { conversationId: string };
  /** To a member who lost access: the device drops its copy. */
  'conversation.lost': { conversationId: string };

  /** To those who watch the party, and to its chat's members. */
  'party.changed': { partyId: string };
  /** To those who watch the party. */
  'party.going': { partyId: string; goingCount: number };
  /** To the buyer. */
  'order.changed': Order;
  /** To the party's hosts, after a sale or an admission. */
  'reservations.changed': { partyId: string };

  /** To the user's devices. */
  notification: AppNotification;
  /** To the user's sockets, just before they are closed. */
  'account.closed': { reason: 'banned' | 'deleted' };
  /** To everyone who may have missed events: fetch again. */
  resync: Record<string, never>;
}

export type LiveEventName = keyof LiveEvents;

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

/** What the app sends. Each is acknowledged if it asks to be, and a new watch replaces the last of its kind. */
export interface ClientEvents {
  'feed.watch': FeedView;
  'screens.watch': Watched;
  'notification.received': { id: string };
}

export type Acknowledgement = { ok: true } | ({ ok: false } & ApiErrorBody);
