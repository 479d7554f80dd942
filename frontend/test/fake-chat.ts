import type { Conversation, Message } from '@nightlife/contract/schemas/chat';
import { testOf } from '../src/queries/chat-history';
import { aChat, ChatLog } from './chat-fixtures';
import { server } from './fake-server';
import { aVenueDetail, listOf, personOf } from './fixtures';

/** Scripts the stand-in server with one working chat. `onChange` hears what it would emit. */
export function serveChat(
  fields: Partial<Conversation> = {},
  onChange: (message: Message) => void = () => undefined,
) {
  const log = new ChatLog();
  const chat = aChat(fields);
  function detail(viewerId?: string): Conversation {
    const unread = log.shown.filter(
      ({ seq, sender }) => seq > chat.lastReadSeq && sender?.id !== viewerId,
    );
    return {
      ...chat,
      ...log.latest,
      headSeq: log.headSeq,
      unreadCount: unread.length,
      unreadSeqs: unread.map(({ seq }) => seq),
      forMeSeqs: unread.flatMap(({ seq, forMe }) => (forMe ? seq : [])),
    };
  }

  function store(body: any, sender: Message['sender']): Message {
    const repeated = log.all.find(({ clientId }) => clientId === body.clientId);
    if (repeated) return repeated;
    const message = log.add({
      sender,
      senderRole: chat.myRole,
      clientId: body.clientId,
      body: body.body,
      photoKey: body.photoKey ?? null,
      isAnnouncement: body.isAnnouncement,
    });
    onChange(message);
    return message;
  }

  server.on('GET /conversations', ({ user }) => listOf([detail(user?.id)]));
  server.on('GET /conversations/:id', ({ user }) => detail(user?.id));
  server.on('GET /conversations/:id/messages', ({ query }) => log.messages(query, testOf(query)));
  server.on('GET /conversations/:id/changes', ({ query }) =>
    log.changes({ ...query, after: query.after }),
  );
  server.on('POST /conversations/:id/messages', ({ body, user }) =>
    store(body, personOf({ ...user!, displayName: user!.displayName! })),
  );
  server.on(
    'DELETE /messages/:id',
    ({ params }) => void onChange(log.change(params.id!, { status: 'deleted' })),
  );
  server.on('DELETE /messages/by-client-id/:clientId', ({ params }) => {
    const stored = log.all.find(({ clientId }) => clientId === params.clientId);
    return void (stored && log.setStatus(stored.id, 'deleted'));
  });
  server.on('GET /venues/:id', aVenueDetail());
  server.on('PUT /conversations/:id/settings', ({ body }) => Object.assign(chat, body));
  server.on('PUT /conversations/:id/membership', ({ body, user }) => {
    Object.assign(chat, body.accepted ? { isRequest: false } : body);
    return detail(user?.id);
  });
  return { log, chat, store };
}
