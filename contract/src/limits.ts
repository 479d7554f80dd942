export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MIN_AGE_YEARS = 18;

export const LOCAL_RADIUS_M = 25_000;
export const VERIFIED_RADIUS_M = 500;
export const SAME_VENUE_RADIUS_M = 50;

export const FEED_WINDOW_MS = 24 * HOUR_MS;
export const LIVE_WINDOW_MS = 3 * HOUR_MS;
/** A venue's history has one level for each stretch of this length. */
export const OCCUPANCY_SLOT_MS = 30 * MINUTE_MS;
export const CHAT_OPEN_AFTER_END_MS = 12 * HOUR_MS;
export const ORDER_HOLD_MS = 10 * MINUTE_MS;

export const POSTS_PAGE_SIZE = 20;
/** How many posts' like counts one device can follow at once. */
export const MAX_COUNTED_POSTS = 50;
export const POSTS_PER_HOUR = 10;
export const VENUES_PER_DAY = 5;
export const MIN_POSTS_FOR_RATIO = 3;
export const TEXTS_BEFORE_REPLY = 3;
/** Counting stops here, so that a long chat costs no more than a short one. */
export const MAX_UNREAD_COUNT = 100;
export const MAX_PARTY_DAYS = 14;
export const MAX_TICKETS_PER_ORDER = 10;
export const MAX_OFFERS_PER_KIND = 20;
export const REPORTS_TO_HIDE = 3;

export const PHOTO_MAX_SIDE_PX = 1600;
export const PHOTO_MAX_BYTES = 2_000_000;

/** In graphemes, after trimming. */
export const TEXT_LIMITS = {
  displayName: 30,
  caption: 200,
  music: 40,
  message: 1000,
  venueName: 100,
  address: 200,
  category: 40,
  partyTitle: 80,
  partyDescription: 2000,
  offerName: 60,
  reportReason: 500,
  search: 100,
} as const;
export const MIN_DISPLAY_NAME = 2;
