import type { LinkKind } from '@nightlife/contract/rules/shared-links';
import { cleanLine, isolate } from '@nightlife/contract/rules/text';
import type { LinkPreview } from '@nightlife/contract/schemas/link-preview';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../context';
import { parties } from '../../db/schema/parties';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { venues } from '../../db/schema/venues';
import { dayAndTime } from '../listings/listing-times';
import { partyInGoodStanding } from '../listings/party-access';
import { personColumns } from '../people/person-columns';
import { atVenue, byAuthor, isPublished } from '../posts/post-rows';
import { readingsFor } from '../readings/venue-readings';
import { isListed } from '../venues/find-venue';
import { inGoodStanding } from '../visibility/policy';
import { postShownTo } from '../visibility/posts';

type Content = Pick<LinkPreview, 'title' | 'lines' | 'photoKey'> & { invitation?: string };
type Finder = (context: Context, id: string) => Promise<Content | undefined>;

/** To the visibility policy, a visitor is a stranger to everyone. */
const VISITOR_ID = '00000000-0000-0000-0000-000000000000';

function listed(...facts: (string | null | false)[]): string {
  return facts.flatMap((fact) => (fact ? isolate(cleanLine(fact)) : [])).join(' · ');
}

function asWord(tag: string | null): string | null {
  return tag && tag.charAt(0).toUpperCase() + tag.slice(1);
}

const party: Finder = async ({ db, clock }, id) => {
  const [row] = await db
    .select()
    .from(parties)
    .innerJoin(venues, eq(venues.id, parties.venueId))
    .where(and(eq(parties.id, id), ne(parties.status, 'draft'), partyInGoodStanding, isListed));
  if (!row) return;
  const { title, status, startsAt, endsAt, flyerKey } = row.parties;
  const outcome = status === 'cancelled' ? 'Cancelled' : endsAt <= clock.now() && 'Ended';
  const when = listed(outcome, dayAndTime(startsAt, row.venues.timeZone));
  return {
    title,
    lines: [when, listed(row.venues.name, row.venues.city)],
    photoKey: flyerKey,
    ...(outcome && { invitation: 'Join Nightlife to see what else is on.' }),
  };
};

const venue: Finder = async (context, id) => {
  const [row] = await context.db
    .select()
    .from(venues)
    .where(and(eq(venues.id, id), isListed));
  if (!row) return;
  const { occupancy, vibe, peopleCount } = (await readingsFor(context, null, [id]))[0]!.reading;
  const voices = peopleCount === 1 ? '1 person says so' : `${peopleCount} people say so`;
  const now = occupancy ? [listed(`${asWord(occupancy)} right now`, asWord(vibe), voices)] : [];
  return { title: row.name, lines: [...now, listed(row.address, row.city)], photoKey: null };
};

/** Neither photo, caption nor author: a link must not lead from a person to their place. */
const post: Finder = async ({ db }, id) => {
  const [row] = await db
    .select({ posts, venues })
    .from(posts)
    .innerJoin(users, byAuthor)
    .innerJoin(venues, atVenue)
    .where(and(eq(posts.id, id), isPublished, postShownTo(VISITOR_ID)));
  if (!row) return;
  const { occupancy, vibe, music, genderRatioWomenPct: women, taggedAt } = row.posts;
  const tags = listed(asWord(occupancy), asWord(vibe), music, women !== null && `${women}% women`);
  const when = listed(dayAndTime(taggedAt, row.venues.timeZone), row.venues.city);
  return { title: row.venues.name, lines: [tags, when], photoKey: null };
};

const person: Finder = async ({ db }, id) => {
  const [row] = await db
    .select(personColumns)
    .from(users)
    .where(and(eq(users.id, id), eq(users.findableByName, true), inGoodStanding()));
  return row && { title: row.displayName, lines: [], photoKey: row.avatarKey };
};

const KINDS: Record<LinkKind, { find: Finder; invitation: string }> = {
  party: { find: party, invitation: 'Join Nightlife to RSVP and chat with everyone going.' },
  venue: { find: venue, invitation: 'Join Nightlife to see live photos from inside.' },
  post: { find: post, invitation: 'Join Nightlife to see the photo.' },
  person: { find: person, invitation: 'Join Nightlife to add them as a friend.' },
};

export async function previewLink(
  context: Context,
  { kind, id }: { kind: LinkKind; id: string },
): Promise<LinkPreview | undefined> {
  const { find, invitation } = KINDS[kind];
  const content = await find(context, id);
  return content && { kind, invitation, ...content, title: cleanLine(content.title) };
}
