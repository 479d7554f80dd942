import { PAYMENT_RESULTS } from '@nightlife/contract/enums';
import { HOUR_MS, MINUTE_MS } from '@nightlife/contract/limits';
import type { Order } from '@nightlife/contract/schemas/order';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import type { RefundRequest, WebhookRequest } from '../../src/adapters/payments/payment-provider';
import { orders } from '../../src/db/schema/orders';
import { finishSession } from '../../src/dev/payments/stand-in-provider';
import type { Person } from '../support/person';
import { useServer } from '../support/server';
import { booksOf, BoxOffice, tickets } from './box-office';

const SEED = Number(process.env.SEED ?? 20270106);
const RUNS = Number(process.env.RUNS ?? 12);
const BUYERS = 4;

const server = useServer({ LOG_LEVEL: 'silent' });

type RefundFault = 'none' | 'refused' | 'reply lost';

/** One party's night. The provider's webhooks pile up, to be delivered late, twice or never. */
class Night {
  readonly placed: Order[] = [];
  readonly webhooks: WebhookRequest[] = [];
  readonly refundCalls: RefundRequest[] = [];
  refundFault: RefundFault = 'none';

  constructor(
    readonly office: BoxOffice,
    readonly buyers: Person[],
  ) {}

  async order(buyer: number, quantity: number) {
    const { status, body } = await this.office.tryOrder(this.buyers[buyer]!, { quantity });
    expect([200, 409]).toContain(status);
    if (status === 200) this.placed.push(body);
  }

  async answer(age: number, result: (typeof PAYMENT_RESULTS)[number], isDelivered: boolean) {
    const order = this.placed.at(-1 - (age % this.placed.length));
    if (!order) return;
    this.webhooks.push(await finishSession(server.context, order.id, result));
    // Look-ups end an hour after the hold, so a payment made near or past that needs its webhook.
    const isVeryLate = server.now().getTime() > Date.parse(order.createdAt) + HOUR_MS / 2;
    if (isDelivered || isVeryLate) await this.deliver(0);
  }

  async deliver(age: number) {
    const webhook = this.webhooks.at(-1 - (age % this.webhooks.length));
    if (!webhook) return;
    const reply = await server.nobody.request(
      'POST',
      '/payments/webhook',
      webhook.body,
      webhook.headers,
    );
    expect(reply.status).toBe(204);
  }

  async edit(quantity: number, priceMinor: number) {
    expect([200, 409]).toContain((await this.office.editTicket({ quantity, priceMinor })).status);
  }

  async cancel() {
    const { status } = await this.office.host.post(`/parties/${this.office.party.id}/cancel`);
    expect([200, 409]).toContain(status);
  }

  setRefundFault(fault: RefundFault) {
    this.refundFault = fault;
  }

  rows() {
    return server.context.db.select().from(orders).where(eq(orders.partyId, this.office.party.id));
  }

  async checkStock() {
    const [rows, stock] = [await this.rows(), (await this.office.stock())!];
    const total = (some: typeof rows) => some.reduce((sum, { quantity }) => sum + quantity, 0);
    const sold = total(rows.filter(({ status }) => status === 'paid'));
    const held = total(
      rows.filter((row) => row.status === 'pending' && row.holdExpiresAt > server.now()),
    );
    expect(stock.sold).toBe(sold);
    expect(sold + held).toBeLessThanOrEqual(stock.quantity);
  }

  /** Compares our orders with the provider's own books. */
  async checkMoney() {
    const isCancelled = (await this.office.read()).status === 'cancelled';
    for (const order of await this.rows()) {
      const { result, refundId, sessionId } = (await booksOf(server, order))!;
      const asked = this.refundCalls.filter(({ paymentId }) => paymentId === sessionId);
      if (result !== 'paid') expect(['failed', 'cancelled']).toContain(order.status);
      else expect(order.status).toBe(refundId || isCancelled ? 'refunded' : 'paid');
      expect(refundId !== null).toBe(order.status === 'refunded');
      for (const call of asked)
        expect(call).toMatchObject({ refundId, amountMinor: order.totalMinor });
    }
  }
}

type Step = (night: Night) => unknown;

function step<Args extends unknown[]>(
  weight: number,
  name: string,
  args: fc.Arbitrary<Args>,
  run: (night: Night, ...args: Args) => unknown,
) {
  const arbitrary = args.map((given): Step =>
    Object.assign((night: Night) => run(night, ...given), { toString: () => `${name}(${given})` }),
  );
  return { weight, arbitrary };
}

const result = fc.constantFrom('paid', 'paid', ...PAYMENT_RESULTS);
const fault = fc.constantFrom<RefundFault>('none', 'refused', 'reply lost');
const between = (min: number, max: number) => fc.integer({ min, max });

const anyStep = fc.oneof(
  step(10, 'order', fc.tuple(fc.nat(BUYERS - 1), between(1, 3)), (night, ...args) =>
    night.order(...args),
  ),
  step(10, 'answer', fc.tuple(fc.nat(4), result, fc.boolean()), (night, ...args) =>
    night.answer(...args),
  ),
  step(6, 'deliver', fc.tuple(fc.nat(8)), (night, age) => night.deliver(age)),
  step(3, 'wait', fc.tuple(between(3, 10)), (_night, minutes) =>
    server.advance(minutes * MINUTE_MS),
  ),
  step(3, 'edit', fc.tuple(between(1, 9), between(1, 5000)), (night, ...args) =>
    night.edit(...args),
  ),
  step(3, 'refunds', fc.tuple(fault), (night, chosen) => night.setRefundFault(chosen)),
  step(1, 'cancel', fc.tuple(), (night) => night.cancel()),
);

function breakRefunds(night: Night) {
  const provider = server.context.payments!;
  const { refund } = provider;
  return vi.spyOn(provider, 'refund').mockImplementation(async (request) => {
    night.refundCalls.push(request);
    if (night.refundFault === 'refused') throw new Error('refused');
    const state = await refund(request);
    if (night.refundFault === 'reply lost') throw new Error('timed out');
    return state;
  });
}

it(
  'never oversells, and ends every payment as a valid order or one refund',
  { timeout: RUNS * 20_000 },
  async () => {
    const buyers = await Promise.all(Array.from({ length: BUYERS }, () => server.signUp()));
    // Steps that share a group run at the same time.
    const groups = fc.array(fc.array(anyStep, { minLength: 1, maxLength: 3 }), {
      minLength: 10,
      maxLength: 14,
    });

    await fc.assert(
      fc.asyncProperty(groups, async (plan) => {
        const night = new Night(await BoxOffice.open(server, tickets(5)), buyers);
        const refunds = breakRefunds(night);
        try {
          for (const group of plan) {
            await Promise.all(group.map((run) => run(night)));
            await server.finishJobs();
            await night.checkStock();
          }
          night.setRefundFault('none');
          for (let round = 0; round < 3; round++) await server.advance(HOUR_MS);
          await night.checkStock();
          await night.checkMoney();
        } finally {
          refunds.mockRestore();
        }
      }),
      { seed: SEED, numRuns: RUNS, endOnFailure: true },
    );
  },
);
