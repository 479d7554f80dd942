import { randomUUID } from 'node:crypto';
import type { ReportAction, ReportTarget } from '@nightlife/contract/enums';
import { HOUR_MS } from '@nightlife/contract/limits';
import type { Message, MessageInput } from '@nightlife/contract/schemas/chat';
import type { Party, PartyInput } from '@nightlife/contract/schemas/party';
import type { Person } from './person';
import { addVenue } from './posting';
import type { TestServer } from './server';

type Chat = Pick<Party, 'conversationId'>;

/** Starts in an hour and lasts five, unless `fields` say otherwise. */
export function partyInput(
  server: Pick<TestServer, 'now'>,
  venueId: string,
  fields: Partial<PartyInput> = {},
) {
  const inHours = (hours: number) => new Date(+server.now() + hours * HOUR_MS).toISOString();
  return {
    clientId: randomUUID(),
    venueId,
    title: 'Night Shift',
    description: 'Until sunrise.',
    startsAt: inHours(1),
    endsAt: inHours(6),
    status: 'published',
    ...fields,
  } satisfies PartyInput;
}

export async function throwParty(
  server: Pick<TestServer, 'now'>,
  host: Person,
  fields: Partial<PartyInput> = {},
) {
  const venueId = fields.venueId ?? (await addVenue(host)).id;
  return host.call('POST /parties', { body: partyInput(server, venueId, fields) });
}

export function editParty(host: Person, party: Party, fields: Partial<PartyInput> = {}) {
  const { title, description, startsAt, endsAt, status } = party;
  const kept = { venueId: party.venue.id, title, description, startsAt, endsAt, status };
  return host.put(`/parties/${party.id}`, { ...kept, ...fields });
}

export function rsvp(
  person: Person,
  { id }: { id: string },
  status: 'going' | 'not_going' = 'going',
) {
  return person.call('PUT /parties/:id/rsvp', { params: { id }, body: { status } });
}

export function signUpMany(server: TestServer, count: number) {
  return Promise.all(Array.from({ length: count }, () => server.signUp()));
}

/** A new host's party, with three new people going. */
export async function partyWithGuests(server: TestServer, fields?: Partial<PartyInput>) {
  const [host, ...guests] = (await signUpMany(server, 4)) as [Person, Person, Person, Person];
  const party = await throwParty(server, host, fields);
  for (const guest of guests) await rsvp(guest, party);
  return { party, host, guests };
}

export const PAID_ENTRY = {
  currency: 'EUR',
  ticketTypes: [{ name: 'Entry', priceMinor: 1500, quantity: 5 }],
};

/** Orders one of the first ticket type, and pays for it. */
export async function buyTicket(buyer: Person, party: Party) {
  const order = await buyer.call('POST /orders', {
    body: {
      clientId: randomUUID(),
      partyId: party.id,
      kind: 'ticket',
      itemId: party.ticketTypes[0]!.id,
      quantity: 1,
    },
  });
  await buyer.post(`/dev/payments/${order.id}`, { result: 'paid' });
  return order;
}

export function trySay(
  person: Person,
  chat: Chat,
  body: string | null,
  fields: Partial<MessageInput> = {},
) {
  const input = { clientId: randomUUID(), body, ...fields };
  return person.post(`/conversations/${chat.conversationId}/messages`, input);
}

export function say(
  person: Person,
  chat: Chat,
  body: string | null,
  fields: Partial<MessageInput> = {},
) {
  return person.call('POST /conversations/:id/messages', {
    params: { id: chat.conversationId },
    body: { clientId: randomUUID(), body, ...fields },
  });
}

/** Every page, oldest first. */
export async function historyOf(person: Person, chat: Chat) {
  const found: Message[] = [];
  let cursor: string | undefined;
  do {
    const page = await person.call('GET /conversations/:id/messages', {
      params: { id: chat.conversationId },
      query: { cursor },
    });
    found.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return found.reverse();
}

export async function textsOf(person: Person, chat: Chat) {
  return (await historyOf(person, chat)).map((message) => message.body);
}

export function changesOf(person: Person, chat: Chat, after: number, cursor?: string) {
  const params = { id: chat.conversationId };
  return person.call('GET /conversations/:id/changes', { params, query: { after, cursor } });
}

export async function chatsOf(person: Person) {
  return (await person.call('GET /conversations')).items;
}

export function detailOf(person: Person, chat: Chat) {
  return person.call('GET /conversations/:id', { params: { id: chat.conversationId } });
}

export async function openDirect(person: Person, body: { userId?: string; postId?: string }) {
  return { conversationId: (await person.call('POST /conversations', { body })).id };
}

export function block(person: Person, other: Person) {
  return person.call('PUT /blocks/:userId', { params: { userId: other.id } });
}

export function addDevice(person: Person, token = `device-of-${person.id}`) {
  return person.call('PUT /devices', { body: { token, platform: 'ios' } });
}

/** Waits for the jobs that send them. */
export async function pushesTo(server: Pick<TestServer, 'nobody'>, { id: userId }: Person) {
  return (await server.nobody.call('GET /dev/pushes', { query: { userId } })).items;
}

export function report(
  person: Person,
  targetKind: ReportTarget,
  { id }: { id: string },
  reason = 'Spam',
) {
  return person.call('POST /reports', { body: { targetKind, targetId: id, reason } });
}

export async function queuedReportOn(moderator: Person, { id }: { id: string }) {
  return (await moderator.call('GET /reports')).items.find(({ targetId }) => targetId === id);
}

export async function resolve(moderator: Person, target: { id: string }, action: ReportAction) {
  const { id } = (await queuedReportOn(moderator, target))!;
  await moderator.call('POST /reports/:id/resolution', { params: { id }, body: { action } });
}

export async function ban(moderator: Person, person: Person) {
  await report(moderator, 'user', person);
  await resolve(moderator, person, 'ban');
}
