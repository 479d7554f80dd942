import { searchTerms } from '@nightlife/contract/rules/search';
import { and, gt, isNull, sql } from 'drizzle-orm';
import type { Db } from './database';
import { messages } from './schema/chat';
import { installation } from './schema/operations';
import { users } from './schema/users';
import { venues } from './schema/venues';

const BATCH_SIZE = 2000;

const SEARCHED = [
  { table: users, names: sql`array[${users.displayName}, ${users.username}]` },
  { table: venues, names: sql`array[${venues.name}]` },
  { table: messages, names: sql`array[${messages.body}]` },
];

/** Gives search terms to what an older release stored. SQL cannot, since the rule is the app's as well. */
export async function fillSearchTerms(db: Db): Promise<void> {
  const [stored] = await db.select().from(installation);
  if (stored?.hasSearchTerms) return;
  for (const { table, names } of SEARCHED) {
    let lastId: string | undefined;
    do {
      const rows = await db
        .select({ id: table.id, names: sql<(string | null)[]>`${names}` })
        .from(table)
        .where(and(isNull(table.searchTerms), lastId ? gt(table.id, lastId) : undefined))
        .orderBy(table.id)
        .limit(BATCH_SIZE);
      const ids = rows.map((row) => row.id);
      const terms = rows.map((row) => searchTerms(...row.names));
      await db.execute(sql`update ${table} set search_terms = given.terms
        from unnest(${sql.param(ids)}::uuid[], ${sql.param(terms)}::text[]) as given (id, terms)
        where ${table.id} = given.id`);
      lastId = ids[BATCH_SIZE - 1];
    } while (lastId);
  }
  await db.update(installation).set({ hasSearchTerms: true });
}
