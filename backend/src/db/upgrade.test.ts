import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, it } from 'vitest';
import { MIGRATIONS_DIR } from '../paths';

const MIGRATIONS_OF_1_1_0 = 5;

it("turns 1.1.0's person reports into blocks, which end friendship and direct chat", async () => {
  const database = new PGlite();
  const scripts = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).map(({ sql }) =>
    sql.join('\n'),
  );
  const rowsOf = async (query: string) =>
    (await database.query(query, [], { rowMode: 'array' })).rows;
  const [ana, ben, cem] = [randomUUID(), randomUUID(), randomUUID()].sort();

  await database.exec(scripts.slice(0, MIGRATIONS_OF_1_1_0).join('\n'));
  await database.exec(`
    insert into users (id, username, created_at)
      select id::uuid, id, now() from unnest(array['${ana}', '${ben}', '${cem}']) as id;
    insert into friendships (user_id, other_id, state, created_at)
      select a.id, b.id, 'friends', now() from users a, users b
      where a.id <> b.id and '${ana}' in (a.id, b.id);
    insert into conversations (id, first_user_id, second_user_id, member_count)
      select other_id, user_id, other_id, 2 from friendships where user_id = '${ana}';
    insert into memberships (conversation_id, user_id)
      select id, unnest(array[first_user_id, second_user_id]) from conversations;
    insert into reports (id, reporter_id, target_kind, target_id, author_id, reason, status, created_at)
      values ('${randomUUID()}', '${ben}', 'user', '${ana}', '${ana}', 'Rude', 'dismissed', now())`);
  await database.exec(scripts.slice(MIGRATIONS_OF_1_1_0).join('\n'));

  expect(await rowsOf('select blocker_id, blocked_id from blocks')).toEqual([[ben, ana]]);
  expect(await rowsOf('select user_id from friendships order by 1')).toEqual([[ana], [cem]]);
  expect(await rowsOf('select user_id from memberships where active order by 1')).toEqual([
    [ana],
    [cem],
  ]);
  expect(await rowsOf('select member_count from conversations order by id')).toEqual([[0], [2]]);
  await database.close();
});
