import type { VenueRef } from '@nightlife/contract/schemas/venue';
import type { Context } from '../../context';
import { defineSignal } from '../plumbing/signals';

/** Names what changed and whom it concerns. Each server then reads the party for its own sockets. */
export interface PartyNews {
  partyId: string;
  /** It concerns everyone who has the party on screen, and all its hosts and guests. */
  isForAll?: boolean;
  /** It shows on the party's own page alone. */
  isForPage?: boolean;
  /** Lists around this venue held the party until now. */
  formerVenue?: Pick<VenueRef, 'id' | 'lat' | 'lng'>;
  /** Told on every device. */
  userIds?: string[];
  /** Told if they have the party on screen. */
  onlookerIds?: string[];
  /** When the guest in question said Going. The first few to do so are the faces on its page. */
  guestSinceMs?: number;
  hasNewStock?: boolean;
}

export const partyNews = defineSignal<PartyNews>('party.news', ({ isForAll }) => !!isForAll);
export const stockChanged = defineSignal<string>('party.stock');
export const goingCountChanged = defineSignal<string>('party.going-count');

export function announcePartyChange(
  tx: Context,
  partyId: string,
  also: Pick<PartyNews, 'formerVenue' | 'userIds'> = {},
): void {
  partyNews.send(tx, { partyId, isForAll: true, ...also });
}

/** For a change to what one person sees of a party, as after they reported it. */
export function announcePartyTo(tx: Context, partyId: string, userId: string): void {
  partyNews.send(tx, { partyId, userIds: [userId] });
}
