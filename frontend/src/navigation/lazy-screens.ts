import { lazy, type ComponentType } from 'react';

const loaders: (() => Promise<unknown>)[] = [];

function screen<Name extends string, Module extends Record<Name, ComponentType<never>>>(
  name: Name,
  load: () => Promise<Module>,
): Module[Name] {
  loaders.push(load);
  // A lazy component renders like the one that it loads, and takes the same props.
  return lazy(async () => ({
    default: (await load())[name] as ComponentType,
  })) as unknown as Module[Name];
}

/** Fetches every screen in the background, so that they open at once, and offline too. */
export function preloadScreens(): void {
  // A screen that fails to load now is asked for again when it is opened.
  loaders.forEach((load) => load().catch(() => undefined));
}

export const SignIn = screen('SignInScreen', () => import('../screens/partygoer/SignInScreen'));
export const SignUp = screen('SignUpScreen', () => import('../screens/partygoer/SignUpScreen'));
export const Banned = screen('BannedScreen', () => import('../screens/partygoer/BannedScreen'));
export const Parties = screen('PartiesScreen', () => import('../screens/partygoer/PartiesScreen'));
export const Chats = screen('ChatsScreen', () => import('../screens/partygoer/ChatsScreen'));
export const Me = screen('MeScreen', () => import('../screens/partygoer/MeScreen'));
export const Camera = screen('CameraScreen', () => import('../screens/partygoer/CameraScreen'));
export const PostDetail = screen(
  'PostDetailScreen',
  () => import('../screens/partygoer/PostDetailScreen'),
);
export const Venue = screen('VenueScreen', () => import('../screens/partygoer/VenueScreen'));
export const Radar = screen('RadarScreen', () => import('../screens/partygoer/RadarScreen'));
export const Profile = screen('ProfileScreen', () => import('../screens/partygoer/ProfileScreen'));
export const EditProfile = screen(
  'EditProfileScreen',
  () => import('../screens/partygoer/EditProfileScreen'),
);
export const Settings = screen(
  'SettingsScreen',
  () => import('../screens/partygoer/SettingsScreen'),
);
export const BlockedPeople = screen(
  'BlockedPeopleScreen',
  () => import('../screens/partygoer/BlockedPeopleScreen'),
);
export const Party = screen('PartyScreen', () => import('../screens/partygoer/PartyScreen'));
export const Chat = screen('ChatScreen', () => import('../screens/partygoer/ChatScreen'));
export const Members = screen('MembersScreen', () => import('../screens/partygoer/MembersScreen'));
export const Checkout = screen(
  'CheckoutScreen',
  () => import('../screens/partygoer/CheckoutScreen'),
);
export const Orders = screen('OrdersScreen', () => import('../screens/partygoer/OrdersScreen'));
export const Order = screen('OrderScreen', () => import('../screens/partygoer/OrderScreen'));
export const EditParty = screen('EditPartyScreen', () => import('../screens/host/EditPartyScreen'));
export const Reservations = screen(
  'ReservationsScreen',
  () => import('../screens/host/ReservationsScreen'),
);
export const Door = screen('DoorScreen', () => import('../screens/host/DoorScreen'));
export const Moderation = screen(
  'ModerationScreen',
  () => import('../screens/moderator/ModerationScreen'),
);
