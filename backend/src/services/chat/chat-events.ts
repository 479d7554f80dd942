import type { LiveEventName, LiveEvents } from '@nightlife/contract/events';
import { DAY_MS } from '@nightlife/contract/limits';
import { and, eq, gt, sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { conversations, memberships } from '../../db/schema/chat';
import { parties } from '../../db/schema/parties';
import { emitToRoom, emitToUsers } from '../live/events';
import type { Actor } from '../visibility/actor';
import { defineSharedRead } from '../plumbing/shared-read';
import { defineSignal } from '../plumbing/signals';
import type { GuestAudience } from '../visibility/guests';
import type { ConversationRow } from './seat';

/** An older chat is long read-only. Its rare removals reach a device when it next catches up. */
export const LIVE_AFTER_END_MS = 30 * DAY_MS;

export const partyChatRoom = (partyId: string): string => `chat:${partyId}`;

const selectLiveParties = prepared((db) =>
  db
    .select({ userId: memberships.userId, id: parties.id })
    .from(memberships)
    .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
    .innerJoin(parties, eq(parties.id, conversations.partyId))
    .where(
      and(
        sql`${memberships.userId} = any(${sql.placeholder('userIds')}::uuid[])`,
        sql`${memberships.active}`,
        gt(parties.endsAt, sql.placeholder('endedAfter')),
      ),
    ),
);

const livePartiesOf = defineSharedRead((context, userIds) =>
  selectLiveParties(context.db).execute({
    userIds,
    endedAfter: fromNow(context.clock, -LIVE_AFTER_END_MS),
  }),
);

export async function chatRoomsOf(context: Context, viewer: Actor): Promise<string[]> {
  const live = await livePartiesOf(context, viewer.id);
  return live.map(({ id }) => partyChatRoom(id));
}

export function pairOf({ firstUserId, secondUserId }: ConversationRow): string[] {
  return [firstUserId, secondUserId].filter((userId) => userId !== null);
}

/** A party chat is one room however large it is. A direct chat needs none. */
export function emitToChat<Name extends LiveEventName>(
  context: Context,
  conversation: ConversationRow,
  event: Name,
  payload: LiveEvents[Name],
  except: readonly string[] = [],
): void {
  if (conversation.partyId) {
    emitToRoom(context, partyChatRoom(conversation.partyId), event, payload, except);
  } else {
    const userIds = pairOf(conversation).filter((userId) => !except.includes(userId));
    emitToUsers(context, userIds, event, payload);
  }
}

export interface MemberRowChange {
  conversationId: string;
  userId: string;
  /** Set when the row may have left some lists: the viewers who could be showing it. */
  wasShownTo?: GuestAudience & { blockingHostIds: string[] };
}

/** Open member lists read the row again. */
export const memberRowChanged = defineSignal<MemberRowChange>('member-row.changed');
