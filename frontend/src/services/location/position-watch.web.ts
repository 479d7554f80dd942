import type { Position } from '@nightlife/contract/rules/distance';
import { positionOf, type Precision } from './fix';

// expo-location's web watch takes the browser's watch id for its own, and goes silent if they differ.
export function watchPosition(
  precision: Precision,
  onPosition: (position: Position) => void,
): () => void {
  const id = navigator.geolocation.watchPosition((fix) => onPosition(positionOf(fix)), null, {
    enableHighAccuracy: precision === 'precise',
  });
  return () => navigator.geolocation.clearWatch(id);
}
