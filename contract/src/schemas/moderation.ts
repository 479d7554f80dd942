import { z } from 'zod';
import { REPORT_ACTIONS, REPORT_STATUSES, REPORT_TARGETS } from '../enums';
import { TEXT_LIMITS } from '../limits';
import { count, id, mediaKey, text, timestamp } from './common';
import { person } from './person';

export const reportInput = z.object({
  targetKind: z.enum(REPORT_TARGETS),
  targetId: id,
  reason: text('Reason', TEXT_LIMITS.reportReason, 1),
});
export type ReportInput = z.infer<typeof reportInput>;

/** One row per reported item, under the id of its oldest open report. Resolving it settles all. */
export const reportedItem = z.object({
  id,
  targetKind: z.enum(REPORT_TARGETS),
  targetId: id,
  status: z.enum(REPORT_STATUSES),
  author: person.nullable(),
  text: z.string().nullable(),
  photoKey: mediaKey.nullable(),
  /** The venue of a post or party, or the party whose chat a message is in. */
  place: z.string().nullable(),
  /** When a post was tagged, a message was sent or a party starts. */
  time: timestamp.nullable(),
  /** That of a party's venue. */
  timeZone: z.string().nullable(),
  /** A reported person's latest, hidden and unnamed ones too. */
  posts: z.array(z.object({ id, photoKey: mediaKey, caption: z.string().nullable() })),
  hidden: z.boolean(),
  /** Its author deleted it, or their account. */
  deleted: z.boolean(),
  /** False for a report on the viewer, while there is another moderator. */
  mayDecide: z.boolean(),
  /** A deleted account can be banned too, so that it cannot sign up again. */
  mayBan: z.boolean(),
  reportCount: count,
  reports: z.array(z.object({ id, reason: z.string(), createdAt: timestamp })),
  createdAt: timestamp,
});
export type ReportedItem = z.infer<typeof reportedItem>;

/** Something that a moderator hid and that can be shown again, under its own id. */
export const hiddenItem = reportedItem
  .pick({ id: true, targetKind: true, author: true, text: true, photoKey: true })
  .extend({ hiddenAt: timestamp });
export type HiddenItem = z.infer<typeof hiddenItem>;

export const resolutionInput = z.object({ action: z.enum(REPORT_ACTIONS) });

const partyAtVenue = z.object({ id, title: z.string(), venueName: z.string() });

/** A deleted account is listed with no name, under the id of its ban. */
export const bannedPerson = person.extend({
  bannedAt: timestamp,
  isDeleted: z.boolean(),
  /** Their parties that wait, off sale, for the ban to be lifted. */
  heldParties: z.array(partyAtVenue.extend({ startsAt: timestamp, timeZone: z.string() })),
});
export type BannedPerson = z.infer<typeof bannedPerson>;

export const hostAwaitingApproval = z.object({
  person,
  parties: z.array(partyAtVenue),
});
export type HostAwaitingApproval = z.infer<typeof hostAwaitingApproval>;
