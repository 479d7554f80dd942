import type { LiveEventName, LiveEvents } from '@nightlife/contract/events';
import { createListeners } from '../listeners';

const events = createListeners<[name: string, payload: unknown]>();
const catchUps = createListeners();

/** Handlers outlast sockets and accounts, so a module registers them once, as it is wired. */
export function onLiveEvent<Name extends LiveEventName>(
  name: Name,
  handler: (payload: LiveEvents[Name]) => unknown,
): () => void {
  return events.add((arrived, payload) => arrived === name && handler(payload as LiveEvents[Name]));
}

/** Runs whenever events may have been missed, once the subscriptions are back in place. */
export const onCatchUp = catchUps.add;

export function deliverLiveEvent(name: string, payload: unknown): void {
  events.notify(name, payload).catch(console.warn);
}

export function catchUp(): void {
  catchUps.notify().catch(console.warn);
}

export function wireLiveEvents(): void {
  onLiveEvent('resync', catchUp);
}
