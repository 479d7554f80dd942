import type { FeedScope } from '@nightlife/contract/enums';
import type { City } from '@nightlife/contract/schemas/venue';
import { create } from 'zustand';

export interface ViewState {
  scope: FeedScope;
  radar: boolean;
  /** Where Local looks. With none, it follows the device. */
  city: City | null;
}

/** What the Feed and Parties tabs are looking at. */
export const useView = create<ViewState>(() => ({ scope: 'local', radar: false, city: null }));

export function chooseScope(scope: FeedScope): void {
  useView.setState({ scope });
}

export function showRadar(radar: boolean): void {
  useView.setState({ radar });
}

export function chooseCity(city: City | null): void {
  useView.setState({ city, scope: 'local' });
}
