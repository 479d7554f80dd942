import { z } from 'zod';
import {
  changesQuery,
  chatMember,
  chatSettingsInput,
  conversation,
  membershipInput,
  message,
  messageInput,
  messagePage,
  messagesQuery,
  openChatInput,
  reactionInput,
} from '../schemas/chat';
import { id, idParams, listOf, pageQuery, searchQuery, userIdParams } from '../schemas/common';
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
    response: conversation,
  },
  'GET /conversations/:id': {
    summary: 'Get a chat',
    access: 'member',
    params: idParams,
    response: conversation,
  },
  'GET /conversations/:id/messages': {
    summary: 'List or search messages, newest first',
    access: 'member',
    params: idParams,
    query: messagesQuery,
    response: messagePage,
  },
  'GET /conversations/:id/changes': {
    summary: 'List the messages sent or changed after a number, oldest change first',
    access: 'member',
    params: idParams,
    query: changesQuery,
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
  'DELETE /messages/by-client-id/:clientId': {
    summary: 'Withdraw an own message, whether or not it has arrived',
    access: 'member',
    params: z.object({ clientId: id }),
  },
  'PUT /messages/:id/reaction': {
    summary: 'React to a message, in place of any earlier reaction',
    access: 'member',
    params: idParams,
    body: reactionInput,
    response: message,
  },
  'DELETE /messages/:id/reaction': {
    summary: 'Take a reaction back',
    access: 'member',
    params: idParams,
    response: message,
  },
  'PUT /conversations/:id/settings': {
    summary: 'Slow a party chat down or keep it to announcements, as a host',
    access: 'member',
    params: idParams,
    body: chatSettingsInput,
    response: conversation,
  },
  'PUT /conversations/:id/membership': {
    summary: 'Mute a chat, mark it read or accept a request',
    access: 'member',
    params: idParams,
    body: membershipInput,
    response: conversation,
  },
  'GET /conversations/:id/members': {
    summary: 'List or search members: hosts, friends, then by parties in common',
    access: 'member',
    params: idParams,
    query: searchQuery,
    response: listOf(chatMember),
  },
  'GET /conversations/:id/mentionable': {
    summary: 'Suggest members to mention, hosts and friends first',
    access: 'member',
    params: idParams,
    query: searchQuery.pick({ q: true }),
    response: listOf(chatMember),
  },
  'PUT /conversations/:id/members/:userId': {
    summary: 'Silence a member or let them speak, as a host',
    access: 'member',
    params: idParams.extend(userIdParams.shape),
    body: z.object({ silenced: z.boolean() }),
  },
} as const satisfies EndpointTable;
