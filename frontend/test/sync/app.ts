import { createElement } from 'react';
import { create } from 'react-test-renderer';
import { expect, onTestFinished, vi } from 'vitest';
import type { Person } from '../../../backend/test/support/person';
import { DataProvider } from '../../src/queries/DataProvider';
import { signIn, signOut } from '../../src/services/session/session';
import { useConnection } from '../../src/store/slices/connection';
import { useOutbox } from '../../src/store/slices/outbox';
import { network } from './network';

const PATIENCE = { timeout: 20_000, interval: 20 };

/** React Native sets this; without it the test renderer warns that it is not meant for the web. */
Object.assign(globalThis, { IS_REACT_NATIVE_TEST_ENVIRONMENT: true });

export interface RunningApp<Screens> {
  /** What the hooks gave on their latest render. */
  readonly screens: Screens;
  close: () => Promise<void>;
}

/** Signs the app in, and keeps `useScreens` mounted as open screens would be, until the test ends. */
export async function openApp<Screens>(
  person: Person,
  useScreens: () => Screens,
): Promise<RunningApp<Screens>> {
  let latest: Screens;
  function OpenScreens() {
    latest = useScreens();
    return null;
  }

  network.server = person['server'];
  network.heal();
  await signIn({ accessToken: person.accessToken!, refreshToken: person.refreshToken });
  const tree = create(createElement(DataProvider, null, createElement(OpenScreens)));
  let isOpen = true;
  async function close() {
    if (!isOpen) return;
    isOpen = false;
    tree.unmount();
    await signOut();
  }
  onTestFinished(close);

  await comeToRest();
  return {
    get screens() {
      return latest;
    },
    close,
  };
}

export function eventually(check: () => unknown) {
  return vi.waitFor(check, PATIENCE);
}

/** Ends all faults. It forces no reconnection, which would hide whatever live events got wrong. */
export async function comeToRest() {
  network.heal();
  await eventually(() => {
    expect(useConnection.getState().status).toBe('live');
    expect(useOutbox.getState().items).toEqual([]);
  });
}
