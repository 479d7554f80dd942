import { USER_TEXT, type LongNight } from './long-night';

export type Name = string | RegExp;

export interface Place {
  /** The navigation route, or the component that draws a sheet. */
  id: string;
  /** Tells apart two rows of one id. */
  variant?: string;
  /** Who is signed in. Left out, it is the guest. */
  as?: keyof LongNight['people'] | 'nobody';
  /** The address that the visit starts at, and the controls that lead on from it. */
  from: string;
  /** A field, and what is typed into it before any press. */
  type?: [string, string];
  press: Name[];
  /** The control that a sheet hands the focus back to, if not the last one pressed. */
  opener?: Name;
  /** Text that is there once it has loaded. */
  shows: Name;
  /** The refused request that the browser is expected to log. */
  refusal?: RegExp;
}

export type Way = Omit<Place, 'shows'>;

export interface Screen extends Place {
  path: string;
  /** Where Back leads when a link opened it. A tab has no Back. */
  tab?: string;
}

// prettier-ignore
export const SCREENS: Screen[] = [
  { id: 'Feed', from: '/', press: [], path: '/', shows: /^Caption/ },
  { id: 'Parties', from: '/', press: ['Parties'], path: '/parties', shows: /^Partyw/ },
  { id: 'Chats', from: '/', press: [/^Chats/], path: '/chats', shows: /^Partyw/ },
  { id: 'Me', from: '/', press: [/^Profile/], path: '/me', shows: /^@(guest|moderator)/ },
  { id: 'Camera', from: '/', press: ['Camera'], path: '/camera', tab: '/', shows: /^Venuew/ },
  { id: 'PostDetail', from: '/', press: [/^Open post/], path: '/posts/:post', tab: '/', shows: /^Caption/ },
  { id: 'Venue', from: '/posts/:post', press: [/^Venuew/], path: '/venues/:venue', tab: '/', shows: /^Partyw/ },
  { id: 'Radar', from: '/me', press: [/^My Radar/], path: '/radar', tab: '/', shows: /^Strangerw/ },
  { id: 'FriendRequests', from: '/radar/requests', press: [], path: '/radar/requests', tab: '/', shows: /^Strangerw/ },
  { id: 'Activity', from: '/', press: [/^Activity/], path: '/activity', tab: '/', shows: /Strangerw/ },
  { id: 'Invite', as: 'newcomer', from: '/add/:friend', press: [], path: '/add/:friend', tab: '/', shows: 'Send friend request' },
  { id: 'Profile', from: '/posts/:post', press: [/Friendw.*profile/], path: '/people/:friend?postId=:post', tab: '/', shows: /^@friend/ },
  { id: 'EditProfile', from: '/me', press: ['Edit profile'], path: '/me/edit', tab: '/me', shows: 'Username' },
  { id: 'Settings', from: '/me', press: ['Settings'], path: '/settings', tab: '/me', shows: 'Sign out' },
  { id: 'BlockedPeople', from: '/settings', press: ['Blocked people'], path: '/settings/blocked', tab: '/me', shows: /^Blockedw/ },
  { id: 'Privacy', from: '/settings', press: ['Privacy'], path: '/settings/privacy', tab: '/me', shows: /^Findable/ },
  { id: 'MyLink', from: '/me/link', press: [], path: '/me/link', tab: '/me', shows: 'Copy link' },
  { id: 'PartiesAttended', from: '/me/parties', press: [], path: '/me/parties', tab: '/me', shows: 'No parties yet' },
  { id: 'Party', from: '/parties', press: [/Partyw/], path: '/parties/:party', tab: '/parties', shows: /^Aboutw/ },
  { id: 'Chat', from: '/chats', press: [/Partyw/], path: '/chats/:chat', tab: '/chats', shows: /^Latest/ },
  { id: 'Members', as: 'host', from: '/chats/:chat', press: ['Members'], path: '/chats/:chat/members', tab: '/chats', shows: /^Guestw/ },
  { id: 'Checkout', from: '/parties/:party', press: [/^Reserve table/], path: '/parties/:party/checkout/table', tab: '/parties', shows: /^Tablew/ },
  { id: 'Orders', from: '/me', press: [/^(Orders|Tickets)/], path: '/orders', tab: '/me', shows: /^Partyw/ },
  { id: 'Order', from: '/orders', press: [/Partyw/], path: '/orders/:order', tab: '/me', shows: /Ticketw/ },
  { id: 'EditParty', as: 'host', from: '/parties/:party', press: ['Edit'], path: '/party-editor/:party', tab: '/parties', shows: 'Start date' },
  { id: 'Reservations', as: 'host', from: '/parties/:party', press: ['Reservations'], path: '/parties/:party/reservations', tab: '/parties', shows: /^Guestw/ },
  { id: 'Door', as: 'host', from: '/parties/:party/reservations', press: ['Open the door'], path: '/parties/:party/door', tab: '/parties', shows: /0 of 10/ },
  { id: 'Moderation', as: 'moderator', from: '/me', press: [/^Moderation/], path: '/moderation', tab: '/me', shows: /^Reasonw/ },
];

/** What has no address of its own: the screens before sign-in, and the other faces of a screen. */
// prettier-ignore
export const VIEWS: Place[] = [
  { id: 'SignIn', as: 'nobody', from: '/', press: [], shows: 'Dev mode' },
  { id: 'SignIn', variant: 'code', as: 'nobody', from: '/', type: ['Email', `${USER_TEXT}steinhausenbergerdorff@example.com`], press: ['Email me a code'], shows: 'Check your email' },
  { id: 'SignUp', as: 'unfinished', from: '/', press: [], shows: 'Birth date' },
  { id: 'Banned', as: 'banned', from: '/', press: [], shows: 'Your account is banned', refusal: /status of 403/ },
  { id: 'Camera', variant: 'tagging', from: '/camera', press: ['Take photo', 'Post'], shows: 'Choose a vibe.' },
  { id: 'Feed', variant: 'places', from: '/', press: ['Places'], shows: 'Hottest first' },
  { id: 'Feed', variant: 'no match', from: '/', press: ['Hip-hop'], shows: 'Nothing matches right now' },
  { id: 'PostDetail', variant: 'own', from: '/posts/:ownPost', press: [], shows: 'Hide my name' },
  { id: 'Radar', variant: 'empty', as: 'newcomer', from: '/radar', press: [], shows: /^Venuew/ },
  { id: 'Radar', variant: 'search', from: '/radar', type: ['Add friends and venues', 'venue'], press: [], shows: 'Added' },
  { id: 'Party', variant: 'hosting', as: 'host', from: '/parties/:party', press: [], shows: /^Aboutw/ },
  { id: 'Chat', variant: 'hosting', as: 'host', from: '/chats/:chat', press: [], shows: /^Latest/ },
  { id: 'Chat', variant: 'announcements', from: '/chats/:chat', press: [/^Pinned ·/], shows: 'All announcements' },
  { id: 'Chat', variant: 'search', from: '/chats/:chat', press: ['Search this chat'], shows: 'Find any message' },
  { id: 'Chat', variant: 'direct', from: '/chats/:direct', press: [], shows: /^Hello/ },
  { id: 'Chat', variant: 'not going', as: 'newcomer', from: '/chats/:chat', press: [], shows: /not in this chat/, refusal: /404.*conversations/ },
  { id: 'Order', variant: 'unpaid', as: 'stranger', from: '/orders/:unpaidOrder', press: [], shows: /Held for/ },
  { id: 'Door', variant: 'guest list', as: 'host', from: '/parties/:party/door', press: ['Guest list'], shows: /^Guestw/ },
  { id: 'Moderation', variant: 'venues', as: 'moderator', from: '/moderation', press: ['Venues'], shows: /^Venuew/ },
  { id: 'Moderation', variant: 'bans', as: 'moderator', from: '/moderation', press: ['Bans'], shows: /^Bannedw/ },
  { id: 'Moderation', variant: 'hidden', as: 'moderator', from: '/moderation', press: ['Hidden'], shows: 'Restore' },
];

// prettier-ignore
export const SHEETS: Place[] = [
  { id: 'CityPicker', from: '/', press: [/Change city/], shows: 'Use my location' },
  { id: 'FilterSheet', from: '/', press: ['Filters'], shows: 'Afrobeats' },
  { id: 'VenueSearch', from: '/', press: ['Find a venue'], shows: /OpenStreetMap/ },
  { id: 'LikersSheet', from: '/posts/:ownPost', press: ['Who liked it'], shows: /^@friend/ },
  { id: 'ShareSheet', from: '/posts/:post', press: ['Share'], shows: /^@friend/ },
  { id: 'PictureSheet', from: '/posts/:ownPost', press: ['Save or share'], shows: /^Seen by/ },
  { id: 'ReportSheet', from: '/posts/:post', press: ['More options', 'Report post'], opener: 'More options', shows: 'Something else' },
  { id: 'FlyerHero', from: '/parties/:party', press: ['Open the flyer'], shows: 'Flyer' },
  { id: 'VenuePicker', from: '/party-editor', press: [/Choose a venue/], shows: /^Venuew/ },
  { id: 'AddVenueSheet', from: '/party-editor', press: [/Choose a venue/, 'Add a missing venue'], shows: 'Venue name' },
  { id: 'MessageSheet', from: '/chats/:direct', press: [/Longw/], shows: /^Longw/ },
  { id: 'VenueEditor', as: 'moderator', from: '/moderation', press: ['Venues', /^Correct/], shows: 'Latitude' },
  { id: 'OverlayHost', variant: 'menu', as: 'host', from: '/chats/:chat', press: [/Latestw/], shows: 'Reply' },
  { id: 'OverlayHost', variant: 'question', from: '/radar', press: ['Edit', /^Remove Friendw/], shows: 'Unfriend' },
];

const NEED_NO_FETCH = ['Camera', 'EditProfile', 'Settings', 'Privacy', 'MyLink'];

/** What is checked while its data is on the way, refused, or out of reach. */
// prettier-ignore
export const FETCHING: Way[] = [
  ...SCREENS.filter(({ id }) => !NEED_NO_FETCH.includes(id)).map(({ id, path }) => ({ id, from: path, press: [] })),
  { id: 'Radar', variant: 'search', from: '/radar', type: ['Add friends and venues', 'venue'], press: [] },
  { id: 'CityPicker', from: '/', press: [/Change city/] },
  { id: 'VenuePicker', from: '/party-editor', press: [/Choose a venue/] },
];

/** On a server with one venue and no posts, seen from far away. Left out, `as` is the moderator. */
// prettier-ignore
export const EMPTY: Place[] = [
  { id: 'Feed', from: '/', press: [], shows: /posting nearby yet/ },
  { id: 'Feed', variant: 'long city', from: '/', press: [], shows: 'Lajes das Flores' },
  { id: 'Feed', variant: 'radar', from: '/', press: ['Global', 'My Radar'], shows: 'Quiet on your Radar' },
  { id: 'Parties', from: '/parties', press: ['Local'], shows: 'No parties today' },
  { id: 'Parties', variant: 'week', from: '/parties', press: ['Local', 'This Week'], shows: 'No parties this week' },
  { id: 'Chats', from: '/chats', press: [], shows: 'No chats yet' },
  { id: 'Me', from: '/me', press: [], shows: 'Photos that you post appear here.' },
  { id: 'Profile', from: '/people/:friend', press: [], shows: 'No posts to show.' },
  { id: 'Venue', from: '/venues/:venue', press: [], shows: 'No posts in the last 3 hours.' },
  { id: 'Activity', from: '/activity', press: [], shows: 'Nothing yet' },
  { id: 'FriendRequests', from: '/radar/requests', press: [], shows: 'No requests are waiting' },
  { id: 'Radar', from: '/radar', press: [], shows: 'Nothing on your Radar yet' },
  { id: 'Radar', variant: 'search', from: '/radar', type: ['Add friends and venues', 'zzz'], press: [], shows: /^No match/ },
  { id: 'BlockedPeople', from: '/settings/blocked', press: [], shows: 'You have blocked nobody' },
  { id: 'Checkout', from: '/parties/:party/checkout/table', press: [], shows: 'No tables for this party' },
  { id: 'Orders', from: '/orders', press: [], shows: 'No orders yet' },
  { id: 'Moderation', from: '/moderation', press: [], shows: 'No open reports' },
  { id: 'Moderation', variant: 'hosts', from: '/moderation', press: ['Hosts'], shows: 'No hosts are waiting' },
  { id: 'Moderation', variant: 'hidden', from: '/moderation', press: ['Hidden'], shows: 'Nothing is hidden' },
  { id: 'Moderation', variant: 'bans', from: '/moderation', press: ['Bans'], shows: 'Nobody is banned' },
  { id: 'CityPicker', from: '/', press: [/Change city/], shows: /^Type the name/ },
  { id: 'VenuePicker', from: '/party-editor', press: [/Choose a venue/], shows: /^No venues here yet/ },
  { id: 'Chat', as: 'host', from: '/chats/:chat', press: [], shows: 'Nobody has said anything yet' },
  { id: 'Reservations', as: 'host', from: '/parties/:party/reservations', press: [], shows: 'No reservations yet' },
  { id: 'Door', as: 'host', from: '/parties/:party/door', press: ['Guest list'], shows: 'No reservations yet' },
];

export const titleOf = ({ id, variant }: Way) => (variant ? `${id}, ${variant}` : id);
