import { sql, type SQL } from 'drizzle-orm';

/**
 * A limit that the planner cannot see, so it picks the plan that yields first rows soonest. Shown
 * the number, it plans for the average chat or party, which is small, and sorts all of a large one.
 */
export function firstRows(count: number): SQL {
  return sql.raw(`(select ${count})`);
}
