export const notifications = {
  dismiss: 'Dismiss notification',
  waiting: '{{count}} more',
  clear: 'Clear all',
  test: {
    send: 'Send a test notification',
    title: 'Test notification',
    body: 'Alerts work on this device.',
  },
  denied: 'Notifications are off for this app. Chats still work.',
  channels: { chats: 'Messages and announcements', updates: 'Parties and venues' },
} as const;
