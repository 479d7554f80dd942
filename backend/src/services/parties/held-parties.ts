import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nightlife/contract/limits';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { orders } from '../../db/schema/orders';
import { parties } from '../../db/schema/parties';
import { users } from '../../db/schema/users';
import { lockParties } from '../listings/party-access';
import { defineTask } from '../jobs/job';
import { notify } from '../notifications/notify';
import { transact } from '../plumbing/transact';
import { callOff } from './cancel-party';
import { passToCoHost } from './hosting';
import { announcePartyChange } from './party-events';

/** Late enough for a ban to be lifted, early enough for guests to stay at home. */
const DECIDED_BEFORE_START_MS = 2 * HOUR_MS;
/** A ban given by mistake can be lifted with no harm done, however near the start is. */
const BAN_STANDS_AFTER_MS = 10 * MINUTE_MS;
/** A server that was down all night still refunds, but never once hosts may have been paid out. */
const CATCH_UP_MS = 3 * DAY_MS;

function isDue({ clock }: Context): SQL | undefined {
  return and(
    eq(parties.status, 'published'),
    lte(parties.startsAt, fromNow(clock, DECIDED_BEFORE_START_MS)),
    gt(parties.endsAt, fromNow(clock, -CATCH_UP_MS)),
    sql`exists (select from ${users} where ${users.id} = ${parties.createdBy}
      and ${users.bannedAt} <= ${fromNow(clock, -BAN_STANDS_AFTER_MS)}
      and ${users.bannedAt} < ${parties.endsAt})`,
    sql`(${parties.endsAt} > ${clock.now()} or not exists (select from ${orders}
      where ${orders.partyId} = ${parties.id} and ${orders.admitted} > 0))`,
  );
}

async function settle(tx: Context, partyId: string): Promise<void> {
  const isThis = eq(parties.id, partyId);
  await lockParties(tx, isThis);
  // Read apart from the lock, which may have waited for the ban to be lifted.
  const [party] = await tx.db
    .select()
    .from(parties)
    .where(and(isThis, isDue(tx)));
  if (!party) return;
  const heirId = await passToCoHost(tx, party);
  if (!heirId) return callOff(tx, party);
  announcePartyChange(tx, partyId);
  const body = 'Its creator can no longer host, so this party is now yours.';
  await notify(tx, [heirId], { title: party.title, body, partyId });
}

/** A banned creator's party waits off sale. As it nears, it passes to a co-host or is refunded. */
export const settleHeldParties = defineTask('settle-held-parties', MINUTE_MS, async (context) => {
  const due = await context.db.select({ id: parties.id }).from(parties).where(isDue(context));
  for (const { id } of due) await transact(context, (tx) => settle(tx, id));
});
