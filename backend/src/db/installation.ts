import type { Config } from '../config';
import { OperatorError } from '../errors';
import type { Db } from './database';
import { installation } from './schema/operations';
import { users } from './schema/users';

/** Dev mode lets anyone sign in as anyone, so its data and production's must never mix. */
export async function claimForMode(db: Db, mode: Config['APP_MODE']): Promise<void> {
  await db.insert(installation).values({ id: 1, mode, hasSearchTerms: true }).onConflictDoNothing();
  const [stored] = await db.select().from(installation);
  if (stored?.mode === mode) return;

  const hasAccounts = (await db.select({ id: users.id }).from(users).limit(1)).length > 0;
  if (mode === 'production' || hasAccounts) {
    throw new OperatorError(
      `This database was written with APP_MODE=${stored?.mode}, and APP_MODE is now ${mode}. ` +
        'Give each mode its own DATA_DIR or DATABASE_URL.',
    );
  }
  await db.update(installation).set({ mode });
}
