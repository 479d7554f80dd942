import { nightOf, nightStart } from '@nightlife/contract/rules/nights';
import { isNull, lt, or, type Column, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';

/** Holds for a bell that has not rung this night, on the venue's clock. */
export function notYetTonight(
  context: Context,
  lastAlertAt: Column,
  { timeZone }: { timeZone: string },
): SQL | undefined {
  const tonight = nightStart(nightOf(context.clock.now(), timeZone), timeZone);
  return or(isNull(lastAlertAt), lt(lastAlertAt, tonight));
}
