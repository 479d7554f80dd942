import type { Point } from '@nightlife/contract/rules/distance';
import { create } from 'zustand';

interface LocationState {
  /** `unavailable`: allowed, but the device cannot tell where it is. */
  status: 'locating' | 'found' | 'denied' | 'unavailable';
  /** Rounded for reads, and held in memory alone. */
  point: Point | null;
}

export const useDeviceLocation = create<LocationState>(() => ({ status: 'locating', point: null }));
