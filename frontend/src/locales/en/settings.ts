export const settings = {
  title: 'Settings',
  notifications: 'Notifications',
  switches: {
    directMessages: { title: 'Direct messages', subtitle: 'When someone writes to you' },
    friends: { title: 'Friends', subtitle: 'Requests, and friends whose bell is on in My Radar' },
    partyUpdates: { title: 'Party updates', subtitle: 'Announcements, changes and cancellations' },
    venueAlerts: {
      title: 'Venues',
      subtitle: 'Packed, or a new party, where the bell is on in My Radar',
    },
  },
  privacyAndHelp: 'Privacy and help',
  privacy: {
    title: 'Privacy',
    switches: {
      findableByName: {
        title: 'Findable by name',
        on: 'Anyone can search for your name',
        off: 'Strangers need your exact username or your link',
      },
      listedAsGoing: {
        title: 'Listed as going',
        on: 'Anyone who opens a party sees you among its guests',
        off: 'Only friends and hosts see you, until you write or react in the chat',
      },
      strangersMayMessage: {
        title: 'Strangers may message me',
        on: 'Their first message waits for you as a request',
        off: 'Only friends can start a chat with you',
      },
    },
    alwaysTitle: 'Whatever you choose',
    always: {
      tonight: {
        title: 'Your profile keeps tonight to friends',
        subtitle:
          'Strangers find there only named posts that are 6 to 24 hours old, and no parties',
      },
      unnamed: {
        title: 'You can post without your name',
        subtitle: 'Choose Friends above Post, or take your name off a post afterwards',
      },
    },
  },
  account: 'Account',
  blocked: {
    title: 'Blocked people',
    empty: 'You have blocked nobody',
    hint: 'Block or report someone from their profile, post or message, and they are listed here.',
    unblock: 'Unblock',
    unblockNamed: 'Unblock {{name}}',
  },
} as const;
