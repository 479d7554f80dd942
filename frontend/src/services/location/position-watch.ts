import type { Position } from '@nightlife/contract/rules/distance';
import * as Location from 'expo-location';
import { positionOf, type Precision } from './fix';

/** Needs the permission. Returns the function that stops it. */
export function watchPosition(
  precision: Precision,
  onPosition: (position: Position) => void,
): () => void {
  const options =
    precision === 'precise'
      ? { accuracy: Location.Accuracy.High, distanceInterval: 0 }
      : { accuracy: Location.Accuracy.Balanced, distanceInterval: 100 };
  const watching = Location.watchPositionAsync(
    { ...options, mayShowUserSettingsDialog: false },
    (fix) => onPosition(positionOf(fix)),
  ).catch(console.warn);
  return () => void watching.then((watch) => watch?.remove());
}
