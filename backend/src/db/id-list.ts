import { sql, type SQL } from 'drizzle-orm';

/**
 * A placeholder for an array of ids. It hides the array's length from the planner, which would
 * otherwise plan a prepared statement again at every call.
 */
export function idList(placeholder: string): SQL {
  return sql`((select ${sql.placeholder(placeholder)}::uuid[])::uuid[])`;
}
