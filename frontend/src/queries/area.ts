import type { FeedScope } from '@nightlife/contract/enums';
import { roundForReads, type Point } from '@nightlife/contract/rules/distance';
import { useEffect, useMemo } from 'react';
import { onAppActive } from '../services/app-state';
import { locateDevice } from '../services/location/location';
import { useDeviceLocation } from '../store/slices/location';
import { useView, type ViewState } from '../store/slices/view';
import { refreshQueriesAbout } from './query-client';

/**
 * Stands in a query key for the device's coordinates. They are never written to disk this way,
 * and a launch without a fix still finds what the last one cached.
 */
const AROUND_DEVICE = 'around-device';

/** Where the Local/Global toggle points. */
export interface Area {
  /** For query keys. */
  key: string;
  /** For requests. Null while Local has neither a position nor a city. */
  query: ({ scope: FeedScope } & Partial<Point>) | null;
  /** The middle of Local. */
  centre: Point | null;
}

function areaOf({ scope, city }: Pick<ViewState, 'scope' | 'city'>, device: Point | null): Area {
  if (scope === 'global') return { key: scope, query: { scope }, centre: null };
  const centre = city ? roundForReads(city) : device;
  return {
    key: city ? `${city.name} ${city.lat} ${city.lng}` : AROUND_DEVICE,
    query: centre && { scope, ...centre },
    centre,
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

/** Follows the device while Local depends on it, so nobody is asked for a position unused. */
export function useFollowDevice(isSignedIn: boolean): void {
  const isNeeded = useView(({ scope, city }) => scope === 'local' && !city) && isSignedIn;
  useEffect(() => {
    if (!isNeeded) return;
    void locateDevice();
    return onAppActive(locateDevice);
  }, [isNeeded]);
}

/** The key stays the same when the device moves, so its queries are told to fetch again. */
export function refreshAroundDevice(): Promise<void> {
  return refreshQueriesAbout(AROUND_DEVICE);
}
