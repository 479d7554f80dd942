import { useIsFetching } from '@tanstack/react-query';
import { lazy, useEffect, type ComponentType } from 'react';
import { Platform } from 'react-native';
import type * as laterScreens from './later-screens';
import { PATHS, type StackName } from './paths';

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

export const stackScreens = (Object.keys(PATHS) as StackName[]).map((name) => ({
  name,
  component: later(`${name}Screen`) as ComponentType,
}));
