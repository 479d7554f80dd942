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
