import { z } from 'zod';
import {
  chatMember,
  conversation,
  conversationDetail,
  membershipInput,
  message,
  messageInput,
  messagePage,
  openChatInput,
} from '../schemas/chat';
import { idParams, listOf, numberInput, pageQuery, userIdParams } from '../schemas/common';
import type { EndpointTable } from './endpoint';

export const chatEndpoints = {
  'GET /conversations': {
    summary: 'List chats by latest activity',
    access: 'member',
    query: pageQuery,
    response: listOf(conversation),
  },
  'POST /conversations': {
    summary: "Open a direct chat with a friend or a post's author",
    access: 'member',
    body: openChatInput,
    response: conversationDetail,
  },
  'GET /conversations/:id': {
    summary: 'Get a chat',
    access: 'member',
    params: idParams,
    response: conversationDetail,
  },
  'GET /conversations/:id/messages': {
    summary: 'List messages, newest first',
    access: 'member',
    params: idParams,
    query: pageQuery.extend({ before: numberInput.pipe(z.int32().nonnegative()).optional() }),
    response: messagePage,
  },
  'GET /conversations/:id/changes': {
    summary: 'List the messages sent or changed after a number, oldest change first',
    access: 'member',
    params: idParams,
    query: pageQuery.extend({ after: numberInput.pipe(z.int32().nonnegative()) }),
    response: messagePage,
  },
  'POST /conversations/:id/messages': {
    summary: 'Send a message',
    access: 'member',
    params: idParams,
    body: messageInput,
    response: message,
  },
  'DELETE /messages/:id': {
    summary: 'Delete an own message or, as a host, remove one',
    access: 'member',
    params: idParams,
  },
  'PUT /conversations/:id/membership': {
    summary: 'Mute a chat or mark it read',
    access: 'member',
    params: idParams,
    body: membershipInput,
    response: conversation,
  },
  'GET /conversations/:id/members': {
    summary: 'List members: hosts, friends, then by parties in common',
    access: 'member',
    params: idParams,
    query: pageQuery,
    response: listOf(chatMember),
  },
  'PUT /conversations/:id/members/:userId': {
    summary: 'Silence a member or let them speak, as a host',
    access: 'member',
    params: idParams.extend(userIdParams.shape),
    body: z.object({ silenced: z.boolean() }),
  },
} as const satisfies EndpointTable;
