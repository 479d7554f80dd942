import type { PartyStatus } from '@nightlife/contract/enums';
import { CHAT_OPEN_AFTER_END_MS } from '@nightlife/contract/limits';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import type { parties } from '../../db/schema/parties';
import { conflict } from '../../errors';

export type PartyRow = typeof parties.$inferSelect;
type Timed = Pick<PartyRow, 'status' | 'endsAt'>;

export function partyStatusNow(context: Context, { status, endsAt }: Timed): PartyStatus {
  const isOver = endsAt <= fromNow(context.clock, -CHAT_OPEN_AFTER_END_MS);
  return status === 'published' && isOver ? 'ended' : status;
}

export function requireStillOn(context: Context, party: Timed): void {
  const status = partyStatusNow(context, party);
  if (status === 'cancelled') throw conflict('This party was cancelled.', status);
  if (status === 'ended') throw conflict('This party is over.', status);
}
