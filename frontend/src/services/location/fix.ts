import type { Position } from '@nightlife/contract/rules/distance';

/** `precise` uses satellites, which costs battery. `rough` is good to about 100 m. */
export type Precision = 'rough' | 'precise';

interface Fix {
  coords: { latitude: number; longitude: number; accuracy: number | null };
}

export function positionOf({ coords }: Fix): Position {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
}
