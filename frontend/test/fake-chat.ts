import type { ConversationDetail, Message } from '@nightlife/contract/schemas/chat';
import { aChat, ChatLog } from './chat-fixtures';
import { server } from './fake-server';
import { listOf, personOf } from './fixtures';

/** Scripts the stand-in server with one working chat. `onChange` hears what it would emit. */
export function serveChat(
  fields: Partial<ConversationDetail> = {},
  onChange: (message: Message) => void = () => undefined,
) {
  const log = new ChatLog();
  const chat = aChat(fields);
  const detail = (viewerId?: string): ConversationDetail => ({
    ...chat,
    lastMessage: log.shown.at(-1) ?? null,
    pinned: log.shown.findLast(({ isAnnouncement }) => isAnnouncement) ?? null,
    unreadCount: log.shown.filter(
      ({ seq, sender }) => seq > chat.lastReadSeq && sender?.id !== viewerId,
    ).length,
  });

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
  server.on('GET /conversations/:id/messages', ({ query }) => log.messages(query.before));
  server.on('GET /conversations/:id/changes', ({ query }) => log.changes(query.after));
  server.on('POST /conversations/:id/messages', ({ body, user }) =>
    store(body, personOf({ ...user!, displayName: user!.displayName! })),
  );
  server.on(
    'DELETE /messages/:id',
    ({ params }) => onChange(log.setStatus(params.id!, 'deleted')) as undefined,
  );
  server.on('PUT /conversations/:id/membership', ({ body, user }) => {
    Object.assign(chat, body);
    return detail(user?.id);
  });
  return { log, chat, store };
}
