import type { List } from '@nightlife/contract/schemas/common';
import type { BannedPerson } from '@nightlife/contract/schemas/moderation';
import { and, desc, eq, gt, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { keptBans } from '../../db/schema/moderation';
import { parties } from '../../db/schema/parties';
import { users } from '../../db/schema/users';
import { venues } from '../../db/schema/venues';
import { personColumns } from '../people/person-columns';
import { pastCursor, toPage } from '../plumbing/cursor';

const PAGE_SIZE = 50;
const DELETED = { displayName: 'Deleted user', username: '', avatarKey: null, isDeleted: true };

/** A banned creator's party waits, off sale, for the ban to be lifted. */
export function isHeldByBan({ clock, db }: Context): SQL | undefined {
  const bannedIds = db.select({ id: users.id }).from(users).where(isNotNull(users.bannedAt));
  return and(
    inArray(parties.createdBy, bannedIds),
    eq(parties.status, 'published'),
    gt(parties.endsAt, clock.now()),
  );
}

export async function listBans(
  context: Context,
  cursor: string | undefined,
): Promise<List<BannedPerson>> {
  const { db } = context;
  const present = await db
    .select({ ...personColumns, bannedAt: sql`${users.bannedAt}`.mapWith(users.createdAt) })
    .from(users)
    .where(and(isNotNull(users.bannedAt), pastCursor(cursor, [users.bannedAt, users.id])))
    .orderBy(desc(users.bannedAt), desc(users.id))
    .limit(PAGE_SIZE + 1);
  const deleted = await db
    .selectDistinct({ id: keptBans.id, bannedAt: keptBans.bannedAt })
    .from(keptBans)
    .where(pastCursor(cursor, [keptBans.bannedAt, keptBans.id]))
    .orderBy(desc(keptBans.bannedAt), desc(keptBans.id))
    .limit(PAGE_SIZE + 1);
  const bans = [
    ...present.map((person) => ({ ...person, isDeleted: false })),
    ...deleted.map((ban) => ({ ...ban, ...DELETED })),
  ]
    .map((ban) => ({ ...ban, bannedAt: ban.bannedAt.toISOString() }))
    .sort((a, b) => (a.bannedAt + a.id < b.bannedAt + b.id ? 1 : -1));
  const page = toPage(bans, PAGE_SIZE, ({ bannedAt, id }) => [bannedAt, id]);

  const held = await db
    .select({
      createdBy: parties.createdBy,
      party: { id: parties.id, title: parties.title, startsAt: parties.startsAt },
      venue: { venueName: venues.name, timeZone: venues.timeZone },
    })
    .from(parties)
    .innerJoin(venues, eq(venues.id, parties.venueId))
    .where(isHeldByBan(context))
    .orderBy(parties.startsAt);
  const items = page.items.map((ban) => ({
    ...ban,
    heldParties: held
      .filter(({ createdBy }) => createdBy === ban.id)
      .map(({ party, venue }) => ({ ...party, ...venue, startsAt: party.startsAt.toISOString() })),
  }));
  return { ...page, items };
}
