export interface Clock {
  now(): Date;
  /** Runs this far ahead of real time from now on. Only dev mode and tests move it. */
  setOffset(offsetMs: number): void;
}

export function createClock(): Clock {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    setOffset: (offsetMs) => {
      offset = offsetMs;
    },
  };
}

export function fromNow(clock: Clock, ms: number): Date {
  return new Date(clock.now().getTime() + ms);
}
