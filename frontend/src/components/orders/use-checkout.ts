import type { OrderKind } from '@nightlife/contract/enums';
import { MAX_TICKETS_PER_ORDER } from '@nightlife/contract/limits';
import type { TablePackage, TicketType } from '@nightlife/contract/schemas/offer';
import type { Order, OrderInput } from '@nightlife/contract/schemas/order';
import type { Party } from '@nightlife/contract/schemas/party';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { placeOrder, useOrdersAt } from '../../queries/orders';
import { refreshParty } from '../../queries/parties';
import { useServerInfo } from '../../queries/server-info';
import { ApiError } from '../../services/api/api-error';

export type CheckoutOffer = TicketType & Partial<TablePackage> & { canBuy: boolean };
type Choice = Omit<OrderInput, 'clientId'>;

export interface Checkout {
  offers: CheckoutOffer[];
  chosen: CheckoutOffer | undefined;
  /** Tickets, or the guests at a table. */
  people: number;
  maxPeople: number;
  totalMinor: number;
  /** An earlier order for this party that still holds its stock. */
  unfinished: Order | undefined;
  canTakePayments: boolean;
  isPlacing: boolean;
  error: Error | null;
  choose: (offerId: string) => void;
  setPeople: (count: number) => void;
  place: () => void;
}

function mayHaveBeenPlaced(error: Error): boolean {
  return error instanceof ApiError && error.isTemporary && error.code !== 'no_session';
}

export function useCheckout(
  party: Party,
  kind: OrderKind,
  onPlaced: (order: Order) => void,
): Checkout {
  const [chosenId, setChosenId] = useState<string>();
  const [wantedPeople, setPeople] = useState(kind === 'table' ? 2 : 1);
  const canTakePayments = useServerInfo()?.paymentsEnabled ?? true;
  const unfinished = useOrdersAt(party.id).find(({ status }) => status === 'pending');

  const offers = (kind === 'table' ? party.tablePackages : party.ticketTypes).map(
    (offer): CheckoutOffer => {
      // A new order replaces the unfinished one, so what that holds is this buyer's to take.
      const available =
        offer.available + (unfinished?.itemId === offer.id ? unfinished.quantity : 0);
      const canPay = canTakePayments || offer.priceMinor === 0;
      return { ...offer, available, canBuy: offer.onSale && available > 0 && canPay };
    },
  );
  const chosen = offers.find(({ id, canBuy }) => canBuy && (!chosenId || id === chosenId));
  const maxPeople =
    chosen?.capacity ?? Math.min(chosen?.maxPerPerson ?? Infinity, MAX_TICKETS_PER_ORDER);
  const people = Math.min(wantedPeople, maxPeople);
  const quantity = kind === 'table' ? 1 : people;
  const totalMinor = (chosen?.priceMinor ?? 0) * quantity;

  // After a lost reply the same choice goes out under the same id, so it cannot be booked twice.
  const clientIds = useRef(new Map<string, string>());
  const placing = useMutation({
    mutationFn(choice: Choice) {
      const key = JSON.stringify(choice);
      const clientId = clientIds.current.get(key) ?? randomUUID();
      clientIds.current.set(key, clientId);
      return placeOrder({ ...choice, clientId });
    },
    onError(error, choice) {
      if (!mayHaveBeenPlaced(error)) clientIds.current.delete(JSON.stringify(choice));
      void refreshParty(party.id);
    },
  });

  function place(): void {
    if (!chosen) return;
    // From here on, selling out leaves nothing chosen rather than moving to a dearer offer.
    setChosenId(chosen.id);
    const partySize = kind === 'table' ? people : undefined;
    placing.mutate(
      {
        partyId: party.id,
        kind,
        itemId: chosen.id,
        quantity,
        partySize,
        expectedTotalMinor: totalMinor,
      },
      { onSuccess: onPlaced },
    );
  }

  /** A refusal was about the choice before. */
  function forgetRefusal(): void {
    if (placing.isError) placing.reset();
  }

  return {
    offers,
    chosen,
    people,
    maxPeople,
    totalMinor,
    unfinished,
    canTakePayments,
    isPlacing: placing.isPending,
    error: placing.error,
    choose(offerId) {
      setChosenId(offerId);
      forgetRefusal();
    },
    setPeople(count) {
      setPeople(count);
      forgetRefusal();
    },
    place,
  };
}
