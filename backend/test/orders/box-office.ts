import { randomUUID } from 'node:crypto';
import type { PaymentResult } from '@nightlife/contract/enums';
import { DAY_MS, HOUR_MS } from '@nightlife/contract/limits';
import type { Order, OrderInput } from '@nightlife/contract/schemas/order';
import type { Party, PartyEdit, PartyInput } from '@nightlife/contract/schemas/party';
import { eq } from 'drizzle-orm';
import { standInPayments } from '../../src/db/schema/orders';
import type { Person } from '../support/person';
import type { TestServer } from '../support/server';

type AnyServer = Pick<TestServer, 'signUp' | 'nobody'>;

export const TABLE = {
  name: 'Booth',
  priceMinor: 15000,
  minSpendMinor: 40000,
  capacity: 6,
  quantity: 2,
};
export const tickets = (quantity: number, priceMinor = 2000) => ({
  ticketTypes: [{ name: 'Entry', priceMinor, quantity }],
});

/** A published party that starts tomorrow, and the steps that its host and buyers take. */
export class BoxOffice {
  private constructor(
    private readonly server: AnyServer,
    readonly host: Person,
    private readonly input: PartyInput,
    readonly party: Party,
  ) {}

  static async open(server: AnyServer, details: Partial<PartyInput> = tickets(10)) {
    const host = await server.signUp({ displayName: 'Host' });
    const venue = await host.call('POST /venues', {
      body: { name: 'Cellar', lat: 52.5, lng: 13.4 },
    });
    const { headers } = await server.nobody.get('/health');
    const startsAt = Date.parse(headers.get('x-server-time')!) + DAY_MS;
    const body: PartyInput = {
      clientId: randomUUID(),
      venueId: venue.id,
      title: 'Night Shift',
      description: '',
      startsAt: new Date(startsAt).toISOString(),
      endsAt: new Date(startsAt + 6 * HOUR_MS).toISOString(),
      status: 'published',
      currency: 'EUR',
      ...details,
    };
    return new BoxOffice(server, host, body, await host.call('POST /parties', { body }));
  }

  get ticket() {
    return this.party.ticketTypes[0]!;
  }

  get table() {
    return { kind: 'table' as const, itemId: this.party.tablePackages[0]!.id };
  }

  tryOrder(buyer: Person, input: Partial<OrderInput> = {}) {
    return buyer.post('/orders', {
      clientId: randomUUID(),
      partyId: this.party.id,
      kind: 'ticket',
      itemId: this.party.ticketTypes[0]?.id,
      quantity: 1,
      ...input,
    });
  }

  async order(buyer: Person, input?: Partial<OrderInput>): Promise<Order> {
    const { status, body } = await this.tryOrder(buyer, input);
    if (status >= 300) throw new Error(`The order was refused: ${body.message}`);
    return body;
  }

  async buy(buyer: Person, input?: Partial<OrderInput>) {
    const order = await this.order(buyer, input);
    await this.report(order, 'paid');
    return reread(buyer, order);
  }

  report({ id }: { id: string }, result: PaymentResult) {
    return this.server.nobody.call('POST /dev/payments/:orderId', {
      params: { orderId: id },
      body: { result },
    });
  }

  read = () => this.host.call('GET /parties/:id', { params: { id: this.party.id } });
  stock = async () => (await this.read()).ticketTypes[0];
  cancel = () => this.host.call('POST /parties/:id/cancel', { params: { id: this.party.id } });
  scan = (body: object, host = this.host) => host.post(`/parties/${this.party.id}/check-ins`, body);

  edit(changes: Partial<PartyEdit>) {
    const { ticketTypes, tablePackages, ...unchanged } = this.input;
    return this.host.put(`/parties/${this.party.id}`, { ...unchanged, ...changes });
  }

  editTicket(changes: object) {
    const { id, name, priceMinor, quantity } = this.ticket;
    return this.edit({ ticketTypes: [{ id, name, priceMinor, quantity, ...changes }] });
  }
}

export function reread(buyer: Person, { id }: { id: string }) {
  return buyer.call('GET /orders/:id', { params: { id } });
}

export const statusOf = async (buyer: Person, order: Order) => (await reread(buyer, order)).status;

/** What the provider has on its books for an order. */
export async function booksOf({ context: { db } }: TestServer, { id }: { id: string }) {
  const [entry] = await db.select().from(standInPayments).where(eq(standInPayments.orderId, id));
  return entry;
}
