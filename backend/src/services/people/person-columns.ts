import { sql } from 'drizzle-orm';
import { users } from '../../db/schema/users';

/** Selects a `Person`. Under a left join, the whole object is null where there is no user. */
export const personColumns = {
  id: users.id,
  username: users.username,
  // Only people with a finished profile are ever shown, and they have a name.
  displayName: sql<string>`${users.displayName}`,
  avatarKey: users.avatarKey,
};
