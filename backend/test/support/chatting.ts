import type { Reaction } from '@nightlife/contract/rules/chat';
import type {
  ChatSettingsInput,
  MembershipInput,
  MessagesQuery,
} from '@nightlife/contract/schemas/chat';
import type { Person } from './person';

type Chat = { conversationId: string };

const paramsOf = ({ conversationId }: Chat) => ({ id: conversationId });

/** Null takes the reaction back. */
export function react(person: Person, { id }: { id: string }, emoji: Reaction | null) {
  return emoji
    ? person.call('PUT /messages/:id/reaction', { params: { id }, body: { emoji } })
    : person.call('DELETE /messages/:id/reaction', { params: { id } });
}

export function pageOf(person: Person, chat: Chat, query: MessagesQuery = {}) {
  return person.call('GET /conversations/:id/messages', { params: paramsOf(chat), query });
}

/** The texts of every page of a view or a search, newest first. */
export async function findTexts(person: Person, chat: Chat, query: MessagesQuery) {
  const found: (string | null)[] = [];
  let cursor: string | undefined;
  do {
    const page = await pageOf(person, chat, { ...query, cursor });
    found.push(...page.items.map(({ body }) => body));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return found;
}

export async function membersOf(person: Person, chat: Chat, q?: string) {
  const parts = { params: paramsOf(chat), query: { q } };
  return (await person.call('GET /conversations/:id/members', parts)).items;
}

export async function mentionableBy(person: Person, chat: Chat, q?: string) {
  const parts = { params: paramsOf(chat), query: { q } };
  return (await person.call('GET /conversations/:id/mentionable', parts)).items;
}

export function setMembership(person: Person, chat: Chat, body: MembershipInput) {
  return person.call('PUT /conversations/:id/membership', { params: paramsOf(chat), body });
}

export function setChatSettings(host: Person, chat: Chat, body: ChatSettingsInput) {
  return host.call('PUT /conversations/:id/settings', { params: paramsOf(chat), body });
}
