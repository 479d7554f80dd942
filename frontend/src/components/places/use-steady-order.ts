import type { Place } from '@nightlife/contract/schemas/place';
import { useState } from 'react';

export interface Slot {
  place: Place;
  /** The venue has left the list, and only holds its row until the next sort. */
  hasLeft: boolean;
}

interface SteadyOrder {
  slots: Slot[];
  /** True when sorting again would move or remove a row. */
  isBehind: boolean;
  sortAgain: () => void;
}

const slotsOf = (places: Place[]): Slot[] => places.map((place) => ({ place, hasLeft: false }));

/** Each row stays where it is, with its latest facts. New venues join at the end. */
function updatedInPlace(slots: Slot[], ranked: Place[]): Slot[] {
  const unplaced = new Map(ranked.map((place) => [place.venue.id, place]));
  const kept = slots.map(({ place }) => {
    const latest = unplaced.get(place.venue.id);
    unplaced.delete(place.venue.id);
    return { place: latest ?? place, hasLeft: !latest };
  });
  return [...kept, ...slotsOf([...unplaced.values()])];
}

/**
 * Keeps a live list from moving under a finger. It takes the true order only when `occasion`
 * changes, or when asked to.
 */
export function useSteadyOrder(ranked: Place[], occasion: string): SteadyOrder {
  const [last, setLast] = useState(() => ({ ranked, occasion, slots: slotsOf(ranked) }));
  const sortAgain = (): void => setLast({ ranked, occasion, slots: slotsOf(ranked) });
  if (last.occasion !== occasion) sortAgain();
  else if (last.ranked !== ranked) {
    const slots = ranked.length > 0 ? updatedInPlace(last.slots, ranked) : [];
    setLast({ ranked, occasion, slots });
  }
  const { slots } = last;
  return { slots, isBehind: slots.some(({ place }, index) => place !== ranked[index]), sortAgain };
}
