import { referenceIn } from '@nightlife/contract/rules/order';
import { searchMatcher, searchTerms } from '@nightlife/contract/rules/search';
import type { Reservation } from '@nightlife/contract/schemas/order';

/** Worked out once for each row, since thousands are searched again with every letter. */
const termsByGuest = new WeakMap<Reservation, string>();

function termsOf(guest: Reservation): string {
  const { buyer, itemName } = guest;
  const terms =
    termsByGuest.get(guest) ?? searchTerms(buyer?.displayName, buyer?.username, itemName);
  termsByGuest.set(guest, terms);
  return terms;
}

/** Finds orders by their buyer's name or username, their offer, or their reference. */
export function searchGuests(guests: Reservation[], search: string): Reservation[] {
  if (!search) return guests;
  const matches = searchMatcher(search);
  const reference = referenceIn(search);
  return guests.filter(
    (guest) =>
      matches(termsOf(guest)) || (reference && guest.id.replaceAll('-', '').startsWith(reference)),
  );
}
