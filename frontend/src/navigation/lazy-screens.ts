import { useIsFetching } from '@tanstack/react-query';
import { lazy, useEffect, type ComponentType } from 'react';
import { Platform } from 'react-native';
import type * as laterScreens from './later-screens';

type Screens = typeof laterScreens;

const PRELOAD_AFTER_MS = 2000;

const load = (): Promise<Screens> => import('./later-screens');

function later<Name extends keyof Screens>(name: Name): Screens[Name] {
  const screen = lazy(async () => ({ default: (await load())[name] as ComponentType }));
  // A lazy component renders like the one that it loads, and takes the same props.
  return screen as unknown as Screens[Name];
}

/**
 * In a browser, fetches the other screens so that they open offline too. It waits for a pause in
 * the requests, because on a slow network they would hold up the first post and its photo.
 */
export function PreloadScreens(): null {
  const isBusy = useIsFetching() > 0;
  useEffect(() => {
    if (Platform.OS !== 'web' || isBusy) return;
    // If this fails, they are asked for again when one is opened.
    const timer = setTimeout(() => load().catch(() => undefined), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isBusy]);
  return null;
}

export const SignIn = lazy(async () => ({
  default: (await import('../screens/partygoer/SignInScreen')).SignInScreen,
}));
export const SignUp = later('SignUpScreen');
export const Banned = later('BannedScreen');
export const Parties = later('PartiesScreen');
export const Chats = later('ChatsScreen');
export const Me = later('MeScreen');
export const Camera = later('CameraScreen');
export const PostDetail = later('PostDetailScreen');
export const Venue = later('VenueScreen');
export const Radar = later('RadarScreen');
export const Profile = later('ProfileScreen');
export const EditProfile = later('EditProfileScreen');
export const Settings = later('SettingsScreen');
export const BlockedPeople = later('BlockedPeopleScreen');
export const Party = later('PartyScreen');
export const Chat = later('ChatScreen');
export const Members = later('MembersScreen');
export const Checkout = later('CheckoutScreen');
export const Orders = later('OrdersScreen');
export const Order = later('OrderScreen');
export const EditParty = later('EditPartyScreen');
export const Reservations = later('ReservationsScreen');
export const Door = later('DoorScreen');
export const Moderation = later('ModerationScreen');
