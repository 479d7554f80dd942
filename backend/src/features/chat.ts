import { DAY_MS } from '@nightlife/contract/limits';
import { idParams } from '@nightlife/contract/schemas/common';
import { startMemberEvents, watchMembers } from '../realtime/member-events';
import { onClientEvent } from '../realtime/socket';
import { chatRoutes } from '../routes/chat';
import { chatRoomsOf } from '../services/chat/chat-events';
import { memberCounts } from '../services/chat/conversation-events';
import { refreshMessages } from '../services/chat/message-changes';
import { reactionCounts } from '../services/chat/reaction-counts';
import { defineTask } from '../services/jobs/job';
import { pushSendersOf, sendNotifications } from '../services/notifications/delivery';
import { notifyAboutMessage } from '../services/notifications/message-notifications';
import { notifyCrowd } from '../services/notifications/notify';
import {
  markReceived,
  missedNotifications,
  removeOldNotifications,
} from '../services/notifications/pending';
import { forgetOldWithdrawals } from '../services/plumbing/withdrawals';
import type { Feature } from './feature';

export const chat: Feature = {
  routes: chatRoutes,
  jobs: [
    refreshMessages,
    notifyAboutMessage,
    notifyCrowd,
    sendNotifications,
    removeOldNotifications,
    defineTask('old-withdrawals', DAY_MS, forgetOldWithdrawals),
  ],
  async start(context, io) {
    memberCounts.start(context);
    reactionCounts.start(context);
    startMemberEvents(context, io);
    await pushSendersOf(context);
  },
  roomsOf: chatRoomsOf,
  async onConnection(context, socket) {
    const missed = await missedNotifications(context, socket.data.viewer.id);
    for (const notification of missed) socket.emit('notification', notification);
  },
  clientEvents: [
    watchMembers,
    onClientEvent('notification.received', idParams, ({ context, viewer, payload }) =>
      markReceived(context, viewer.id, payload.id),
    ),
  ],
};
