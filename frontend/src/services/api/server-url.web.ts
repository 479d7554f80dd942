/** The server that sent the page answers its requests too. */
export function serverUrl(): string {
  return window.location.origin;
}
