export const notifications = {
  dismiss: 'Dismiss notification',
  channels: { chats: 'Messages and announcements', updates: 'Parties and venues' },
} as const;
