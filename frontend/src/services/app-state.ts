import { AppState } from 'react-native';

/** Calls `listener` each time the app comes to the front. Returns the function that stops it. */
export function onAppActive(listener: () => unknown): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
