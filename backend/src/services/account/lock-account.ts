import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import { conversations, memberships } from '../../db/schema/chat';
import { orders } from '../../db/schema/orders';
import { parties, partyHosts, rsvps } from '../../db/schema/parties';
import { likes, posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { lockKey } from '../plumbing/transact';

async function lockRows(tx: Context, table: PgTable, ids: SQL): Promise<void> {
  await tx.db.execute(
    sql`select from ${table} where id = any(array(${ids})) order by id for no key update`,
  );
}

/**
 * Locks an account and all that its deletion changes, in the order that other writes take: person,
 * posts, parties, chats. The lock that holds back new references to the account comes last, because
 * a write adds its reference while it holds a post, a party or a chat.
 */
export async function lockAccount(
  tx: Context,
  id: string,
): Promise<typeof users.$inferSelect | undefined> {
  // Two deletions would meet in friendships, blocks and reports, each from its own side.
  await lockKey(tx, 'account-deletion');
  const account = tx.db.select().from(users).where(eq(users.id, id));
  await account.for('no key update');
  await lockRows(
    tx,
    posts,
    sql`select id from ${posts} where user_id = ${id}
    union select post_id from ${likes} where user_id = ${id}`,
  );
  await lockRows(
    tx,
    parties,
    sql`select party_id from ${partyHosts} where user_id = ${id}
    union select party_id from ${rsvps} where user_id = ${id}
    union select party_id from ${orders} where user_id = ${id}`,
  );
  await lockRows(
    tx,
    conversations,
    sql`select conversation_id from ${memberships} where user_id = ${id}`,
  );
  const [user] = await account.for('update');
  return user;
}
