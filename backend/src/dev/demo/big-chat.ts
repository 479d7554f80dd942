import { MINUTE_MS } from '@nightlife/contract/limits';
import { searchTerms } from '@nightlife/contract/rules/search';
import type { Party } from '@nightlife/contract/schemas/party';
import { eq, inArray, sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { conversations, memberships, messages } from '../../db/schema/chat';
import { parties, rsvps } from '../../db/schema/parties';
import { users } from '../../db/schema/users';
import { goingCountChanged } from '../../services/parties/party-events';
import { newId } from '../../services/plumbing/ids';
import { transact } from '../../services/plumbing/transact';
import type { Actor } from '../../services/visibility/actor';
import { seededRandom } from '../random';
import { emailOf } from './cast';

/* The bulk of a big party's chat. It is written in a few statements, so that the demo starts quickly. */

// prettier-ignore
const FIRST_NAMES = [
  'Ada', 'Bruno', 'Cem', 'Dalia', 'Elif', 'Femi', 'Greta', 'Hugo', 'Ida', 'Jae', 'Kira', 'Luis',
  'Mina', 'Noor', 'Oskar', 'Paz', 'Rafa', 'Sana', 'Timo',
];
// prettier-ignore
const LAST_NAMES = [
  'Abara', 'Berg', 'Costa', 'Demir', 'Eze', 'Frey', 'Gomez', 'Holm', 'Ito', 'Jansen', 'Khan',
  'Lopes', 'Meyer', 'Nowak', 'Osei', 'Petrov', 'Rossi',
];

const SMALL_TALK = [
  'How long is the queue right now?',
  'About fifteen minutes, and it moves',
  'Who else is coming on their own?',
  'First time here, any tips?',
  'Earplugs. Trust me',
  'Sharing a taxi from the station, two seats left',
  'I have been waiting all week for this',
  'Does anyone know the track from the teaser?',
  'The second room is the better room, fight me',
  'Is there anywhere to eat nearby?',
  'The falafel place on the corner is open all night',
  'Leaving the house now. Allegedly',
  'Napping until midnight, wake me up',
  'We are six and all wearing silver ✨',
  'Last time I left at nine in the morning',
  'Can you get back in if you go out?',
  'Yes, ask for a stamp',
  'Free water at the back bar, by the way',
  'It is raining, bring a jacket',
  'My friend dropped out, so I am adopting a new group',
  'Come and find us by the left speaker',
  'It is my birthday at midnight 🎂',
  'Happy birthday!!',
  'The night bus stops right outside',
  'That sound check is shaking my windows',
  'See you all on the floor 🙌',
];

/** Has this many invented people say Going, up to 323. Their accounts are made on first use. */
export function addExtras(
  context: Context,
  party: Party,
  count: number,
): Promise<(Actor & { username: string })[]> {
  const now = context.clock.now();
  const accounts = Array.from({ length: count }, (_, n) => {
    const displayName = `${FIRST_NAMES[n % FIRST_NAMES.length]} ${LAST_NAMES[n % LAST_NAMES.length]}`;
    const username = displayName.toLowerCase().replace(' ', '_');
    const character = { username, displayName, gender: 'prefer_not_to_say' } as const;
    return {
      ...character,
      id: newId(),
      email: emailOf(character),
      searchTerms: searchTerms(displayName, username),
      birthDate: '1996-05-17',
      createdAt: now,
    };
  });
  return transact(context, async (tx) => {
    await tx.db.insert(users).values(accounts).onConflictDoNothing();
    const extras = await tx.db
      .select({ id: users.id, username: users.username })
      .from(users)
      .where(inArray(users.email, accounts.map(emailOf)));
    const { id: partyId, conversationId } = party;
    const userIds = extras.map(({ id }) => id);
    await tx.db
      .insert(rsvps)
      .values(
        userIds.map((userId) => ({ partyId, userId, status: 'going' as const, updatedAt: now })),
      );
    await tx.db
      .update(parties)
      .set({
        goingCount: sql`${parties.goingCount} + ${extras.length}`,
        goingVersion: sql`${parties.goingVersion} + 1`,
      })
      .where(eq(parties.id, partyId));
    await tx.db
      .insert(memberships)
      .values(userIds.map((userId) => ({ conversationId, userId, joinedAt: now })));
    await tx.db
      .update(conversations)
      .set({ memberCount: sql`${conversations.memberCount} + ${extras.length}` })
      .where(eq(conversations.id, conversationId));
    goingCountChanged.send(tx, partyId);
    return extras;
  });
}

/** Spreads this many of the extras' messages evenly between two times, given in minutes ago. */
export function makeSmallTalk(
  context: Context,
  { conversationId }: Party,
  extras: Actor[],
  { count, from, to }: { count: number; from: number; to: number },
): Promise<void> {
  const random = seededRandom(`small talk ${from}`);
  return transact(context, async (tx) => {
    const [chat] = await tx.db
      .update(conversations)
      .set({ headSeq: sql`${conversations.headSeq} + ${count}` })
      .where(eq(conversations.id, conversationId))
      .returning();
    if (!chat || count === 0) return;
    const rows = Array.from({ length: count }, (_, n) => {
      const seq = chat.headSeq - count + n + 1;
      const body = SMALL_TALK[seq % SMALL_TALK.length];
      const minutesAgo = from - ((from - to) * (n + 1)) / (count + 1);
      return {
        id: newId(),
        conversationId,
        seq,
        changeSeq: seq,
        senderId: random.pick(extras).id,
        body,
        searchTerms: searchTerms(body),
        status: 'sent' as const,
        createdAt: fromNow(tx.clock, -minutesAgo * MINUTE_MS),
      };
    });
    await tx.db.insert(messages).values(rows);
    await tx.db
      .update(memberships)
      .set({ hasSpoken: true })
      .where(
        sql`${memberships.conversationId} = ${conversationId}
          and ${memberships.userId} = any(${sql.param(rows.map(({ senderId }) => senderId))})`,
      );
  });
}
