import { eq, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { conversations, memberships } from '../../db/schema/chat';
import { partyHosts } from '../../db/schema/parties';
import { friendships } from '../../db/schema/relationships';
import { users } from '../../db/schema/users';
import {
  blockedIds,
  inGoodStanding,
  isFriendOf,
  personVisibleTo,
  type UserRef,
  type UserTable,
} from './policy';

/* Who may know that a person is going to a party. The aliases keep clear of the caller's joins. */

type PartyRef = string | SQLWrapper;
type GuestTable = UserTable & Record<'listedAsGoing', Column>;

const hostIds = (
  partyId: PartyRef,
): SQL => sql`(select hosting.user_id from ${partyHosts} as hosting
  where hosting.party_id = ${partyId} and hosting.accepted_at is not null)`;

/** Strangers see a guest who chose to be listed, hosts the party, or wrote or reacted in its chat. */
export function guestIsListed(partyId: PartyRef, guest: GuestTable = users): SQL<boolean> {
  return sql<boolean>`(${guest.listedAsGoing} or ${guest.id} in ${hostIds(partyId)}
    or exists (select from ${conversations} as party_chat
      join ${memberships} as speaker on speaker.conversation_id = party_chat.id
      where party_chat.party_id = ${partyId} and speaker.user_id = ${guest.id}
        and speaker.has_spoken))`;
}

/** `personVisibleTo`, for a party's guests and its chat's members. */
export function guestVisibleTo(
  viewerId: UserRef,
  partyId: PartyRef,
  guest: GuestTable = users,
): SQL<boolean> {
  return sql<boolean>`(${personVisibleTo(viewerId, guest)}
    and (${guestIsListed(partyId, guest)} or ${guest.id} = ${viewerId}
      or ${isFriendOf(viewerId, guest.id)} or ${viewerId} in ${hostIds(partyId)}))`;
}

/** `guestVisibleTo` for every viewer at once. It can travel in a signal. */
export interface GuestAudience {
  /** Null if everyone may know. */
  only: string[] | null;
  except: string[];
}

const audienceRow = prepared((db) => {
  const [partyId, guestId] = [sql.placeholder('partyId'), sql.placeholder('guestId')];
  const friends = sql`(select friend.other_id from ${friendships} as friend
    where friend.user_id = ${guestId} and friend.state = 'friends')`;
  const self = sql`array[${guestId}::uuid]`;
  return db
    .select({
      only: sql<string[] | null>`case when not ${inGoodStanding()} then ${self}
        when not ${guestIsListed(partyId)} then ${self} || array${friends} || array${hostIds(partyId)}
        end`,
      except: sql<string[]>`array${blockedIds(guestId)}`,
    })
    .from(users)
    .where(eq(users.id, guestId));
});

export async function guestAudience(
  context: Context,
  partyId: string,
  guestId: string,
): Promise<GuestAudience> {
  const [audience] = await audienceRow(context.db).execute({ partyId, guestId });
  return audience ?? { only: [], except: [] };
}

export function maySeeGuest(viewerId: string, { only, except }: GuestAudience): boolean {
  return !except.includes(viewerId) && (only?.includes(viewerId) ?? true);
}
