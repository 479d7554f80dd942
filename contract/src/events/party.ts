import type { Order, Reservation, ReservationPage } from '../schemas/order';
import type { Party, PartyListsWatch, PartyStock } from '../schemas/party';

/**
 * A party is on screen for those who watch it or its venue in `screens.watch`, or a list that holds
 * it in `parties.watch`. A burst of changes arrives as its result, within a few seconds.
 */
export interface PartyEvents {
  /**
   * The party as its reader would fetch it, and whether lists of what is coming hold it. An edit goes
   * to those who have it on screen, and to its hosts and guests. An RSVP goes to the guest's devices,
   * their friends who have it on screen, and its open pages if it changes the faces there.
   */
  'party.changed': { partyId: string; party: Party; isListed: boolean };
  /** In place of `party.changed`, to those who may no longer open the party. */
  'party.removed': { partyId: string };
  /** To those who have the party on screen. */
  'party.going': { partyId: string; goingCount: number; goingVersion: number };
  /** To those who have the party on screen, after an order took or gave back stock. */
  'party.stock': { partyId: string } & PartyStock;
  /** To the buyer, also when the order's party changed. */
  'order.changed': Order;
  /** To the party's hosts: the rows of the guest list that are new or changed. */
  'reservations.changed': {
    partyId: string;
    reservations: Reservation[];
    totals: ReservationPage['totals'];
  };
}

export interface PartyClientEvents {
  'parties.watch': PartyListsWatch;
}
