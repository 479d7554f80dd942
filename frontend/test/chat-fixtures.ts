import type { ConversationDetail, Message, MessagePage } from '@nightlife/contract/schemas/chat';
import type { Party } from '@nightlife/contract/schemas/party';
import type { Person } from '@nightlife/contract/schemas/person';

export const CHAT_ID = '00000000-0000-4000-8000-00000000c4a7';
export const PARTY_ID = '00000000-0000-4000-8000-000000009a27';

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
    status: 'sent',
    createdAt: new Date(2030, 5, 14, 22, 0, seq).toISOString(),
    ...fields,
  };
}

export function aChat(fields: Partial<ConversationDetail> = {}): ConversationDetail {
  return {
    id: CHAT_ID,
    kind: 'party',
    party: { id: PARTY_ID, title: 'Basement Heat', flyerKey: null },
    peer: null,
    lastMessage: null,
    lastActivityAt: '2030-06-14T20:00:00.000Z',
    lastReadSeq: 0,
    unreadCount: 0,
    muted: false,
    memberCount: 12,
    myRole: null,
    pinned: null,
    readOnly: null,
    canSendPhotos: true,
    ...fields,
  };
}

export function aParty(fields: Partial<Party> = {}): Party {
  return {
    id: PARTY_ID,
    title: 'Basement Heat',
    description: '',
    venue: {
      id: '00000000-0000-4000-8000-0000000000e1',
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

  setStatus(id: string, status: Message['status']): Message {
    return this.put({ ...this.rows.get(id)!, status, changeSeq: ++this.headSeq });
  }

  messages(before = Infinity): MessagePage {
    return this.page(this.shown.filter(({ seq }) => seq < before).reverse());
  }

  changes(after: number): MessagePage {
    const changed = this.all.filter(({ changeSeq }) => changeSeq > after);
    return this.page(changed.sort((a, b) => a.changeSeq - b.changeSeq));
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
