interface Listeners<Args extends unknown[]> {
  /** Returns the function that removes the listener again. */
  add: (listener: (...args: Args) => unknown) => () => void;
  /** Calls every listener at once, and settles when the last has finished. */
  notify: (...args: Args) => Promise<void>;
}

export function createListeners<Args extends unknown[] = []>(): Listeners<Args> {
  const listeners = new Set<(...args: Args) => unknown>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async notify(...args) {
      await Promise.all([...listeners].map(async (listener) => listener(...args)));
    },
  };
}
