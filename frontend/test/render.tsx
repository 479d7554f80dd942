import type { LiveEventName, LiveEvents } from '@nightlife/contract/events';
import type { Me } from '@nightlife/contract/schemas/account';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanup, render, waitFor } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { OverlayHost } from '../src/components/ui/OverlayHost';
import { DataProvider } from '../src/queries/DataProvider';
import { queryClient } from '../src/queries/query-client';
import { reconnectNow } from '../src/services/connection/connection';
import { closeAccount } from '../src/services/session/account';
import { storeTokens } from '../src/services/session/tokens';
import { useConnection } from '../src/store/slices/connection';
import { useDeviceLocation } from '../src/store/slices/location';
import { useOverlays } from '../src/store/slices/overlays';
import { useSession } from '../src/store/slices/session';
import { server } from './fake-server';
import { ada, tokensOf } from './fixtures';

const ROUTES = `Tabs Camera PostDetail Venue Radar Profile EditProfile Settings BlockedPeople Party
  Chat Members Checkout Orders Order EditParty Reservations Door Moderation FriendRequests Activity
  Invite Privacy MyLink PartiesAttended`.split(/\s+/);

const Stack = createNativeStackNavigator<any>();
const navigation = createNavigationContainerRef<any>();
const Blank = () => null;

// Observers hear of a change within the `act` that made it, not on a later timer.
notifyManager.setScheduler(queueMicrotask);

// The persister's pause between two saves cannot be called off, and would outlive the last test.
const queryTimers: ReturnType<typeof setTimeout>[] = [];
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delay) {
    const timer = setTimeout(callback, delay);
    queryTimers.push(timer);
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});

/** Lets every promise that is ready run, inside `act`. */
export function settle() {
  return act(() => new Promise<void>((resolve) => setImmediate(resolve)));
}

/** Renders an element that brings its own providers, such as `<App />`. Null is nobody signed in. */
export async function launch(element: ReactElement, user: Me | null = ada) {
  if (user) {
    server.users = [...server.users.filter(({ id }) => id !== user.id), { ...user }];
    await storeTokens(tokensOf(user));
  }
  render(element);
  await settle();
  await waitFor(() => expect(useSession.getState().status).not.toBe('restoring'));
  await settle();
}

interface Options {
  params?: object;
  user?: Me | null;
}

/**
 * Renders a screen on the real data layer, on top of a stack whose other routes are blank. Script
 * `server` first.
 */
export function renderScreen(Screen: ComponentType<any>, { params, user }: Options = {}) {
  const routes = [{ name: 'Tabs' }, { name: 'UnderTest', params }];
  return launch(
    <DataProvider>
      <NavigationContainer ref={navigation} initialState={{ index: 1, routes }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} component={Blank} />
          ))}
          <Stack.Screen name="UnderTest" component={Screen} />
        </Stack.Navigator>
      </NavigationContainer>
      <OverlayHost />
    </DataProvider>,
    user,
  );
}

export function renderElement(element: ReactElement, options?: Options) {
  return renderScreen(() => element, options);
}

/** Where the screen has navigated to, as `{ name, params }`. */
export function currentRoute() {
  const { name, params } = navigation.getCurrentRoute()!;
  return { name, params };
}

/** Sends the app a live event. */
export async function emit<Name extends LiveEventName>(name: Name, payload: LiveEvents[Name]) {
  await waitFor(() => expect(useConnection.getState().status).toBe('live'));
  act(() => server.emit(name, payload));
  await settle();
}

async function setReachable(isReachable: boolean) {
  server.isReachable = server.acceptsSockets = isReachable;
  act(() => {
    server.dropSockets();
    reconnectNow();
  });
  await settle();
}

export const goOffline = () => setReachable(false);
export const goOnline = () => setReachable(true);

/** Ends the app as the system would: memory is lost, and what the device stores stays. */
export async function killApp() {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  cleanup();
  await closeAccount('expired');
  await AsyncStorage.multiSet(stored as [string, string][]);
  queryClient.clear();
  queryTimers.splice(0).forEach((timer) => clearTimeout(timer));
  for (const store of [useSession, useDeviceLocation, useOverlays] as any[]) {
    store.setState(store.getInitialState());
  }
}

afterEach(killApp);
