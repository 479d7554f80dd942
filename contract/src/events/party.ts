import type { Order } from '../schemas/order';

export interface PartyEvents {
  /** To those who watch the party, and to its chat's members. */
  'party.changed': { partyId: string };
  /** To those who watch the party. */
  'party.going': { partyId: string; goingCount: number };
  /** To the buyer. */
  'order.changed': Order;
  /** To the party's hosts, after a sale or an admission. */
  'reservations.changed': { partyId: string };
}
