import { z } from 'zod';
import { count, id, listOf, mediaKey, timeInput, timestamp } from './common';
import { person, relatedPerson } from './person';

const row = z.object({
  id: z.string(),
  /** The person, post or party that it is about. A live event replaces all rows of one subject. */
  subjectId: id,
  createdAt: timestamp,
});
const venue = z.object({ id, name: z.string() });
const post = z.object({ id, photoKey: mediaKey });
const party = z.object({ id, title: z.string() });

const activityItem = z.discriminatedUnion('kind', [
  row.extend({ kind: z.enum(['friend_request', 'friend_accepted']), person: relatedPerson }),
  /** `person` is the latest of `likerCount` people. */
  row.extend({ kind: z.literal('like'), person, likerCount: count, post, venue }),
  row.extend({ kind: z.literal('friend_out'), person, post, venue }),
  row.extend({ kind: z.literal('friend_going'), person, party, venue }),
  row.extend({ kind: z.enum(['party_listed', 'party_changed', 'party_cancelled']), party, venue }),
]);
export type ActivityItem = z.infer<typeof activityItem>;

/** The list is bounded, so it always comes whole. Rows newer than `seenAt` are unread. */
export const activity = listOf(activityItem).extend({
  seenAt: timestamp.nullable(),
  unreadCount: count,
});
export type Activity = z.infer<typeof activity>;

export const activitySeenInput = z.object({ seenAt: timeInput });
