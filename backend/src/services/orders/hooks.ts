import type { HookHandlers } from '../plumbing/hooks';
import { refundPartyOrders } from './close-orders';

export const orderHooks: HookHandlers = {
  'party.cancelled': (tx, { partyId }) => refundPartyOrders(tx, partyId),
};
