import { readClaims } from '../middleware/access';
import { setSilenced, updateChatSettings, updateMembership } from '../services/chat/chat-settings';
import { getConversation, listConversations } from '../services/chat/conversations';
import { openDirectChat } from '../services/chat/direct-chats';
import { listChanges, listMessages } from '../services/chat/history';
import { listMembers, suggestMentions } from '../services/chat/members';
import { deleteMessage } from '../services/chat/message-status';
import { setReaction } from '../services/chat/reactions';
import { sendMessage, withdrawMessage } from '../services/chat/send-message';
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
  route('DELETE /messages/by-client-id/:clientId', ({ context, viewer, params }) =>
    withdrawMessage(context, viewer, params.clientId),
  ),
  route('PUT /messages/:id/reaction', ({ context, viewer, params, body }) =>
    setReaction(context, viewer, params.id, body.emoji),
  ),
  route('DELETE /messages/:id/reaction', ({ context, viewer, params }) =>
    setReaction(context, viewer, params.id, null),
  ),
  route('PUT /conversations/:id/settings', ({ context, viewer, params, body }) =>
    updateChatSettings(context, viewer, params.id, body),
  ),
  route('PUT /conversations/:id/membership', async ({ context, viewer, request, params, body }) => {
    const { sessionId } = await readClaims(context, request.headers.authorization);
    return updateMembership(context, viewer, params.id, body, sessionId);
  }),
  route('GET /conversations/:id/members', ({ context, viewer, params, query }) =>
    listMembers(context, viewer, params.id, query),
  ),
  route('GET /conversations/:id/mentionable', ({ context, viewer, params, query }) =>
    suggestMentions(context, viewer, params.id, query.q),
  ),
  route('PUT /conversations/:id/members/:userId', ({ context, viewer, params, body }) =>
    setSilenced(context, viewer, params, body.silenced),
  ),
  route('PUT /devices', async ({ context, request, body }) =>
    registerDevice(context, await readClaims(context, request.headers.authorization), body),
  ),
];
