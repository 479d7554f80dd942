import type { OrderKind } from '@nightlife/contract/enums';
import type { TablePackageInput, TicketTypeInput } from '@nightlife/contract/schemas/offer';
import type { PartyInput } from '@nightlife/contract/schemas/party';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { offers } from '../../db/schema/orders';
import { parties } from '../../db/schema/parties';
import { conflict, invalid } from '../../errors';
import { newId } from '../plumbing/ids';
import { findOffers, type StockedOffer } from './sales';

export type OffersInput = Pick<PartyInput, 'currency' | 'ticketTypes' | 'tablePackages'>;
type OfferInput = TicketTypeInput & Partial<TablePackageInput>;

function checkEdits(stored: StockedOffer[], wanted: OfferInput[]): void {
  const ids = wanted.flatMap(({ id }) => id ?? []);
  if (new Set(ids).size < ids.length) throw invalid('An offer is listed twice.');
  if (ids.some((id) => !stored.some((offer) => offer.id === id))) {
    throw invalid('One of these offers no longer exists. Open the party again to edit it.');
  }
  for (const { id, name, sold, held } of stored) {
    const taken = sold + held;
    const edit = wanted.find((offer) => offer.id === id);
    if (!edit && taken > 0) {
      throw conflict(`“${name}” has orders, so it cannot be removed.`, 'offer_has_orders');
    }
    if (edit && edit.quantity < taken) {
      const message = `“${name}” cannot go below the ${taken} already sold or held.`;
      throw conflict(message, 'offer_has_orders');
    }
  }
}

async function replaceOffers(
  context: Context,
  { partyId, kind }: { partyId: string; kind: OrderKind },
  allStored: StockedOffer[],
  wanted: OfferInput[] | undefined,
): Promise<void> {
  if (!wanted) return;
  const stored = allStored.filter((offer) => offer.kind === kind);
  checkEdits(stored, wanted);

  const removed = stored.map(({ id }) => id).filter((id) => !wanted.some((kept) => kept.id === id));
  if (removed.length > 0) await context.db.delete(offers).where(inArray(offers.id, removed));
  if (wanted.length === 0) return;
  await context.db
    .insert(offers)
    .values(
      wanted.map((offer, position) => ({
        ...offer,
        id: offer.id ?? newId(),
        maxPerPerson:
          offer.maxPerPerson === undefined
            ? stored.find(({ id }) => id === offer.id)?.maxPerPerson
            : offer.maxPerPerson,
        partyId,
        kind,
        position,
      })),
    )
    .onConflictDoUpdate({
      target: offers.id,
      set: {
        position: sql`excluded.position`,
        name: sql`excluded.name`,
        priceMinor: sql`excluded.price_minor`,
        quantity: sql`excluded.quantity`,
        maxPerPerson: sql`excluded.max_per_person`,
        minSpendMinor: sql`excluded.min_spend_minor`,
        capacity: sql`excluded.capacity`,
      },
    });
}

/** Saves the currency and offers of a party that the caller has locked. A list left out stays as it is. */
export async function saveOffers(
  context: Context,
  { id: partyId, currency: current }: Pick<typeof parties.$inferSelect, 'id' | 'currency'>,
  { currency: wantedCurrency, ticketTypes, tablePackages }: OffersInput,
): Promise<void> {
  const stored = await findOffers(context, eq(offers.partyId, partyId));

  const hasOffers = Boolean(ticketTypes?.length || tablePackages?.length);
  const currency =
    wantedCurrency ?? current ?? (hasOffers ? context.config.DEFAULT_CURRENCY : null);
  if (currency !== current) {
    if (stored.some(({ sold, held }) => sold + held > 0)) {
      throw conflict('The currency cannot change once there are orders.', 'offer_has_orders');
    }
    await context.db.update(parties).set({ currency }).where(eq(parties.id, partyId));
  }
  await replaceOffers(context, { partyId, kind: 'ticket' }, stored, ticketTypes);
  await replaceOffers(context, { partyId, kind: 'table' }, stored, tablePackages);
}
