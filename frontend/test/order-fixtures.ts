import type { TicketType } from '@nightlife/contract/schemas/offer';
import type { Order } from '@nightlife/contract/schemas/order';
import { aParty } from './chat-fixtures';
import { minutesAgo } from './fixtures';

export function aTicketType(changes: Partial<TicketType> = {}): TicketType {
  return {
    id: 'entry',
    name: 'Entry',
    priceMinor: 1999,
    currency: 'EUR',
    quantity: 50,
    sold: 0,
    available: 50,
    maxPerPerson: null,
    onSale: true,
    ...changes,
  };
}

export function anOrder(changes: Partial<Order> = {}): Order {
  const { id: partyId, title, startsAt, endsAt, venue } = aParty();
  return {
    id: 'order-1',
    partyId,
    party: {
      title,
      startsAt,
      endsAt,
      flyerKey: null,
      venueName: venue.name,
      timeZone: venue.timeZone,
      isCancelled: false,
    },
    ending: null,
    kind: 'ticket',
    itemId: 'entry',
    itemName: 'Entry',
    quantity: 1,
    partySize: null,
    totalMinor: 1999,
    minSpendMinor: null,
    currency: 'EUR',
    status: 'paid',
    admits: 1,
    admitted: 0,
    qrCode: 'secret-code',
    paymentUrl: null,
    holdExpiresAt: null,
    createdAt: minutesAgo(1),
    ...changes,
  };
}

export function aPendingOrder(): Order {
  return anOrder({
    status: 'pending',
    qrCode: null,
    paymentUrl: 'https://pay.test/session',
    holdExpiresAt: minutesAgo(-10),
  });
}
