import {
  StackActions,
  getStateFromPath,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackParams, TabParams } from '../routes';
import { PATHS, type StackName } from './paths';

const config = {
  screens: {
    Tabs: { screens: { Feed: '', Parties: 'parties', Chats: 'chats', Me: 'me' } },
    ...Object.fromEntries(Object.entries(PATHS).map(([name, { path }]) => [name, path])),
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
    tab: PATHS[route.name as StackName].tab,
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
