import type { Position } from '@nightlife/contract/rules/distance';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { positionOf, type Precision } from './fix';

const CURRENT_FOR_MS = 15_000;

/** iOS starts a watch with the last fix that it had, even one from the bar before. */
function isLeftOver({ timestamp }: Location.LocationObject): boolean {
  return Platform.OS === 'ios' && Date.now() - timestamp > CURRENT_FOR_MS;
}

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
    (fix) => {
      if (!isLeftOver(fix)) onPosition(positionOf(fix));
    },
  ).catch(console.warn);
  return () => void watching.then((watch) => watch?.remove());
}
