import { REPORT_TARGETS, type ReportTarget } from '@nightlife/contract/enums';
import type { ReportedItem } from '@nightlife/contract/schemas/moderation';
import { and, desc, eq, inArray, isNotNull, ne, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { conversations, messages } from '../../db/schema/chat';
import { parties, partyHosts } from '../../db/schema/parties';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { venues } from '../../db/schema/venues';
import { atVenue } from '../posts/post-rows';

const POSTS_SHOWN = 12;

/** Going back to a draft takes no party away from its reports. Deleting that draft does. */
const isReportableParty = sql`case ${parties.status}
  when 'draft' then ${parties.listedAt} is not null
  when 'cancelled' then ${parties.hiddenAt} is null
    or exists (select from ${partyHosts} where ${partyHosts.partyId} = ${parties.id})
  else true end`;

/** An item as it stands now, whoever is blocked or banned. */
export interface ReportedContent {
  id: string;
  authorId: string | null;
  text: string | null;
  photoKey: string | null;
  hidden: boolean;
  place?: string | null;
  time?: Date;
  timeZone?: string;
}

/** Each leaves out what has been deleted, or was never shown to anyone. */
export const findContent: Record<
  ReportTarget,
  (context: Context, ids: string[]) => Promise<ReportedContent[]>
> = {
  post: ({ db }, ids) =>
    db
      .select({
        id: posts.id,
        authorId: posts.userId,
        text: sql<string | null>`nullif(concat_ws(e'\\n', ${posts.caption}, ${posts.music}), '')`,
        photoKey: posts.photoKey,
        hidden: sql<boolean>`${posts.status} = 'hidden'`,
        place: venues.name,
        time: posts.taggedAt,
      })
      .from(posts)
      .innerJoin(venues, atVenue)
      .where(and(inArray(posts.id, ids), ne(posts.status, 'deleted'))),
  message: ({ db }, ids) =>
    db
      .select({
        id: messages.id,
        authorId: messages.senderId,
        text: messages.body,
        photoKey: messages.photoKey,
        hidden: sql<boolean>`${messages.status} = 'hidden'`,
        place: parties.title,
        time: messages.createdAt,
      })
      .from(messages)
      .innerJoin(conversations, eq(conversations.id, messages.conversationId))
      .leftJoin(parties, eq(parties.id, conversations.partyId))
      .where(
        and(
          inArray(messages.id, ids),
          ne(messages.status, 'deleted'),
          isNotNull(messages.senderId),
        ),
      ),
  user: ({ db }, ids) =>
    db
      .select({
        id: users.id,
        authorId: users.id,
        text: sql<string>`${users.displayName} || ' @' || ${users.username}`,
        photoKey: users.avatarKey,
        hidden: sql<boolean>`coalesce(${users.hiddenAt}, ${users.bannedAt}) is not null`,
      })
      .from(users)
      .where(and(inArray(users.id, ids), isNotNull(users.displayName))),
  party: ({ db }, ids) =>
    db
      .select({
        id: parties.id,
        authorId: parties.createdBy,
        text: sql<string>`concat_ws(e'\\n', ${parties.title}, nullif(${parties.description}, ''))`,
        photoKey: parties.flyerKey,
        hidden: sql<boolean>`${parties.hiddenAt} is not null`,
        place: venues.name,
        time: parties.startsAt,
        timeZone: venues.timeZone,
      })
      .from(parties)
      .innerJoin(venues, eq(venues.id, parties.venueId))
      .where(and(inArray(parties.id, ids), isReportableParty)),
};

/** By the id of each item. */
export async function contentOf(
  context: Context,
  rows: { targetKind: ReportTarget; targetId: string }[],
): Promise<Map<string, ReportedContent>> {
  const found: ReportedContent[] = [];
  for (const kind of REPORT_TARGETS) {
    const ids = rows.filter((row) => row.targetKind === kind).map((row) => row.targetId);
    if (ids.length > 0) found.push(...(await findContent[kind](context, ids)));
  }
  return new Map(found.map((content) => [content.id, content]));
}

export function latestPostsOf({ db }: Context, userId: string): Promise<ReportedItem['posts']> {
  return db
    .select({ id: posts.id, photoKey: posts.photoKey, caption: posts.caption })
    .from(posts)
    .where(and(eq(posts.userId, userId), ne(posts.status, 'deleted')))
    .orderBy(desc(posts.taggedAt))
    .limit(POSTS_SHOWN);
}
