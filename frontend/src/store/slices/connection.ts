import { create } from 'zustand';

/** `connecting`: no live events are arriving, but nothing says that the server is out of reach. */
export type ConnectionStatus = 'connecting' | 'live' | 'offline';

export const useConnection = create<{ status: ConnectionStatus }>(() => ({ status: 'connecting' }));

export function useIsOffline(): boolean {
  return useConnection((state) => state.status === 'offline');
}

export function isOffline(): boolean {
  return useConnection.getState().status === 'offline';
}
