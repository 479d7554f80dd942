export const GENDERS = ['woman', 'man', 'non_binary', 'prefer_not_to_say'] as const;
export type Gender = (typeof GENDERS)[number];

/** From coldest to hottest. */
export const OCCUPANCIES = ['empty', 'quiet', 'busy', 'packed'] as const;
export type Occupancy = (typeof OCCUPANCIES)[number];

export const VIBES = ['chill', 'lively', 'wild', 'lame'] as const;
export type Vibe = (typeof VIBES)[number];

export const FEED_SCOPES = ['local', 'global'] as const;
export type FeedScope = (typeof FEED_SCOPES)[number];

export const PHOTO_SIZES = ['thumb', 'feed', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const FRIENDSHIP_STATES = ['none', 'requested', 'incoming', 'friends', 'self'] as const;
export type FriendshipState = (typeof FRIENDSHIP_STATES)[number];

export const PARTY_STATUSES = ['draft', 'published', 'cancelled', 'ended'] as const;
export type PartyStatus = (typeof PARTY_STATUSES)[number];

export const PARTY_RANGES = ['today', 'week'] as const;
export type PartyRange = (typeof PARTY_RANGES)[number];

export const HOST_ROLES = ['promoter', 'performer', 'manager'] as const;
export type HostRole = (typeof HOST_ROLES)[number];

export const RSVP_STATUSES = ['going', 'not_going'] as const;
export type RsvpStatus = (typeof RSVP_STATUSES)[number];

export const MESSAGE_STATUSES = ['sent', 'hidden', 'deleted'] as const;
export type MessageStatus = (typeof MESSAGE_STATUSES)[number];

export const DEVICE_PLATFORMS = ['ios', 'android', 'web'] as const;
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];

export const ORDER_KINDS = ['ticket', 'table'] as const;
export type OrderKind = (typeof ORDER_KINDS)[number];

export const ORDER_STATUSES = [
  'pending',
  'paid',
  'failed',
  'cancelled',
  'refund_pending',
  'refunded',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const PAYMENT_RESULTS = ['paid', 'failed', 'cancelled'] as const;
export type PaymentResult = (typeof PAYMENT_RESULTS)[number];

export const REPORT_TARGETS = ['post', 'message', 'user', 'party'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export const REPORT_STATUSES = ['open', 'actioned', 'dismissed'] as const;

export const REPORT_ACTIONS = ['hide', 'dismiss', 'ban'] as const;
export type ReportAction = (typeof REPORT_ACTIONS)[number];
