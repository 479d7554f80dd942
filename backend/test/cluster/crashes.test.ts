import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { inject, it } from 'vitest';
import { freshEnvironment } from '../support/environment';
import { ServerProcess } from '../support/server-process';
import { Traffic } from '../support/traffic';

const KILLS = 20;

it(`loses nothing to ${KILLS} kills of a server on the embedded database`, async () => {
  const { templateDir } = inject('services');
  const server = await ServerProcess.forTest(await freshEnvironment({ templateDir }));
  const traffic = await Traffic.start([server]);

  for (const delayMs of fc.sample(fc.noBias(fc.nat(150)), { numRuns: KILLS, seed: 7 })) {
    await traffic.advance(2);
    await pause(delayMs);
    await server.stop('SIGKILL');
    await server.start();
  }
  await traffic.expectNothingLost();
}, 400_000);
