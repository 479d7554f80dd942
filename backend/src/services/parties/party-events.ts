import type { Context } from '../../context';
import { partyChatRoom } from '../chat/chat-events';
import { emitToPartyWatchers } from '../live/watchers';
import { emitToRoom } from '../live/events';

export function announcePartyChange(tx: Context, partyId: string): void {
  emitToPartyWatchers(tx, partyId, 'party.changed', { partyId });
  emitToRoom(tx, partyChatRoom(partyId), 'party.changed', { partyId });
}
