import type { StoreApi } from 'zustand';
import { parseStored, type Shape } from '../storage/stored-shape';
import { onAccountOpen } from './account';

/** Fills a store from each account's storage as it opens, and saves every change there. */
export function saveWithAccount<State extends object>(
  store: StoreApi<State>,
  key: string,
  shape: Shape = {},
): void {
  onAccountOpen(async ({ storage, closed }) => {
    const saved = parseStored<Partial<State>>(await storage.getItem(key), shape);
    store.setState({ ...store.getInitialState(), ...saved }, true);

    const stopSaving = store.subscribe((state) => {
      storage.setItem(key, JSON.stringify(state)).catch(console.warn);
    });
    closed.addEventListener('abort', stopSaving);
  });
}
