export const activity = {
  title: 'Activity',
  withUnread: 'Activity, {{count}} unread',
  sections: { new: 'New', earlier: 'Earlier' },
  kinds: {
    friend_request: '{{name}} wants to be friends',
    friend_accepted: '{{name}} accepted your request',
    like: '{{name}} liked your post',
    friend_out: '{{name}} went out to {{venue}}',
    friend_going: '{{name}} is going to {{party}}',
    party_listed: 'New party: {{party}}',
    party_changed: '{{party}} has a new time or place',
    party_cancelled: '{{party}} was cancelled',
  },
  nowFriends: 'You and {{name}} are now friends',
  likedByMany_one: '{{name}} and {{count}} other liked your post',
  likedByMany_other: '{{name}} and {{count}} others liked your post',
  whenAndWhere: '{{age}} · {{venue}}',
  empty: {
    title: 'Nothing yet',
    message: 'Requests, likes, friends going out and news of your parties appear here.',
  },
} as const;
