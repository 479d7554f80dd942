import type { Position } from '@nightlife/contract/rules/distance';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { trackExactPosition, type CurrentPosition } from '../../services/location/exact-position';

/** With no fix at all by then, the post goes out as unverified. */
const LONGEST_WAIT_MS = 3000;

export interface ExactPosition {
  position: Position | null;
  isLocating: boolean;
  /** The position at this moment. It waits only while the first fix is on its way. */
  now: () => Promise<Position | null>;
}

/** Keeps a fix ready while a post is being made, so that pressing Post waits for nothing. */
export function useExactPosition(): ExactPosition {
  const [store] = useState(() => createStore<CurrentPosition>(() => undefined));
  const position = useStore(store);
  useEffect(() => trackExactPosition((current) => store.setState(current, true)), [store]);

  const firstAnswer = (): Promise<unknown> =>
    new Promise((resolve) => {
      store.subscribe(resolve);
      setTimeout(resolve, LONGEST_WAIT_MS);
    });

  return {
    position: position ?? null,
    isLocating: position === undefined,
    async now() {
      if (store.getState() === undefined) await firstAnswer();
      return store.getState() ?? null;
    },
  };
}
