import { MINUTE_MS } from '@nightlife/contract/limits';
import { distanceM, roundForReads, type Position } from '@nightlife/contract/rules/distance';
import * as Location from 'expo-location';
import { useDeviceLocation } from '../../store/slices/location';
import { isAppInFront, onAppStateChange } from '../app-state';
import { positionOf, type Precision } from './fix';
import { watchPosition } from './position-watch';

/** iOS gives its best fix after 10 seconds if it has none as accurate as was asked for. */
const FIX_TIMEOUT_MS = 12_000;
const RECENT_FIX_MS = 10 * MINUTE_MS;
/** A fix wanders even when its owner stands still, and each move costs a new feed. */
const SMALLEST_MOVE_M = 150;

function publish(position: Position): void {
  const { point } = useDeviceLocation.getState();
  if (point && distanceM(point, position) < SMALLEST_MOVE_M) return;
  useDeviceLocation.setState({ status: 'found', point: roundForReads(position) });
}

/**
 * Asks for 100 m, which Wi-Fi gives at once indoors. Null when the device cannot tell in time, as
 * in a basement. Needs the permission.
 */
export async function freshPosition(mayShowUserSettingsDialog = false): Promise<Position | null> {
  // Without `maximumAge`, the web build is content with a fix of any age.
  const options = {
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog,
    maximumAge: 0,
  };
  const position = await new Promise<Position | null>((resolve) => {
    const timer = setTimeout(resolve, FIX_TIMEOUT_MS, null);
    Location.getCurrentPositionAsync(options)
      .then((fix) => resolve(positionOf(fix)))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
  if (position) publish(position);
  return position;
}

/** What the device has at hand, with no wait. Needs the permission. */
export async function recentPosition(maxAge: number): Promise<Position | null> {
  const fix = await Location.getLastKnownPositionAsync({ maxAge }).catch(() => null);
  return fix && positionOf(fix);
}

/** When the user may be prompted for the permission. */
type Ask = 'never' | 'unless_refused' | 'again';

let prompt: Promise<Location.LocationPermissionResponse> | undefined;

async function askIfDue(ask: Ask): Promise<boolean> {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  // Android's "Only this time" later reads as denied, so only a refusal since launch counts as one.
  const hasRefused = !canAskAgain || useDeviceLocation.getState().status === 'denied';
  if (granted || ask === 'never' || (ask === 'unless_refused' && hasRefused)) return granted;

  prompt ??= Location.requestForegroundPermissionsAsync().finally(() => (prompt = undefined));
  return (await prompt).status === 'granted';
}

async function isAllowed(ask: Ask): Promise<boolean> {
  if (await askIfDue(ask).catch(() => false)) return true;
  if (ask !== 'never') useDeviceLocation.setState({ status: 'denied', point: null });
  // "Allow Once" has run out. That is no refusal, but the position can no longer be kept current.
  else if (useDeviceLocation.getState().point) {
    useDeviceLocation.setState(useDeviceLocation.getInitialState());
  }
  return false;
}

async function locate(mayOfferToTurnOn = false): Promise<void> {
  const recent = await recentPosition(RECENT_FIX_MS);
  if (recent && !useDeviceLocation.getState().point) publish(recent);
  await freshPosition(mayOfferToTurnOn);
  if (!useDeviceLocation.getState().point) useDeviceLocation.setState({ status: 'unavailable' });
}

/** Brings `useDeviceLocation` up to date. It never rejects. */
export async function locateDevice(ask: Ask = 'unless_refused'): Promise<void> {
  // Android's offer to turn location on comes only on request. Closing it counts as a return to
  // the app, which locates again, so offered every time it could never be declined.
  if (await isAllowed(ask)) await locate(ask === 'again');
}

/** For someone who asked to be found. Null when that is denied, or there is no fix. */
export async function readPosition(): Promise<Position | null> {
  return (await isAllowed('again')) ? freshPosition(true) : null;
}

interface Follower {
  ask: Ask;
  precision: Precision;
  /** Called at the start, and at each return to the app. */
  onStart: (isAllowed: boolean) => unknown;
  onPosition?: (position: Position) => void;
}

/** Watches the position only while the app is in front. Returns the function that stops it. */
export function followInFront({ ask, precision, onStart, onPosition }: Follower): () => void {
  let isStopped = false;
  let stopWatching: (() => void) | undefined;

  function pause(): void {
    stopWatching?.();
    stopWatching = undefined;
  }
  async function start(): Promise<void> {
    const isGranted = await isAllowed(ask);
    if (isStopped) return;
    if (isGranted && isAppInFront()) {
      stopWatching ??= watchPosition(precision, (position) => {
        publish(position);
        onPosition?.(position);
      });
    }
    onStart(isGranted);
  }

  void start();
  const stops = [
    pause,
    onAppStateChange((state) => {
      if (state === 'active') void start();
      else if (state === 'background') pause();
    }),
    // The permission can be granted from another screen.
    useDeviceLocation.subscribe(({ point }, before) => {
      if (point && !before.point && !stopWatching) void start();
    }),
  ];
  return () => {
    isStopped = true;
    stops.forEach((stop) => stop());
  };
}

/** Keeps `useDeviceLocation` up to date as the phone moves. Returns the function that stops it. */
export function followDevice(ask: Ask = 'unless_refused'): () => void {
  return followInFront({ ask, precision: 'rough', onStart: (isGranted) => isGranted && locate() });
}
