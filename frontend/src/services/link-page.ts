import { usePendingLink } from '../store/slices/links';

/** The path that opens once the visitor has signed in. */
export function useVisitedPath(): string | null {
  return usePendingLink((link) => link.path);
}

/** Only a browser gets a page from the server. */
export const removeLinkPage: () => void = () => undefined;
