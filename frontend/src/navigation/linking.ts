import {
  StackActions,
  getStateFromPath,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackParams, TabParams } from '../routes';

type StackName = Exclude<keyof StackParams, 'Tabs'>;

/** Each screen's path, and the tab that Back leads to when a link opened it. */
const PLACES: Record<StackName, { path: string; tab: keyof TabParams }> = {
  Camera: { path: 'camera', tab: 'Feed' },
  PostDetail: { path: 'posts/:postId', tab: 'Feed' },
  Venue: { path: 'venues/:venueId', tab: 'Feed' },
  Radar: { path: 'radar', tab: 'Feed' },
  Profile: { path: 'people/:userId', tab: 'Feed' },
  EditProfile: { path: 'me/edit', tab: 'Me' },
  Settings: { path: 'settings', tab: 'Me' },
  BlockedPeople: { path: 'settings/blocked', tab: 'Me' },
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

const config = {
  screens: {
    Tabs: { screens: { Feed: '', Parties: 'parties', Chats: 'chats', Me: 'me' } },
    ...Object.fromEntries(Object.entries(PLACES).map(([name, { path }]) => [name, path])),
  },
};

interface Destination {
  tab: keyof TabParams;
  screen?: { name: string; params?: object };
}

function destinationOf(path: string): Destination | undefined {
  const route = getStateFromPath<StackParams>(path, config)?.routes[0];
  if (!route) return undefined;
  if (route.name === 'Tabs') return { tab: route.state?.routes[0]?.name as keyof TabParams };
  return {
    tab: PLACES[route.name as StackName].tab,
    screen: { name: route.name, params: route.params },
  };
}

/** Keeps the browser's address in step. On a phone, links arrive through `followPath`. */
export const linking: LinkingOptions<StackParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config,
  getStateFromPath(path) {
    const destination = destinationOf(path);
    if (!destination) return undefined;
    const tabs = { name: 'Tabs', state: { routes: [{ name: destination.tab }] } };
    return { routes: destination.screen ? [tabs, destination.screen] : [tabs] };
  },
};

/** Opens a path over whatever is on screen, so that a half-written form is still there on Back. */
export function followPath(navigation: NavigationContainerRef<StackParams>, path: string): void {
  const destination = destinationOf(path);
  if (!destination) return;
  const { tab, screen } = destination;
  const current = navigation.getCurrentRoute();
  if (
    current?.name === screen?.name &&
    JSON.stringify(current?.params) === JSON.stringify(screen?.params)
  )
    return;
  if (!screen || navigation.getRootState()?.routes.length === 1) {
    navigation.navigate('Tabs', { screen: tab }, { pop: true });
  }
  if (screen) navigation.dispatch(StackActions.push(screen.name, screen.params));
}
