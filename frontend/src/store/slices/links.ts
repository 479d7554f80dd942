import { create } from 'zustand';

/** A link that the app was asked to open. It waits here until someone is signed in. */
export const usePendingLink = create<{ path: string | null }>(() => ({ path: null }));

/** Opens one of the app's own paths, such as `/chats/<id>`, from outside any screen. */
export function openPath(path: string): void {
  usePendingLink.setState({ path });
}
