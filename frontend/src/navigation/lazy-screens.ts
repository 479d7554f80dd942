import { formatFor } from '@nightlife/contract/rules/time-zones';
import { useIsFetching } from '@tanstack/react-query';
import {
  createElement,
  lazy,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import type * as laterScreens from './later-screens';
import { PATHS, type StackName } from './paths';

type Screens = typeof laterScreens;

const PRELOAD_AFTER_MS = 2000;

let loaded: Screens | undefined;

async function load(): Promise<Screens> {
  return (loaded = await import('./later-screens'));
}

function later<Name extends keyof Screens>(name: Name): Screens[Name] {
  const awaited = lazy(async () => ({ default: (await load())[name] as ComponentType }));
  function LaterScreen(props: object): ReactElement {
    // A lazy component suspends even if its code is here, and React holds a fallback for 0.3 s.
    const [screen] = useState(() => (loaded?.[name] ?? awaited) as ComponentType);
    return createElement(screen, props);
  }
  return LaterScreen as unknown as Screens[Name];
}

async function prepareTabs(): Promise<void> {
  await (await load()).prefetchParties();
  // The first date to be formatted loads the engine's locale data, which would hold up a tap.
  formatFor('UTC');
}

/**
 * Fetches the other screens, so that they open at once and offline. It waits for a pause in the
 * requests, because on a slow network they would hold up the first post and its photo.
 */
export function PreloadScreens(): null {
  const isBusy = useIsFetching() > 0;
  useEffect(() => {
    if (loaded || isBusy) return;
    // If this fails, they are asked for again when one is opened.
    const timer = setTimeout(() => prepareTabs().catch(() => undefined), PRELOAD_AFTER_MS);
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
