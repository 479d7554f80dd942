import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { users } from '../../src/db/schema/users';
import { accountChanged } from '../../src/services/auth/viewer';
import { hideItem } from '../../src/services/moderation/hidden-items';
import { transact } from '../../src/services/plumbing/transact';
import { rsvp, say, throwParty } from './partying';
import { addVenue, post, upload } from './posting';
import type { TestServer } from './server';

function once<Value>(create: () => Promise<Value>) {
  let made: Promise<Value> | undefined;
  return () => (made ??= create());
}

export const OFFERS = {
  currency: 'EUR',
  ticketTypes: [{ name: 'Entry', priceMinor: 1000, quantity: 50 }],
  tablePackages: [{ name: 'Booth', priceMinor: 5000, minSpendMinor: 0, capacity: 4, quantity: 2 }],
};

/** An owner and one of everything that can be owned. Each thing is made when first asked for. */
export function createScene(server: Pick<TestServer, 'context' | 'nobody' | 'now' | 'signUp'>) {
  const owner = once(() => server.signUp());
  const other = once(() => server.signUp());
  const venue = once(async () => addVenue(await owner(), { lat: 48.2, lng: 16.37 }));
  const ownPost = once(async () => post(await owner(), await venue()));
  const party = once(async () =>
    throwParty(server, await owner(), { venueId: (await venue()).id, ...OFFERS }),
  );
  const orderInput = async () => {
    const { id, ticketTypes } = await party();
    const itemId = ticketTypes[0]!.id;
    return { clientId: randomUUID(), partyId: id, kind: 'ticket' as const, itemId, quantity: 2 };
  };
  const order = once(async () =>
    (await owner()).call('POST /orders', { body: await orderInput() }),
  );

  return {
    server,
    owner,
    other,
    venue,
    party,
    order,
    orderInput,
    post: ownPost,
    upload: async () => upload(await owner()),
    message: once(async () => say(await owner(), await party(), 'Hello')),
    guest: once(async () => {
      await rsvp(await other(), await party());
      return other();
    }),
    /** Someone else's party, which the owner is invited to co-host. */
    invitation: once(async () =>
      throwParty(server, await other(), {
        venueId: (await venue()).id,
        coHosts: [{ username: (await owner()).username, role: 'performer' }],
      }),
    ),
    qrCode: once(async () => {
      const { id } = await order();
      await server.nobody.post(`/dev/payments/${id}`, { result: 'paid' });
      return (await (await owner()).call('GET /orders/:id', { params: { id } })).qrCode!;
    }),
    report: once(async () => {
      const targetId = (await ownPost()).id;
      await (await other()).post('/reports', { targetKind: 'post', targetId, reason: 'Spam' });
      const { rows } = await server.context.db.execute<{ id: string }>(
        `select id from reports where target_id = '${targetId}'`,
      );
      return rows[0]!;
    }),
    hiddenPost: once(async () => {
      const [hider, hidden] = [await other(), await ownPost()];
      const item = { targetKind: 'post', targetId: hidden.id } as const;
      await transact(server.context, (tx) => hideItem(tx, hider, item));
      return hidden;
    }),
    banned: once(async () => {
      const person = await server.signUp();
      await transact(server.context, async (tx) => {
        await tx.db.update(users).set({ bannedAt: server.now() }).where(eq(users.id, person.id));
        accountChanged.send(tx, { userId: person.id });
      });
      return person;
    }),
  };
}

export type Scene = ReturnType<typeof createScene>;
