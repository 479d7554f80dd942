import type { LiveEventName } from '@nightlife/contract/events';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { queryClient } from '../../src/queries/query-client';
import { comeToRest, eventually } from './app';
import { network } from './network';

/** Longer than the app holds back a subscription or a fetch in order to batch it. */
const QUIET_MS = 600;
const TEST_TIMEOUT_MS = 120_000;

interface Allowance {
  /** Only for a change to the viewer's own access, and for catching up. */
  mayFetch?: boolean;
}

const traffic = () => network.requests.length + network.sent.length;

/** Settles once the app has nothing in flight and has sent nothing for a while. */
export async function fallQuiet() {
  await comeToRest();
  await eventually(async () => {
    const before = traffic();
    expect(network.requestsInFlight + queryClient.isFetching()).toBe(0);
    await pause(QUIET_MS);
    expect(traffic()).toBe(before);
  });
}

/**
 * Runs `act`, which someone else does, and waits for `event` and for `expectFresh` to pass: it
 * compares the open screens with a fresh fetch. Fails if the app made any request meanwhile.
 */
export async function expectCarried(
  event: LiveEventName,
  act: () => unknown,
  expectFresh: () => unknown,
  { mayFetch = false }: Allowance = {},
) {
  await fallQuiet();
  const [requestCount, eventCount] = [network.requests.length, network.received.length];

  await act();
  await eventually(() => expect(network.received.slice(eventCount)).toContain(event));
  await eventually(expectFresh);
  if (mayFetch) return;

  await fallQuiet();
  expect(network.requests.slice(requestCount), `requests after ${event}`).toEqual([]);
}

type Carried = (act: () => unknown, expectFresh: () => unknown, allow?: Allowance) => Promise<void>;

/** Makes one test of each proof. Export the result as `proven`, for `every-event.test.ts`. */
export function proveEvents<Name extends LiveEventName>(
  proofs: Record<Name, (carried: Carried) => Promise<unknown>>,
): Name[] {
  const names = Object.keys(proofs) as Name[];
  it.each(names)('%s carries its change', { timeout: TEST_TIMEOUT_MS }, async (name) => {
    let proved = 0;
    await proofs[name](async (...steps) => {
      await expectCarried(name, ...steps);
      proved++;
    });
    expect(proved, 'the proof awaits `carried`').toBeGreaterThan(0);
  });
  return names;
}
