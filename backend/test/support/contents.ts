import { sql } from 'drizzle-orm';
import type { Context } from '../../src/context';
import { listTables } from '../../src/db/table-copy';

/** These change while a server merely runs. */
const VOLATILE = ['jobs', 'delivery_markers'];

/** Every row, constraint and photo of an installation, in a form that compares across databases. */
export async function contentsOf({ database, storage }: Context) {
  const contents: Record<string, string[]> = {};
  await database.withConnection(async (_db, client) => {
    const texts = async (query: string) =>
      (await client.query(query)).rows.map(({ text }) => text).sort();
    for (const table of await listTables(client)) {
      if (VOLATILE.includes(table)) continue;
      contents[table] = await texts(`select to_jsonb(t)::text as text from "${table}" t`);
    }
    contents['foreign keys'] = await texts(
      "select pg_get_constraintdef(oid) as text from pg_constraint where contype = 'f'",
    );
  });
  for await (const name of storage.list()) {
    contents[name] = [(await storage.get(name))!.toString('base64')];
  }
  return contents;
}

/** Names each table, and the photo store, that holds any of the traces. */
export async function placesHolding({ db, storage }: Context, traces: string[]) {
  const contents = new Map([['photo store', '']]);
  for await (const name of storage.list())
    contents.set('photo store', `${contents.get('photo store')} ${name}`);
  const tables = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  for (const { name } of tables.rows) {
    const { rows } = await db.execute(
      sql`select whole::text from ${sql.identifier(name)} as whole`,
    );
    contents.set(name, JSON.stringify(rows));
  }
  const holds = (text: string) =>
    traces.some((trace) => text.toLowerCase().includes(trace.toLowerCase()));
  return [...contents].filter(([, text]) => holds(text)).map(([place]) => place);
}
