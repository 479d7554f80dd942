import DataLoader from 'dataloader';
import { perServer, type Context } from '../../context';
import { groupBy } from './group-by';

const MAX_USERS = 500;

/** Reads one user's rows, with one query for all who ask at the same time. Not for transactions. */
export function defineSharedRead<Row extends { userId: string }>(
  read: (context: Context, userIds: string[]) => Promise<Row[]>,
): (context: Context, userId: string) => Promise<Row[]> {
  const loaderOf = perServer(
    (context) =>
      new DataLoader<string, Row[]>(
        async (userIds) => {
          const rows = groupBy(await read(context, [...userIds]), (row) => row.userId);
          return userIds.map((userId) => rows.get(userId) ?? []);
        },
        { cache: false, maxBatchSize: MAX_USERS, batchScheduleFn: setImmediate },
      ),
  );
  return (context, userId) => loaderOf(context).load(userId);
}
