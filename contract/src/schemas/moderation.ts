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
  hidden: z.boolean(),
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

export const bannedPerson = person.extend({ bannedAt: timestamp });
export type BannedPerson = z.infer<typeof bannedPerson>;

export const hostAwaitingApproval = z.object({
  person,
  parties: z.array(z.object({ id, title: z.string(), venueName: z.string() })),
});
export type HostAwaitingApproval = z.infer<typeof hostAwaitingApproval>;
