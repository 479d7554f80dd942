import type { StackParams, TabParams } from '../routes';

export type StackName = Exclude<keyof StackParams, 'Tabs'>;

/** Each screen's path, and the tab that Back leads to when a link opened it. */
export const PATHS: Record<StackName, { path: string; tab: keyof TabParams }> = {
  Camera: { path: 'camera', tab: 'Feed' },
  PostDetail: { path: 'posts/:postId', tab: 'Feed' },
  Venue: { path: 'venues/:venueId', tab: 'Feed' },
  Radar: { path: 'radar', tab: 'Feed' },
  FriendRequests: { path: 'radar/requests', tab: 'Feed' },
  Activity: { path: 'activity', tab: 'Feed' },
  Invite: { path: 'add/:userId', tab: 'Feed' },
  Profile: { path: 'people/:userId', tab: 'Feed' },
  EditProfile: { path: 'me/edit', tab: 'Me' },
  Settings: { path: 'settings', tab: 'Me' },
  BlockedPeople: { path: 'settings/blocked', tab: 'Me' },
  Privacy: { path: 'settings/privacy', tab: 'Me' },
  MyLink: { path: 'me/link', tab: 'Me' },
  PartiesAttended: { path: 'me/parties', tab: 'Me' },
  Party: { path: 'parties/:partyId', tab: 'Parties' },
  Chat: { path: 'chats/:conversationId', tab: 'Chats' },
  Members: { path: 'chats/:conversationId/members', tab: 'Chats' },
  Checkout: { path: 'parties/:partyId/checkout/:kind(ticket|table)', tab: 'Parties' },
  Orders: { path: 'orders', tab: 'Me' },
  Order: { path: 'orders/:orderId', tab: 'Me' },
  EditParty: { path: 'party-editor/:partyId?', tab: 'Parties' },
  Reservations: { path: 'parties/:partyId/reservations', tab: 'Parties' },
  Door: { path: 'parties/:partyId/door', tab: 'Parties' },
  Moderation: { path: 'moderation', tab: 'Me' },
};
