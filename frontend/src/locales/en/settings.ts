export const settings = {
  title: 'Settings',
  notifications: 'Notifications',
  switches: {
    directMessages: { title: 'Direct messages', subtitle: 'When someone writes to you' },
    partyUpdates: { title: 'Party updates', subtitle: 'Announcements, changes and cancellations' },
    venueAlerts: {
      title: 'Packed venues',
      subtitle: 'For the venues whose bell is on in My Radar',
    },
  },
  privacy: 'Privacy and help',
  account: 'Account',
  blocked: {
    title: 'Blocked people',
    empty: 'You have blocked nobody',
    hint: 'To block someone, open their profile and choose More options.',
    unblock: 'Unblock',
    unblockNamed: 'Unblock {{name}}',
  },
} as const;
