import { MINUTE_MS } from '@nightlife/contract/limits';
import { distanceM, roundForReads, type Position } from '@nightlife/contract/rules/distance';
import * as Location from 'expo-location';
import { useDeviceLocation } from '../../store/slices/location';

const FIX_TIMEOUT_MS = 10_000;
const RECENT_FIX_MS = 10 * MINUTE_MS;
/** A fix wanders even when its owner stands still, and each move costs a new feed. */
const SMALLEST_MOVE_M = 150;

function positionOf({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
}

/** Null when the device cannot tell in time, as in a basement. */
function freshFix(
  accuracy: Location.Accuracy,
  mayShowUserSettingsDialog = false,
): Promise<Position | null> {
  // Without `maximumAge`, the web build is content with a fix of any age.
  const options = { accuracy, mayShowUserSettingsDialog, maximumAge: 0 };
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, FIX_TIMEOUT_MS, null);
    Location.getCurrentPositionAsync(options)
      .then((fix) => resolve(positionOf(fix)))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

function publish(position: Position): void {
  const { point } = useDeviceLocation.getState();
  if (point && distanceM(point, position) < SMALLEST_MOVE_M) return;
  useDeviceLocation.setState({ status: 'found', point: roundForReads(position) });
}

/** When the user may be prompted for the permission. */
type Ask = 'never' | 'if_never_asked' | 'again';

async function isAllowed(ask: Ask): Promise<boolean> {
  const { granted, status } = await Location.getForegroundPermissionsAsync();
  const shouldAsk = ask === 'again' || (ask === 'if_never_asked' && status === 'undetermined');
  if (granted || !shouldAsk) return granted;
  return (await Location.requestForegroundPermissionsAsync()).status === 'granted';
}

/** Brings `useDeviceLocation` up to date. It never rejects. */
export async function locateDevice(ask: Ask = 'if_never_asked'): Promise<void> {
  try {
    if (!(await isAllowed(ask))) {
      // Someone who was not asked has not refused.
      if (ask !== 'never') useDeviceLocation.setState({ status: 'denied', point: null });
      return;
    }
    const recent = await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS });
    if (recent && !useDeviceLocation.getState().point) publish(positionOf(recent));
    // Android's offer to turn location on comes only on request. Closing it counts as a return to
    // the app, which locates again, so offered every time it could never be declined.
    const fresh = await freshFix(Location.Accuracy.Balanced, ask === 'again');
    if (fresh) publish(fresh);
  } catch (error) {
    console.warn(error);
  }
  if (!useDeviceLocation.getState().point) useDeviceLocation.setState({ status: 'unavailable' });
}

/** The exact position, for verifying a post. Null when it is denied or cannot be found. */
export async function readPosition(ask: Ask = 'if_never_asked'): Promise<Position | null> {
  const allowed = await isAllowed(ask).catch(() => false);
  const position = allowed ? await freshFix(Location.Accuracy.High, ask === 'again') : null;
  if (position) publish(position);
  return position;
}
