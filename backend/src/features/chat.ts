import { idParams } from '@nightlife/contract/schemas/common';
import { onClientEvent } from '../realtime/socket';
import { chatRoutes } from '../routes/chat';
import { chatRoomsOf } from '../services/chat/chat-events';
import { pushSendersOf, sendNotifications } from '../services/notifications/delivery';
import { notifyAboutMessage } from '../services/notifications/message-notifications';
import {
  markReceived,
  missedNotifications,
  removeOldNotifications,
} from '../services/notifications/pending';
import type { Feature } from './feature';

export const chat: Feature = {
  routes: chatRoutes,
  jobs: [notifyAboutMessage, sendNotifications, removeOldNotifications],
  async start(context) {
    await pushSendersOf(context);
  },
  roomsOf: chatRoomsOf,
  async onConnection(context, socket) {
    const missed = await missedNotifications(context, socket.data.viewer.id);
    for (const notification of missed) socket.emit('notification', notification);
  },
  clientEvents: [
    onClientEvent('notification.received', idParams, ({ context, viewer, payload }) =>
      markReceived(context, viewer.id, payload.id),
    ),
  ],
};
