import type { StoreApi } from 'zustand';
import { onAccountOpen } from './account';

/** Fills a store from each account's storage as it opens, and saves every change there. */
export function saveWithAccount<State extends object>(store: StoreApi<State>, key: string): void {
  onAccountOpen(async ({ storage, closed }) => {
    const saved = JSON.parse((await storage.getItem(key)) ?? '{}');
    store.setState({ ...store.getInitialState(), ...saved }, true);

    const stopSaving = store.subscribe((state) => {
      storage.setItem(key, JSON.stringify(state)).catch(console.warn);
    });
    closed.addEventListener('abort', stopSaving);
  });
}
