import { perServer, type Context, type Deferred } from '../../context';

type Listener = (payload: unknown) => void | Promise<void>;

const listenersOf = perServer(() => new Map<string, Listener[]>());

/** A note from one server to all of them. Its payload travels as JSON, so it holds no Dates. */
export interface Signal<Payload> {
  /**
   * Inside a transaction this waits for the commit, and a lost one is repaired. Outside one it goes
   * out at once. This server's listeners run first, before the request is answered.
   */
  send(context: Context, payload: Payload): void;
  listen(context: Context, listener: (payload: Payload) => void | Promise<void>): void;
}

/**
 * Whatever takes something from a user's sight is vital: it travels by PostgreSQL as well as Redis,
 * so that no server goes on showing it during an outage. That costs a query, so the rest are not.
 */
export function defineSignal<Payload = null>(
  name: string,
  isVital: (payload: Payload) => boolean = () => false,
): Signal<Payload> {
  return {
    send(context, payload) {
      const signal = { name, payload, isVital: isVital(payload) };
      if (context.deferred) context.deferred.signals.push(signal);
      else void broadcastSignals(context, [signal]);
    },
    listen(context, listener) {
      const listeners = listenersOf(context);
      listeners.set(name, [...(listeners.get(name) ?? []), listener as Listener]);
    },
  };
}

export function deliverSignals(context: Context, signals: Deferred['signals']): void {
  for (const { name, payload } of signals) {
    const report = (err: unknown): void => context.log.error({ err, name }, 'a listener failed');
    for (const listener of listenersOf(context).get(name) ?? []) {
      try {
        void listener(payload)?.catch(report);
      } catch (error) {
        report(error);
      }
    }
  }
}

/** Tells whether the other servers were reached. */
export function broadcastSignals(context: Context, signals: Deferred['signals']): Promise<boolean> {
  const isVital = signals.some((signal) => signal.isVital);
  // Published first, so that signals which the listeners send arrive after their cause.
  const published = context.bus.publish(signals, isVital);
  deliverSignals(context, signals);
  return published.then(
    () => true,
    () => false,
  );
}

export const CACHES_STALE = { name: 'caches.stale', payload: null };
export const EVENTS_LOST = { name: 'events.lost', payload: null, isVital: true };

/** Signals may have been missed. Whatever caches the database listens, and empties itself. */
export const cachesStale = defineSignal(CACHES_STALE.name);

/** Events may have been missed, so connected clients must catch up. */
export const eventsLost = defineSignal(EVENTS_LOST.name);
