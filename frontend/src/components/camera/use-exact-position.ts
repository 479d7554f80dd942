import { MINUTE_MS } from '@nightlife/contract/limits';
import type { Position } from '@nightlife/contract/rules/distance';
import { useEffect, useRef, useState } from 'react';
import { readPosition } from '../../services/location/location';
import { useDeviceLocation } from '../../store/slices/location';

const READ_EVERY_MS = 20_000;
/** A fix from the door still says where someone is when the basement gives none. */
const FIX_GOOD_FOR_MS = 2 * MINUTE_MS;
const ROUNDED_ACCURACY_M = 250;

export interface ExactPosition {
  /** The best that is known so far, which may be the rounded point that the feed uses. */
  position: Position | null;
  isLocating: boolean;
  /** The exact position at this moment. It waits only when no recent fix is at hand. */
  now: () => Promise<Position | null>;
}

/** Keeps a fix ready while a post is being made, so that pressing Post waits for nothing. */
export function useExactPosition(): ExactPosition {
  const rounded = useDeviceLocation((location) => location.point);
  const [exact, setExact] = useState<Position | null>();
  const recent = useRef<{ position: Position; at: number }>(null);
  const reading = useRef<Promise<Position | null>>(null);

  useEffect(() => {
    const read = async (): Promise<Position | null> => {
      const position = await readPosition();
      if (position) recent.current = { position, at: Date.now() };
      setExact((before) => position ?? before ?? null);
      return position;
    };
    reading.current = read();
    const timer = setInterval(() => (reading.current = read()), READ_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  return {
    position: exact ?? (rounded && { ...rounded, accuracyM: ROUNDED_ACCURACY_M }),
    isLocating: exact === undefined,
    async now() {
      const fix = recent.current;
      if (fix && Date.now() - fix.at < FIX_GOOD_FOR_MS) return fix.position;
      // Timers stop in the background, so the last reading can be that same old fix.
      const latest = await reading.current;
      return latest && latest === fix?.position ? readPosition() : latest;
    },
  };
}
