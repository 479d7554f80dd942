import type { LiveEvents } from '@nightlife/contract/events';
import type { Conversation, Message, MessagePage } from '@nightlife/contract/schemas/chat';
import type { Party } from '@nightlife/contract/schemas/party';
import type { Person } from '@nightlife/contract/schemas/person';
import { BLANK_CHAT } from '../src/services/chat/saved-chats';

export const CHAT_ID = '00000000-0000-4000-8000-00000000c4a7';
export const PARTY_ID = '00000000-0000-4000-8000-000000009a27';
const VENUE_ID = '00000000-0000-4000-8000-0000000000e1';

export function chatPerson(name: string): Person {
  return { id: `id-${name}`, username: name.toLowerCase(), displayName: name, avatarKey: null };
}

export function aMessage(seq: number, fields: Partial<Message> = {}): Message {
  return {
    id: `message-${seq}`,
    clientId: null,
    conversationId: CHAT_ID,
    seq,
    changeSeq: seq,
    sender: chatPerson('Noor'),
    senderRole: null,
    isNotice: false,
    isAnnouncement: false,
    body: `Message ${seq}`,
    photoKey: null,
    replyTo: null,
    quotedPost: null,
    card: null,
    forMe: false,
    reactions: [],
    status: 'sent',
    createdAt: new Date(2030, 5, 14, 22, 0, seq).toISOString(),
    ...fields,
  };
}

export function aChat(fields: Partial<Conversation> = {}): Conversation {
  return {
    ...BLANK_CHAT,
    id: CHAT_ID,
    kind: 'party',
    party: {
      id: PARTY_ID,
      title: 'Basement Heat',
      flyerKey: null,
      venueId: VENUE_ID,
      isCancelled: false,
      closesAt: '2099-06-13T14:00:00.000Z',
    },
    joinedAt: '2030-06-14T20:00:00.000Z',
    lastActivityAt: '2030-06-14T20:00:00.000Z',
    memberCount: 12,
    ...fields,
  };
}

export function aDirectChat(fields: Partial<Conversation> = {}): Conversation {
  return aChat({ kind: 'direct', party: null, peer: chatPerson('Noor'), ...fields });
}

export function aParty(fields: Partial<Party> = {}): Party {
  return {
    id: PARTY_ID,
    title: 'Basement Heat',
    description: '',
    venue: {
      id: VENUE_ID,
      name: 'Kellerlicht',
      city: 'Berlin',
      lat: 52.5,
      lng: 13.4,
      address: null,
      category: null,
      timeZone: 'Europe/Berlin',
      source: 'user',
    },
    flyerKey: null,
    startsAt: '2099-06-12T21:00:00.000Z',
    endsAt: '2099-06-13T02:00:00.000Z',
    status: 'published',
    goingCount: 11,
    goingVersion: 11,
    friendsGoing: [],
    version: 1,
    isOnHold: false,
    myRsvp: null,
    currency: null,
    priceFromMinor: null,
    soldOut: false,
    createdBy: 'id-Noor',
    conversationId: CHAT_ID,
    hosts: [{ person: chatPerson('Noor'), role: 'promoter', accepted: true }],
    myRole: null,
    attendees: [],
    ticketTypes: [],
    tablePackages: [],
    awaitingHostApproval: false,
    ...fields,
  };
}

function asTold(message: Message): Message {
  return message.status === 'sent' ? message : { ...message, sender: null, body: null };
}

/** One conversation as the server keeps it: every change takes the next number. */
export class ChatLog {
  headSeq = 0;
  private readonly rows = new Map<string, Message>();

  constructor(private readonly pageSize = 30) {}

  get all(): Message[] {
    return [...this.rows.values()];
  }

  get shown(): Message[] {
    return this.all.filter(({ status }) => status === 'sent');
  }

  add(fields: Partial<Message> = {}): Message {
    return this.put(aMessage(++this.headSeq, fields));
  }

  change(id: string, fields: Partial<Message>): Message {
    return asTold(this.put({ ...this.rows.get(id)!, ...fields, changeSeq: ++this.headSeq }));
  }

  /** Gives the event that tells of it. */
  setStatus(messageId: string, status: Message['status']): LiveEvents['message.status'] {
    const messages = [this.change(messageId, { status })];
    const { headSeq } = this;
    const change = { conversationId: CHAT_ID, headSeq, messages, isPartial: false };
    return { ...change, ...this.latest, messageId, status, changeSeq: headSeq };
  }

  get latest(): Pick<Conversation, 'lastMessage' | 'pinned'> {
    return {
      lastMessage: this.shown.at(-1) ?? null,
      pinned: this.shown.findLast(({ isAnnouncement }) => isAnnouncement) ?? null,
    };
  }

  /** Goes back in time, as restoring a backup does. */
  rewind(headSeq: number): void {
    for (const { id, seq } of this.all) if (seq > headSeq) this.rows.delete(id);
    this.headSeq = headSeq;
  }

  messages(
    { before = Infinity, after, around }: { before?: number; after?: number; around?: number },
    belongs: (message: Message) => boolean = () => true,
  ): MessagePage {
    const shown = this.shown.filter(belongs);
    const from = after ?? around;
    if (from === undefined) return this.page(shown.filter(({ seq }) => seq < before).reverse());

    const size = around ? Math.ceil(this.pageSize / 2) : this.pageSize;
    const older = shown.filter(({ seq }) => seq <= from);
    const newer = shown.filter(({ seq }) => seq > from);
    const items = [...(around ? older.slice(-size) : []), ...newer.slice(0, size)];
    const nextCursor = items[0] === shown[0] ? null : 'more';
    return {
      items: items.reverse(),
      nextCursor,
      headSeq: this.headSeq,
      hasNewer: newer.length > size,
    };
  }

  changes({ after, newestId }: { after: number; newestId?: string }): MessagePage {
    const changed = this.all.filter(({ changeSeq }) => changeSeq > after).map(asTold);
    const startOver = after > this.headSeq || (!!newestId && !this.rows.has(newestId));
    return { ...this.page(changed.sort((a, b) => a.changeSeq - b.changeSeq)), startOver };
  }

  private put(message: Message): Message {
    this.rows.set(message.id, message);
    return message;
  }

  private page(items: Message[]): MessagePage {
    return {
      items: items.slice(0, this.pageSize),
      nextCursor: items.length > this.pageSize ? 'more' : null,
      headSeq: this.headSeq,
    };
  }
}
