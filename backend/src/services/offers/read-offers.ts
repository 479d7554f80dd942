import type { TablePackage, TicketType } from '@nightlife/contract/schemas/offer';
import type { Party, PartyStock } from '@nightlife/contract/schemas/party';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { idList } from '../../db/id-list';
import { prepared } from '../../db/prepared';
import { offers } from '../../db/schema/orders';
import { parties } from '../../db/schema/parties';
import { users } from '../../db/schema/users';
import {
  availableOf,
  awaitsApproval,
  findOffers,
  heldCount,
  isSelling,
  salesColumns,
  type Sales,
  type StockedOffer,
} from './sales';

export type PartyOffers = PartyStock & Pick<Party, 'awaitingHostApproval'>;

interface OfferRow {
  offer: StockedOffer;
  sales: Sales;
}

function toTicketType(context: Context, { offer, sales }: OfferRow): TicketType {
  return {
    id: offer.id,
    name: offer.name,
    priceMinor: offer.priceMinor,
    currency: sales.currency ?? context.config.DEFAULT_CURRENCY,
    quantity: offer.quantity,
    sold: offer.sold,
    available: availableOf(offer),
    maxPerPerson: offer.maxPerPerson,
    onSale: isSelling(context, sales) && !awaitsApproval(context, sales, offer),
  };
}

/** A table that costs nothing now is not free if it has a minimum spend. */
function lowestPrice(choices: (TicketType & Partial<TablePackage>)[]): number | null {
  const prices = choices
    .filter(({ available, onSale }) => available > 0 && onSale)
    .map(({ priceMinor, minSpendMinor = 0 }) => priceMinor || minSpendMinor);
  return prices.length > 0 ? Math.min(...prices) : null;
}

function summarize(context: Context, rows: OfferRow[]): PartyOffers {
  const ticketTypes = rows
    .filter(({ offer }) => offer.kind === 'ticket')
    .map((row) => toTicketType(context, row));
  const tablePackages = rows
    .filter(({ offer }) => offer.kind === 'table')
    .map((row) => ({
      ...toTicketType(context, row),
      minSpendMinor: row.offer.minSpendMinor ?? 0,
      capacity: row.offer.capacity ?? 1,
    }));
  const inStock = [...ticketTypes, ...tablePackages].filter(({ available }) => available > 0);
  return {
    ticketTypes,
    tablePackages,
    // A table's price may be only a deposit, so it counts when there is no other way in.
    priceFromMinor: lowestPrice(ticketTypes) ?? lowestPrice(tablePackages),
    soldOut: rows.length > 0 && inStock.length === 0,
    awaitingHostApproval: rows.some(({ offer, sales }) => awaitsApproval(context, sales, offer)),
  };
}

const selectOffers = prepared((db) =>
  db
    .select({ offer: offers, held: heldCount(sql.placeholder('now')), sales: salesColumns })
    .from(offers)
    .innerJoin(parties, eq(parties.id, offers.partyId))
    .leftJoin(users, eq(users.id, parties.createdBy))
    .where(sql`${offers.partyId} = any(${idList('partyIds')})`)
    .orderBy(offers.position),
);

/** Loads the offers of any number of parties in one query, and returns a look-up by party. */
export async function readOffers(
  context: Context,
  partyIds: string[],
): Promise<(partyId: string) => PartyOffers> {
  const found = await selectOffers(context.db).execute({ partyIds, now: context.clock.now() });
  const rows = found.map(({ offer, held, sales }) => ({ offer: { ...offer, held }, sales }));
  return (partyId) =>
    summarize(
      context,
      rows.filter(({ offer }) => offer.partyId === partyId),
    );
}

/** Tells whether anyone has bought, or is paying for, something at this party. */
export async function hasSales(context: Context, partyId: string): Promise<boolean> {
  const stocked = await findOffers(context, eq(offers.partyId, partyId));
  return stocked.some(({ sold, held }) => sold + held > 0);
}
