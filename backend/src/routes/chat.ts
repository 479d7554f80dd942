import { readClaims } from '../middleware/access';
import {
  getConversation,
  listConversations,
  updateMembership,
} from '../services/chat/conversations';
import { openDirectChat } from '../services/chat/direct-chats';
import { listChanges, listMessages } from '../services/chat/history';
import { listMembers, setSilenced } from '../services/chat/members';
import { deleteMessage } from '../services/chat/message-status';
import { sendMessage } from '../services/chat/send-message';
import { registerDevice } from '../services/notifications/devices';
import { route } from './route';

export const chatRoutes = [
  route('GET /conversations', ({ context, viewer, query }) =>
    listConversations(context, viewer, query.cursor),
  ),
  route('POST /conversations', ({ context, viewer, body }) =>
    openDirectChat(context, viewer, body),
  ),
  route('GET /conversations/:id', ({ context, viewer, params }) =>
    getConversation(context, viewer, params.id),
  ),
  route('GET /conversations/:id/messages', ({ context, viewer, params, query }) =>
    listMessages(context, viewer, params.id, query),
  ),
  route('GET /conversations/:id/changes', ({ context, viewer, params, query }) =>
    listChanges(context, viewer, params.id, query),
  ),
  route('POST /conversations/:id/messages', ({ context, viewer, params, body }) =>
    sendMessage(context, viewer, params.id, body),
  ),
  route('DELETE /messages/:id', ({ context, viewer, params }) =>
    deleteMessage(context, viewer, params.id),
  ),
  route('PUT /conversations/:id/membership', ({ context, viewer, params, body }) =>
    updateMembership(context, viewer, params.id, body),
  ),
  route('GET /conversations/:id/members', ({ context, viewer, params, query }) =>
    listMembers(context, viewer, params.id, query.cursor),
  ),
  route('PUT /conversations/:id/members/:userId', ({ context, viewer, params, body }) =>
    setSilenced(context, viewer, params, body.silenced),
  ),
  route('PUT /devices', async ({ context, request, body }) =>
    registerDevice(context, await readClaims(context, request.headers.authorization), body),
  ),
];
