import * as fc from 'fast-check';
import { network } from './network';

const FAULTS = {
  'the socket drops': () => network.dropSocket(),
  'sockets are blocked'() {
    network.blocksSockets = true;
    network.dropSocket();
  },
  'the network goes down'() {
    network.isDown = true;
    network.dropSocket();
  },
  'the network is back': () => network.heal(),
  'a read loses its reply': () => (network.losesNext = 'read'),
  'a write loses its reply': () => (network.losesNext = 'write'),
  'replies are slow': () => (network.replyDelayMs = 40),
};

export type Fault = keyof typeof FAULTS;

export const anyFault = fc.constantFrom(...(Object.keys(FAULTS) as Fault[]));

export function inflict(fault: Fault) {
  FAULTS[fault]();
}

/** SEED and RUNS explore further than the fixed runs of the suite. */
export function runSettings(runs: number) {
  return {
    seed: Number(process.env.SEED ?? 2027),
    numRuns: Number(process.env.RUNS ?? runs),
    // A failure depends on timing too, so a smaller case would rarely repeat it.
    endOnFailure: true,
  };
}
