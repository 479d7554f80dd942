import type { Feature } from '../features/feature';
import { closeExpiredSockets } from '../realtime/live-server';
import { route } from '../routes/route';
import type { JobRunner } from '../services/jobs/job-runner';
import { clearDeliveredMarkers } from '../services/plumbing/delivery-markers';
import { cachesStale, defineSignal } from '../services/plumbing/signals';
import { invalid } from '../errors';

const clockSet = defineSignal<{ offsetMs: number }>('dev.clock-set');

export function devClock(jobs: JobRunner): Feature {
  return {
    start(context, io) {
      clockSet.listen(context, ({ offsetMs }) => {
        context.clock.setOffset(offsetMs);
        closeExpiredSockets(context, io);
      });
    },
    routes: [
      route('POST /dev/clock', async ({ context, body }) => {
        const now = new Date(body.now);
        if (now.getUTCFullYear() < 2000 || now.getUTCFullYear() > 2200) {
          throw invalid('Set the clock to a year from 2000 to 2200.');
        }
        // What is due now might not be due after a step back.
        await jobs.drain();
        await clearDeliveredMarkers(context);
        clockSet.send(context, { offsetMs: now.getTime() - Date.now() });
        cachesStale.send(context, null);
        await jobs.runTasksNow();
      }),
    ],
  };
}
