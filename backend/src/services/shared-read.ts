import { setImmediate as nextTurn } from 'node:timers/promises';
import { perServer, type Context } from '../context';
import { groupBy } from './group-by';

const MAX_USERS = 500;

interface Batch<Row> {
  userIds: string[];
  rows: Promise<Map<string, Row[]>>;
}

/**
 * Reads one user's rows, with one query for all who ask in the same turn of the event loop. That
 * query starts after they asked, so it is as fresh as their own would be. Not for transactions.
 */
export function defineSharedRead<Row extends { userId: string }>(
  read: (context: Context, userIds: string[]) => Promise<Row[]>,
): (context: Context, userId: string) => Promise<Row[]> {
  const stateOf = perServer((): { open?: Batch<Row> } => ({}));

  function openBatch(context: Context): Batch<Row> {
    const state = stateOf(context);
    const userIds: string[] = [];
    const rows = nextTurn().then(async () => {
      if (state.open?.userIds === userIds) state.open = undefined;
      return groupBy(await read(context, userIds), (row) => row.userId);
    });
    return (state.open = { userIds, rows });
  }

  return async (context, userId) => {
    const { open } = stateOf(context);
    const batch = open && open.userIds.length < MAX_USERS ? open : openBatch(context);
    batch.userIds.push(userId);
    return (await batch.rows).get(userId) ?? [];
  };
}
