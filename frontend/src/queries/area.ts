import type { FeedScope } from '@nightlife/contract/enums';
import { isLocal, roundForReads, type Point } from '@nightlife/contract/rules/distance';
import { useEffect, useMemo } from 'react';
import { followDevice, locateDevice } from '../services/location/location';
import { useDeviceLocation } from '../store/slices/location';
import { useView, type ViewState } from '../store/slices/view';
import { refreshQueriesAbout } from './query-client';

/**
 * Stands in a query key for the device's coordinates. They are never written to disk this way,
 * and a launch without a fix still finds what the last one cached.
 */
export const AROUND_DEVICE = 'around-device';

/** Where the Local/Global toggle points. */
export interface Area {
  /** For query keys. */
  key: string;
  /** For requests. Null while Local has neither a position nor a city. */
  query: ({ scope: FeedScope } & Partial<Point>) | null;
  /** The middle of Local. */
  centre: Point | null;
  /** What "near" means: the device, unless it is unknown or outside the picked city. */
  origin: { point: Point; cityName: string | null } | null;
}

function originOf(
  { scope, city }: Pick<ViewState, 'scope' | 'city'>,
  device: Point | null,
): Area['origin'] {
  const isHere = device && (!city || scope === 'global' || isLocal(city, device));
  if (isHere) return { point: device, cityName: null };
  return city && { point: roundForReads(city), cityName: city.name };
}

function areaOf({ scope, city }: Pick<ViewState, 'scope' | 'city'>, device: Point | null): Area {
  const origin = originOf({ scope, city }, device);
  if (scope === 'global') return { key: scope, query: { scope }, centre: null, origin };
  const centre = city ? roundForReads(city) : device;
  return {
    key: city ? `${city.name} ${city.lat} ${city.lng}` : AROUND_DEVICE,
    query: centre && { scope, ...centre },
    centre,
    origin,
  };
}

export function currentArea(): Area {
  return areaOf(useView.getState(), useDeviceLocation.getState().point);
}

export function useArea(): Area {
  const scope = useView((view) => view.scope);
  const city = useView((view) => view.city);
  const device = useDeviceLocation((location) => location.point);
  return useMemo(() => areaOf({ scope, city }, device), [scope, city, device]);
}

export function relocateIfFollowing(): void {
  if (currentArea().key === AROUND_DEVICE) void locateDevice();
}

/** Where the distances on cards are measured from: the device, in a picked city too. */
export function useDistanceOrigin(): Point | null {
  return useDeviceLocation((location) => location.point);
}

/** Follows the device. Only a Local view that depends on it may ask for the permission. */
export function useFollowDevice(isSignedIn: boolean): void {
  const mayAsk = useView(({ scope, city }) => scope === 'local' && !city);
  useEffect(
    () => (isSignedIn ? followDevice(mayAsk ? undefined : 'never') : undefined),
    [isSignedIn, mayAsk],
  );
}

/** The key stays the same when the device moves, so its queries are told to fetch again. */
export function refreshAroundDevice(): Promise<void> {
  return refreshQueriesAbout(AROUND_DEVICE);
}
