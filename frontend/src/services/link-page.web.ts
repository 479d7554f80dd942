import type * as native from './link-page';

export const useVisitedPath: typeof native.useVisitedPath = () => location.pathname;

/** The server covers the app with what a shared link leads to, until the app can show as much. */
export const removeLinkPage: typeof native.removeLinkPage = () =>
  document.getElementById('link-page')?.remove();
